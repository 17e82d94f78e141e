import type { Database, SqlJsStatic, Statement } from 'sql.js';

import type { SqlDatabase, SqlStatement } from '../../src/services';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class FakeDatabase implements SqlDatabase {
  /** While set, every write rejects with it. */
  writeError: Error | null = null;
  /** Awaited after each commit. */
  onCommit: () => Promise<void> = async () => {};
  private readonly sqlite: Database;

  constructor(sqlJs: SqlJsStatic, fileBytes?: Uint8Array) {
    this.sqlite = new sqlJs.Database(fileBytes);
    this.enableForeignKeys();
  }

  async query<Row>(sql: string): Promise<Row[]> {
    const statement = this.sqlite.prepare(sql);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    if (this.writeError) throw this.writeError;
    const preparedBySql = new Map<string, Statement>();
    this.sqlite.run('BEGIN');
    try {
      for (const { sql, params } of statements) {
        const prepared = preparedBySql.get(sql) ?? this.sqlite.prepare(sql);
        preparedBySql.set(sql, prepared);
        prepared.run(params);
      }
      this.sqlite.run('COMMIT');
    } catch (error) {
      this.rollBack();
      throw error;
    } finally {
      preparedBySql.forEach(prepared => prepared.free());
    }
    await this.onCommit();
  }

  exportFile(): Uint8Array {
    const fileBytes = this.sqlite.export();
    // `export` reopens the connection, which resets its pragmas.
    this.enableForeignKeys();
    return fileBytes;
  }

  close(): void {
    this.sqlite.close();
  }

  private enableForeignKeys(): void {
    this.sqlite.run('PRAGMA foreign_keys = ON');
  }

  private rollBack(): void {
    try {
      this.sqlite.run('ROLLBACK');
    } catch {
      // SQLite has already rolled back, as it does when the disk is full.
    }
  }
}
