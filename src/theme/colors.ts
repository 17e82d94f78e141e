export const DARK_COLORS = {
  background: '#101418',
  surface: '#151C22',
  surfacePressed: '#1D262E',
  border: '#26313A',
  text: '#F7FAFC',
  textMuted: '#94A1AB',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  accentSurface: '#17303F',
  danger: '#F87171',
  dangerSurface: '#301B1E',
  warning: '#F5B544',
  warningSurface: '#2B2414',
  onPileColor: '#FFFFFF',
  scrim: '#000000A6',
  shadow: '#00000066',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#F3F6F8',
  surface: '#FFFFFF',
  surfacePressed: '#E9EEF2',
  border: '#D9E1E7',
  text: '#101418',
  textMuted: '#55636E',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  accentSurface: '#DDF0FB',
  danger: '#C62828',
  dangerSurface: '#FDECEC',
  warning: '#8A5A00',
  warningSurface: '#FDF3DC',
  onPileColor: '#FFFFFF',
  scrim: '#10141866',
  shadow: '#10141840',
};

/** `hexColor` at 15% opacity. */
export function createTint(hexColor: string): string {
  return `${hexColor}26`;
}
