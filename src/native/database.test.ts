import { DATA_PATH, fileSystem, loadLibrary, resetFileSystem } from '../../test/native/fsMock';
import { loadSqlite, nativeSqlite, NitroModules } from '../../test/native/sqliteMock';
import type { Services, SqlDatabase } from '../services';

// Loaded outside the factories, which run again for every simulated reload.
const mockFs = loadLibrary();
const mockNitroModules = { NitroModules };

jest.mock('react-native-fs', () => mockFs);
jest.mock('react-native-nitro-modules', () => mockNitroModules);

let openDatabase: Services['openDatabase'];
let database: SqlDatabase;

/** Loads the library's JavaScript anew, as a reload does. The native mocks keep their state. */
function reloadJavaScript(): Services['openDatabase'] {
  let opener: Services['openDatabase'];
  jest.isolateModules(() => {
    opener = require('./database').createDatabaseOpener();
  });
  return opener!;
}

beforeAll(loadSqlite);

beforeEach(async () => {
  resetFileSystem();
  openDatabase = reloadJavaScript();
  database = await openDatabase();
  await database.executeBatch([{ sql: 'CREATE TABLE notes (text TEXT UNIQUE)' }]);
});

function insertNotes(...texts: string[]): Promise<void> {
  const sql = 'INSERT INTO notes VALUES (?)';
  return database.executeBatch(texts.map(text => ({ sql, params: [text] })));
}

test('the database is in the data directory', () => {
  expect(nativeSqlite.open).toHaveBeenLastCalledWith('saypile.sqlite', 'library');
});

test('opening creates the recordings directory', () => {
  expect(fileSystem.directories).toContain(`${DATA_PATH}/recordings`);
});

test('every launch excludes the data directory from iCloud backups', async () => {
  fileSystem.backupExclusions.clear();

  await reloadJavaScript()();

  expect(fileSystem.backupExclusions).toContain(DATA_PATH);
});

test.each([
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['temp_store', 2],
])('the connection has %s = %d', async (name, value) => {
  expect(await database.query(`PRAGMA ${name}`)).toEqual([{ [name]: value }]);
});

test('a query sees a batch that was requested before it', async () => {
  const [, rows] = await Promise.all([insertNotes('नमस्ते'), database.query('SELECT * FROM notes')]);

  expect(rows).toEqual([{ text: 'नमस्ते' }]);
});

test('a statement with an empty params array runs', async () => {
  await insertNotes('first');

  await database.executeBatch([{ sql: 'DELETE FROM notes', params: [] }]);

  expect(await database.query('SELECT * FROM notes')).toEqual([]);
});

test('an empty batch resolves', async () => {
  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

test('a failing statement rolls back its batch', async () => {
  await expect(insertNotes('duplicate', 'duplicate')).rejects.toThrow('UNIQUE');

  expect(await database.query('SELECT * FROM notes')).toEqual([]);
});

test('opening again in the same process returns the same data', async () => {
  await insertNotes('first');

  const reopenedDatabase = await openDatabase();

  expect(await reopenedDatabase.query('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

test('opening succeeds after a reload left the native connection open', async () => {
  const reopenedDatabase = await reloadJavaScript()();

  expect(await reopenedDatabase.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('opening can be retried after a failure', async () => {
  const openAfterReload = reloadJavaScript();
  nativeSqlite.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(openAfterReload()).rejects.toThrow('unable to open');

  const reopenedDatabase = await openAfterReload();

  expect(await reopenedDatabase.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
