export const PILE_COLOR_NAMES = {
  '#EF5350': 'Red',
  '#E8710A': 'Orange',
  '#B8860B': 'Gold',
  '#5E9C1C': 'Lime',
  '#12A06B': 'Green',
  '#0E9AA7': 'Teal',
  '#3B8BEB': 'Blue',
  '#8B72F0': 'Violet',
  '#E0559E': 'Pink',
  '#7B8A97': 'Gray',
} as const;

export type PileColor = keyof typeof PILE_COLOR_NAMES;

export const PILE_COLORS = Object.keys(PILE_COLOR_NAMES) as PileColor[];

export function findPresetColor(hexColor: string): PileColor | undefined {
  return PILE_COLORS.find(color => color === hexColor.toUpperCase());
}

/** The first of the presets that the fewest of `piles` use. */
export function chooseLeastUsedColor(piles: { color: PileColor }[]): PileColor {
  const countUses = (color: PileColor): number => piles.filter(pile => pile.color === color).length;
  return PILE_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
