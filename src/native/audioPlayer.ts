import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer, PlayerListener } from '../services';
import { resolveAudioPath } from './dataDirectory';
import { readRecordingDuration } from './recordingDuration';

const PROGRESS_INTERVAL_SECONDS = 0.1;

interface Playback {
  listener: PlayerListener;
  /** False until the initial seek is done. Positions before that start from 0. */
  isPositioned: boolean;
}

/**
 * The library plays through the speaker or a headset, never the earpiece: it sets the `playback`
 * category on iOS and `USAGE_MEDIA` on Android at every start.
 */
export function createAudioPlayer(): AudioPlayer {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  let activePlayback: Playback | null = null;

  function addListeners(playback: Playback): void {
    // An event that was already queued is delivered even after its listener is removed.
    sound.addPlayBackListener(({ currentPosition }) => {
      if (activePlayback === playback && playback.isPositioned) {
        playback.listener.onProgress(currentPosition);
      }
    });
    sound.addPlaybackEndListener(() => {
      if (activePlayback !== playback) return;
      unloadFile().catch(() => {});
      playback.listener.onEnd();
    });
  }

  async function unloadFile(): Promise<void> {
    activePlayback = null;
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  return {
    async start(audioPath, positionMs, listener) {
      const path = resolveAudioPath(audioPath);
      // Android stops on a thread pool, where an unfinished stop would cancel this start.
      await unloadFile();

      const playback: Playback = { listener, isPositioned: false };
      activePlayback = playback;
      addListeners(playback);
      try {
        await sound.startPlayer(path);
        // Seeking requires a loaded file, and the library loads a file only by playing it.
        if (positionMs > 0) await sound.seekToPlayer(positionMs);
        playback.isPositioned = true;
      } catch (error) {
        await unloadFile();
        throw error;
      }
    },

    async pause() {
      await sound.pausePlayer();
    },

    async resume() {
      await sound.resumePlayer();
    },

    async seek(positionMs) {
      await sound.seekToPlayer(positionMs);
    },

    stop: unloadFile,
    readDuration: readRecordingDuration,
  };
}
