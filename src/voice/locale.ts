import { SPEECH_LOCALES, type SpeechLocale } from '../services';

export const LOCALE_LABELS: Record<SpeechLocale, string> = {
  'en-IN': 'English (India)',
  'en-US': 'English (US)',
  'hi-IN': 'हिन्दी',
};

export function parseSpeechLocale(value: string | null): SpeechLocale | null {
  return SPEECH_LOCALES.find(locale => locale === value) ?? null;
}

/** The default transcription language on a device whose BCP 47 tag is `languageTag`. */
export function chooseInitialLocale(languageTag: string): SpeechLocale {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language === 'hi') return 'hi-IN';
  return subtags.includes('in') ? 'en-IN' : 'en-US';
}
