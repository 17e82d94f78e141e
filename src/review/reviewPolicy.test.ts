import { NOW, subtractDays } from '../../test/support/builders';
import { shouldRequestReview } from './reviewPolicy';

test.each([
  [{}, true],
  [{ totalCopies: 9 }, false],
  [{ newPromptsSaved: 4 }, false],
  [{ lastReviewAskAt: subtractDays(120) }, false],
  [{ lastReviewAskAt: subtractDays(121) }, true],
])('at the thresholds, with %j, a review is due: %s', (changes, expected) => {
  const usage = { totalCopies: 10, newPromptsSaved: 5, lastReviewAskAt: null, ...changes };

  expect(shouldRequestReview(usage, Date.parse(NOW))).toBe(expected);
});
