// A model of react-native-nitro-sound with its patch applied. Requires fake timers.
import { Platform } from 'react-native';
import type {
  AudioSet,
  PlaybackEndListener,
  PlayBackListener,
  RecordBackListener,
} from 'react-native-nitro-sound';
import { fileSystem } from './fsMock';

export const AudioEncoderAndroidType = { AAC: 3 };
export const AudioSourceAndroidType = { VOICE_RECOGNITION: 6 };
export const OutputFormatAndroidType = { MPEG_4: 2 };

export const START_DELAY_MS = 100;
export const FILE_DURATION_MS = 2000;

type Timer = ReturnType<typeof setInterval>;

function createState() {
  return {
    tickIntervalMs: 60,
    inputLevelDb: -30,
    shouldFailRecorderStart: false,
    shouldFailRecorderStop: false,
    isMicrophoneHeld: false,
    recording: null as { path: string; settings: AudioSet; isMetered: boolean } | null,
    recordTimer: undefined as Timer | undefined,
    /** Each kind of event has one listener. */
    recordListener: null as RecordBackListener | null,
    playback: null as { path: string; positionMs: number } | null,
    playTimer: undefined as Timer | undefined,
    playListener: null as PlayBackListener | null,
    endListener: null as PlaybackEndListener | null,
  };
}

export const soundEngine = createState();

export function resetSoundEngine(): void {
  Object.assign(soundEngine, createState());
}

/** A call or an alarm on iOS: the timer stops after one tick that has no position. */
export function interruptIosRecorder(): void {
  clearInterval(soundEngine.recordTimer);
  soundEngine.recordListener?.({ isRecording: false, currentPosition: 0 });
}

/** The end of the file, or an interruption on iOS. The file stays loaded. */
export function finishPlayback(): void {
  clearInterval(soundEngine.playTimer);
  const event = { duration: FILE_DURATION_MS, currentPosition: FILE_DURATION_MS };
  soundEngine.playListener?.(event);
  soundEngine.endListener?.(event);
}

function startRecordTimer(): void {
  const startTime = Date.now();
  soundEngine.recordTimer = setInterval(() => {
    soundEngine.recordListener?.({
      isRecording: true,
      currentPosition: Date.now() - startTime,
      currentMetering: soundEngine.inputLevelDb,
    });
  }, soundEngine.tickIntervalMs);
}

function getPlayback(): { path: string; positionMs: number } {
  if (!soundEngine.playback) throw new Error('No player instance');
  return soundEngine.playback;
}

function emitPosition(): void {
  const currentPosition = getPlayback().positionMs;
  soundEngine.playListener?.({ duration: FILE_DURATION_MS, currentPosition });
}

function startPlayTimer(): void {
  const playback = getPlayback();
  // Android's timer has no initial delay.
  if (Platform.OS === 'android') emitPosition();
  soundEngine.playTimer = setInterval(() => {
    playback.positionMs += soundEngine.tickIntervalMs;
    if (playback.positionMs >= FILE_DURATION_MS) finishPlayback();
    else emitPosition();
  }, soundEngine.tickIntervalMs);
}

const recorderMethods = {
  async startRecorder(path: string, settings: AudioSet, isMetered: boolean) {
    await new Promise(resolve => setTimeout(resolve, START_DELAY_MS));
    // iOS activates the audio session before it tries to record.
    soundEngine.isMicrophoneHeld = Platform.OS === 'ios';
    if (soundEngine.shouldFailRecorderStart) throw new Error('Failed to start recording');
    soundEngine.isMicrophoneHeld = true;
    soundEngine.recording = { path, settings, isMetered };
    startRecordTimer();
  },

  /** Does not cancel a pending start. A rejection leaves the timer running, as on Android. */
  async stopRecorder() {
    const wasRecording = soundEngine.recording !== null;
    soundEngine.recording = null;
    soundEngine.isMicrophoneHeld = false;
    if (wasRecording && soundEngine.shouldFailRecorderStop) throw new Error('stop failed.');
    clearInterval(soundEngine.recordTimer);
  },

  addRecordBackListener: (listener: RecordBackListener) => (soundEngine.recordListener = listener),
  removeRecordBackListener: () => (soundEngine.recordListener = null),
};

const playerMethods = {
  async startPlayer(path: string) {
    if (!fileSystem.files.has(path)) throw new Error('Audio file does not exist');
    soundEngine.playback = { path, positionMs: 0 };
    startPlayTimer();
  },

  async stopPlayer() {
    clearInterval(soundEngine.playTimer);
    soundEngine.playback = null;
  },

  async pausePlayer() {
    getPlayback();
    clearInterval(soundEngine.playTimer);
  },

  resumePlayer: async () => startPlayTimer(),
  seekToPlayer: async (positionMs: number) => (getPlayback().positionMs = positionMs),
  addPlayBackListener: (listener: PlayBackListener) => (soundEngine.playListener = listener),
  removePlayBackListener: () => (soundEngine.playListener = null),
  addPlaybackEndListener: (listener: PlaybackEndListener) => (soundEngine.endListener = listener),
  removePlaybackEndListener: () => (soundEngine.endListener = null),
};

export function createSound() {
  return {
    ...recorderMethods,
    ...playerMethods,
    setSubscriptionDuration: (seconds: number) => (soundEngine.tickIntervalMs = seconds * 1000),
  };
}
