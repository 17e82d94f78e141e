export type SqlValue = string | number | null;

export interface SqlStatement {
  /** Exactly one statement. */
  sql: string;
  params?: SqlValue[];
}

/** A SQLite connection with foreign keys enforced. Calls run in the order they were made. */
export interface SqlDatabase {
  query<Row>(sql: string): Promise<Row[]>;
  /** Runs `statements` in one transaction, and rolls back if any of them fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
