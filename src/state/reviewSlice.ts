import { readAppState, updateLastReviewAskAt } from '../database/appStateTable';
import { getCurrentTimestamp } from '../prompts/dates';
import { shouldRequestReview } from '../review/reviewPolicy';
import type { SliceContext } from './types';

export interface ReviewSlice {
  /** Called only after a new prompt is saved. A failure is not the user's concern and is ignored. */
  requestReviewIfDue(): Promise<void>;
  openStorePage(): Promise<void>;
}

export function createReviewSlice({ get, services, connection }: SliceContext): ReviewSlice {
  /** The request is recorded before it is made, so that a failed write cannot make it repeat. */
  function recordRequestIfDue(): Promise<boolean> {
    return connection.runExclusive(async database => {
      const isDue = shouldRequestReview(await readAppState(database), Date.now());
      if (isDue) await database.executeBatch([updateLastReviewAskAt(getCurrentTimestamp())]);
      return isDue;
    });
  }

  return {
    requestReviewIfDue: () =>
      recordRequestIfDue()
        .then(isDue => (isDue ? services.storeReview.requestReview() : undefined))
        .catch(() => {}),

    openStorePage: () =>
      services.storeReview
        .openStorePage()
        .catch(error => get().showFailure("The store didn't open.", error)),
  };
}
