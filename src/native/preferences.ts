import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Preferences } from '../services';

export function createPreferences(): Preferences {
  return createAsyncStorage('preferences');
}
