// The native object of react-native-nitro-sqlite, over sql.js. The library's real JavaScript runs
// on top of it. Use as the mock of react-native-nitro-modules.
import type { BatchQueryCommand } from 'react-native-nitro-sqlite';
import initSqlJs, { type Database, type SqlJsStatic, type SqlValue } from 'sql.js';

let sqlJs: SqlJsStatic;
let connection: Database | null = null;

export async function loadSqlite(): Promise<void> {
  sqlJs = await initSqlJs();
}

function getConnection(): Database {
  if (!connection) throw new Error('Database is not open');
  return connection;
}

/** An empty `params` array is read as zero parameter sets, so the command never runs. */
function runCommand({ query, params }: BatchQueryCommand): void {
  if (params?.length !== 0) getConnection().run(query, params as SqlValue[] | undefined);
}

export const nativeSqlite = {
  open: jest.fn((_name: string, _location?: string) => {
    if (connection) throw new Error('Database is already open');
    connection = new sqlJs.Database();
  }),

  close() {
    getConnection().close();
    connection = null;
  },

  async executeAsync(_name: string, sql: string) {
    const statement = getConnection().prepare(sql);
    const results = [];
    while (statement.step()) results.push(statement.getAsObject());
    statement.free();
    return { results };
  },

  async executeBatchAsync(_name: string, commands: BatchQueryCommand[]) {
    if (commands.length === 0) throw new Error('No SQL batch commands provided');
    getConnection().run('BEGIN EXCLUSIVE TRANSACTION');
    try {
      commands.forEach(runCommand);
      getConnection().run('COMMIT');
    } catch (error) {
      getConnection().run('ROLLBACK');
      throw error;
    }
    return {};
  },
};

export const NitroModules = { createHybridObject: () => nativeSqlite };
