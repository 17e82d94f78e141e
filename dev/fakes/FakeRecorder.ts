import type { AudioRecorder, RecorderInterruption, RecorderListener } from '../../src/services';
import type { FakeRecordingFiles } from './FakeRecordingFiles';

const TICK_MS = 100;

interface Capture {
  audioPath: string;
  listener: RecorderListener;
  timer: ReturnType<typeof setInterval>;
}

export class FakeRecorder implements AudioRecorder {
  /** `failToStop` also leaves the file unplayable. */
  behavior: 'record' | 'failToStart' | 'failToStop' = 'record';
  startDelayMs = 0;
  startCount = 0;
  positionMs = 0;
  private capture: Capture | null = null;
  private readonly files: FakeRecordingFiles;

  constructor(files: FakeRecordingFiles) {
    this.files = files;
  }

  get isRecording(): boolean {
    return this.capture !== null;
  }

  async start(audioPath: string, listener: RecorderListener): Promise<void> {
    this.startCount += 1;
    if (this.startDelayMs > 0) await new Promise(resolve => setTimeout(resolve, this.startDelayMs));
    await this.files.write(audioPath, null);
    if (this.behavior === 'failToStart' || this.capture) throw new Error('The microphone is busy');

    this.positionMs = 0;
    const timer = setInterval(() => {
      this.positionMs += TICK_MS;
      listener.onProgress({ positionMs: this.positionMs, levelDb: simulateLevel(this.positionMs) });
    }, TICK_MS);
    this.capture = { audioPath, listener, timer };
  }

  async stop(): Promise<void> {
    if (this.capture === null) throw new Error('stop was called without a running capture');
    const { audioPath, timer } = this.capture;
    clearInterval(timer);
    this.capture = null;
    if (this.behavior === 'failToStop') throw new Error('The recorder failed to stop');
    await this.files.write(audioPath, this.positionMs > 0 ? this.positionMs : null);
  }

  interrupt(cause: RecorderInterruption): void {
    clearInterval(this.capture?.timer);
    this.capture?.listener.onInterruption(cause);
  }
}

/** Rises and falls roughly as speech does. */
function simulateLevel(positionMs: number): number {
  return -52 + 44 * Math.abs(Math.sin(positionMs / 390) * Math.cos(positionMs / 83));
}
