import { Linking } from 'react-native';
import InAppReview from 'react-native-in-app-review';
import { setPlatform } from '../../test/native/platform';
import { createStoreReview } from './storeReview';

jest.mock('react-native-in-app-review', () => ({ RequestInAppReview: jest.fn(async () => true) }));

const openURL = jest.mocked(Linking.openURL);
const LISTING = { appStoreId: null, androidPackage: 'app.saypile' };

beforeEach(() => jest.clearAllMocks());

test('requestReview requests the system dialog', async () => {
  await createStoreReview(LISTING).requestReview();

  expect(InAppReview.RequestInAppReview).toHaveBeenCalledTimes(1);
});

test('iOS requests the system dialog while there is no App Store id', async () => {
  setPlatform('ios');

  await createStoreReview(LISTING).openStorePage();

  expect(InAppReview.RequestInAppReview).toHaveBeenCalledTimes(1);
  expect(openURL).not.toHaveBeenCalled();
});

test('iOS opens the review page of the App Store id', async () => {
  setPlatform('ios');

  await createStoreReview({ ...LISTING, appStoreId: '123' }).openStorePage();

  expect(openURL.mock.calls).toEqual([['https://apps.apple.com/app/id123?action=write-review']]);
});

test('Android opens the store app', async () => {
  setPlatform('android');

  await createStoreReview(LISTING).openStorePage();

  expect(openURL.mock.calls).toEqual([['market://details?id=app.saypile']]);
});

test('Android opens the web page when there is no store app', async () => {
  setPlatform('android');
  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await createStoreReview(LISTING).openStorePage();

  expect(openURL).toHaveBeenLastCalledWith(
    'https://play.google.com/store/apps/details?id=app.saypile'
  );
});
