import type { SpeechLocale } from '../services';

export type TranscriptionStatus = 'none' | 'pending' | 'done' | 'failed' | 'unavailable';

export interface RecordingFields {
  audioPath: string | null;
  audioDurationMs: number | null;
  locale: SpeechLocale | null;
  transcriptionStatus: TranscriptionStatus;
}

/** Every timestamp is an ISO 8601 string in UTC. */
export interface Prompt extends RecordingFields {
  id: string;
  text: string;
  /** `normalizeForSearch(text)`, computed on write. */
  searchText: string;
  pileId: string | null;
  createdAt: string;
  updatedAt: string;
  lastCopiedAt: string | null;
  copyCount: number;
  /** Set from a deletion until the row is purged or the deletion is undone. */
  deletedAt: string | null;
}

export const NO_RECORDING: RecordingFields = {
  audioPath: null,
  audioDurationMs: null,
  locale: null,
  transcriptionStatus: 'none',
};

export function getRecordingFields(source: RecordingFields): RecordingFields {
  const { audioPath, audioDurationMs, locale, transcriptionStatus } = source;
  return { audioPath, audioDurationMs, locale, transcriptionStatus };
}

/** Returns `prompts` in the same order, with `changes` applied to each that satisfies `isTarget`. */
export function patchPrompts(
  prompts: Prompt[],
  isTarget: (prompt: Prompt) => boolean,
  changes: Partial<Prompt>
): Prompt[] {
  return prompts.map(prompt => (isTarget(prompt) ? { ...prompt, ...changes } : prompt));
}
