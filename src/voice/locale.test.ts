import { chooseInitialLocale } from './locale';

test.each([
  ['hi', 'hi-IN'],
  ['hi-US', 'hi-IN'],
  ['en-IN', 'en-IN'],
  ['ta_IN', 'en-IN'],
  ['pa-Guru-IN', 'en-IN'],
  ['in-ID', 'en-US'],
  ['en-GB', 'en-US'],
])('a device in %s starts with %s', (languageTag, expected) => {
  expect(chooseInitialLocale(languageTag)).toBe(expected);
});
