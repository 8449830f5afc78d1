import type { ClientPorts } from '../ports';
import { Database } from './database';

/** The statements of each schema version, oldest first. A released migration never changes. */
export type Migrations = readonly (readonly string[])[];

export async function openDatabase(
  ports: ClientPorts,
  name: string,
  migrations: Migrations,
): Promise<Database> {
  const connection = await ports.openDatabase(name);
  const database = new Database(connection);
  try {
    await connection.execute('pragma journal_mode = wal', []);
    await connection.execute('pragma synchronous = full', []);
    await migrate(database, migrations);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

function migrate(database: Database, migrations: Migrations): Promise<void> {
  return database.write(async (transaction) => {
    const [row] = await transaction.select<{ user_version: number }>('pragma user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Error(
        `Schema version ${version} is newer than supported version ${migrations.length}.`,
      );
    }
    if (version === migrations.length) return;
    for (const statement of migrations.slice(version).flat()) await transaction.execute(statement);
    await transaction.execute(`pragma user_version = ${migrations.length}`);
  });
}
