import type { RecordingFiles } from '../../src/services';

export interface FakeAudioFile {
  /** Null while the file is not finalized, which makes it unplayable. */
  durationMs: number | null;
}

export class FakeRecordingFiles implements RecordingFiles {
  readonly filesByPath: Map<string, FakeAudioFile>;
  /** Awaited after each change. */
  onChange: () => Promise<void> = async () => {};

  constructor(filesByPath = new Map<string, FakeAudioFile>()) {
    this.filesByPath = filesByPath;
  }

  async list(): Promise<string[]> {
    return [...this.filesByPath.keys()];
  }

  async remove(audioPath: string): Promise<void> {
    this.filesByPath.delete(audioPath);
    await this.onChange();
  }

  async write(audioPath: string, durationMs: number | null): Promise<void> {
    this.filesByPath.set(audioPath, { durationMs });
    await this.onChange();
  }
}
