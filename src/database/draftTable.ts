import type { Draft } from '../prompts/draft';
import { removeNullCharacters } from '../prompts/text';
import type { SqlDatabase, SqlStatement } from '../services';

export async function readDraft(database: SqlDatabase): Promise<Draft | null> {
  const [draft] = await database.query<Draft>(`
    SELECT prompt_id AS promptId, text, pile_id AS pileId, audio_path AS audioPath,
      audio_duration_ms AS audioDurationMs, locale, transcription_status AS transcriptionStatus
    FROM draft`);
  return draft ?? null;
}

export function replaceDraft(draft: Draft): SqlStatement {
  return {
    sql: `REPLACE INTO draft (id, prompt_id, text, pile_id, audio_path, audio_duration_ms, locale,
        transcription_status)
      VALUES (1, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      draft.promptId,
      removeNullCharacters(draft.text),
      draft.pileId,
      draft.audioPath,
      draft.audioDurationMs,
      draft.locale,
      draft.transcriptionStatus,
    ],
  };
}

export function deleteDraft(): SqlStatement {
  return { sql: 'DELETE FROM draft' };
}
