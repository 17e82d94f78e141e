import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { check, PERMISSIONS, RESULTS } from 'react-native-permissions';
import type { LanguageInstallMethod, SpeechLocale } from '../../services';

/** Android 13. Earlier versions treat on-device recognition as a hint, and may use a server. */
const MIN_ANDROID_API_LEVEL = 33;

type AndroidLanguageStatus = 'installed' | 'downloadable' | 'unsupported';

export async function isLanguageAvailable(locale: SpeechLocale): Promise<boolean> {
  if (Platform.OS === 'android') return (await getAndroidLanguageStatus(locale)) === 'installed';

  // iOS has no per-locale check, so a missing language is an error of the session. The library
  // skips the speech permission for on-device requests.
  return check(PERMISSIONS.IOS.SPEECH_RECOGNITION).then(
    status => status === RESULTS.GRANTED,
    () => false
  );
}

export async function getInstallMethod(locale: SpeechLocale): Promise<LanguageInstallMethod> {
  if (Platform.OS !== 'android') return 'systemSettings';
  return (await getAndroidLanguageStatus(locale)) === 'downloadable' ? 'download' : 'none';
}

export async function downloadLanguage(locale: SpeechLocale): Promise<void> {
  // The native call crashes the app on a phone that has no on-device recognition service.
  const installMethod = await getInstallMethod(locale);
  if (installMethod !== 'download') {
    throw new Error(`Cannot download locale ${locale}: its install method is "${installMethod}"`);
  }
  await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
}

async function getAndroidLanguageStatus(locale: SpeechLocale): Promise<AndroidLanguageStatus> {
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return 'unsupported';
  try {
    const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
    if (installedLocales.includes(locale)) return 'installed';
    return locales.includes(locale) ? 'downloadable' : 'unsupported';
  } catch {
    // Some manufacturers' recognition services reject the query.
    return 'unsupported';
  }
}
