import { chooseLeastUsedColor, findPresetColor } from '../piles/colors';
import { getPileNameKey, type Pile } from '../piles/pile';
import { DAY_MS } from '../prompts/dates';
import { NO_RECORDING, type Prompt } from '../prompts/prompt';
import { isBlank } from '../prompts/text';
import { normalizeForSearch } from '../search/normalize';
import type { Backup } from './format';

/** The preview shows these counts, and the import inserts exactly these rows. */
export interface ImportPlan {
  exportedAt: string;
  newPiles: Pile[];
  newPrompts: Prompt[];
  duplicateCount: number;
  emptyCount: number;
}

interface Library {
  prompts: Prompt[];
  piles: Pile[];
}

export function planImport(backup: Backup, library: Library, now: string): ImportPlan {
  const { newPiles, pileIdsByBackupId } = matchPiles(backup.piles, library.piles, now);
  const knownIds = new Set(library.prompts.map(prompt => prompt.id));
  const plan: ImportPlan = {
    exportedAt: backup.exportedAt,
    newPiles,
    newPrompts: [],
    duplicateCount: 0,
    emptyCount: 0,
  };

  for (const row of backup.prompts) {
    if (knownIds.has(row.id)) {
      plan.duplicateCount += 1;
    } else if (isBlank(row.text)) {
      plan.emptyCount += 1;
    } else {
      knownIds.add(row.id);
      plan.newPrompts.push({
        ...NO_RECORDING,
        ...row,
        searchText: normalizeForSearch(row.text),
        pileId: pileIdsByBackupId.get(row.pileId) ?? null,
        createdAt: clampFutureDate(row.createdAt, now),
        updatedAt: clampFutureDate(row.updatedAt, now),
        lastCopiedAt: row.lastCopiedAt && clampFutureDate(row.lastCopiedAt, now),
        deletedAt: null,
      });
    }
  }
  return plan;
}

/** Matches each pile of the backup by id, then by name, and creates the rest in their order. */
function matchPiles(
  backupPiles: Backup['piles'],
  libraryPiles: Pile[],
  now: string
): { newPiles: Pile[]; pileIdsByBackupId: Map<string | null, string> } {
  const piles = [...libraryPiles];
  const pileIdsByBackupId = new Map<string | null, string>(piles.map(({ id }) => [id, id]));
  const pileIdsByNameKey = new Map(piles.map(({ id, name }) => [getPileNameKey(name), id]));

  for (const row of [...backupPiles].sort((left, right) => left.sortOrder - right.sortOrder)) {
    if (pileIdsByBackupId.has(row.id)) continue;
    const nameKey = getPileNameKey(row.name);
    const matchedId = pileIdsByNameKey.get(nameKey);
    pileIdsByBackupId.set(row.id, matchedId ?? row.id);
    if (matchedId !== undefined) continue;

    pileIdsByNameKey.set(nameKey, row.id);
    piles.push({
      ...row,
      color: findPresetColor(row.color) ?? chooseLeastUsedColor(piles),
      sortOrder: piles.length,
      createdAt: clampFutureDate(row.createdAt, now),
    });
  }
  return { newPiles: piles.slice(libraryPiles.length), pileIdsByBackupId };
}

/** A date over a day ahead would keep its prompt at the top of the list. */
function clampFutureDate(timestamp: string, now: string): string {
  return Date.parse(timestamp) - Date.parse(now) > DAY_MS ? now : timestamp;
}
