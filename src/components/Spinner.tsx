import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors, type ColorName } from '../theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ size = 'small', color = 'accent' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-hidden size={size} color={useColors()[color]} />;
}
