import type { Pile } from '../../piles/pile';
import { useAppStore } from '../../state/StoreContext';

const DIRECTIONS = [
  { name: 'moveUp', label: 'Move up', icon: 'arrow-up', offset: -1 },
  { name: 'moveDown', label: 'Move down', icon: 'arrow-down', offset: 1 },
] as const;

type PileMove = (typeof DIRECTIONS)[number] & { isPossible: boolean; perform(): void };

/** The ways to reorder `pile` without dragging it. */
export function usePileMoves(pile: Pile): PileMove[] {
  const pileCount = useAppStore(state => state.piles.length);
  const movePile = useAppStore(state => state.movePile);
  return DIRECTIONS.map(direction => {
    const index = pile.sortOrder + direction.offset;
    return {
      ...direction,
      isPossible: index >= 0 && index < pileCount,
      perform: () => movePile(pile.id, index),
    };
  });
}
