import { createStore } from 'zustand/vanilla';

import type { Services } from '../services';
import { createConnection } from './connection';
import { createDeletionSlice } from './deletionSlice';
import { createDraftSlice } from './draftSlice';
import { createEditorSlice } from './editorSlice';
import { createExportSlice } from './exportSlice';
import { createImportSlice } from './importSlice';
import { createLaunchSlice } from './launchSlice';
import { createLibrarySlice } from './librarySlice';
import { createPilesSlice } from './pilesSlice';
import { createPlaybackSlice } from './playbackSlice';
import { createPromptActionsSlice } from './promptActionsSlice';
import { createRecordingSlice } from './recordingSlice';
import { createReviewSlice } from './reviewSlice';
import { createSpeechSettingsSlice } from './speechSettingsSlice';
import { createToastSlice } from './toastSlice';
import { createTranscriptionSlice } from './transcriptionSlice';
import type { AppStore, StoreState } from './types';

export function createAppStore(services: Services): AppStore {
  return createStore<StoreState>((set, get) => {
    const context = { set, get, services, connection: createConnection(services) };
    return {
      ...createDeletionSlice(context),
      ...createDraftSlice(context),
      ...createEditorSlice(context),
      ...createExportSlice(context),
      ...createImportSlice(context),
      ...createLaunchSlice(context),
      ...createLibrarySlice(context),
      ...createPilesSlice(context),
      ...createPlaybackSlice(context),
      ...createPromptActionsSlice(context),
      ...createRecordingSlice(context),
      ...createReviewSlice(context),
      ...createSpeechSettingsSlice(context),
      ...createToastSlice(context),
      ...createTranscriptionSlice(context),
    };
  });
}
