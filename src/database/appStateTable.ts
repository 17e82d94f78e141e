import type { UsageCounters } from '../review/reviewPolicy';
import type { SpeechLocale, SqlDatabase, SqlStatement } from '../services';

export interface AppStateRow extends UsageCounters {
  defaultLocale: SpeechLocale;
}

export async function readAppState(database: SqlDatabase): Promise<AppStateRow> {
  const [row] = await database.query<AppStateRow>(`
    SELECT default_locale AS defaultLocale, total_copies AS totalCopies,
      new_prompts_saved AS newPromptsSaved, last_review_ask_at AS lastReviewAskAt
    FROM app_state`);
  if (!row) throw new Error('app_state has no row');
  return row;
}

export function incrementTotalCopies(): SqlStatement {
  return { sql: 'UPDATE app_state SET total_copies = total_copies + 1' };
}

export function incrementNewPromptsSaved(): SqlStatement {
  return { sql: 'UPDATE app_state SET new_prompts_saved = new_prompts_saved + 1' };
}

export function updateDefaultLocale(locale: SpeechLocale): SqlStatement {
  return { sql: 'UPDATE app_state SET default_locale = ?', params: [locale] };
}

export function updateLastReviewAskAt(askedAt: string): SqlStatement {
  return { sql: 'UPDATE app_state SET last_review_ask_at = ?', params: [askedAt] };
}
