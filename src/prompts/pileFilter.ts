import type { Prompt } from './prompt';

/** A `pileId` of null selects the unfiled prompts. */
export type PileFilter = 'all' | { pileId: string | null };

export interface PromptCounts {
  total: number;
  /** The key null counts the unfiled prompts. A pile with no prompts has no entry. */
  byPileId: Map<string | null, number>;
}

export function isInFilter(prompt: Prompt, filter: PileFilter): boolean {
  return prompt.deletedAt === null && (filter === 'all' || prompt.pileId === filter.pileId);
}

/** The pile that a prompt created under `filter` starts in. */
export function getFilterPileId(filter: PileFilter): string | null {
  return filter === 'all' ? null : filter.pileId;
}

export function countPrompts(prompts: Prompt[]): PromptCounts {
  const counts: PromptCounts = { total: 0, byPileId: new Map() };
  for (const { pileId, deletedAt } of prompts) {
    if (deletedAt !== null) continue;
    counts.total += 1;
    counts.byPileId.set(pileId, getPileCount(counts, pileId) + 1);
  }
  return counts;
}

export function getPileCount(counts: PromptCounts, pileId: string | null): number {
  return counts.byPileId.get(pileId) ?? 0;
}
