import type { ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { radii } from './metrics';

/** The bordered surface of a card, a row or a group. */
export function createPanelStyle(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  };
}
