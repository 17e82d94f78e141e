import type { Services } from '../../src/services';
import {
  FakeClipboard,
  FakeHaptics,
  FakeKeepAwake,
  FakeLifecycle,
  FakePermissions,
  FakePreferences,
  FakeScreenReader,
  FakeSharing,
  FakeStoreReview,
} from './deviceFakes';
import { FakeBackupFiles } from './FakeBackupFiles';
import type { FakeDatabase } from './FakeDatabase';
import { FakePlayer } from './FakePlayer';
import { FakeRecognizer } from './FakeRecognizer';
import { FakeRecorder } from './FakeRecorder';
import { FakeRecordingFiles } from './FakeRecordingFiles';

/** What survives a restart of the app. */
export interface FakeStorage {
  database: FakeDatabase;
  recordingFiles?: FakeRecordingFiles;
  preferences?: FakePreferences;
}

export interface FakeServices extends Services, Required<FakeStorage> {
  recognizer: FakeRecognizer;
  recorder: FakeRecorder;
  player: FakePlayer;
  recordingFiles: FakeRecordingFiles;
  backupFiles: FakeBackupFiles;
  clipboard: FakeClipboard;
  haptics: FakeHaptics;
  permissions: FakePermissions;
  preferences: FakePreferences;
  sharing: FakeSharing;
  storeReview: FakeStoreReview;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeLifecycle;
  screenReader: FakeScreenReader;
}

export function createFakeServices({
  database,
  recordingFiles = new FakeRecordingFiles(),
  preferences = new FakePreferences(),
}: FakeStorage): FakeServices {
  return {
    database,
    openDatabase: async () => database,
    recognizer: new FakeRecognizer(),
    recorder: new FakeRecorder(recordingFiles),
    player: new FakePlayer(recordingFiles),
    recordingFiles,
    backupFiles: new FakeBackupFiles(),
    clipboard: new FakeClipboard(),
    haptics: new FakeHaptics(),
    permissions: new FakePermissions(),
    preferences,
    sharing: new FakeSharing(),
    storeReview: new FakeStoreReview(),
    keepAwake: new FakeKeepAwake(),
    lifecycle: new FakeLifecycle(),
    screenReader: new FakeScreenReader(),
    device: { languageTag: 'en-US' },
  };
}
