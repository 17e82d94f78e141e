import { readAppState } from '../database/appStateTable';
import { readDraft } from '../database/draftTable';
import { migrateDatabase, NewerSchemaError } from '../database/migrations';
import { readPiles } from '../database/pilesTable';
import { readPrompts } from '../database/promptsTable';
import type { Draft } from '../prompts/draft';
import type { LifecycleState, SqlDatabase } from '../services';
import { chooseInitialLocale } from '../voice/locale';
import { removeUnreferencedAudio } from './audioCleanup';
import { recoverDraft } from './draftRecovery';
import type { SliceContext } from './types';

export interface LaunchSlice {
  launchStatus: 'loading' | 'ready' | 'unreadableDatabase' | 'newerDatabase';
  /** Loads the library, then purges deleted prompts and unreferenced audio. */
  launch(): Promise<void>;
  handleLifecycleChange(state: LifecycleState): void;
}

export function createLaunchSlice(context: SliceContext): LaunchSlice {
  const { set, get, services, connection } = context;
  let hasBeenInBackground = false;

  /** Returns the stored draft. */
  async function loadLibrary(database: SqlDatabase): Promise<Draft | null> {
    await migrateDatabase(database, chooseInitialLocale(services.device.languageTag));
    const [prompts, piles, { defaultLocale }, draft] = await Promise.all([
      readPrompts(database),
      readPiles(database),
      readAppState(database),
      readDraft(database),
    ]);
    set({ piles, defaultLocale });
    get().setSortedPrompts(prompts);
    return draft;
  }

  return {
    launchStatus: 'loading',

    async launch() {
      set({ launchStatus: 'loading' });
      let storedDraft: Draft | null;
      try {
        await connection.open();
        storedDraft = await connection.runExclusive(loadLibrary);
      } catch (error) {
        const isNewer = error instanceof NewerSchemaError;
        set({ launchStatus: isNewer ? 'newerDatabase' : 'unreadableDatabase' });
        return;
      }

      // The files are listed before recording is possible, so a new recording is never a candidate.
      const [audioPaths] = await Promise.all([
        services.recordingFiles.list().catch(() => []),
        get().loadLastUsedLocale(),
        storedDraft && recoverDraft(context, storedDraft),
      ]);
      set({ launchStatus: 'ready' });

      await Promise.allSettled([
        get().purgeDeletedPrompts(),
        removeUnreferencedAudio(context, audioPaths),
      ]);
    },

    handleLifecycleChange(state) {
      if (state === 'background') {
        hasBeenInBackground = true;
        get().endRecording('background');
        void get().pausePlayback();
      } else if (state === 'active') {
        // iOS is also `inactive` under a system dialog, which must not reorder the list.
        if (hasBeenInBackground) get().refreshOrder();
        hasBeenInBackground = false;
        void get().resumeRecorder();
      }
    },
  };
}
