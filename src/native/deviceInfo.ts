import { Platform, Settings } from 'react-native';
import type { DeviceInfo } from '../services';

export function readDeviceInfo(): DeviceInfo {
  return { languageTag: readIosLanguageTag() ?? Intl.DateTimeFormat().resolvedOptions().locale };
}

/**
 * On iOS, Hermes takes the `Intl` default from `NSLocale.currentLocale`, whose language is limited
 * to the app's localizations: a phone set to Hindi gives `en-IN`. `AppleLanguages` is the user's
 * own list, in order of preference.
 */
function readIosLanguageTag(): string | null {
  if (Platform.OS !== 'ios') return null;
  const languageTags: unknown = Settings.get('AppleLanguages');
  return Array.isArray(languageTags) && typeof languageTags[0] === 'string'
    ? languageTags[0]
    : null;
}
