import NativeClipboard from '@react-native-clipboard/clipboard';
import { createClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('writes the exact text', () => {
  createClipboard().setText(' नमस्ते --ar 16:9\n');

  expect(NativeClipboard.setString).toHaveBeenCalledWith(' नमस्ते --ar 16:9\n');
});
