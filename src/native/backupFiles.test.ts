import {
  buildNativeError,
  CACHES_PATH,
  fileSystem,
  listDescendants,
  nativeFs,
  resetFileSystem,
  TEMPORARY_PATH,
} from '../../test/native/fsMock';
import {
  ANDROID_DOCUMENT_URI,
  pick,
  picker,
  resetPicker,
  types,
} from '../../test/native/pickerMock';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { createBackupFiles } from './backupFiles';

jest.mock('react-native-fs', () => require('../../test/native/fsMock').loadLibrary());
jest.mock('@react-native-documents/picker', () => require('../../test/native/pickerMock'));

const TEXT = '{"text":"हिन्दी में लिखो 👩🏽‍💻 café\r\n"}';
const FILE_NAME = 'saypile backup.json';
const MAX_SIZE_BYTES = 100;

const backupFiles = createBackupFiles();

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  resetPicker();
});

async function importDocument(bytes: Buffer): Promise<string> {
  picker.documentBytes = bytes;
  const file = await backupFiles.pick();
  return file!.readText(MAX_SIZE_BYTES);
}

function listTemporaryPaths(): string[] {
  return [...listDescendants(CACHES_PATH), ...listDescendants(TEMPORARY_PATH)];
}

describe.each(PLATFORMS)('import on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('decodes Devanagari and emoji', async () => {
    expect(await importDocument(Buffer.from(TEXT))).toBe(TEXT);
  });

  test('reads an empty file as empty text', async () => {
    expect(await importDocument(Buffer.alloc(0))).toBe('');
  });

  test('reads a file of exactly the size limit', async () => {
    expect(await importDocument(Buffer.alloc(MAX_SIZE_BYTES, 'a'))).toHaveLength(MAX_SIZE_BYTES);
  });

  test.each([true, false])('refuses a larger file unread (size reported: %s)', async isReported => {
    picker.isSizeReported = isReported;

    const text = importDocument(Buffer.alloc(MAX_SIZE_BYTES + 1));

    await expect(text).rejects.toMatchObject({ code: 'tooLarge' });
    expect(nativeFs.readFile).not.toHaveBeenCalled();
  });

  test.each([
    ['UTF-16', Buffer.from('\uFEFF{}', 'utf16le')],
    ['Latin-1', Buffer.from('"café"', 'latin1')],
    ['a truncated character', Buffer.from('ह').subarray(0, 2)],
  ])('rejects %s with notUtf8', async (_description, bytes) => {
    await expect(importDocument(bytes)).rejects.toMatchObject({ code: 'notUtf8' });
  });

  test('an I/O error is not reported as an encoding error', async () => {
    nativeFs.readFile.mockRejectedValueOnce(buildNativeError('EIO'));

    await expect(importDocument(Buffer.from(TEXT))).rejects.toMatchObject({ code: 'EIO' });
  });

  test.each([
    ['a valid file', Buffer.from(TEXT)],
    ['an oversized file', Buffer.alloc(MAX_SIZE_BYTES + 1)],
    ['an undecodable file', Buffer.from([0xff])],
  ])('leaves no copy of %s', async (_description, bytes) => {
    picker.isSizeReported = false;

    await Promise.allSettled([importDocument(bytes)]);

    expect(listTemporaryPaths()).toEqual([]);
  });

  test('cancelling resolves with null', async () => {
    picker.isCancelled = true;

    expect(await backupFiles.pick()).toBeNull();
  });

  test('a second pick while the picker is open resolves with null', async () => {
    const files = await Promise.all([backupFiles.pick(), backupFiles.pick()]);

    expect(files).toEqual([{ readText: expect.any(Function) }, null]);
  });

  test('a picker that cannot open rejects', async () => {
    pick.mockRejectedValueOnce(buildNativeError('NULL_PRESENTER'));

    await expect(backupFiles.pick()).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('import from an Android content provider', () => {
  beforeEach(() => setPlatform('android'));

  test('offers files of every type', async () => {
    await backupFiles.pick();

    expect(pick).toHaveBeenCalledWith(expect.objectContaining({ type: [types.allFiles] }));
  });

  test("keeps the user's document", async () => {
    await importDocument(Buffer.from(TEXT));

    expect(fileSystem.files.has(ANDROID_DOCUMENT_URI)).toBe(true);
  });

  test('does not copy a document that is reported as oversized', async () => {
    await Promise.allSettled([importDocument(Buffer.alloc(MAX_SIZE_BYTES + 1))]);

    expect(nativeFs.copyFile).not.toHaveBeenCalled();
  });

  test('a failed copy rejects and leaves nothing behind', async () => {
    nativeFs.copyFile.mockRejectedValueOnce(buildNativeError('ENOENT'));

    await expect(importDocument(Buffer.from(TEXT))).rejects.toThrow('ENOENT');

    expect(listTemporaryPaths()).toEqual([]);
  });
});

describe.each(PLATFORMS)('export on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('saves Devanagari and emoji as UTF-8 under the file name', async () => {
    expect(await backupFiles.save(FILE_NAME, TEXT)).toBe('saved');
    expect(picker.savedDocuments.get(FILE_NAME)).toEqual(Buffer.from(TEXT));
  });

  test('cancelling resolves with cancelled', async () => {
    picker.isCancelled = true;

    expect(await backupFiles.save(FILE_NAME, TEXT)).toBe('cancelled');
  });

  test("an error in the picker's result rejects", async () => {
    picker.saveError = 'No output stream found for destination file';

    await expect(backupFiles.save(FILE_NAME, TEXT)).rejects.toThrow('No output stream');
  });

  test('a failure to write the temporary file rejects', async () => {
    nativeFs.writeFile.mockRejectedValueOnce(buildNativeError('ENOSPC'));

    await expect(backupFiles.save(FILE_NAME, TEXT)).rejects.toThrow('ENOSPC');
  });

  test('a second save while the picker is open does not disturb the first', async () => {
    const saves = [backupFiles.save(FILE_NAME, TEXT), backupFiles.save(FILE_NAME, TEXT)];

    expect(await Promise.all(saves)).toEqual(['saved', 'cancelled']);
  });

  test.each([
    ['success', {}],
    ['cancellation', { isCancelled: true }],
    ['failure', { saveError: 'No space left' }],
  ])('leaves no temporary file after %s', async (_outcome, pickerState) => {
    Object.assign(picker, pickerState);

    await Promise.allSettled([backupFiles.save(FILE_NAME, TEXT)]);

    expect(listTemporaryPaths()).toEqual([]);
  });
});
