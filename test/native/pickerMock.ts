// A model of @react-native-documents/picker over the file system of fsMock.ts.
import { posix } from 'node:path';
import type { SaveDocumentsOptions } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { buildNativeError, fileSystem, TEMPORARY_PATH } from './fsMock';

export const ANDROID_DOCUMENT_URI = 'content://documents/document/primary%3Abackup.json';

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

export const types = { allFiles: 'allFiles', json: 'json', plainText: 'plainText' };

export function isErrorWithCode(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error;
}

function createState() {
  return {
    documentBytes: Buffer.from('{}'),
    isSizeReported: true,
    isCancelled: false,
    isOpen: false,
    /** Android resolves with this in `error` when it cannot write the destination. */
    saveError: null as string | null,
    savedDocuments: new Map<string, Buffer>(),
  };
}

export const picker = createState();

export function resetPicker(): void {
  Object.assign(picker, createState());
}

async function presentPicker(): Promise<void> {
  if (picker.isOpen) throw buildNativeError(errorCodes.IN_PROGRESS);
  picker.isOpen = true;
  await new Promise(resolve => setTimeout(resolve, 0));
  picker.isOpen = false;
  if (picker.isCancelled) throw buildNativeError(errorCodes.OPERATION_CANCELED);
}

export const pick = jest.fn(async () => {
  await presentPicker();
  const size = picker.isSizeReported ? picker.documentBytes.length : null;
  if (Platform.OS === 'android') {
    fileSystem.files.set(ANDROID_DOCUMENT_URI, picker.documentBytes);
    return [{ uri: ANDROID_DOCUMENT_URI, size }];
  }

  // In import mode iOS copies the document into the app's temporary directory.
  const copyPath = `${TEMPORARY_PATH}/बैकअप 100%.json`;
  fileSystem.files.set(copyPath, picker.documentBytes);
  return [{ uri: encodeURI(`file://${copyPath}`), size }];
});

export async function saveDocuments({ sourceUris, fileName, mimeType }: SaveDocumentsOptions) {
  const sourceUri = sourceUris[0]!;
  if (!/^file:\/\/\S+$/.test(sourceUri)) throw buildNativeError('INVALID_URI');
  if (Platform.OS === 'android' && !mimeType) throw buildNativeError('OTHER_PRESENTING_ERROR');
  await presentPicker();

  const sourcePath = decodeURIComponent(sourceUri.slice('file://'.length));
  const bytes = fileSystem.files.get(sourcePath);
  if (!bytes) throw buildNativeError('ENOENT');
  const name = Platform.OS === 'ios' ? posix.basename(sourcePath) : fileName!;
  if (!picker.saveError) picker.savedDocuments.set(name, bytes);
  return [{ name, error: picker.saveError }];
}
