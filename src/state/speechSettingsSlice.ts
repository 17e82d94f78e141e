import { updateDefaultLocale } from '../database/appStateTable';
import type { LanguageInstallMethod, SpeechLocale, VoicePermissions } from '../services';
import { parseSpeechLocale } from '../voice/locale';
import type { SliceContext, StoreState } from './types';

const LAST_USED_LOCALE_KEY = 'lastUsedLocale';

/** What the user can do to make an unavailable language available. */
export type SpeechRecoveryAction = 'permission' | LanguageInstallMethod;

export interface SpeechSettingsSlice {
  defaultLocale: SpeechLocale;
  lastUsedLocale: SpeechLocale | null;
  loadLastUsedLocale(): Promise<void>;
  setLastUsedLocale(locale: SpeechLocale): void;
  /** Also clears the last used language. */
  setDefaultLocale(locale: SpeechLocale): Promise<void>;
  /** Treats a failure of the permissions API as a denial. */
  readPermissions(mode: 'check' | 'request'): Promise<VoicePermissions>;
  openSystemSettings(): Promise<void>;
  isLocaleAvailable(locale: SpeechLocale): Promise<boolean>;
  getSpeechRecoveryAction(locale: SpeechLocale): Promise<SpeechRecoveryAction>;
  /** Resolves with false if the request or the download fails. */
  downloadLanguage(locale: SpeechLocale): Promise<boolean>;
}

export function selectRecordingLocale(state: SpeechSettingsSlice): SpeechLocale {
  return state.lastUsedLocale ?? state.defaultLocale;
}

export function selectDraftLocale(state: StoreState): SpeechLocale {
  return state.draft.locale ?? selectRecordingLocale(state);
}

export function createSpeechSettingsSlice(context: SliceContext): SpeechSettingsSlice {
  const { set, get, services, connection } = context;
  const { permissions, preferences, recognizer } = services;

  return {
    defaultLocale: 'en-US',
    lastUsedLocale: null,

    async loadLastUsedLocale() {
      const storedValue = await preferences.getItem(LAST_USED_LOCALE_KEY).catch(() => null);
      set({ lastUsedLocale: parseSpeechLocale(storedValue) });
    },

    setLastUsedLocale(locale) {
      set({ lastUsedLocale: locale });
      // After a failed write the picker starts on the previous language at the next launch.
      preferences.setItem(LAST_USED_LOCALE_KEY, locale).catch(() => {});
    },

    setDefaultLocale: locale =>
      connection
        .runExclusive(async database => {
          await preferences.removeItem(LAST_USED_LOCALE_KEY);
          set({ lastUsedLocale: null });
          await database.executeBatch([updateDefaultLocale(locale)]);
          set({ defaultLocale: locale });
        })
        .catch(error => get().showFailure("The language wasn't changed.", error)),

    readPermissions: mode =>
      permissions[mode]().catch(() => ({ isMicrophoneGranted: false, isSpeechGranted: false })),

    openSystemSettings: () =>
      permissions.openSettings().catch(error => get().showFailure("Settings didn't open.", error)),

    isLocaleAvailable: locale => recognizer.isAvailable(locale),

    async getSpeechRecoveryAction(locale) {
      const { isMicrophoneGranted, isSpeechGranted } = await get().readPermissions('check');
      return isMicrophoneGranted && isSpeechGranted
        ? recognizer.getInstallMethod(locale)
        : 'permission';
    },

    async downloadLanguage(locale) {
      try {
        await recognizer.downloadLanguage(locale);
        return true;
      } catch (error) {
        get().showFailure("The language wasn't downloaded.", error);
        return false;
      }
    },
  };
}
