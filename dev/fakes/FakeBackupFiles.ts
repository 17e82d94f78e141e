import { FileReadError, type BackupFiles, type PickedFile } from '../../src/services';

export function createPickedFile(fileBytes: Uint8Array): PickedFile {
  return {
    async readText(maxSizeBytes) {
      if (fileBytes.length > maxSizeBytes) {
        throw new FileReadError('tooLarge', `${fileBytes.length} bytes exceed ${maxSizeBytes}`);
      }
      try {
        return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(fileBytes);
      } catch (error) {
        throw new FileReadError('notUtf8', String(error));
      }
    },
  };
}

export class FakeBackupFiles implements BackupFiles {
  /** What the picker returns. Null cancels it. */
  fileToPick: PickedFile | null = null;
  saveResult: 'saved' | 'cancelled' | Error = 'saved';
  readonly savedFiles: { fileName: string; text: string }[] = [];

  selectText(text: string): void {
    this.fileToPick = createPickedFile(new TextEncoder().encode(text));
  }

  async pick(): Promise<PickedFile | null> {
    return this.fileToPick;
  }

  async save(fileName: string, text: string): Promise<'saved' | 'cancelled'> {
    if (this.saveResult instanceof Error) throw this.saveResult;
    if (this.saveResult === 'saved') this.savedFiles.push({ fileName, text });
    return this.saveResult;
  }
}
