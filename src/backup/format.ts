import { DateTime } from 'luxon';
import { validate as isUuid } from 'uuid';
import { z } from 'zod';

import { MAX_PILE_NAME_LENGTH, trimPileName } from '../piles/pile';
import { countCharacters, MAX_PROMPT_LENGTH, removeNullCharacters } from '../prompts/text';

export const BACKUP_FORMAT = 'prompt-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** Converts any ISO 8601 date to the UTC form that is stored, or returns null. */
function parseTimestamp(value: string): string | null {
  // Luxon is slow, and an exported file holds only the stored form.
  if (new Date(value).toJSON() === value) return value;
  // Luxon also accepts a time without a date.
  if (!/^\d{4}/.test(value)) return null;
  return DateTime.fromISO(value.replace(' ', 'T')).toJSDate().toJSON();
}

const timestampSchema = z.string().transform(parseTimestamp).pipe(z.string());

const idSchema = z
  .string()
  .regex(/^[^\0]+$/)
  .transform(id => (isUuid(id) ? id.toLowerCase() : id));

/** An issue with the code `custom` means that a value exceeds its maximum length. */
function createTextSchema(clean: (text: string) => string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(clean)
    .refine(text => countCharacters(text) <= maxLength);
}

const pileSchema = z.object({
  id: idSchema,
  name: createTextSchema(trimPileName, MAX_PILE_NAME_LENGTH).min(1),
  color: z.string(),
  sortOrder: z.int(),
  createdAt: timestampSchema,
});

const promptSchema = z.object({
  id: idSchema,
  text: createTextSchema(removeNullCharacters, MAX_PROMPT_LENGTH),
  pileId: idSchema.nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  copyCount: z.int().nonnegative(),
  lastCopiedAt: timestampSchema.nullable().default(null),
});

/** The first issue is the one reported, so the keys are in order of diagnostic value. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1).max(BACKUP_VERSION),
  prompts: z.array(promptSchema),
  piles: z.array(pileSchema),
  exportedAt: timestampSchema,
});

export type Backup = z.output<typeof backupSchema>;
