import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDatabase } from '../../dev/fakes/FakeDatabase';
import { FakeRecordingFiles } from '../../dev/fakes/FakeRecordingFiles';
import { seedLibrary } from '../../dev/seedLibrary';
import { readPrompts } from '../../src/database/promptsTable';
import { createAppStore } from '../../src/state/createAppStore';
import { NOW } from './builders';

export const DISK_FULL = new Error('database or disk is full');

let sqlJs;

beforeAll(async () => {
  sqlJs = await initSqlJs({
    wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  });
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => {
  jest.clearAllTimers();
});

export function createDatabase(fileBytes?: Uint8Array) {
  return new FakeDatabase(sqlJs, fileBytes);
}

/** The fakes over a real SQLite database. Without a library it has no tables, as on a new install. */
export async function createServices({ prompts = [], piles = [] } = {}) {
  const services = createFakeServices({ database: createDatabase() });
  services.recognizer.behavior = 'manual';
  if (prompts.length + piles.length > 0) await seedLibrary(services, { prompts, piles });
  return services;
}

/** The services of the next process, over a copy of what is stored at this instant. */
export function restartServices({ database, recordingFiles, preferences }) {
  const services = createFakeServices({
    database: createDatabase(database.exportFile()),
    recordingFiles: new FakeRecordingFiles(new Map(recordingFiles.filesByPath)),
    preferences,
  });
  services.recognizer.behavior = 'manual';
  return services;
}

export async function launchStore(services) {
  const store = createAppStore(services);
  await store.getState().launch();
  return store;
}

export function readStoredPrompts({ database }) {
  return readPrompts(database);
}

/** Resolves with the result of `promise`, advancing the fake clock past zero-delay timers. */
export async function runWithTimers(promise) {
  await jest.advanceTimersByTimeAsync(1);
  return promise;
}
