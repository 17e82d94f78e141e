import { buildPrompt, subtractDays } from '../../test/support/builders';
import { DAY_MS } from './dates';
import { calculateRank, sortByRank } from './ordering';

test('each copy adds three days to the rank', () => {
  const prompt = buildPrompt({ copyCount: 5 });

  expect(calculateRank(prompt)).toBe(Date.parse(prompt.createdAt) + 15 * DAY_MS);
});

test('copies beyond 30 add nothing', () => {
  expect(calculateRank(buildPrompt({ copyCount: 500 }))).toBe(
    calculateRank(buildPrompt({ copyCount: 30 }))
  );
});

test('equal ranks are ordered by id', () => {
  const prompts = [
    buildPrompt({ id: 'b', createdAt: subtractDays(1) }),
    buildPrompt({ id: 'a', createdAt: subtractDays(4), copyCount: 1 }),
  ];

  expect(sortByRank(prompts).map(prompt => prompt.id)).toEqual(['a', 'b']);
});
