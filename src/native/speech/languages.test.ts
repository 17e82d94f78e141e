import {
  PERMISSIONS,
  permissionSystem,
  resetPermissions,
} from '../../../test/native/permissionsMock';
import { setPlatform } from '../../../test/native/platform';
import {
  ExpoSpeechRecognitionModule,
  resetSpeechEngine,
  speechEngine,
} from '../../../test/native/speechMock';
import { downloadLanguage, getInstallMethod, isLanguageAvailable } from './languages';

jest.mock('expo-speech-recognition', () => require('../../../test/native/speechMock'));
jest.mock('react-native-permissions', () => require('../../../test/native/permissionsMock'));

const { androidTriggerOfflineModelDownload, getSupportedLocales } = ExpoSpeechRecognitionModule;

beforeEach(() => {
  jest.clearAllMocks();
  resetPermissions();
  resetSpeechEngine();
});

describe('on Android 13', () => {
  beforeEach(() => setPlatform('android', 33));

  test('an installed language is available and needs no installation', async () => {
    expect(await isLanguageAvailable('hi-IN')).toBe(true);
    expect(await getInstallMethod('hi-IN')).toBe('none');
  });

  test('a supported language that is not installed can be downloaded', async () => {
    expect(await isLanguageAvailable('en-IN')).toBe(false);
    expect(await getInstallMethod('en-IN')).toBe('download');
  });

  test('a rejected query means unavailable', async () => {
    getSupportedLocales.mockRejectedValueOnce(new Error('error_14'));

    expect(await isLanguageAvailable('en-US')).toBe(false);
  });

  test('downloadLanguage asks the system for the locale', async () => {
    await downloadLanguage('en-IN');

    expect(androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-IN' });
  });

  test('downloadLanguage makes no native call without an on-device service', async () => {
    Object.assign(speechEngine, { installedLocales: [], downloadableLocales: [] });

    await expect(downloadLanguage('en-IN')).rejects.toThrow('install method is "none"');

    expect(androidTriggerOfflineModelDownload).not.toHaveBeenCalled();
  });
});

test('Android 12 has no available or installable language', async () => {
  setPlatform('android', 32);

  expect(await isLanguageAvailable('en-US')).toBe(false);
  expect(await getInstallMethod('en-IN')).toBe('none');
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test.each([
    ['granted', true],
    ['blocked', false],
  ] as const)('with speech permission %s, availability is %s', async (status, expected) => {
    permissionSystem.statuses.set(PERMISSIONS.IOS.SPEECH_RECOGNITION, status);

    expect(await isLanguageAvailable('en-US')).toBe(expected);
  });

  test('a language is added in the system settings', async () => {
    expect(await getInstallMethod('hi-IN')).toBe('systemSettings');
  });
});
