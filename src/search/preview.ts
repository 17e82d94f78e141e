import type { Prompt } from '../prompts/prompt';
import { isBlank } from '../prompts/text';
import { findClusterStart } from './clusters';
import { createIndexConverter } from './normalize';
import type { SearchTerm } from './query';

const RECORDING_ONLY_LABEL = 'Recording — no text yet';

/** More than a card's four lines can show, so that layout never measures a whole prompt. */
const MAX_PREVIEW_LENGTH = 280;
/** A low estimate, which holds on a 320 dp screen. */
const CHARACTERS_PER_LINE = 28;
const LINES_BEFORE_EXCERPT = 3;
const EXCERPT_CONTEXT_LENGTH = 36;

/**
 * The start of the prompt with blank lines collapsed, or an excerpt when the longest of `terms` first
 * occurs beyond the first lines. A prompt with no text gets a label instead.
 */
export function createPreview(prompt: Prompt, terms: SearchTerm[] = []): string {
  const { text } = prompt;
  if (isBlank(text)) return RECORDING_ONLY_LABEL;

  const matchIndex = findFirstMatchIndex(prompt, terms);
  const textStart = text.search(/\S/);
  const isExcerpt = !fitsInFirstLines(text.slice(textStart, matchIndex));
  const start = isExcerpt ? findExcerptStart(text, matchIndex) : textStart;
  const end = findClusterStart(text, start + MAX_PREVIEW_LENGTH);

  const preview = collapseBlankLines(text.slice(start, end)).trim();
  return `${isExcerpt ? '…' : ''}${preview}${end < text.length ? '…' : ''}`;
}

function findFirstMatchIndex({ text, searchText }: Prompt, terms: SearchTerm[]): number {
  const [longestTerm] = [...terms].sort((left, right) => right.text.length - left.text.length);
  const normalizedIndex = longestTerm ? searchText.search(longestTerm.pattern) : -1;
  return normalizedIndex === -1 ? 0 : createIndexConverter(text)(normalizedIndex);
}

function collapseBlankLines(text: string): string {
  return text.replace(/[\r\n]\s*[\r\n]/g, '\n');
}

function fitsInFirstLines(prefix: string): boolean {
  if (prefix.length > LINES_BEFORE_EXCERPT * CHARACTERS_PER_LINE) return false;
  const lineCount = collapseBlankLines(prefix)
    .split('\n')
    .reduce((count, line) => count + Math.max(Math.ceil(line.length / CHARACTERS_PER_LINE), 1), 0);
  return lineCount <= LINES_BEFORE_EXCERPT;
}

/** The start of the match's line, or of a word shortly before the match on that line. */
function findExcerptStart(text: string, matchIndex: number): number {
  const contextStart = Math.max(matchIndex - EXCERPT_CONTEXT_LENGTH, 0);
  const context = text.slice(contextStart, matchIndex);
  const separatorIndex = context.includes('\n') ? context.lastIndexOf('\n') : context.indexOf(' ');
  return findClusterStart(text, contextStart + separatorIndex + 1);
}
