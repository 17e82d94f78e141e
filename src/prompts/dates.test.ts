import { formatRelativeDate } from './dates';

const NOW_MS = new Date('2027-01-10T12:00').getTime();

test.each([
  ['2027-01-10T12:05', 'Just now'],
  ['2027-01-10T12:00', 'Just now'],
  ['2027-01-10T11:58', '2 min ago'],
  ['2027-01-10T00:30', '11 hr ago'],
  ['2027-01-09T23:30', 'Yesterday'],
  ['2027-01-07T18:00', '3 days ago'],
  ['2027-01-03T12:00', '1 week ago'],
  ['2026-12-20T12:00', '3 weeks ago'],
  ['2026-11-08T12:00', '8 Nov 2026'],
])('the local time %s reads "%s" at noon on 10 January', (localTime, expected) => {
  expect(formatRelativeDate(new Date(localTime).toISOString(), NOW_MS)).toBe(expected);
});
