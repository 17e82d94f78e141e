import RNFS from 'react-native-fs';
import { decodeBase64Bytes } from './base64';
import { resolveAudioPath } from './dataDirectory';
import { parseMp4Duration } from './mp4Duration';

/**
 * Implements `AudioPlayer.readDuration` from the file's header. The player cannot be used for
 * this: it loads a file only to play it at full volume, and on iOS it stops other apps' audio.
 */
export async function readRecordingDuration(audioPath: string): Promise<number | null> {
  const path = resolveAudioPath(audioPath);
  if (!(await RNFS.exists(path))) return null;

  // A recording is at most 5 MB. `RNFS.read` would read less, but its iOS method declares
  // `NSInteger *` parameters, which React Native's interop layer does not convert.
  return parseMp4Duration(decodeBase64Bytes(await RNFS.readFile(path, 'base64')));
}
