import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { FakeStorage } from '../fakes/createFakeServices';
import { FakeDatabase } from '../fakes/FakeDatabase';
import { FakeRecordingFiles, type FakeAudioFile } from '../fakes/FakeRecordingFiles';

/** Keeps the database and the recordings in IndexedDB, under keys that start with `name`. */
export async function openPersistentStorage(
  name: string
): Promise<FakeStorage & { isNew: boolean }> {
  const databaseKey = `${name}/database`;
  const recordingsKey = `${name}/recordings`;
  const [sqlJs, fileBytes, filesByPath] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(databaseKey),
    get<Map<string, FakeAudioFile>>(recordingsKey),
  ]);

  const database = new FakeDatabase(sqlJs, fileBytes);
  database.onCommit = () => set(databaseKey, database.exportFile());
  const recordingFiles = new FakeRecordingFiles(filesByPath);
  recordingFiles.onChange = () => set(recordingsKey, recordingFiles.filesByPath);
  return { database, recordingFiles, isNew: fileBytes === undefined };
}
