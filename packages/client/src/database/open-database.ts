import type { ClientPorts } from '../ports';
import { Database } from './database';

/** The statements of each schema version, oldest first. A released migration never changes. */
export type Migrations = readonly (readonly string[])[];

const PRAGMAS = [
  'journal_mode = wal',
  // Successive pulled pages change the same index pages, which a rarer checkpoint copies once.
  'wal_autocheckpoint = 8000',
  // In KiB.
  'cache_size = -16000',
  'temp_store = memory',
];

export async function openDatabase(
  ports: ClientPorts,
  name: string,
  migrations: Migrations,
): Promise<Database> {
  const connection = await ports.openDatabase(name);
  const database = new Database(connection);
  try {
    for (const pragma of PRAGMAS) await connection.execute(`pragma ${pragma}`, []);
    await applyMigrations(database, migrations);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

function applyMigrations(database: Database, migrations: Migrations): Promise<void> {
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
