import type { SqlValue } from '../ports';
import type { SqlReader, Transaction } from './database';

/** The right side of an IN whose parameter is a JSON array, which has no limit on its length. */
export const JSON_LIST = '(select value from json_each(?))';

const ROWS_PER_STATEMENT = 50;

/** Inserts `rows` with few statements, because each one crosses a bridge on a phone. */
export async function insertRows(
  transaction: Transaction,
  table: string,
  rows: Record<string, SqlValue>[],
  conflictClause = '',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const parameters: SqlValue[] = [];
    for (const row of chunk) parameters.push(...Object.values(row));
    await transaction.execute(
      `insert into ${table} (${columns.join()}) values ${chunk.map(() => placeholders).join()} ${conflictClause}`,
      parameters,
    );
  }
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
