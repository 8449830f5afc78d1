import { Migrator, sql, type Migration } from 'kysely';
import { MIGRATIONS } from '../../migrations/migration-list';
import type { Database } from './database';

export function createMigrator(database: Database): Migrator {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(transaction): Promise<void> {
        await sql.raw(statements).execute(transaction);
      },
    };
  }
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error as Error;
  return results.map((result) => result.migrationName);
}
