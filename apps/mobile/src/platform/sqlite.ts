import type { ClientPorts } from '@courier/client/ports';
import type * as OpSqlite from '@op-engineering/op-sqlite';

export function createDatabaseOpener(
  opSqlite: Pick<typeof OpSqlite, 'openAsync'>,
): ClientPorts['openDatabase'] {
  return async (name) => {
    const database = await opSqlite.openAsync({ name: `${name}.sqlite` });
    return {
      execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
      close: () => database.closeAsync(),
    };
  };
}
