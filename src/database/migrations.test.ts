import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildPiles, buildPrompt } from '../../test/support/builders';
import { createDatabase } from '../../test/support/services';
import { readAppState } from './appStateTable';
import { readDraft } from './draftTable';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { readPiles, upsertPile } from './pilesTable';
import { insertPrompt, readPrompts } from './promptsTable';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../test/fixtures');

async function createMigratedDatabase() {
  const database = createDatabase();
  await migrateDatabase(database, 'en-IN');
  return database;
}

function readSchemaVersion(database) {
  return database.query('SELECT schema_version AS version FROM app_state');
}

test('a new database gets the current schemaVersion', async () => {
  const database = await createMigratedDatabase();

  expect(await readSchemaVersion(database)).toEqual([{ version: MIGRATIONS.length }]);
});

test('only the pending migrations run', async () => {
  const database = await createMigratedDatabase();

  await migrateDatabase(database, 'en-US', [
    ...MIGRATIONS,
    () => [{ sql: 'UPDATE app_state SET total_copies = 7' }],
  ]);

  expect(await readAppState(database)).toMatchObject({ defaultLocale: 'en-IN', totalCopies: 7 });
});

test('a failed migration leaves the earlier schema', async () => {
  const database = await createMigratedDatabase();
  const failingMigration = () => [{ sql: 'DROP TABLE draft' }, { sql: 'NOT SQL' }];

  await expect(
    migrateDatabase(database, 'en-IN', [...MIGRATIONS, failingMigration])
  ).rejects.toThrow();

  expect(await readSchemaVersion(database)).toEqual([{ version: MIGRATIONS.length }]);
  expect(await readDraft(database)).toBeNull();
});

test.each([
  ['a text over 20,000 characters', { text: 'a'.repeat(20_001) }],
  ['no text and no audio', { text: '' }],
  ['a negative copy count', { copyCount: -1 }],
  ['an unknown pile', { pileId: 'unknown' }],
  ['an unknown locale', { locale: 'fr-FR' }],
  ['an unknown status', { transcriptionStatus: 'unknown' }],
])('the schema rejects a prompt with %s', async (_, fields) => {
  const database = await createMigratedDatabase();

  await expect(database.executeBatch([insertPrompt(buildPrompt(fields))])).rejects.toThrow(
    /constraint/
  );
});

test('the schema rejects pile names that differ only in non-ASCII case', async () => {
  const database = await createMigratedDatabase();

  await expect(database.executeBatch(buildPiles('été', 'ÉTÉ').map(upsertPile))).rejects.toThrow(
    /UNIQUE/
  );
});

// The fixture is what release 1.0.0 stored. It must never be regenerated.
test('the database of release 1.0.0 opens whole', async () => {
  const database = createDatabase(readFileSync(`${FIXTURES_DIRECTORY}/database-1.0.0.sqlite`));
  const expected = JSON.parse(readFileSync(`${FIXTURES_DIRECTORY}/database-1.0.0.json`, 'utf8'));

  await migrateDatabase(database, 'en-US');

  expect({
    prompts: await readPrompts(database),
    piles: await readPiles(database),
    draft: await readDraft(database),
    appState: await readAppState(database),
  }).toMatchObject(expected);
});
