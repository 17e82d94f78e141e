// Every `audioPath` is relative to the app's data directory: `recordings/<uuid>.m4a`.

export const RECORDINGS_DIRECTORY = 'recordings';

export interface RecorderProgress {
  positionMs: number;
  /** From -160 (silence) to 0 (full scale). */
  levelDb: number;
}

/** `interrupted`: the system took the audio session. `muted`: the input delivers only silence. */
export type RecorderInterruption = 'interrupted' | 'muted';

export interface RecorderListener {
  /** Called about every 100 ms. */
  onProgress(progress: RecorderProgress): void;
  /** Called at most once. The caller must still call `stop`. */
  onInterruption(cause: RecorderInterruption): void;
}

export interface AudioRecorder {
  /** Records m4a AAC mono at 44.1 kHz. Rejects, with the microphone released, on failure. */
  start(audioPath: string, listener: RecorderListener): Promise<void>;
  /**
   * Finalizes the file and releases the microphone. Call it only after `start` has resolved.
   * After a rejection the file may be unplayable.
   */
  stop(): Promise<void>;
}

export interface PlayerListener {
  /** Called about every 100 ms while playing. */
  onProgress(positionMs: number): void;
  /** Called at the end of the file or on an interruption. The file is then unloaded. */
  onEnd(): void;
}

/** Plays one file at a time. The caller awaits each call before it makes the next. */
export interface AudioPlayer {
  /** Plays from `positionMs`. Rejects when the file is missing or unplayable. */
  start(audioPath: string, positionMs: number, listener: PlayerListener): Promise<void>;
  /** Requires a loaded file, as do `resume` and `seek`. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  /** Unloads the file, if one is loaded. No listener is called afterwards. */
  stop(): Promise<void>;
  /**
   * The duration in milliseconds, without audible playback, or null when the file is missing or
   * unplayable. Rejects when an I/O error leaves that undetermined.
   */
  readDuration(audioPath: string): Promise<number | null>;
}

export interface RecordingFiles {
  /** The `audioPath` of every file in the recordings directory. */
  list(): Promise<string[]>;
  /** Resolves for a missing file too. */
  remove(audioPath: string): Promise<void>;
}
