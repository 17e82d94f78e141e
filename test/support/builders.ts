import { v4 as generateUuid } from 'uuid';

import { DAY_MS } from '../../src/prompts/dates';
import { NO_RECORDING } from '../../src/prompts/prompt';
import { normalizeForSearch } from '../../src/search/normalize';

/** The fake clock's time at the start of each test. */
export const NOW = '2027-01-10T12:00:00.000Z';

export function subtractDays(dayCount) {
  return new Date(Date.parse(NOW) - dayCount * DAY_MS).toISOString();
}

export function buildPrompt(fields = {}) {
  const prompt = {
    ...NO_RECORDING,
    id: generateUuid(),
    text: 'Summarize this in 3 bullets',
    pileId: null,
    createdAt: subtractDays(1),
    updatedAt: subtractDays(1),
    lastCopiedAt: null,
    copyCount: 0,
    deletedAt: null,
    ...fields,
  };
  return { ...prompt, searchText: normalizeForSearch(prompt.text) };
}

export function buildSpokenPrompt(fields = {}) {
  return buildPrompt({
    audioPath: `recordings/${generateUuid()}.m4a`,
    audioDurationMs: 9000,
    locale: 'en-US',
    transcriptionStatus: 'done',
    ...fields,
  });
}

/** One prompt per text, in rank order. */
export function buildPrompts(...texts) {
  return texts.map((text, index) => buildPrompt({ text, createdAt: subtractDays(index + 1) }));
}

export function buildPiles(...names) {
  return names.map((name, sortOrder) => ({
    id: generateUuid(),
    name,
    color: '#E8710A',
    sortOrder,
    createdAt: subtractDays(30),
  }));
}

export function buildBackupPrompt(fields = {}) {
  const { id, text, pileId, createdAt, updatedAt, copyCount, lastCopiedAt } = buildPrompt();
  return { id, text, pileId, createdAt, updatedAt, copyCount, lastCopiedAt, ...fields };
}

export function buildBackup(fields = {}) {
  return {
    format: 'prompt-backup',
    version: 1,
    exportedAt: subtractDays(2),
    piles: [],
    prompts: [buildBackupPrompt()],
    ...fields,
  };
}
