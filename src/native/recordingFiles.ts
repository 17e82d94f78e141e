import RNFS from 'react-native-fs';
import { RECORDINGS_DIRECTORY, type RecordingFiles } from '../services';
import { getRecordingsDirectoryPath, isAudioPath, resolveAudioPath } from './dataDirectory';

export function createRecordingFiles(): RecordingFiles {
  return {
    async list() {
      const entries = await RNFS.readDir(getRecordingsDirectoryPath());
      return entries
        .filter(entry => entry.isFile())
        .map(entry => `${RECORDINGS_DIRECTORY}/${entry.name}`)
        .filter(isAudioPath);
    },

    async remove(audioPath) {
      const path = resolveAudioPath(audioPath);
      if (!(await RNFS.exists(path))) return;

      // `unlink` deletes a directory recursively.
      const stats = await RNFS.stat(path);
      if (!stats.isFile()) throw new Error(`audioPath "${audioPath}" is not a regular file`);
      await RNFS.unlink(path);
    },
  };
}
