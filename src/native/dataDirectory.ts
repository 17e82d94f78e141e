import RNFS from 'react-native-fs';
import { RECORDINGS_DIRECTORY } from '../services';

/** The subdirectory of the documents directory that holds the database and the recordings. */
export const DATA_DIRECTORY = 'library';

// A file name cannot start with a dot, which excludes `.` and `..`.
const AUDIO_PATH_PATTERN = new RegExp(`^${RECORDINGS_DIRECTORY}/[\\w-][\\w.-]*$`);

// iOS moves the documents directory when the app is updated, so no absolute path is ever stored.
function getDataDirectoryPath(): string {
  return `${RNFS.DocumentDirectoryPath}/${DATA_DIRECTORY}`;
}

export function getRecordingsDirectoryPath(): string {
  return `${getDataDirectoryPath()}/${RECORDINGS_DIRECTORY}`;
}

export function isAudioPath(path: string): boolean {
  return AUDIO_PATH_PATTERN.test(path);
}

/** Returns the absolute path. Throws unless `audioPath` is directly in the recordings directory. */
export function resolveAudioPath(audioPath: string): string {
  if (!isAudioPath(audioPath)) {
    throw new Error(`audioPath "${audioPath}" is not a file in ${RECORDINGS_DIRECTORY}/`);
  }
  return `${getDataDirectoryPath()}/${audioPath}`;
}

/** Creates any missing directory, and sets the iCloud exclusion flag even on an existing one. */
export async function createDataDirectories(): Promise<void> {
  await RNFS.mkdir(getDataDirectoryPath(), { NSURLIsExcludedFromBackupKey: true });
  await RNFS.mkdir(getRecordingsDirectoryPath());
}
