import { deleteMarkedPrompts, updateDeletedAt } from '../database/promptsTable';
import { getCurrentTimestamp } from '../prompts/dates';
import { patchPrompts } from '../prompts/prompt';
import { removeUnreferencedAudio } from './audioCleanup';
import { findPrompt } from './librarySlice';
import type { SliceContext } from './types';

const UNDO_WINDOW_MS = 5000;
const SCREEN_READER_UNDO_WINDOW_MS = 20_000;

export interface DeletionSlice {
  /** The deleted prompts that Undo would restore. */
  undoablePromptIds: string[];
  /** Resolves with whether the prompt was deleted. */
  deletePrompt(promptId: string): Promise<boolean>;
  undoDeletion(): Promise<void>;
  /** Ends the undo window and removes the deleted rows and their audio. Rejects on a failed write. */
  purgeDeletedPrompts(): Promise<void>;
}

export function describeDeletion(promptCount: number): string {
  return promptCount === 1 ? 'Prompt deleted' : `${promptCount} prompts deleted`;
}

export function createDeletionSlice(context: SliceContext): DeletionSlice {
  const { set, get, services, connection } = context;
  let purgeTimer: ReturnType<typeof setTimeout> | undefined;

  /** Restarts the window for the prompts in `undoablePromptIds`, if there are any. */
  function schedulePurge(): void {
    clearTimeout(purgeTimer);
    if (get().undoablePromptIds.length === 0) return;
    purgeTimer = setTimeout(
      // After a failure the rows stay hidden, and the next purge removes them.
      () =>
        get()
          .purgeDeletedPrompts()
          .catch(() => {}),
      services.screenReader.isEnabled() ? SCREEN_READER_UNDO_WINDOW_MS : UNDO_WINDOW_MS
    );
  }

  /** Holds the undo window open while `write` is pending, so that no purge can follow it at once. */
  async function writeInUndoWindow(write: () => Promise<void>, summary: string): Promise<boolean> {
    clearTimeout(purgeTimer);
    try {
      await write();
      return true;
    } catch (error) {
      get().showFailure(summary, error);
      return false;
    } finally {
      schedulePurge();
    }
  }

  function markDeleted(promptId: string): Promise<void> {
    return connection.runExclusive(async database => {
      if (findPrompt(get(), promptId) === null) return;
      const deletedAt = getCurrentTimestamp();
      await database.executeBatch([updateDeletedAt(promptId, deletedAt)]);
      get().setPrompts(patchPrompts(get().prompts, ({ id }) => id === promptId, { deletedAt }));
      const undoablePromptIds = [...get().undoablePromptIds, promptId];
      set({ undoablePromptIds });
      services.haptics.play('impact');
      get().announce(`${describeDeletion(undoablePromptIds.length)}. Undo is available.`);
    });
  }

  function restoreUndoable(): Promise<void> {
    return connection.runExclusive(async database => {
      const promptIds = get().undoablePromptIds;
      if (promptIds.length === 0) return;
      await database.executeBatch(promptIds.map(id => updateDeletedAt(id, null)));
      get().setPrompts(
        patchPrompts(get().prompts, ({ id }) => promptIds.includes(id), { deletedAt: null })
      );
      set({ undoablePromptIds: [] });
      get().announce('Restored');
    });
  }

  return {
    undoablePromptIds: [],

    deletePrompt: promptId =>
      writeInUndoWindow(() => markDeleted(promptId), "The prompt wasn't deleted."),

    async undoDeletion() {
      await writeInUndoWindow(restoreUndoable, "Undo didn't work.");
    },

    purgeDeletedPrompts: () =>
      connection.runExclusive(async database => {
        clearTimeout(purgeTimer);
        set({ undoablePromptIds: [] });
        const deletedPrompts = get().prompts.filter(prompt => prompt.deletedAt !== null);
        if (deletedPrompts.length === 0) return;
        await database.executeBatch([deleteMarkedPrompts()]);
        get().setPrompts(get().prompts.filter(prompt => prompt.deletedAt === null));
        await removeUnreferencedAudio(
          context,
          deletedPrompts.map(prompt => prompt.audioPath)
        );
      }),
  };
}
