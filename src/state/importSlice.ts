import { yieldToRenderer } from '../async/promises';
import { readBackup } from '../backup/parseBackup';
import { planImport, type ImportPlan } from '../backup/planImport';
import { upsertPile } from '../database/pilesTable';
import { insertPrompt } from '../database/promptsTable';
import { getCurrentTimestamp } from '../prompts/dates';
import type { PickedFile } from '../services';
import { describeFailure } from './failureMessage';
import type { SliceContext } from './types';

export type ImportStatus =
  | { phase: 'reading' }
  | { phase: 'invalid' | 'unreadable'; message: string }
  | {
      phase: 'preview' | 'nothingNew' | 'importing' | 'imported';
      plan: ImportPlan;
      writeError?: string;
    };

export interface ImportSlice {
  /** Null when no file is chosen. */
  importStatus: ImportStatus | null;
  /** Calls `onPicked` unless the user cancels, and resolves once the file has been checked. */
  chooseBackup(onPicked?: () => void): Promise<void>;
  confirmImport(): Promise<void>;
  closeImport(): void;
}

export function createImportSlice({ set, get, services, connection }: SliceContext): ImportSlice {
  async function inspectFile(file: PickedFile): Promise<ImportStatus> {
    try {
      await yieldToRenderer();
      const result = await readBackup(file);
      if ('cause' in result) return { phase: 'invalid', message: result.cause };
      // A prompt in its undo window would otherwise count as a duplicate and then disappear.
      await get().purgeDeletedPrompts();
      const plan = planImport(result.backup, get(), getCurrentTimestamp());
      const hasNewRows = plan.newPrompts.length + plan.newPiles.length > 0;
      return { phase: hasNewRows ? 'preview' : 'nothingNew', plan };
    } catch (error) {
      return { phase: 'unreadable', message: describeFailure('Nothing was imported.', error) };
    }
  }

  function writePlan({ newPiles, newPrompts }: ImportPlan): Promise<void> {
    return connection.runExclusive(async database => {
      await database.executeBatch([...newPiles.map(upsertPile), ...newPrompts.map(insertPrompt)]);
      set({ piles: [...get().piles, ...newPiles] });
      get().setSortedPrompts([...get().prompts, ...newPrompts]);
    });
  }

  return {
    importStatus: null,

    async chooseBackup(onPicked) {
      const file = await services.backupFiles.pick().catch(error => {
        get().showFailure("The file wasn't opened.", error);
        return null;
      });
      if (file === null) return;

      const readingStatus: ImportStatus = { phase: 'reading' };
      set({ importStatus: readingStatus });
      onPicked?.();
      const importStatus = await inspectFile(file);
      // The user may have left, or chosen another file, in the meantime.
      if (get().importStatus === readingStatus) set({ importStatus });
    },

    async confirmImport() {
      const { importStatus } = get();
      if (importStatus?.phase !== 'preview') return;
      const { plan } = importStatus;
      set({ importStatus: { phase: 'importing', plan } });
      try {
        await yieldToRenderer();
        await writePlan(plan);
        set({ importStatus: { phase: 'imported', plan } });
      } catch (error) {
        const writeError = describeFailure('Nothing was imported.', error);
        set({ importStatus: { phase: 'preview', plan, writeError } });
      }
    },

    closeImport: () => set({ importStatus: null }),
  };
}
