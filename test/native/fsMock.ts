// The real JavaScript of react-native-fs, including its UTF-8 coding, over an in-memory native
// module. Use: jest.mock('react-native-fs', () => require('<this file>').loadLibrary()).
import { posix } from 'node:path';
import { NativeModules } from 'react-native';

// The spaces expose missing or superfluous percent-encoding.
export const DOCUMENTS_PATH = '/app data/documents';
export const CACHES_PATH = '/app data/caches';
export const TEMPORARY_PATH = '/app data/tmp';
export const DATA_PATH = `${DOCUMENTS_PATH}/library`;

export const fileSystem = {
  /** Keyed by absolute path or `content://` URI. */
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  backupExclusions: new Set<string>(),
};

export function resetFileSystem(): void {
  fileSystem.files = new Map();
  fileSystem.directories = new Set([DOCUMENTS_PATH, CACHES_PATH, TEMPORARY_PATH]);
  fileSystem.backupExclusions = new Set();
}

/** Returns every file and directory below `directory`, at any depth. */
export function listDescendants(directory: string): string[] {
  const paths = [...fileSystem.files.keys(), ...fileSystem.directories];
  return paths.filter(path => path.startsWith(`${directory}/`));
}

/** Every rejection of a native module has a `code`. */
export function buildNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

function assertExists(path: string): void {
  if (!fileSystem.files.has(path) && !fileSystem.directories.has(path)) {
    throw buildNativeError('ENOENT');
  }
}

function readBytes(path: string): Buffer {
  const bytes = fileSystem.files.get(path);
  if (!bytes) throw buildNativeError('ENOENT');
  return bytes;
}

function writeBytes(path: string, bytes: Buffer): void {
  assertExists(posix.dirname(path));
  fileSystem.files.set(path, bytes);
}

function describeEntry(path: string) {
  const bytes = fileSystem.files.get(path);
  return { path, name: posix.basename(path), size: bytes?.length, type: bytes ? 'file' : 'dir' };
}

export const nativeFs = {
  RNFSDocumentDirectoryPath: DOCUMENTS_PATH,
  RNFSCachesDirectoryPath: CACHES_PATH,
  RNFSFileTypeRegular: 'file',
  RNFSFileTypeDirectory: 'dir',
  addListener() {},
  removeListeners() {},

  exists: async (path: string) => fileSystem.files.has(path) || fileSystem.directories.has(path),
  readFile: jest.fn(async (path: string) => readBytes(path).toString('base64')),
  writeFile: jest.fn(async (path: string, base64: string) =>
    writeBytes(path, Buffer.from(base64, 'base64'))
  ),
  copyFile: jest.fn(async (source: string, target: string) =>
    writeBytes(target, readBytes(source))
  ),

  async mkdir(path: string, options: { NSURLIsExcludedFromBackupKey?: boolean }) {
    fileSystem.directories.add(path);
    if (options.NSURLIsExcludedFromBackupKey) fileSystem.backupExclusions.add(path);
  },

  async stat(path: string) {
    assertExists(path);
    return describeEntry(path);
  },

  async readDir(directory: string) {
    assertExists(directory);
    return listDescendants(directory)
      .filter(path => posix.dirname(path) === directory)
      .map(describeEntry);
  },

  /** Recursive, and rejects for a missing path. */
  async unlink(path: string) {
    assertExists(path);
    for (const removedPath of [path, ...listDescendants(path)]) {
      fileSystem.files.delete(removedPath);
      fileSystem.directories.delete(removedPath);
    }
  },
};

export function loadLibrary(): unknown {
  NativeModules.RNFSManager = nativeFs;
  return jest.requireActual('react-native-fs');
}
