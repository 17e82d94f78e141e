import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStyleHook<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const darkStyles = createStyles(DARK_COLORS);
  const lightStyles = createStyles(LIGHT_COLORS);
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
