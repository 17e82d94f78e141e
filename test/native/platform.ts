import { Platform } from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

export type PlatformName = (typeof PLATFORMS)[number];

/** Sets `Platform.OS` and `Platform.Version` until the next call. */
export function setPlatform(platform: PlatformName, androidApiLevel = 34): void {
  Object.defineProperties(Platform, {
    OS: { value: platform, configurable: true },
    Version: { value: platform === 'android' ? androidApiLevel : '18.0', configurable: true },
  });
}
