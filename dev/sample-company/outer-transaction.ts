import { getConnectionConfig, type Database } from '@courier/server/database/database';
import {
  Kysely,
  PostgresDialect,
  PostgresDriver,
  CompiledQuery,
  sql,
  type DatabaseConnection,
} from 'kysely';
import pg from 'pg';

/** Maps each transaction to a savepoint, because Kysely does not nest transactions. */
class SavepointDriver extends PostgresDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('savepoint nested'));
  }

  override async commitTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('release nested'));
  }

  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('rollback to nested'));
  }
}

/** Runs `work` on one connection, so that the transactions that it opens commit together or not at all. */
export async function runInOuterTransaction(
  databaseUrl: string,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const pool = new pg.Pool({ ...getConnectionConfig(databaseUrl), max: 1, idleTimeoutMillis: 0 });
  const dialect = new PostgresDialect({ pool });
  dialect.createDriver = () => new SavepointDriver({ pool });
  const database: Database = new Kysely({ dialect });
  try {
    await sql`begin`.execute(database);
    await work(database);
    await sql`commit`.execute(database);
  } finally {
    // Closing the connection rolls back whatever is not committed.
    await database.destroy();
  }
}
