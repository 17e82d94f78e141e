import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permissions, VoicePermissions } from '../services';

export function createPermissions(): Permissions {
  return {
    check: () => getVoicePermissions(check),
    request: () => getVoicePermissions(request),
    openSettings: () => openSettings('application'),
  };
}

async function getVoicePermissions(
  getStatus: (permission: Permission) => Promise<PermissionStatus>
): Promise<VoicePermissions> {
  if (Platform.OS === 'android') {
    const status = await getStatus(PERMISSIONS.ANDROID.RECORD_AUDIO);
    return { isMicrophoneGranted: status === RESULTS.GRANTED, isSpeechGranted: true };
  }

  const isMicrophoneGranted = (await getStatus(PERMISSIONS.IOS.MICROPHONE)) === RESULTS.GRANTED;
  // iOS shows each dialog only once, so the speech dialog waits until there is audio to recognize.
  const getSpeechStatus = isMicrophoneGranted ? getStatus : check;
  const speechStatus = await getSpeechStatus(PERMISSIONS.IOS.SPEECH_RECOGNITION);
  return { isMicrophoneGranted, isSpeechGranted: speechStatus === RESULTS.GRANTED };
}
