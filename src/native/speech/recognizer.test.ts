import { DATA_PATH, fileSystem, resetFileSystem } from '../../../test/native/fsMock';
import { buildRecording, UNFINALIZED_RECORDING } from '../../../test/native/mp4';
import { PERMISSIONS, permissionSystem } from '../../../test/native/permissionsMock';
import { PLATFORMS, setPlatform } from '../../../test/native/platform';
import { flushEvents, trackPromise } from '../../../test/native/promises';
import {
  emitEvent,
  emitResult,
  endSession,
  ExpoSpeechRecognitionModule as nativeModule,
  failSession,
  resetSpeechEngine,
  speechEngine,
} from '../../../test/native/speechMock';
import type { SpeechLocale, SpeechRecognizer } from '../../services';
import { createSpeechRecognizer } from './recognizer';

jest.mock('expo-speech-recognition', () => require('../../../test/native/speechMock'));
jest.mock('react-native-fs', () => require('../../../test/native/fsMock').loadLibrary());
jest.mock('react-native-permissions', () => require('../../../test/native/permissionsMock'));

const AUDIO_PATH = 'recordings/a.m4a';
const UNAVAILABLE = { status: 'rejected', error: { code: 'unavailable' } };
const FAILED = { status: 'rejected', error: { code: 'failed' } };

let recognizer: SpeechRecognizer;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  resetSpeechEngine();
  resetFileSystem();
  fileSystem.files.set(`${DATA_PATH}/${AUDIO_PATH}`, buildRecording(5000));
  permissionSystem.statuses.set(PERMISSIONS.IOS.SPEECH_RECOGNITION, 'granted');
  recognizer = createSpeechRecognizer();
});

async function startLiveSession(locale: SpeechLocale = 'en-US') {
  const onPartial = jest.fn();
  const onError = jest.fn();
  const start = trackPromise(recognizer.start(locale, onPartial, onError));
  await flushEvents();
  return { start, onPartial, onError };
}

async function startFileSession(locale: SpeechLocale = 'en-US') {
  const onPartial = jest.fn();
  const transcription = trackPromise(recognizer.transcribeFile(AUDIO_PATH, locale, onPartial));
  await flushEvents();
  return { transcription, onPartial };
}

function getErrorCodes(onError: jest.Mock): string[] {
  return onError.mock.calls.map(([error]) => error.code);
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  describe('a live session', () => {
    test('is continuous and on-device', async () => {
      await startLiveSession('hi-IN');

      expect(speechEngine.activeOptions).toMatchObject({
        lang: 'hi-IN',
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
      });
    });

    test('resolves start once audio is captured', async () => {
      speechEngine.startDelayMs = 300;
      const { start } = await startLiveSession();
      expect(start.status).toBe('pending');

      await jest.advanceTimersByTimeAsync(300);

      expect(start.status).toBe('resolved');
    });

    test('delivers each segment without its leading space', async () => {
      const { onPartial } = await startLiveSession();

      emitResult('Write an email.', true);
      emitResult(' Keep it');
      await flushEvents();

      expect(onPartial.mock.calls).toEqual([
        [{ text: 'Write an email.', isFinal: true }],
        [{ text: 'Keep it', isFinal: false }],
      ]);
    });

    test('drops empty results', async () => {
      const { onPartial } = await startLiveSession();

      emitResult('', true);
      emitEvent('result', { isFinal: true, results: [] });
      await flushEvents();

      expect(onPartial).not.toHaveBeenCalled();
    });

    test.each([
      ['language-not-supported', 'unavailable'],
      ['audio-capture', 'failed'],
      ['client', 'failed'],
      ['no-speech', 'failed'],
    ])('reports a later "%s" error once, as %s', async (nativeCode, expectedCode) => {
      const { onError } = await startLiveSession();

      failSession(nativeCode);
      await flushEvents();

      expect(getErrorCodes(onError)).toEqual([expectedCode]);
    });

    test('fails when it ends without a request', async () => {
      const { onError } = await startLiveSession();

      endSession();
      await flushEvents();

      expect(getErrorCodes(onError)).toEqual(['failed']);
    });

    test('rejects start with failed when the native call throws', async () => {
      nativeModule.start.mockImplementationOnce(() => {
        throw new Error('Invalid options');
      });

      const { start } = await startLiveSession();

      expect(start).toMatchObject(FAILED);
    });

    test('leaves no event subscription after its end', async () => {
      await startLiveSession();

      endSession();
      await flushEvents();

      expect(speechEngine.listeners).toEqual([]);
    });
  });

  describe('stop', () => {
    test('delivers the final result, and resolves at the end event', async () => {
      const { onPartial } = await startLiveSession();

      const stop = trackPromise(recognizer.stop());
      emitResult('Write an email.', true);
      await flushEvents();
      expect(onPartial).toHaveBeenCalledWith({ text: 'Write an email.', isFinal: true });
      expect(stop.status).toBe('pending');

      endSession();
      await flushEvents();
      expect(stop.status).toBe('resolved');
    });

    test.each(['client', 'no-speech'])('succeeds on "%s" and two end events', async nativeCode => {
      const { onError } = await startLiveSession();

      const stop = trackPromise(recognizer.stop());
      failSession(nativeCode);
      endSession();
      await flushEvents();

      expect(stop.status).toBe('resolved');
      expect(onError).not.toHaveBeenCalled();
    });

    test('reports any other error, and resolves', async () => {
      const { onError } = await startLiveSession();

      const stop = trackPromise(recognizer.stop());
      failSession('network');
      await flushEvents();

      expect(stop.status).toBe('resolved');
      expect(getErrorCodes(onError)).toEqual(['failed']);
    });

    test('called twice makes one native call', async () => {
      await startLiveSession();

      void recognizer.stop();
      void recognizer.stop();

      expect(nativeModule.stop).toHaveBeenCalledTimes(1);
    });

    test('resolves at once without a session', async () => {
      await expect(recognizer.stop()).resolves.toBeUndefined();
    });

    test('resolves at once when the recognizer never answered start', async () => {
      speechEngine.isResponsive = false;
      await startLiveSession();

      await expect(recognizer.stop()).resolves.toBeUndefined();
    });

    test('during the availability check prevents the native start', async () => {
      void recognizer.start('en-US', jest.fn(), jest.fn());

      await recognizer.stop();
      await flushEvents();

      expect(nativeModule.start).not.toHaveBeenCalled();
    });
  });

  describe('cancel', () => {
    test('aborts synchronously, since timers pause in the background', async () => {
      await startLiveSession();

      recognizer.cancel();

      expect(nativeModule.abort).toHaveBeenCalledTimes(1);
    });

    test('silences the listeners', async () => {
      const { onPartial, onError } = await startLiveSession();

      emitResult('Already queued');
      recognizer.cancel();
      failSession('client');
      await flushEvents();

      expect(onPartial).not.toHaveBeenCalled();
      expect(onError).not.toHaveBeenCalled();
    });

    test('releases the microphone when stop was never answered', async () => {
      await startLiveSession();
      void recognizer.stop();

      recognizer.cancel();
      await flushEvents();

      expect(speechEngine.activeOptions).toBeNull();
    });

    test('releases the microphone when the abort overtakes a slow start', async () => {
      speechEngine.startDelayMs = 2000;
      await startLiveSession();

      recognizer.cancel();
      await jest.runAllTimersAsync();

      expect(speechEngine.activeOptions).toBeNull();
    });

    test('during the availability check prevents the native start', async () => {
      void recognizer.start('en-US', jest.fn(), jest.fn());

      recognizer.cancel();
      await flushEvents();

      expect(nativeModule.start).not.toHaveBeenCalled();
    });

    test('makes no native call without a session', async () => {
      recognizer.cancel();
      await startLiveSession();
      endSession();
      await flushEvents();
      recognizer.cancel();

      expect(nativeModule.abort).not.toHaveBeenCalled();
    });
  });

  describe('a language change', () => {
    test("starts the new session after the aborted one's end event", async () => {
      await startLiveSession('en-US');
      nativeModule.abort.mockImplementationOnce(() => setTimeout(endSession, 200));

      recognizer.cancel();
      await startLiveSession('hi-IN');
      expect(nativeModule.start).toHaveBeenCalledTimes(1);

      await jest.advanceTimersByTimeAsync(210);
      expect(speechEngine.activeOptions?.lang).toBe('hi-IN');
    });

    test('starts the new session after 500 ms when the end event is lost', async () => {
      await startLiveSession('en-US');
      nativeModule.abort.mockImplementationOnce(() => {});

      recognizer.cancel();
      const { start } = await startLiveSession('hi-IN');
      await jest.advanceTimersByTimeAsync(510);

      expect(start.status).toBe('resolved');
    });

    test("ignores the aborted session's late events", async () => {
      await startLiveSession('en-US');
      speechEngine.startDelayMs = 100;
      recognizer.cancel();
      const { start, onPartial, onError } = await startLiveSession('hi-IN');

      emitResult('Stale words', true);
      failSession('aborted');
      await jest.advanceTimersByTimeAsync(110);

      expect(start.status).toBe('resolved');
      expect(onPartial).not.toHaveBeenCalled();
      expect(onError).not.toHaveBeenCalled();
    });

    test('replaces a session that is still starting', async () => {
      speechEngine.startDelayMs = 100;
      await startLiveSession('en-US');

      recognizer.cancel();
      const { onError } = await startLiveSession('hi-IN');
      await jest.runAllTimersAsync();

      expect(speechEngine.activeOptions?.lang).toBe('hi-IN');
      expect(onError).not.toHaveBeenCalled();
    });

    test('twice in a row starts only the last language', async () => {
      await startLiveSession('en-US');

      recognizer.cancel();
      void recognizer.start('hi-IN', jest.fn(), jest.fn());
      recognizer.cancel();
      await startLiveSession('en-US');
      await jest.runAllTimersAsync();

      expect(nativeModule.start.mock.calls.map(([{ lang }]) => lang)).toEqual(['en-US', 'en-US']);
    });

    test('recovers from an unavailable language', async () => {
      await startLiveSession('en-IN');

      recognizer.cancel();
      const { start } = await startLiveSession('en-US');

      expect(start.status).toBe('resolved');
    });
  });

  describe('a file session', () => {
    test('is on-device, with an encoded URI and the format of the recording', async () => {
      await startFileSession();

      expect(speechEngine.activeOptions).toMatchObject({
        requiresOnDeviceRecognition: true,
        audioSource: {
          uri: 'file:///app%20data/documents/library/recordings/a.m4a',
          sampleRate: 44_100,
          audioChannels: 1,
        },
      });
    });

    test('delivers its results and resolves at the end of the file', async () => {
      const { transcription, onPartial } = await startFileSession();

      emitResult('Write an email.', true);
      endSession();
      await flushEvents();

      expect(onPartial).toHaveBeenCalledWith({ text: 'Write an email.', isFinal: true });
      expect(transcription.status).toBe('resolved');
    });

    test('rejects on an error', async () => {
      const { transcription } = await startFileSession();

      failSession('no-speech');
      await flushEvents();

      expect(transcription).toMatchObject(FAILED);
    });

    test('rejects with unavailable when the language is not installed', async () => {
      const { transcription } = await startFileSession('en-IN');

      expect(transcription).toMatchObject(UNAVAILABLE);
    });

    test('rejects an unplayable file without starting the recognizer', async () => {
      fileSystem.files.set(`${DATA_PATH}/${AUDIO_PATH}`, UNFINALIZED_RECORDING);

      const { transcription } = await startFileSession();

      expect(transcription).toMatchObject(FAILED);
      expect(nativeModule.start).not.toHaveBeenCalled();
    });

    test('does not resolve when it is cancelled', async () => {
      const { transcription } = await startFileSession();

      recognizer.cancel();
      await flushEvents();

      expect(transcription.status).toBe('pending');
    });
  });
});

describe('on iOS only', () => {
  beforeEach(() => setPlatform('ios'));

  test("a live session keeps the recorder's audio session configuration", async () => {
    await startLiveSession();

    expect(speechEngine.activeOptions?.iosCategory).toEqual({
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    });
  });

  test('a language without an on-device model rejects start with unavailable', async () => {
    const { start, onError } = await startLiveSession('en-IN');

    expect(start).toMatchObject(UNAVAILABLE);
    expect(onError).not.toHaveBeenCalled();
  });

  test('denied speech permission is unavailable, and the recognizer never starts', async () => {
    permissionSystem.statuses.set(PERMISSIONS.IOS.SPEECH_RECOGNITION, 'blocked');

    const { start } = await startLiveSession();

    expect(start).toMatchObject(UNAVAILABLE);
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test.each([
    ['interrupted', 'interrupted'],
    ['service-not-allowed', 'unavailable'],
    ['not-allowed', 'unavailable'],
  ])('a later "%s" error is reported as %s', async (nativeCode, expectedCode) => {
    const { onError } = await startLiveSession();

    failSession(nativeCode);
    await flushEvents();

    expect(getErrorCodes(onError)).toEqual([expectedCode]);
  });
});

describe('on Android only', () => {
  test.each([
    ['Android 12', 32, 'en-US'],
    ['Android 13 without the language', 33, 'en-IN'],
  ] as const)('%s is unavailable, and the recognizer never starts', async (_, apiLevel, locale) => {
    setPlatform('android', apiLevel);

    const { start } = await startLiveSession(locale);
    const { transcription } = await startFileSession(locale);

    expect(start).toMatchObject(UNAVAILABLE);
    expect(transcription).toMatchObject(UNAVAILABLE);
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test('"service-not-allowed" is a permission failure, not a missing language', async () => {
    setPlatform('android');
    const { onError } = await startLiveSession();

    failSession('service-not-allowed');
    await flushEvents();

    expect(getErrorCodes(onError)).toEqual(['failed']);
  });
});
