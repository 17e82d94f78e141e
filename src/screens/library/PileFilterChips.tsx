import type { ReactElement } from 'react';

import { ChipRow, type ChipRowItem } from '../../components/ChipRow';
import { getPileCount } from '../../prompts/pileFilter';
import { formatNumber } from '../../prompts/text';
import { useAppStore } from '../../state/StoreContext';

export function PileFilterChips(): ReactElement {
  const piles = useAppStore(state => state.piles);
  const counts = useAppStore(state => state.counts);
  const filter = useAppStore(state => state.filter);
  const setFilter = useAppStore(state => state.setFilter);

  function createPileChip(pileId: string | null, label: string, dotColor?: string): ChipRowItem {
    return {
      id: `pile:${pileId}`,
      label,
      dotColor,
      count: formatNumber(getPileCount(counts, pileId)),
      isSelected: filter !== 'all' && filter.pileId === pileId,
      onPress: () => setFilter({ pileId }),
    };
  }

  const chips: ChipRowItem[] = [
    {
      id: 'all',
      label: 'All',
      count: formatNumber(counts.total),
      isSelected: filter === 'all',
      onPress: () => setFilter('all'),
    },
    createPileChip(null, 'Unfiled'),
    ...piles.map(pile => createPileChip(pile.id, pile.name, pile.color)),
  ];
  return <ChipRow label="Filter by pile" chips={chips} />;
}
