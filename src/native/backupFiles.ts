import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { FileReadError, type BackupFiles } from '../services';
import { decodeBase64Text, encodeBase64Text } from './base64';
import { convertPathToUri, convertUriToPath } from './fileUri';

export function createBackupFiles(): BackupFiles {
  let isSaving = false;

  return {
    async pick() {
      // Android's providers often report JSON as `application/octet-stream`.
      const type = Platform.OS === 'android' ? [types.allFiles] : [types.json, types.plainText];
      try {
        const [file] = await pick({ mode: 'import', type });
        const readPickedFile = Platform.OS === 'android' ? readAndroidDocument : readIosDocument;
        return { readText: maxSizeBytes => readPickedFile(file, maxSizeBytes) };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },

    async save(fileName, text) {
      // A concurrent call would delete the file that the open picker is about to copy.
      if (isSaving) return 'cancelled';
      isSaving = true;
      try {
        await exportText(fileName, text);
        return 'saved';
      } catch (error) {
        if (isCancellation(error)) return 'cancelled';
        throw error;
      } finally {
        isSaving = false;
      }
    },
  };
}

/** On iOS the picker has already copied the document into the app's temporary directory. */
async function readIosDocument(
  file: DocumentPickerResponse,
  maxSizeBytes: number
): Promise<string> {
  const copyPath = convertUriToPath(file.uri);
  try {
    return await readUtf8File(copyPath, maxSizeBytes);
  } finally {
    await removeTemporaryPath(copyPath);
  }
}

/** On Android the URI belongs to a content provider, whose reported size is optional. */
async function readAndroidDocument(
  file: DocumentPickerResponse,
  maxSizeBytes: number
): Promise<string> {
  if (file.size !== null) assertSizeWithinLimit(file.size, maxSizeBytes);

  // When the picker's `keepLocalCopy` fails, it leaves a partial copy at a path it does not report.
  return runInTemporaryDirectory('backup-import', async directory => {
    const copyPath = `${directory}/backup.json`;
    await RNFS.copyFile(file.uri, copyPath);
    return readUtf8File(copyPath, maxSizeBytes);
  });
}

async function readUtf8File(path: string, maxSizeBytes: number): Promise<string> {
  const { size } = await RNFS.stat(path);
  assertSizeWithinLimit(size, maxSizeBytes);
  const base64 = await RNFS.readFile(path, 'base64');
  try {
    return decodeBase64Text(base64);
  } catch (error) {
    throw new FileReadError('notUtf8', `The file is not valid UTF-8: ${String(error)}`);
  }
}

function assertSizeWithinLimit(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes) {
    throw new FileReadError('tooLarge', `Size ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`);
  }
}

function exportText(fileName: string, text: string): Promise<void> {
  return runInTemporaryDirectory('backup-export', async directory => {
    // iOS ignores the `fileName` option and uses the name of the source.
    const sourcePath = `${directory}/${fileName}`;
    await RNFS.writeFile(sourcePath, encodeBase64Text(text), 'base64');
    const [result] = await saveDocuments({
      sourceUris: [convertPathToUri(sourcePath)],
      fileName,
      mimeType: 'application/json',
      copy: true,
    });
    if (result.error) throw new Error(`Cannot save "${fileName}": ${result.error}`);
  });
}

/** `name` is fixed, so that the next call also removes the files of a terminated process. */
async function runInTemporaryDirectory<Result>(
  name: string,
  operation: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = `${RNFS.CachesDirectoryPath}/${name}`;
  await RNFS.mkdir(directory);
  try {
    return await operation(directory);
  } finally {
    await removeTemporaryPath(directory);
  }
}

/** Never rejects: a failed cleanup must not replace the result of the import or export. */
async function removeTemporaryPath(path: string): Promise<void> {
  await RNFS.unlink(path).catch(() => {});
}

function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
  );
}
