import { DATA_PATH } from '../../test/native/fsMock';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { trackPromise } from '../../test/native/promises';
import {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  interruptIosRecorder,
  OutputFormatAndroidType,
  resetSoundEngine,
  soundEngine,
  START_DELAY_MS,
} from '../../test/native/soundMock';
import { createAudioRecorder } from './audioRecorder';

jest.mock('react-native-fs', () => require('../../test/native/fsMock').loadLibrary());
jest.mock('react-native-nitro-sound', () => require('../../test/native/soundMock'));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  resetSoundEngine();
});

async function startRecording(recorder = createAudioRecorder()) {
  const listener = { onProgress: jest.fn(), onInterruption: jest.fn() };
  const start = trackPromise(recorder.start('recordings/a.m4a', listener));
  await jest.advanceTimersByTimeAsync(START_DELAY_MS);
  return { recorder, listener, start };
}

function recordInput(levelDb: number, durationMs: number): Promise<void> {
  soundEngine.inputLevelDb = levelDb;
  return jest.advanceTimersByTimeAsync(durationMs);
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('records to a plain absolute path with the 44.1 kHz mono preset', async () => {
    await startRecording();

    expect(soundEngine.recording).toMatchObject({
      path: `${DATA_PATH}/recordings/a.m4a`,
      settings: { AudioQuality: 'medium' },
      isMetered: true,
    });
  });

  test('reports the position and the level every 100 ms', async () => {
    const { listener } = await startRecording();

    await recordInput(-24, 200);

    expect(listener.onProgress.mock.calls).toEqual([
      [{ positionMs: 100, levelDb: -24 }],
      [{ positionMs: 200, levelDb: -24 }],
    ]);
  });

  test('stop releases the microphone', async () => {
    const { recorder } = await startRecording();

    await recorder.stop();

    expect(soundEngine.isMicrophoneHeld).toBe(false);
  });

  test('a tick that was queued before stop is dropped', async () => {
    const { recorder, listener } = await startRecording();
    const deliverTick = soundEngine.recordListener!;

    await recorder.stop();
    deliverTick({ isRecording: true, currentPosition: 100, currentMetering: -30 });

    expect(listener.onProgress).not.toHaveBeenCalled();
  });

  test('a failed start rejects with the microphone released', async () => {
    soundEngine.shouldFailRecorderStart = true;

    const { start } = await startRecording();

    expect(start.status).toBe('rejected');
    expect(soundEngine.isMicrophoneHeld).toBe(false);
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('an alarm is an interruption, and does not reset the position', async () => {
    const { listener } = await startRecording();
    await recordInput(-30, 1000);

    interruptIosRecorder();

    expect(listener.onInterruption.mock.calls).toEqual([['interrupted']]);
    expect(listener.onProgress).toHaveBeenLastCalledWith({ positionMs: 1000, levelDb: -30 });
  });

  test('digital silence is not an interruption', async () => {
    const { listener } = await startRecording();

    await recordInput(-160, 10_000);

    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('a clipped signal is reported as 0 dB', async () => {
    const { listener } = await startRecording();

    await recordInput(2.5, 100);

    expect(listener.onProgress).toHaveBeenCalledWith({ positionMs: 100, levelDb: 0 });
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('records AAC in MPEG-4 from the voice recognition source', async () => {
    await startRecording();

    expect(soundEngine.recording?.settings).toMatchObject({
      OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
      AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
      AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
    });
  });

  test('3 s of digital silence is a muted input', async () => {
    const { listener } = await startRecording();

    await recordInput(-160, 3000);
    expect(listener.onInterruption).not.toHaveBeenCalled();

    await recordInput(-160, 100);
    expect(listener.onInterruption).toHaveBeenCalledWith('muted');
  });

  test('a muted input is reported once', async () => {
    const { listener } = await startRecording();

    await recordInput(-160, 10_000);

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });

  test('any signal restarts the silence timeout', async () => {
    const { listener } = await startRecording();

    await recordInput(-160, 2500);
    await recordInput(-90, 100);
    await recordInput(-160, 2500);

    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('a recording after a muted one reports progress', async () => {
    const { recorder } = await startRecording();
    await recordInput(-160, 4000);
    await recorder.stop();

    const { listener } = await startRecording(recorder);
    await recordInput(-30, 100);

    expect(listener.onProgress).toHaveBeenCalledTimes(1);
  });

  test('a failed stop rejects and leaves no native timer running', async () => {
    const { recorder } = await startRecording();
    soundEngine.shouldFailRecorderStop = true;

    await expect(recorder.stop()).rejects.toThrow('stop failed');

    expect(jest.getTimerCount()).toBe(0);
  });
});
