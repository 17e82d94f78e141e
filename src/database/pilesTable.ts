import { getPileNameKey, type Pile } from '../piles/pile';
import type { SqlDatabase, SqlStatement } from '../services';

export function readPiles(database: SqlDatabase): Promise<Pile[]> {
  return database.query<Pile>(`
    SELECT id, name, color, sort_order AS sortOrder, created_at AS createdAt
    FROM piles ORDER BY sort_order`);
}

export function upsertPile({ id, name, color, sortOrder, createdAt }: Pile): SqlStatement {
  return {
    sql: `INSERT INTO piles (id, name, name_key, color, sort_order, created_at)
      VALUES (?, ?, ?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET name = excluded.name, name_key = excluded.name_key,
        color = excluded.color, sort_order = excluded.sort_order`,
    params: [id, name, getPileNameKey(name), color, sortOrder, createdAt],
  };
}

/** The foreign keys unfile the pile's prompts and the draft. */
export function deletePileRow(pileId: string): SqlStatement {
  return { sql: 'DELETE FROM piles WHERE id = ?', params: [pileId] };
}
