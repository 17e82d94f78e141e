import { Platform } from 'react-native';
import {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
  type RecordBackListener,
} from 'react-native-nitro-sound';
import type { AudioRecorder, RecorderInterruption, RecorderListener } from '../services';
import { resolveAudioPath } from './dataDirectory';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const IS_METERING_ENABLED = true;
const SILENCE_DB = -160;
const MUTED_INPUT_TIMEOUT_MS = 3000;

// The `medium` preset is 44.1 kHz mono at 128 kbit/s. Numeric overrides are unreliable in iOS
// release builds.
const IOS_SETTINGS: AudioSet = { AudioQuality: 'medium' };
const ANDROID_SETTINGS: AudioSet = {
  AudioQuality: 'medium',
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  // The source that the speech recognizer captures at the same time.
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
};

export function createAudioRecorder(): AudioRecorder {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  let activeListener: RecorderListener | null = null;

  function removeListener(): void {
    activeListener = null;
    sound.removeRecordBackListener();
  }

  /**
   * A failed start can leave the iOS audio session active, and a failed stop leaves Android's
   * progress timer running. `stopRecorder` releases both.
   */
  async function releaseAfterFailure(): Promise<void> {
    await sound.stopRecorder().catch(() => {});
  }

  return {
    async start(audioPath, listener) {
      const path = resolveAudioPath(audioPath);
      const settings = Platform.OS === 'android' ? ANDROID_SETTINGS : IOS_SETTINGS;
      const handleTick = createTickHandler(listener);

      activeListener = listener;
      sound.addRecordBackListener(tick => {
        // A tick that was already queued is delivered even after its listener is removed.
        if (activeListener === listener) handleTick(tick);
      });

      try {
        await sound.startRecorder(path, settings, IS_METERING_ENABLED);
      } catch (error) {
        removeListener();
        await releaseAfterFailure();
        throw error;
      }
    },

    async stop() {
      removeListener();
      try {
        await sound.stopRecorder();
      } catch (error) {
        await releaseAfterFailure();
        throw error;
      }
    },
  };
}

/** Translates the ticks of one recording into progress and at most one interruption. */
function createTickHandler(listener: RecorderListener): RecordBackListener {
  let silenceStartMs: number | null = null;
  let isInterrupted = false;

  function reportInterruption(cause: RecorderInterruption): void {
    isInterrupted = true;
    listener.onInterruption(cause);
  }

  return ({ isRecording, currentPosition: positionMs, currentMetering = SILENCE_DB }) => {
    if (isInterrupted) return;

    // patches/ adds this tick on iOS. It carries no position.
    if (isRecording === false) {
      reportInterruption('interrupted');
      return;
    }

    // During a call Android keeps recording and delivers zero samples. A quiet room is louder.
    const isInputMuted = Platform.OS === 'android' && currentMetering === SILENCE_DB;
    silenceStartMs = isInputMuted ? (silenceStartMs ?? positionMs) : null;
    if (silenceStartMs !== null && positionMs - silenceStartMs >= MUTED_INPUT_TIMEOUT_MS) {
      reportInterruption('muted');
      return;
    }

    // iOS reports a clipped signal above 0 dB.
    listener.onProgress({ positionMs, levelDb: Math.min(currentMetering, 0) });
  };
}
