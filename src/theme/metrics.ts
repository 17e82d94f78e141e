import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 10, field: 12, card: 14, sheet: 24, pill: 999 };

export const TOUCH_TARGET = Platform.OS === 'android' ? 48 : 44;

export const PRESSED_OPACITY = 0.7;
