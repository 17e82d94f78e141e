import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns a file of an installed package, with every run of whitespace reduced to one space. */
function readInstalledSource(path: string): string {
  return readFileSync(join(__dirname, '../../node_modules', path), 'utf8').replace(/\s+/g, ' ');
}

describe('expo-speech-recognition', () => {
  const swiftSource = readInstalledSource('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift');

  test('iOS requires on-device recognition for every request', () => {
    expect(swiftSource.match(/request\.requiresOnDeviceRecognition = \S+/g)).toEqual([
      'request.requiresOnDeviceRecognition = true',
    ]);
    expect(swiftSource).not.toContain('if recognizer.supportsOnDeviceRecognition');
  });

  test('iOS refuses a locale that has no on-device model', () => {
    expect(swiftSource).toContain(
      'guard let recognizer, recognizer.isAvailable, recognizer.supportsOnDeviceRecognition else'
    );
  });

  test('Android does not log transcripts', () => {
    const kotlinSource = readInstalledSource(
      'expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt'
    );

    expect(kotlinSource).toContain('private fun log(message: String) = Unit');
  });

  test('Android compiles the patched source, since the package publishes no prebuilt AAR', () => {
    const config = JSON.parse(
      readInstalledSource('expo-speech-recognition/expo-module.config.json')
    );

    expect(config.android).not.toHaveProperty('publication');
  });
});

describe('react-native-nitro-sound', () => {
  test('iOS emits a tick when the system stops the recorder', () => {
    const swiftSource = readInstalledSource('react-native-nitro-sound/ios/Sound.swift');

    expect(swiftSource).toContain('let interruption = RecordBackType( isRecording: false,');
    expect(swiftSource).toContain('self.recordBackListener?(interruption) return');
  });
});
