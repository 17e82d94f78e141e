import { containsTerm, type SearchTerm } from './query';

interface Searchable {
  searchText: string;
}

interface CachedResult<Item> {
  normalizedQuery: string;
  termCount: number;
  matches: Item[];
}

export type Searcher<Item> = (terms: SearchTerm[]) => Item[];

/**
 * Returns the function that finds the `items` containing every term, in their given order. It caches
 * the result of each prefix of the latest query: typing scans only the previous matches, and
 * backspacing scans nothing.
 */
export function createSearcher<Item extends Searchable>(items: Item[]): Searcher<Item> {
  const emptyQueryResult: CachedResult<Item> = {
    normalizedQuery: '',
    termCount: 0,
    matches: items,
  };
  let cachedResults: CachedResult<Item>[] = [];

  return terms => {
    const normalizedQuery = terms.map(term => term.text).join(' ');
    cachedResults = cachedResults.filter(result =>
      normalizedQuery.startsWith(result.normalizedQuery)
    );
    const prefixResult = cachedResults.at(-1) ?? emptyQueryResult;
    if (prefixResult.normalizedQuery === normalizedQuery) return prefixResult.matches;

    // The prefix's last term may have grown. Its earlier terms are unchanged and already tested.
    let matches = prefixResult.matches;
    for (const term of terms.slice(Math.max(prefixResult.termCount - 1, 0))) {
      matches = matches.filter(item => containsTerm(item.searchText, term));
    }
    cachedResults.push({ normalizedQuery, termCount: terms.length, matches });
    return matches;
  };
}
