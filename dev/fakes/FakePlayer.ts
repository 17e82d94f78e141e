import type { AudioPlayer, PlayerListener } from '../../src/services';
import type { FakeRecordingFiles } from './FakeRecordingFiles';

const TICK_MS = 100;

interface LoadedFile {
  audioPath: string;
  durationMs: number;
  listener: PlayerListener;
}

export class FakePlayer implements AudioPlayer {
  positionMs = 0;
  /** Called on each tick of playback. The preview makes its sound here. */
  onTick: (positionMs: number) => void = () => {};
  private loadedFile: LoadedFile | null = null;
  private timer: ReturnType<typeof setInterval> | null = null;
  private readonly files: FakeRecordingFiles;

  constructor(files: FakeRecordingFiles) {
    this.files = files;
  }

  get playingPath(): string | null {
    return this.timer === null ? null : this.getLoadedFile().audioPath;
  }

  async start(audioPath: string, positionMs: number, listener: PlayerListener): Promise<void> {
    const durationMs = await this.readDuration(audioPath);
    if (durationMs === null) throw new Error(`audioPath ${audioPath} is not playable`);
    this.loadedFile = { audioPath, durationMs, listener };
    this.positionMs = positionMs;
    await this.resume();
  }

  async pause(): Promise<void> {
    if (this.timer !== null) clearInterval(this.timer);
    this.timer = null;
  }

  async resume(): Promise<void> {
    const { durationMs, listener } = this.getLoadedFile();
    this.timer = setInterval(() => {
      this.positionMs += TICK_MS;
      if (this.positionMs < durationMs) {
        this.onTick(this.positionMs);
        listener.onProgress(this.positionMs);
      } else {
        void this.stop();
        listener.onEnd();
      }
    }, TICK_MS);
  }

  async seek(positionMs: number): Promise<void> {
    this.positionMs = Math.min(positionMs, this.getLoadedFile().durationMs);
  }

  async stop(): Promise<void> {
    this.loadedFile = null;
    await this.pause();
  }

  async readDuration(audioPath: string): Promise<number | null> {
    return this.files.filesByPath.get(audioPath)?.durationMs ?? null;
  }

  private getLoadedFile(): LoadedFile {
    if (this.loadedFile === null) throw new Error('No file is loaded');
    return this.loadedFile;
  }
}
