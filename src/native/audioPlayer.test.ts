import {
  buildNativeError,
  DATA_PATH,
  fileSystem,
  nativeFs,
  resetFileSystem,
} from '../../test/native/fsMock';
import { buildRecording, UNFINALIZED_RECORDING } from '../../test/native/mp4';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import {
  FILE_DURATION_MS,
  finishPlayback,
  resetSoundEngine,
  soundEngine,
} from '../../test/native/soundMock';
import { createAudioPlayer } from './audioPlayer';

jest.mock('react-native-fs', () => require('../../test/native/fsMock').loadLibrary());
jest.mock('react-native-nitro-sound', () => require('../../test/native/soundMock'));

const AUDIO_PATH = 'recordings/a.m4a';
const ABSOLUTE_PATH = `${DATA_PATH}/${AUDIO_PATH}`;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  resetSoundEngine();
  resetFileSystem();
  fileSystem.files.set(ABSOLUTE_PATH, buildRecording(FILE_DURATION_MS));
});

async function startPlayback(positionMs = 0, player = createAudioPlayer()) {
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  await player.start(AUDIO_PATH, positionMs, listener);
  return { player, listener };
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('reports the position every 100 ms', async () => {
    const { listener } = await startPlayback();

    await jest.advanceTimersByTimeAsync(200);

    expect(listener.onProgress.mock.calls).toEqual([[100], [200]]);
  });

  test('starting from a position reports no earlier position', async () => {
    const { listener } = await startPlayback(1200);

    await jest.advanceTimersByTimeAsync(100);

    expect(listener.onProgress.mock.calls).toEqual([[1300]]);
  });

  test('pause holds the position', async () => {
    const { player, listener } = await startPlayback();
    await jest.advanceTimersByTimeAsync(300);

    await player.pause();
    await jest.advanceTimersByTimeAsync(5000);

    expect(listener.onProgress).toHaveBeenLastCalledWith(300);
  });

  test('resume continues from a position chosen while paused', async () => {
    const { player, listener } = await startPlayback();
    await player.pause();

    await player.seek(1500);
    await player.resume();
    await jest.advanceTimersByTimeAsync(100);

    expect(listener.onProgress).toHaveBeenLastCalledWith(1600);
  });

  test('the end of the file is reported once and unloads it', async () => {
    const { listener } = await startPlayback();

    await jest.advanceTimersByTimeAsync(FILE_DURATION_MS);
    finishPlayback();

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
    expect(soundEngine.playback).toBeNull();
  });

  test('events that were queued before stop are dropped', async () => {
    const { player, listener } = await startPlayback();
    const { playListener, endListener } = soundEngine;
    const event = { duration: FILE_DURATION_MS, currentPosition: FILE_DURATION_MS };

    await player.stop();
    playListener!(event);
    endListener!(event);

    expect(listener.onProgress).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test("the previous playback's end event does not stop the next playback", async () => {
    const { player } = await startPlayback();
    const deliverEnd = soundEngine.endListener!;

    await startPlayback(0, player);
    deliverEnd({ duration: FILE_DURATION_MS, currentPosition: FILE_DURATION_MS });

    expect(soundEngine.playback).not.toBeNull();
  });

  test('stop without a loaded file resolves', async () => {
    await expect(createAudioPlayer().stop()).resolves.toBeUndefined();
  });

  test('start rejects for a missing file', async () => {
    fileSystem.files.clear();

    await expect(startPlayback()).rejects.toThrow('does not exist');
  });
});

describe('readDuration', () => {
  test('returns the duration without playing the file', async () => {
    expect(await createAudioPlayer().readDuration(AUDIO_PATH)).toBe(FILE_DURATION_MS);
    expect(soundEngine.playback).toBeNull();
  });

  test('returns null for a missing file', async () => {
    expect(await createAudioPlayer().readDuration('recordings/missing.m4a')).toBeNull();
  });

  test('returns null for the file of a terminated recorder', async () => {
    fileSystem.files.set(ABSOLUTE_PATH, UNFINALIZED_RECORDING);

    expect(await createAudioPlayer().readDuration(AUDIO_PATH)).toBeNull();
  });

  test('rejects on an I/O error', async () => {
    nativeFs.readFile.mockRejectedValueOnce(buildNativeError('EIO'));

    await expect(createAudioPlayer().readDuration(AUDIO_PATH)).rejects.toThrow('EIO');
  });
});
