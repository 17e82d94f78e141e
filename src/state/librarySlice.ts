import { sortByRank } from '../prompts/ordering';
import {
  countPrompts,
  isInFilter,
  type PileFilter,
  type PromptCounts,
} from '../prompts/pileFilter';
import type { Prompt } from '../prompts/prompt';
import { parseQuery, type SearchTerm } from '../search/query';
import { createSearcher, type Searcher } from '../search/searcher';
import type { SliceContext } from './types';

interface ListInputs {
  /** Every row, deleted ones included, in the order of the last sort. */
  prompts: Prompt[];
  filter: PileFilter;
  query: string;
  /** True when `prompts` may no longer be in rank order. */
  isOrderStale: boolean;
}

export interface LibrarySlice extends ListInputs {
  visiblePrompts: Prompt[];
  searchTerms: SearchTerm[];
  counts: PromptCounts;
  /** The time that the cards' relative dates are measured from. */
  dateReferenceMs: number;
  /** Incremented whenever the list should scroll to its top. */
  scrollResetCount: number;
  /** Updates the list without reordering it. */
  setPrompts(prompts: Prompt[]): void;
  setSortedPrompts(prompts: Prompt[]): void;
  /** Sorts the list and shows `prompt` first, until the next sort. */
  addNewPrompt(prompt: Prompt): void;
  refreshOrder(): void;
  setQuery(query: string): void;
  setFilter(filter: PileFilter): void;
}

export function createLibrarySlice({ set, get }: SliceContext): LibrarySlice {
  let cache: { prompts: Prompt[]; filter: PileFilter; search: Searcher<Prompt> } | null = null;

  function getSearcher(prompts: Prompt[], filter: PileFilter): Searcher<Prompt> {
    if (cache?.prompts !== prompts || cache.filter !== filter) {
      const search = createSearcher(prompts.filter(prompt => isInFilter(prompt, filter)));
      cache = { prompts, filter, search };
    }
    return cache.search;
  }

  function updateList(changes: Partial<ListInputs>): void {
    const state = get();
    const { prompts = state.prompts, filter = state.filter, query = state.query } = changes;
    const searchTerms = query === state.query ? state.searchTerms : parseQuery(query);
    set({ ...changes, searchTerms, visiblePrompts: getSearcher(prompts, filter)(searchTerms) });
  }

  function getRankedPrompts(): Prompt[] {
    const { prompts, isOrderStale } = get();
    return isOrderStale ? sortByRank(prompts) : prompts;
  }

  function showFromTop(changes: Partial<ListInputs>): void {
    updateList({ prompts: getRankedPrompts(), isOrderStale: false, ...changes });
    set({ scrollResetCount: get().scrollResetCount + 1 });
  }

  return {
    prompts: [],
    filter: 'all',
    query: '',
    isOrderStale: false,
    visiblePrompts: [],
    searchTerms: [],
    counts: countPrompts([]),
    dateReferenceMs: Date.now(),
    scrollResetCount: 0,

    setPrompts(prompts) {
      updateList({ prompts });
      set({ counts: countPrompts(prompts) });
    },

    setSortedPrompts(prompts) {
      get().setPrompts(sortByRank(prompts));
      set({ isOrderStale: false, dateReferenceMs: Date.now() });
    },

    addNewPrompt(prompt) {
      const prompts = [prompt, ...getRankedPrompts()];
      const filter = isInFilter(prompt, get().filter) ? get().filter : 'all';
      showFromTop({ prompts, filter, query: '', isOrderStale: true });
      set({ counts: countPrompts(prompts), dateReferenceMs: Date.now() });
    },

    refreshOrder() {
      updateList({ prompts: getRankedPrompts(), isOrderStale: false });
      set({ dateReferenceMs: Date.now() });
    },

    setQuery: query => showFromTop({ query }),
    setFilter: filter => showFromTop({ filter }),
  };
}

export function findPrompt(state: LibrarySlice, promptId: string | null): Prompt | null {
  return state.prompts.find(prompt => prompt.id === promptId && prompt.deletedAt === null) ?? null;
}
