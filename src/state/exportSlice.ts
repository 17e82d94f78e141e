import { yieldToRenderer } from '../async/promises';
import { createExport } from '../backup/createExport';
import { getCurrentTimestamp } from '../prompts/dates';
import { describeFailure } from './failureMessage';
import type { SliceContext } from './types';

export type ExportStatus =
  | { phase: 'idle' | 'exporting' }
  | { phase: 'exported'; promptCount: number; omittedCount: number; fileCount: number }
  | { phase: 'empty'; omittedCount: number }
  | { phase: 'failed'; message: string };

export interface ExportSlice {
  exportStatus: ExportStatus;
  exportBackup(): Promise<void>;
  dismissExportResult(): void;
}

export function createExportSlice({ set, get, services }: SliceContext): ExportSlice {
  async function writeBackup(): Promise<ExportStatus> {
    await yieldToRenderer();
    const { prompts, piles } = get();
    const { files, promptCount, omittedCount } = createExport(
      prompts,
      piles,
      getCurrentTimestamp()
    );
    if (promptCount === 0) return { phase: 'empty', omittedCount };

    for (const [index, { name, text }] of files.entries()) {
      if ((await services.backupFiles.save(name, text)) === 'saved') continue;
      if (index === 0) return { phase: 'idle' };
      const message = `Your backup is incomplete: it stopped after file ${index} of ${files.length}.`;
      return { phase: 'failed', message };
    }
    return { phase: 'exported', promptCount, omittedCount, fileCount: files.length };
  }

  return {
    exportStatus: { phase: 'idle' },

    async exportBackup() {
      if (get().exportStatus.phase === 'exporting') return;
      set({ exportStatus: { phase: 'exporting' } });
      try {
        set({ exportStatus: await writeBackup() });
      } catch (error) {
        const message = describeFailure("Your backup wasn't saved.", error);
        set({ exportStatus: { phase: 'failed', message } });
      }
    },

    dismissExportResult() {
      if (get().exportStatus.phase !== 'exporting') set({ exportStatus: { phase: 'idle' } });
    },
  };
}
