import {
  NitroSQLite,
  open,
  type BatchQueryCommand,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { Services, SqlDatabase, SqlStatement } from '../services';
import { createDataDirectories, DATA_DIRECTORY } from './dataDirectory';

const DATABASE_NAME = 'saypile.sqlite';

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Overwrites the text of deleted rows.
  'PRAGMA secure_delete = ON',
  // Android has no temporary directory that SQLite can write to.
  'PRAGMA temp_store = MEMORY',
];

export function createDatabaseOpener(): Services['openDatabase'] {
  // The library allows one connection per name, so a retry after a failed launch reuses it.
  let connection: NitroSQLiteConnection | null = null;

  return async function openDatabase() {
    await createDataDirectories();
    connection ??= openConnection();
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.executeAsync(pragma);
    }
    return adaptConnection(connection);
  };
}

function openConnection(): NitroSQLiteConnection {
  try {
    // A native connection outlives a JavaScript reload, and would make `open` throw.
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // `close` throws when no connection is open, which is the case in a new process.
  }
  return open({ name: DATABASE_NAME, location: DATA_DIRECTORY });
}

/** The library queues a connection's asynchronous calls, which preserves their order. */
function adaptConnection(connection: NitroSQLiteConnection): SqlDatabase {
  return {
    async query<Row>(sql: string) {
      const { results } = await connection.executeAsync(sql);
      return results as Row[];
    },

    async executeBatch(statements) {
      // The library rejects an empty batch.
      if (statements.length === 0) return;
      await connection.executeBatchAsync(statements.map(buildCommand));
    },
  };
}

/** The library reads `params: []` as zero parameter sets, and silently skips the statement. */
function buildCommand({ sql, params = [] }: SqlStatement): BatchQueryCommand {
  return params.length > 0 ? { query: sql, params } : { query: sql };
}
