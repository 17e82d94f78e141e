import { createTaskQueue } from '../async/taskQueue';
import type { SliceContext } from './types';

/** Plays the draft's recording. */
export interface PlaybackSlice {
  /** A file is loaded in the player only while `playing` or `paused`. */
  playbackStatus: 'stopped' | 'playing' | 'paused' | 'unplayable';
  playbackPositionMs: number;
  startPlayback(): Promise<void>;
  pausePlayback(): Promise<void>;
  seekPlayback(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
}

export function createPlaybackSlice({ set, get, services }: SliceContext): PlaybackSlice {
  const { player } = services;
  const enqueue = createTaskQueue();

  function runPlayerCommand(command: () => Promise<void>): Promise<void> {
    return enqueue(() =>
      command().catch(async () => {
        await player.stop().catch(() => {});
        set({ playbackStatus: 'unplayable', playbackPositionMs: 0 });
      })
    );
  }

  function isLoaded(): boolean {
    return get().playbackStatus === 'playing' || get().playbackStatus === 'paused';
  }

  function resetPlayback(): void {
    set({ playbackStatus: 'stopped', playbackPositionMs: 0 });
  }

  return {
    playbackStatus: 'stopped',
    playbackPositionMs: 0,

    startPlayback: () =>
      runPlayerCommand(async () => {
        const { draft, playbackStatus, playbackPositionMs } = get();
        if (draft.audioPath === null || playbackStatus === 'playing') return;
        // Set first, because a very short file can end before `start` resolves.
        set({ playbackStatus: 'playing' });
        if (playbackStatus === 'paused') {
          await player.resume();
        } else {
          await player.start(draft.audioPath, playbackPositionMs, {
            onProgress: positionMs => set({ playbackPositionMs: positionMs }),
            onEnd: resetPlayback,
          });
        }
      }),

    pausePlayback: () =>
      runPlayerCommand(async () => {
        if (get().playbackStatus !== 'playing') return;
        set({ playbackStatus: 'paused' });
        await player.pause();
      }),

    seekPlayback(positionMs) {
      set({ playbackPositionMs: positionMs });
      return runPlayerCommand(async () => {
        if (isLoaded()) await player.seek(positionMs);
      });
    },

    stopPlayback: () =>
      enqueue(async () => {
        if (isLoaded()) await player.stop().catch(() => {});
        resetPlayback();
      }),
  };
}
