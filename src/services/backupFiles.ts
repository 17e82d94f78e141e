/** `tooLarge`: over the size limit. `notUtf8`: the bytes are not valid UTF-8. */
export type FileReadErrorCode = 'tooLarge' | 'notUtf8';

export class FileReadError extends Error {
  readonly code: FileReadErrorCode;

  constructor(code: FileReadErrorCode, message: string) {
    super(message);
    this.name = 'FileReadError';
    this.code = code;
  }
}

export interface PickedFile {
  /**
   * Decodes the file as UTF-8; a BOM may remain. A file over `maxSizeBytes` is not read. Rejects
   * with a `FileReadError`, or with another error when the file is inaccessible.
   */
  readText(maxSizeBytes: number): Promise<string>;
}

/** The system's document picker. No temporary file outlives a call. */
export interface BackupFiles {
  /** Resolves with null when the user cancels or a picker is already open. */
  pick(): Promise<PickedFile | null>;
  /** Asks the user for a destination and writes `text` there. Rejects when the write fails. */
  save(fileName: string, text: string): Promise<'saved' | 'cancelled'>;
}
