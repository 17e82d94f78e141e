import {
  openSettings,
  PERMISSIONS,
  permissionSystem,
  resetPermissions,
} from '../../test/native/permissionsMock';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => require('../../test/native/permissionsMock'));

const { MICROPHONE, SPEECH_RECOGNITION } = PERMISSIONS.IOS;
const { RECORD_AUDIO } = PERMISSIONS.ANDROID;

const permissions = createPermissions();

beforeEach(resetPermissions);

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('check shows no dialog', async () => {
    expect(await permissions.check()).toMatchObject({ isMicrophoneGranted: false });
    expect(permissionSystem.shownDialogs).toEqual([]);
  });

  test('check notices a permission granted in the system settings', async () => {
    permissionSystem.refusals = new Set([MICROPHONE, RECORD_AUDIO]);
    await permissions.request();

    permissionSystem.statuses.set(MICROPHONE, 'granted').set(RECORD_AUDIO, 'granted');

    expect(await permissions.check()).toMatchObject({ isMicrophoneGranted: true });
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('request asks for the microphone and then for speech recognition', async () => {
    expect(await permissions.request()).toEqual({
      isMicrophoneGranted: true,
      isSpeechGranted: true,
    });
    expect(permissionSystem.shownDialogs).toEqual([MICROPHONE, SPEECH_RECOGNITION]);
  });

  test('a refused microphone skips the speech dialog', async () => {
    permissionSystem.refusals.add(MICROPHONE);

    await permissions.request();

    expect(permissionSystem.shownDialogs).toEqual([MICROPHONE]);
  });

  test('refused speech recognition leaves the microphone granted', async () => {
    permissionSystem.refusals.add(SPEECH_RECOGNITION);

    expect(await permissions.request()).toEqual({
      isMicrophoneGranted: true,
      isSpeechGranted: false,
    });
  });
});

test('Android asks only for the microphone', async () => {
  setPlatform('android');

  expect(await permissions.request()).toEqual({ isMicrophoneGranted: true, isSpeechGranted: true });
  expect(permissionSystem.shownDialogs).toEqual([RECORD_AUDIO]);
});

test("openSettings opens the app's own page", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
