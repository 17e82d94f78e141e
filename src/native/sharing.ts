import Share from 'react-native-share';
import type { Sharing } from '../services';

export function createSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
