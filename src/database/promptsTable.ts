import type { Prompt } from '../prompts/prompt';
import type { SqlDatabase, SqlStatement, SqlValue } from '../services';

export function readPrompts(database: SqlDatabase): Promise<Prompt[]> {
  return database.query<Prompt>(`
    SELECT id, text, search_text AS searchText, pile_id AS pileId, created_at AS createdAt,
      updated_at AS updatedAt, last_copied_at AS lastCopiedAt, copy_count AS copyCount,
      audio_path AS audioPath, audio_duration_ms AS audioDurationMs, locale,
      transcription_status AS transcriptionStatus, deleted_at AS deletedAt
    FROM prompts`);
}

function getEditableValues(prompt: Prompt): SqlValue[] {
  return [
    prompt.text,
    prompt.searchText,
    prompt.pileId,
    prompt.updatedAt,
    prompt.audioPath,
    prompt.audioDurationMs,
    prompt.locale,
    prompt.transcriptionStatus,
  ];
}

export function insertPrompt(prompt: Prompt): SqlStatement {
  const { id, createdAt, lastCopiedAt, copyCount } = prompt;
  return {
    sql: `INSERT INTO prompts (text, search_text, pile_id, updated_at, audio_path, audio_duration_ms,
        locale, transcription_status, id, created_at, last_copied_at, copy_count)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [...getEditableValues(prompt), id, createdAt, lastCopiedAt, copyCount],
  };
}

export function updatePrompt(prompt: Prompt): SqlStatement {
  return {
    sql: `UPDATE prompts SET text = ?, search_text = ?, pile_id = ?, updated_at = ?, audio_path = ?,
        audio_duration_ms = ?, locale = ?, transcription_status = ?
      WHERE id = ?`,
    params: [...getEditableValues(prompt), prompt.id],
  };
}

export function incrementCopyCount(promptId: string, copiedAt: string): SqlStatement {
  return {
    sql: 'UPDATE prompts SET copy_count = copy_count + 1, last_copied_at = ? WHERE id = ?',
    params: [copiedAt, promptId],
  };
}

export function updatePromptPile(promptId: string, pileId: string | null): SqlStatement {
  return { sql: 'UPDATE prompts SET pile_id = ? WHERE id = ?', params: [pileId, promptId] };
}

export function updateDeletedAt(promptId: string, deletedAt: string | null): SqlStatement {
  return { sql: 'UPDATE prompts SET deleted_at = ? WHERE id = ?', params: [deletedAt, promptId] };
}

export function deleteMarkedPrompts(): SqlStatement {
  return { sql: 'DELETE FROM prompts WHERE deleted_at IS NOT NULL' };
}
