import { deleteDraft, replaceDraft } from '../database/draftTable';
import { createEmptyDraft, type Draft } from '../prompts/draft';
import { removeUnreferencedAudio } from './audioCleanup';
import type { SliceContext } from './types';

export interface DraftSlice {
  /** A closed draft keeps its last value, so that the editor can still draw it while it leaves. */
  draft: Draft;
  draftMode: 'closed' | 'recording' | 'editing';
  /** True while the stored draft is behind, so a termination would lose the latest changes. */
  hasDraftWriteFailed: boolean;
  updateDraft(changes: Partial<Draft>): void;
  /** Makes the stored draft equal the one in memory. Resolves with whether that succeeded. */
  persistDraft(): Promise<boolean>;
  /** Closes the draft, and removes its audio and `detachedAudioPath` unless a prompt uses them. */
  dropDraft(detachedAudioPath?: string | null): Promise<void>;
}

export function createDraftSlice(context: SliceContext): DraftSlice {
  const { set, get, connection } = context;
  /** A write that has not started yet. It will read the latest draft, so one is enough. */
  let queuedWrite: Promise<boolean> | null = null;

  return {
    draft: createEmptyDraft(null),
    draftMode: 'closed',
    hasDraftWriteFailed: false,

    updateDraft(changes) {
      if (get().draftMode === 'closed') return;
      set({ draft: { ...get().draft, ...changes } });
      void get().persistDraft();
    },

    persistDraft() {
      queuedWrite ??= connection.runExclusive(async database => {
        queuedWrite = null;
        const { draft, draftMode } = get();
        try {
          await database.executeBatch([
            draftMode === 'closed' ? deleteDraft() : replaceDraft(draft),
          ]);
          set({ hasDraftWriteFailed: false });
          return true;
        } catch {
          set({ hasDraftWriteFailed: draftMode !== 'closed' });
          return false;
        }
      });
      return queuedWrite;
    },

    async dropDraft(detachedAudioPath) {
      const { audioPath } = get().draft;
      set({ draftMode: 'closed' });
      // If the row remains, the next launch restores the draft, so its audio must remain too.
      if (await get().persistDraft()) {
        await removeUnreferencedAudio(context, [audioPath, detachedAudioPath]);
      } else {
        get().showToast({
          text: "The draft couldn't be cleared and may come back.",
          tone: 'error',
        });
      }
    },
  };
}
