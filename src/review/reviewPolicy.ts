import { DAY_MS } from '../prompts/dates';

const MIN_TOTAL_COPIES = 10;
const MIN_NEW_PROMPTS_SAVED = 5;
const MIN_INTERVAL_MS = 120 * DAY_MS;

export interface UsageCounters {
  totalCopies: number;
  newPromptsSaved: number;
  lastReviewAskAt: string | null;
}

export function shouldRequestReview(usage: UsageCounters, nowMs: number): boolean {
  const { totalCopies, newPromptsSaved, lastReviewAskAt } = usage;
  return (
    totalCopies >= MIN_TOTAL_COPIES &&
    newPromptsSaved >= MIN_NEW_PROMPTS_SAVED &&
    (lastReviewAskAt === null || nowMs - Date.parse(lastReviewAskAt) > MIN_INTERVAL_MS)
  );
}
