import { countCharacters, removeNullCharacters } from '../prompts/text';
import type { PileColor } from './colors';

export const MAX_PILE_NAME_LENGTH = 30;

export interface Pile {
  id: string;
  name: string;
  color: PileColor;
  /** The pile's index in the list of piles. */
  sortOrder: number;
  createdAt: string;
}

export type PileNameError = 'empty' | 'tooLong' | 'duplicate';

export function trimPileName(name: string): string {
  return removeNullCharacters(name).trim();
}

/** Equal for names that differ only in case or Unicode composition. SQLite folds ASCII only. */
export function getPileNameKey(name: string): string {
  return trimPileName(name).toLowerCase().toUpperCase().normalize('NFC');
}

export function validatePileName(name: string, otherPiles: Pile[]): PileNameError | null {
  const length = countCharacters(trimPileName(name));
  if (length === 0) return 'empty';
  if (length > MAX_PILE_NAME_LENGTH) return 'tooLong';
  const nameKey = getPileNameKey(name);
  return otherPiles.some(pile => getPileNameKey(pile.name) === nameKey) ? 'duplicate' : null;
}

export function assignSortOrders(piles: Pile[]): Pile[] {
  return piles.map((pile, index) => ({ ...pile, sortOrder: index }));
}

export function movePileToIndex(piles: Pile[], pileId: string, index: number): Pile[] {
  const moved = piles.filter(pile => pile.id === pileId);
  const others = piles.filter(pile => pile.id !== pileId);
  return assignSortOrders([...others.slice(0, index), ...moved, ...others.slice(index)]);
}
