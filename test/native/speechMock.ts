// A model of expo-speech-recognition with its patch applied. As on a phone, events arrive
// asynchronously and carry no session id. Requires fake timers.
import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';

type EventListener = (event: unknown) => void;

function createState() {
  return {
    listeners: [] as { name: string; listener: EventListener }[],
    /** Locales that have an on-device model. */
    installedLocales: ['en-US', 'hi-IN'],
    downloadableLocales: ['en-IN'],
    /** On iOS, start and abort are independent tasks, so an abort can overtake a slow start. */
    startDelayMs: 0,
    /** False drops every event. */
    isResponsive: true,
    /** The options of the running session. */
    activeOptions: null as ExpoSpeechRecognitionOptions | null,
  };
}

export const speechEngine = createState();

export function resetSpeechEngine(): void {
  Object.assign(speechEngine, createState());
}

export function emitEvent(name: string, event: unknown = null): void {
  if (!speechEngine.isResponsive) return;
  void Promise.resolve().then(() => {
    const subscriptions = speechEngine.listeners.filter(entry => entry.name === name);
    subscriptions.forEach(({ listener }) => listener(event));
  });
}

export function emitResult(transcript: string, isFinal = false): void {
  emitEvent('result', { isFinal, results: [{ transcript, confidence: 1, segments: [] }] });
}

export function endSession(): void {
  speechEngine.activeOptions = null;
  emitEvent('audioend');
  emitEvent('end');
}

export function failSession(error: string): void {
  emitEvent('error', { error, message: 'Native message' });
  endSession();
}

function beginSession(options: ExpoSpeechRecognitionOptions): void {
  if (Platform.OS === 'ios' && !speechEngine.installedLocales.includes(options.lang!)) {
    failSession('service-not-allowed');
    return;
  }
  speechEngine.activeOptions = options;
  emitEvent('audiostart');
}

export const ExpoSpeechRecognitionModule = {
  addListener(name: string, listener: EventListener) {
    const subscription = { name, listener };
    speechEngine.listeners.push(subscription);
    return {
      remove() {
        speechEngine.listeners = speechEngine.listeners.filter(entry => entry !== subscription);
      },
    };
  },

  start: jest.fn((options: ExpoSpeechRecognitionOptions) => {
    setTimeout(() => beginSession(options), speechEngine.startDelayMs);
  }),

  /** The test emits the service's answer. */
  stop: jest.fn(),

  /** Emits `aborted` and `end` even without a session. */
  abort: jest.fn(() => {
    emitEvent('error', { error: 'aborted', message: 'Speech recognition aborted.' });
    setTimeout(endSession, 0);
  }),

  getSupportedLocales: jest.fn(async () => ({
    locales: [...speechEngine.installedLocales, ...speechEngine.downloadableLocales],
    installedLocales: speechEngine.installedLocales,
  })),

  androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_scheduled' })),
};
