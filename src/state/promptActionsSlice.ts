import { incrementTotalCopies } from '../database/appStateTable';
import { incrementCopyCount, updatePromptPile } from '../database/promptsTable';
import { getCurrentTimestamp } from '../prompts/dates';
import { patchPrompts, type Prompt } from '../prompts/prompt';
import type { SliceContext } from './types';

export interface PromptActionsSlice {
  /** Writes the clipboard before it returns. The promise resolves once the copy is counted. */
  copyPrompt(prompt: Prompt): Promise<void>;
  sharePrompt(prompt: Prompt): Promise<void>;
  movePrompt(promptId: string, pileId: string | null): Promise<void>;
}

export function createPromptActionsSlice(context: SliceContext): PromptActionsSlice {
  const { set, get, services, connection } = context;

  function countCopy(promptId: string): Promise<void> {
    return connection.runExclusive(async database => {
      const lastCopiedAt = getCurrentTimestamp();
      await database.executeBatch([
        incrementCopyCount(promptId, lastCopiedAt),
        incrementTotalCopies(),
      ]);
      // A card shows neither field, so `visiblePrompts` is left as it is and no card moves.
      const prompts = get().prompts.map(prompt =>
        prompt.id === promptId
          ? { ...prompt, copyCount: prompt.copyCount + 1, lastCopiedAt }
          : prompt
      );
      set({ prompts, isOrderStale: true });
    });
  }

  return {
    async copyPrompt({ id, text }) {
      try {
        services.clipboard.setText(text);
      } catch (error) {
        get().showFailure("The prompt wasn't copied.", error);
        return;
      }
      services.haptics.play('success');
      get().showToast({ text: 'Copied', tone: 'success', copiedPromptId: id });
      await countCopy(id).catch(error =>
        get().showFailure("Copied, but this use wasn't counted.", error)
      );
    },

    sharePrompt: ({ text }) =>
      services.sharing
        .shareText(text)
        .catch(error => get().showFailure("The prompt wasn't shared.", error)),

    movePrompt: (promptId, pileId) =>
      connection
        .runExclusive(async database => {
          await database.executeBatch([updatePromptPile(promptId, pileId)]);
          get().setPrompts(patchPrompts(get().prompts, ({ id }) => id === promptId, { pileId }));
          const pileName = get().piles.find(pile => pile.id === pileId)?.name ?? 'Unfiled';
          get().showToast({ text: `Moved to ${pileName}`, tone: 'success' });
        })
        .catch(error => get().showFailure("The prompt wasn't moved.", error)),
  };
}
