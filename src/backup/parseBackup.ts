import type { z } from 'zod';

import { MAX_PILE_NAME_LENGTH } from '../piles/pile';
import { formatNumber, isBlank, MAX_PROMPT_LENGTH } from '../prompts/text';
import { FileReadError, type PickedFile } from '../services';
import {
  BACKUP_FORMAT,
  backupSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type Backup,
} from './format';

/** `cause` is one sentence for the user. */
export type BackupParseResult = { backup: Backup } | { cause: string };

const NOT_UTF8 = "It isn't UTF-8 text. Choose the exported file, or save your copy as UTF-8.";

const FIELD_LABELS: Record<string, string> = {
  id: 'id',
  text: 'text',
  name: 'name',
  color: 'color',
  pileId: 'pile',
  sortOrder: 'position',
  copyCount: 'copy count',
  createdAt: 'date',
  updatedAt: 'last-edited date',
  lastCopiedAt: 'last-copied date',
};

/** Rejects only when the file is inaccessible. */
export async function readBackup(file: PickedFile): Promise<BackupParseResult> {
  try {
    return parseBackup(await file.readText(MAX_BACKUP_BYTES));
  } catch (error) {
    if (!(error instanceof FileReadError)) throw error;
    const tooLarge = `It is larger than ${MAX_BACKUP_MEGABYTES} MB.`;
    return { cause: error.code === 'tooLarge' ? tooLarge : NOT_UTF8 };
  }
}

export function parseBackup(fileText: string): BackupParseResult {
  if (isBlank(fileText)) return { cause: 'It is empty.' };

  let json: unknown;
  try {
    json = JSON.parse(fileText.replace(/^\uFEFF/, ''));
  } catch {
    return { cause: describeSyntaxError(fileText) };
  }

  const result = backupSchema.safeParse(json);
  return result.success
    ? { backup: result.data }
    : { cause: describeIssue(result.error.issues[0]) };
}

function describeSyntaxError(fileText: string): string {
  const isLikelyEdited = fileText.includes(BACKUP_FORMAT) && /[}`]$/.test(fileText.trimEnd());
  return isLikelyEdited
    ? 'It is incomplete, or an edit broke its JSON, such as an extra comma or added text.'
    : "It is incomplete, or it isn't a backup's text.";
}

function describeIssue(issue: z.core.$ZodIssue | undefined): string {
  const [key, index] = issue?.path ?? [];
  if (issue && typeof index === 'number') return describeRowIssue(issue, index);
  switch (key) {
    case 'version':
      return issue?.code === 'too_big'
        ? 'It was made by a newer version of Saypile. Update the app to import it.'
        : "Its version number can't be read.";
    case 'prompts':
    case 'piles':
      return `It has no ${key} list.`;
    case 'exportedAt':
      return "Its export date can't be read.";
    default:
      return "It wasn't exported from Saypile.";
  }
}

function describeRowIssue(issue: z.core.$ZodIssue, index: number): string {
  const [listKey, , field] = issue.path;
  const isPrompt = listKey === 'prompts';
  const row = `${isPrompt ? 'prompt' : 'pile'} ${formatNumber(index + 1)}`;
  const subject = `The ${FIELD_LABELS[String(field)] ?? 'entry'} of ${row}`;
  if (issue.code !== 'custom') return `${subject} can't be read.`;
  const maxLength = isPrompt ? MAX_PROMPT_LENGTH : MAX_PILE_NAME_LENGTH;
  return `${subject} is longer than ${formatNumber(maxLength)} characters.`;
}
