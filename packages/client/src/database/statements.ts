import type { SqlValue } from '../ports';
import type { SqlReader, Transaction } from './database';

/** The right side of an IN whose parameter is a JSON array, which has no limit on its length. */
export const JSON_LIST = '(select value from json_each(?))';

/**
 * Returns a FROM clause for the rows of `table` whose `column` is in a JSON array of distinct values.
 * Unlike `JSON_LIST`, it builds no temporary index.
 */
export function joinJsonList(table: string, column: string): string {
  return `json_each(?) list cross join ${table} on ${table}.${column} = list.value`;
}

/** An object is stored as its JSON text, and a boolean as 0 or 1. */
export type Row = Record<string, SqlValue | boolean | object>;

/**
 * Inserts `rows`, which have the same columns in the same order. It binds them as one JSON text,
 * because every statement and parameter crosses a bridge on a phone.
 */
export async function insertRows(
  transaction: Transaction,
  table: string,
  rows: Row[],
  conflictClause = '',
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((_column, index) => `value ->> '$[${index}]'`);
  // Without a WHERE, SQLite would parse ON CONFLICT as a join constraint.
  await transaction.execute(
    `insert into ${table} (${columns.join()})
      select ${values.join()} from jsonb_each(?) where true ${conflictClause}`,
    [JSON.stringify(rows.map((row) => Object.values(row)))],
  );
}

/** Runs a query whose single row has a column named `count`. */
export async function selectCount(
  reader: SqlReader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const [row] = await reader.select<{ count: number | null }>(sql, parameters);
  return row?.count ?? 0;
}
