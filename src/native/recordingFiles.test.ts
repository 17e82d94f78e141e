import { DATA_PATH, fileSystem, resetFileSystem } from '../../test/native/fsMock';
import { createDataDirectories } from './dataDirectory';
import { createRecordingFiles } from './recordingFiles';

jest.mock('react-native-fs', () => require('../../test/native/fsMock').loadLibrary());

const recordingFiles = createRecordingFiles();

beforeEach(async () => {
  resetFileSystem();
  await createDataDirectories();
  fileSystem.directories.add(`${DATA_PATH}/recordings/nested`);
  for (const path of ['saypile.sqlite', 'recordings/a.m4a', 'recordings/nested/b.m4a']) {
    fileSystem.files.set(`${DATA_PATH}/${path}`, Buffer.from('content'));
  }
});

test('lists the relative path of each file directly in the recordings directory', async () => {
  expect(await recordingFiles.list()).toEqual(['recordings/a.m4a']);
});

test('removes a recording', async () => {
  await recordingFiles.remove('recordings/a.m4a');

  expect(await recordingFiles.list()).toEqual([]);
});

test('removing a missing recording resolves', async () => {
  await expect(recordingFiles.remove('recordings/missing.m4a')).resolves.toBeUndefined();
});

test.each([
  '',
  'recordings',
  'recordings/',
  'recordings/.',
  'recordings/..',
  'recordings/../saypile.sqlite',
  'recordings/nested',
  'recordings/nested/b.m4a',
  'saypile.sqlite',
  `${DATA_PATH}/recordings/a.m4a`,
])('refuses to remove "%s"', async audioPath => {
  await expect(recordingFiles.remove(audioPath)).rejects.toThrow('audioPath');

  expect(fileSystem.files.size).toBe(3);
});
