import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const IsDarkContext = createContext(false);

/** Follows the system's theme, with one subscription for the whole app. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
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
