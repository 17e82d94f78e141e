import { DateTime } from 'luxon';

import type { Pile } from '../piles/pile';
import type { Prompt } from '../prompts/prompt';
import { isBlank } from '../prompts/text';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES, type Backup } from './format';

export interface BackupExport {
  /** One file, unless the library exceeds the size that import accepts. */
  files: { name: string; text: string }[];
  promptCount: number;
  /** The recording-only prompts, which have no text to export. */
  omittedCount: number;
}

export function createExport(
  prompts: Prompt[],
  piles: Pile[],
  exportedAt: string,
  maxSizeBytes = MAX_BACKUP_BYTES
): BackupExport {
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
  const baseName = `saypile-backup-${localTime.toFormat('yyyy-MM-dd-HHmmss')}`;
  const texts = serializeInParts(backup, maxSizeBytes);
  return {
    files: texts.map((text, index) => {
      const suffix = texts.length === 1 ? '' : `-part-${index + 1}-of-${texts.length}`;
      return { name: `${baseName}${suffix}.json`, text };
    }),
    promptCount: textPrompts.length,
    omittedCount: livePrompts.length - textPrompts.length,
  };
}

/** Halves the prompts until every part fits. Each part is a whole backup, with all the piles. */
function serializeInParts(backup: Backup, maxSizeBytes: number): string[] {
  const text = JSON.stringify(backup, null, 2);
  if (backup.prompts.length <= 1 || fitsInUtf8(text, maxSizeBytes)) return [text];

  const middleIndex = Math.ceil(backup.prompts.length / 2);
  return [backup.prompts.slice(0, middleIndex), backup.prompts.slice(middleIndex)].flatMap(
    prompts => serializeInParts({ ...backup, prompts }, maxSizeBytes)
  );
}

/** An ASCII character is one byte, and any other UTF-16 code unit is at most three. */
function fitsInUtf8(text: string, maxSizeBytes: number): boolean {
  if (text.length * 3 <= maxSizeBytes) return true;
  const nonAsciiCount = text.replace(/[^\u0080-\uFFFF]+/g, '').length;
  return text.length + nonAsciiCount * 2 <= maxSizeBytes;
}
