import { Linking, Platform } from 'react-native';
import InAppReview from 'react-native-in-app-review';
import type { StoreReview } from '../services';
import type { StoreListing } from './storeListing';

export function createStoreReview({ appStoreId, androidPackage }: StoreListing): StoreReview {
  return {
    requestReview,

    async openStorePage() {
      if (Platform.OS === 'android') {
        await openPlayStorePage(androidPackage);
      } else if (appStoreId === null) {
        await requestReview();
      } else {
        await Linking.openURL(`https://apps.apple.com/app/id${appStoreId}?action=write-review`);
      }
    },
  };
}

async function requestReview(): Promise<void> {
  await InAppReview.RequestInAppReview();
}

async function openPlayStorePage(androidPackage: string): Promise<void> {
  try {
    await Linking.openURL(`market://details?id=${androidPackage}`);
  } catch {
    // No store app is installed.
    await Linking.openURL(`https://play.google.com/store/apps/details?id=${androidPackage}`);
  }
}
