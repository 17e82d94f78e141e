import { failPendingTranscription, hasUnsavedChanges, type Draft } from '../prompts/draft';
import { NO_RECORDING } from '../prompts/prompt';
import type { AudioPlayer } from '../services';
import { findPrompt } from './librarySlice';
import type { SliceContext } from './types';

/** Reopens the editor on the draft that a terminated process left, unless it holds no changes. */
export async function recoverDraft(context: SliceContext, storedDraft: Draft): Promise<void> {
  const { get, services } = context;
  const draft = await resolveUnfinishedAudio(
    failPendingTranscription(storedDraft),
    services.player
  );
  if (hasUnsavedChanges(draft, findPrompt(get(), draft.promptId))) {
    const hasLostAudio = draft.audioPath !== storedDraft.audioPath;
    get().openEditor(draft, hasLostAudio ? 'restoredWithoutAudio' : 'restored');
  }
  await get().persistDraft();
}

/** Audio with no duration was still being recorded, and its file may never have been finalized. */
async function resolveUnfinishedAudio(draft: Draft, player: AudioPlayer): Promise<Draft> {
  if (draft.audioPath === null || draft.audioDurationMs !== null) return draft;
  try {
    const audioDurationMs = await player.readDuration(draft.audioPath);
    return audioDurationMs === null ? { ...draft, ...NO_RECORDING } : { ...draft, audioDurationMs };
  } catch {
    // The audio is kept unless it is known to be unplayable.
    return draft;
  }
}
