import type { AudioPlayer, AudioRecorder, RecordingFiles } from './audio';
import type { BackupFiles } from './backupFiles';
import type {
  AppLifecycle,
  Clipboard,
  DeviceInfo,
  Haptics,
  KeepAwake,
  Permissions,
  Preferences,
  ScreenReader,
  Sharing,
  StoreReview,
} from './device';
import type { SpeechRecognizer } from './speech';
import type { SqlDatabase } from './sql';

export * from './audio';
export * from './backupFiles';
export * from './device';
export * from './speech';
export * from './sql';

/** Everything that the app needs from the phone. An entry point passes one to `App`. */
export interface Services {
  /** Creates the data directories and opens the database. Called again after a failed launch. */
  openDatabase(): Promise<SqlDatabase>;
  recognizer: SpeechRecognizer;
  recorder: AudioRecorder;
  player: AudioPlayer;
  recordingFiles: RecordingFiles;
  backupFiles: BackupFiles;
  clipboard: Clipboard;
  haptics: Haptics;
  permissions: Permissions;
  preferences: Preferences;
  sharing: Sharing;
  storeReview: StoreReview;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  screenReader: ScreenReader;
  device: DeviceInfo;
}
