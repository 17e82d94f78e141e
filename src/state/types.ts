import type { StoreApi } from 'zustand';

import type { Services } from '../services';
import type { Connection } from './connection';
import type { DeletionSlice } from './deletionSlice';
import type { DraftSlice } from './draftSlice';
import type { EditorSlice } from './editorSlice';
import type { ExportSlice } from './exportSlice';
import type { ImportSlice } from './importSlice';
import type { LaunchSlice } from './launchSlice';
import type { LibrarySlice } from './librarySlice';
import type { PilesSlice } from './pilesSlice';
import type { PlaybackSlice } from './playbackSlice';
import type { PromptActionsSlice } from './promptActionsSlice';
import type { RecordingSlice } from './recordingSlice';
import type { ReviewSlice } from './reviewSlice';
import type { SpeechSettingsSlice } from './speechSettingsSlice';
import type { ToastSlice } from './toastSlice';
import type { TranscriptionSlice } from './transcriptionSlice';

export type StoreState = DeletionSlice &
  DraftSlice &
  EditorSlice &
  ExportSlice &
  ImportSlice &
  LaunchSlice &
  LibrarySlice &
  PilesSlice &
  PlaybackSlice &
  PromptActionsSlice &
  RecordingSlice &
  ReviewSlice &
  SpeechSettingsSlice &
  ToastSlice &
  TranscriptionSlice;

export type AppStore = StoreApi<StoreState>;

export interface SliceContext {
  set: AppStore['setState'];
  get: AppStore['getState'];
  services: Services;
  connection: Connection;
}
