import { normalizeForSearch } from './normalize';

const ANUSVARA = '\u0902';

/** A nasal consonant with a virama, where Hindi may write an anusvara instead: हिन्दी or हिंदी. */
const HALF_NASAL = '[ङञणनम]\u094D(?=[क-घच-झट-ढत-धप-भवशषस])';

export interface SearchTerm {
  /** Normalized, with every half nasal written as an anusvara. */
  text: string;
  /** The longest part of `text` that has only one spelling. */
  literal: string;
  /** Matches every spelling of the term in a normalized text. */
  pattern: RegExp;
}

export function parseQuery(query: string): SearchTerm[] {
  return normalizeForSearch(query)
    .replace(new RegExp(HALF_NASAL, 'g'), ANUSVARA)
    .split(/\s+/)
    .filter(text => text !== '')
    .map(createSearchTerm);
}

function createSearchTerm(text: string): SearchTerm {
  const parts = text.split(ANUSVARA);
  return {
    text,
    literal: parts.reduce((longest, part) => (part.length > longest.length ? part : longest)),
    pattern: new RegExp(parts.map(escapePattern).join(`(?:${ANUSVARA}|${HALF_NASAL})`), 'g'),
  };
}

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Tests the literal first, because `includes` is much faster than an interpreted pattern. */
export function containsTerm(searchText: string, term: SearchTerm): boolean {
  if (!searchText.includes(term.literal)) return false;
  return term.literal === term.text || searchText.search(term.pattern) !== -1;
}
