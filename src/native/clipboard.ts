import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../services';

/** Write-only: the app never reads the clipboard. */
export function createClipboard(): Clipboard {
  return { setText: text => NativeClipboard.setString(text) };
}
