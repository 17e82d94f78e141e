import { findClusterEnd, findClusterStart } from './clusters';
import { createIndexConverter, normalizeForSearch } from './normalize';
import type { SearchTerm } from './query';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface Range {
  start: number;
  end: number;
}

/** Splits `text` into consecutive segments, marking those that match any of `terms`. */
export function highlightTerms(text: string, terms: SearchTerm[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end } of mergeRanges(findMatchRanges(text, terms))) {
    segments.push({ text: text.slice(index, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    index = end;
  }
  segments.push({ text: text.slice(index), isMatch: false });
  return segments.filter(segment => segment.text !== '');
}

function findMatchRanges(text: string, terms: SearchTerm[]): Range[] {
  const searchText = normalizeForSearch(text);
  const convertIndex = createIndexConverter(text);
  return terms
    .flatMap(term => Array.from(searchText.matchAll(term.pattern)))
    .map(match => ({
      start: findClusterStart(text, convertIndex(match.index)),
      end: findClusterEnd(text, convertIndex(match.index + match[0].length)),
    }));
}

function mergeRanges(ranges: Range[]): Range[] {
  const merged: Range[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else merged.push(range);
  }
  return merged;
}
