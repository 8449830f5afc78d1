import type { LiveQuery, SqlReader, Transaction } from './database';

export const SETTINGS_TABLE =
  'create table settings (key text primary key, value text not null) without rowid';

/** A JSON value in the `settings` table of either database. As a live query it yields that value. */
export interface Setting<Value> extends LiveQuery<Value | undefined> {
  /** Writing undefined deletes the setting. */
  write(transaction: Transaction, value: Value | undefined): Promise<void>;
}

export function defineSetting<Value>(key: string): Setting<Value> {
  return {
    tables: ['settings'],
    async run(reader: SqlReader): Promise<Value | undefined> {
      const [row] = await reader.select<{ value: string }>(
        'select value from settings where key = ?',
        [key],
      );
      return row && (JSON.parse(row.value) as Value);
    },
    write: (transaction, value) =>
      value === undefined
        ? transaction.execute('delete from settings where key = ?', [key])
        : transaction.execute('insert or replace into settings values (?, ?)', [
            key,
            JSON.stringify(value),
          ]),
  };
}
