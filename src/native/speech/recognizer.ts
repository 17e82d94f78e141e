import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { waitForSettlement } from '../../async/promises';
import { SpeechError, type SpeechLocale, type SpeechRecognizer } from '../../services';
import { readRecordingDuration } from '../recordingDuration';
import { downloadLanguage, getInstallMethod, isLanguageAvailable } from './languages';
import { startNativeSession, type NativeSession, type SessionListener } from './nativeSession';
import { buildFileOptions, buildLiveOptions } from './options';

/** How long a new session waits for the `end` event of the previous one. */
const END_TIMEOUT_MS = 500;

export function createSpeechRecognizer(): SpeechRecognizer {
  // The latest native session, which may already be aborted or ended.
  let session: NativeSession | null = null;
  // Incremented to invalidate a request that has not reached the native recognizer yet.
  let requestId = 0;

  function cancel(): void {
    requestId += 1;
    session?.abort();
  }

  /** Replaces the current session. Reports every failure to `listener`, unless it is cancelled. */
  async function requestSession(
    locale: SpeechLocale,
    getOptions: () => Promise<ExpoSpeechRecognitionOptions>,
    listener: SessionListener
  ): Promise<void> {
    cancel();
    const ownRequestId = requestId;
    try {
      if (!(await isLanguageAvailable(locale))) {
        throw new SpeechError('unavailable', `Locale ${locale} is not available on the device`);
      }
      const options = await getOptions();
      if (session) await waitForSettlement(session.ended, END_TIMEOUT_MS);
      if (requestId !== ownRequestId) return;

      session?.unsubscribe();
      session = startNativeSession(options, listener);
    } catch (error) {
      if (requestId !== ownRequestId) return;
      listener.onFinish(
        error instanceof SpeechError ? error : new SpeechError('failed', String(error))
      );
    }
  }

  return {
    isAvailable: isLanguageAvailable,

    start(locale, onPartial, onError) {
      return new Promise((resolve, reject) => {
        let hasStarted = false;
        void requestSession(locale, async () => buildLiveOptions(locale), {
          onStart() {
            hasStarted = true;
            resolve();
          },
          onResult: onPartial,
          onFinish(error) {
            if (!error) return;
            if (hasStarted) onError(error);
            else reject(error);
          },
        });
      });
    },

    async stop() {
      requestId += 1;
      await session?.stop();
    },

    cancel,

    transcribeFile(audioPath, locale, onPartial) {
      return new Promise((resolve, reject) => {
        void requestSession(locale, () => prepareFileOptions(audioPath, locale), {
          onStart() {},
          onResult: onPartial,
          onFinish: error => (error ? reject(error) : resolve()),
        });
      });
    },

    getInstallMethod,
    downloadLanguage,
  };
}

async function prepareFileOptions(
  audioPath: string,
  locale: SpeechLocale
): Promise<ExpoSpeechRecognitionOptions> {
  // On Android a file without an audio track throws on a background thread and crashes the app.
  if ((await readRecordingDuration(audioPath)) === null) {
    throw new SpeechError('failed', `audioPath "${audioPath}" is missing or unplayable`);
  }
  return buildFileOptions(audioPath, locale);
}
