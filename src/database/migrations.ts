import type { SpeechLocale, SqlDatabase, SqlStatement } from '../services';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

export type Migration = (initialLocale: SpeechLocale) => SqlStatement[];

/** The migration at index N upgrades schemaVersion N to N + 1. Never edit a released one. */
export const MIGRATIONS: Migration[] = [
  initialLocale => [
    {
      sql: `CREATE TABLE piles (
        id TEXT PRIMARY KEY NOT NULL,
        name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
        name_key TEXT NOT NULL UNIQUE,
        color TEXT NOT NULL CHECK (color IN (
          '#EF5350', '#E8710A', '#B8860B', '#5E9C1C', '#12A06B',
          '#0E9AA7', '#3B8BEB', '#8B72F0', '#E0559E', '#7B8A97')),
        sort_order INTEGER NOT NULL,
        created_at TEXT NOT NULL
      )`,
    },
    {
      sql: `CREATE TABLE prompts (
        id TEXT PRIMARY KEY NOT NULL,
        pile_id TEXT REFERENCES piles (id) ON DELETE SET NULL,
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL,
        last_copied_at TEXT,
        copy_count INTEGER NOT NULL CHECK (copy_count >= 0),
        audio_path TEXT UNIQUE,
        audio_duration_ms INTEGER CHECK (audio_duration_ms >= 0),
        locale TEXT CHECK (locale IN ('en-IN', 'en-US', 'hi-IN')),
        transcription_status TEXT NOT NULL
          CHECK (transcription_status IN ('none', 'pending', 'done', 'failed', 'unavailable')),
        deleted_at TEXT,
        text TEXT NOT NULL CHECK (length(text) <= 20000),
        search_text TEXT NOT NULL,
        CHECK (text <> '' OR audio_path IS NOT NULL)
      )`,
    },
    { sql: 'CREATE INDEX prompts_by_pile ON prompts (pile_id)' },
    { sql: 'CREATE INDEX deleted_prompts ON prompts (deleted_at) WHERE deleted_at IS NOT NULL' },
    {
      sql: `CREATE TABLE draft (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        prompt_id TEXT REFERENCES prompts (id) ON DELETE CASCADE,
        pile_id TEXT REFERENCES piles (id) ON DELETE SET NULL,
        audio_path TEXT,
        audio_duration_ms INTEGER,
        locale TEXT,
        transcription_status TEXT NOT NULL,
        text TEXT NOT NULL
      )`,
    },
    {
      sql: `CREATE TABLE app_state (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        default_locale TEXT NOT NULL CHECK (default_locale IN ('en-IN', 'en-US', 'hi-IN')),
        total_copies INTEGER NOT NULL DEFAULT 0 CHECK (total_copies >= 0),
        new_prompts_saved INTEGER NOT NULL DEFAULT 0 CHECK (new_prompts_saved >= 0),
        last_review_ask_at TEXT,
        schema_version INTEGER NOT NULL DEFAULT 0
      )`,
    },
    { sql: 'INSERT INTO app_state (id, default_locale) VALUES (1, ?)', params: [initialLocale] },
  ],
];

/** Applies the pending migrations in one transaction. A newer database is left untouched. */
export async function migrateDatabase(
  database: SqlDatabase,
  initialLocale: SpeechLocale,
  migrations: Migration[] = MIGRATIONS
): Promise<void> {
  const schemaVersion = await readSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  if (schemaVersion === migrations.length) return;

  await database.executeBatch([
    ...migrations.slice(schemaVersion).flatMap(migration => migration(initialLocale)),
    { sql: 'UPDATE app_state SET schema_version = ?', params: [migrations.length] },
  ]);
}

async function readSchemaVersion(database: SqlDatabase): Promise<number> {
  const tables = await database.query("SELECT name FROM sqlite_master WHERE type = 'table'");
  if (tables.length === 0) return 0;

  const [row] = await database.query<{ schemaVersion: number }>(
    'SELECT schema_version AS schemaVersion FROM app_state'
  );
  if (!row) throw new Error('app_state has no row');
  return row.schemaVersion;
}
