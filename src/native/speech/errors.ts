import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionErrorEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { SpeechError, type SpeechErrorCode } from '../../services';

export function convertErrorEvent({
  error,
  message,
}: ExpoSpeechRecognitionErrorEvent): SpeechError {
  return new SpeechError(mapErrorCode(error), `Speech recognition error "${error}": ${message}`);
}

/** Android often emits `client` in place of the final result, and silence gives `no-speech`. */
export function isExpectedAfterStop({ error }: ExpoSpeechRecognitionErrorEvent): boolean {
  return error === 'client' || error === 'no-speech';
}

function mapErrorCode(nativeCode: ExpoSpeechRecognitionErrorCode): SpeechErrorCode {
  switch (nativeCode) {
    case 'language-not-supported':
      return 'unavailable';
    // On iOS: no on-device model, Dictation disabled, or no speech authorization.
    // On Android both mean that the microphone permission is missing.
    case 'service-not-allowed':
    case 'not-allowed':
      return Platform.OS === 'ios' ? 'unavailable' : 'failed';
    case 'interrupted':
      return 'interrupted';
    default:
      return 'failed';
  }
}
