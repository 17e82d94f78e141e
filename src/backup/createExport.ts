import { DateTime } from 'luxon';

import type { Pile } from '../piles/pile';
import type { Prompt } from '../prompts/prompt';
import { isBlank } from '../prompts/text';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './format';

export interface BackupExport {
  fileName: string;
  fileText: string;
  promptCount: number;
  /** The recording-only prompts, which have no text to export. */
  omittedCount: number;
}

export function createExport(prompts: Prompt[], piles: Pile[], exportedAt: string): BackupExport {
  const livePrompts = prompts.filter(prompt => prompt.deletedAt === null);
  const textPrompts = livePrompts.filter(prompt => !isBlank(prompt.text));
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    piles: piles.map(({ id, name, color, sortOrder, createdAt }) => ({
      id,
      name,
      color,
      sortOrder,
      createdAt,
    })),
    prompts: textPrompts.map(prompt => ({
      id: prompt.id,
      text: prompt.text,
      pileId: prompt.pileId,
      createdAt: prompt.createdAt,
      updatedAt: prompt.updatedAt,
      copyCount: prompt.copyCount,
      lastCopiedAt: prompt.lastCopiedAt,
    })),
  };
  const localTime = DateTime.fromISO(exportedAt, { locale: 'en-US' });
  return {
    fileName: `saypile-backup-${localTime.toFormat('yyyy-MM-dd-HHmmss')}.json`,
    fileText: JSON.stringify(backup, null, 2),
    promptCount: textPrompts.length,
    omittedCount: livePrompts.length - textPrompts.length,
  };
}
