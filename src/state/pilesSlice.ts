import { v4 as generateUuid } from 'uuid';

import { deletePileRow, upsertPile } from '../database/pilesTable';
import type { PileColor } from '../piles/colors';
import { assignSortOrders, movePileToIndex, trimPileName, type Pile } from '../piles/pile';
import { getCurrentTimestamp } from '../prompts/dates';
import { getFilterPileId } from '../prompts/pileFilter';
import { patchPrompts } from '../prompts/prompt';
import type { SliceContext } from './types';

interface PileInput {
  /** Omitted for a new pile. */
  id?: string;
  /** Must pass `validatePileName`. */
  name: string;
  color: PileColor;
}

export interface PilesSlice {
  /** In `sortOrder`. */
  piles: Pile[];
  /** Rejects on a failed write, which the form reports beside its fields. */
  savePile(input: PileInput): Promise<Pile>;
  /** Resolves with whether the new order was stored. */
  movePile(pileId: string, index: number): Promise<boolean>;
  deletePile(pileId: string): Promise<void>;
}

export function createPilesSlice({ set, get, connection }: SliceContext): PilesSlice {
  return {
    piles: [],

    savePile: ({ id, name, color }) =>
      connection.runExclusive(async database => {
        const piles = [...get().piles];
        const original = piles.find(pile => pile.id === id);
        const pile: Pile = {
          id: original?.id ?? generateUuid(),
          name: trimPileName(name),
          color,
          sortOrder: original?.sortOrder ?? piles.length,
          createdAt: original?.createdAt ?? getCurrentTimestamp(),
        };
        await database.executeBatch([upsertPile(pile)]);
        piles[pile.sortOrder] = pile;
        set({ piles });
        return pile;
      }),

    movePile: (pileId, index) =>
      connection
        .runExclusive(async database => {
          const piles = movePileToIndex(get().piles, pileId, index);
          await database.executeBatch(piles.map(upsertPile));
          set({ piles });
          get().announce(`Moved to position ${index + 1} of ${piles.length}`);
          return true;
        })
        .catch(error => {
          get().showFailure("The new order wasn't saved.", error);
          return false;
        }),

    deletePile: pileId =>
      connection
        .runExclusive(async database => {
          const piles = assignSortOrders(get().piles.filter(pile => pile.id !== pileId));
          await database.executeBatch([deletePileRow(pileId), ...piles.map(upsertPile)]);
          set({ piles });
          get().setPrompts(
            patchPrompts(get().prompts, prompt => prompt.pileId === pileId, { pileId: null })
          );
          if (getFilterPileId(get().filter) === pileId) get().setFilter('all');
        })
        .catch(error => get().showFailure("The pile wasn't deleted.", error)),
  };
}
