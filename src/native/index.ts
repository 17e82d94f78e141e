import type { Services } from '../services';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createBackupFiles } from './backupFiles';
import { createClipboard } from './clipboard';
import { createDatabaseOpener } from './database';
import { readDeviceInfo } from './deviceInfo';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createLifecycle } from './lifecycle';
import { createPermissions } from './permissions';
import { createPreferences } from './preferences';
import { createRecordingFiles } from './recordingFiles';
import { createScreenReader } from './screenReader';
import { createSharing } from './sharing';
import { createSpeechRecognizer } from './speech/recognizer';
import { STORE_LISTING } from './storeListing';
import { createStoreReview } from './storeReview';

/** Call once per process: the services hold native objects and event subscriptions. */
export function createNativeServices(): Services {
  return {
    openDatabase: createDatabaseOpener(),
    recognizer: createSpeechRecognizer(),
    recorder: createAudioRecorder(),
    player: createAudioPlayer(),
    recordingFiles: createRecordingFiles(),
    backupFiles: createBackupFiles(),
    clipboard: createClipboard(),
    haptics: createHaptics(),
    permissions: createPermissions(),
    preferences: createPreferences(),
    sharing: createSharing(),
    storeReview: createStoreReview(STORE_LISTING),
    keepAwake: createKeepAwake(),
    lifecycle: createLifecycle(),
    screenReader: createScreenReader(),
    device: readDeviceInfo(),
  };
}
