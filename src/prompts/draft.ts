import { v4 as generateUuid } from 'uuid';

import { normalizeForSearch } from '../search/normalize';
import { getRecordingFields, NO_RECORDING, type Prompt, type RecordingFields } from './prompt';
import { countCharacters, isBlank, MAX_PROMPT_LENGTH, removeNullCharacters } from './text';

/**
 * The unsaved contents of the editor or the recorder. While the recorder runs, `audioPath` is set
 * and `audioDurationMs` is null.
 */
export interface Draft extends RecordingFields {
  /** The prompt being edited, or null for a new one. */
  promptId: string | null;
  text: string;
  pileId: string | null;
}

export function createEmptyDraft(pileId: string | null): Draft {
  return { ...NO_RECORDING, promptId: null, text: '', pileId };
}

export function createDraftFromPrompt(prompt: Prompt): Draft {
  const { id, text, pileId } = prompt;
  return { ...getRecordingFields(prompt), promptId: id, text, pileId };
}

function hasContent(draft: Draft): boolean {
  return draft.audioPath !== null || !isBlank(draft.text);
}

export function canSaveDraft(draft: Draft): boolean {
  return hasContent(draft) && countCharacters(draft.text) <= MAX_PROMPT_LENGTH;
}

/** `original` is the prompt being edited, or null for a new one. */
export function hasUnsavedChanges(draft: Draft, original: Prompt | null): boolean {
  if (original === null) return hasContent(draft);
  return (
    draft.text !== original.text ||
    draft.pileId !== original.pileId ||
    draft.audioPath !== original.audioPath
  );
}

/** A transcription that is no longer running has failed. */
export function failPendingTranscription<Fields extends RecordingFields>(fields: Fields): Fields {
  return fields.transcriptionStatus === 'pending'
    ? { ...fields, transcriptionStatus: 'failed' }
    : fields;
}

export function createPromptFromDraft(draft: Draft, original: Prompt | null, now: string): Prompt {
  const text = removeNullCharacters(draft.text);
  return {
    ...failPendingTranscription(getRecordingFields(draft)),
    id: original?.id ?? generateUuid(),
    text,
    searchText: normalizeForSearch(text),
    pileId: draft.pileId,
    createdAt: original?.createdAt ?? now,
    updatedAt: now,
    lastCopiedAt: original?.lastCopiedAt ?? null,
    copyCount: original?.copyCount ?? 0,
    deletedAt: null,
  };
}
