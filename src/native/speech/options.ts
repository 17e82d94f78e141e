import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import type { SpeechLocale } from '../../services';
import { resolveAudioPath } from '../dataDirectory';
import { convertPathToUri } from '../fileUri';

const COMMON_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  addsPunctuation: true,
  maxAlternatives: 1,
  iosTaskHint: 'dictation',
};

export function buildLiveOptions(locale: SpeechLocale): ExpoSpeechRecognitionOptions {
  return {
    ...COMMON_OPTIONS,
    lang: locale,
    // Every start applies this to the AVAudioSession that the recorder shares. It equals the
    // recorder's configuration, so a restart in mid-recording changes nothing. The library never
    // deactivates the session.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
  };
}

export function buildFileOptions(
  audioPath: string,
  locale: SpeechLocale
): ExpoSpeechRecognitionOptions {
  return {
    ...COMMON_OPTIONS,
    lang: locale,
    // Android decodes the file without resampling, and passes this format to the service.
    audioSource: {
      uri: convertPathToUri(resolveAudioPath(audioPath)),
      sampleRate: 44_100,
      audioChannels: 1,
    },
  };
}
