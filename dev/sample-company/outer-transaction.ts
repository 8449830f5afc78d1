import { getConnectionConfig, type Database } from '@courier/server/database/database';
import { enablePreparedStatements } from '@courier/server/database/prepared-statements';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  PostgresDriver,
  sql,
  type DatabaseConnection,
} from 'kysely';
import pg from 'pg';

/**
 * Joins each transaction to the outer one, because Kysely does not nest transactions. Thousands of
 * savepoints would make PostgreSQL's row locks slow.
 */
class JoinedTransactionDriver extends PostgresDriver {
  isRollbackOnly = false;

  override beginTransaction(): Promise<void> {
    return Promise.resolve();
  }

  /** The statement throws the error of any pipelined statement before it. */
  override async commitTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('select'));
  }

  override rollbackTransaction(): Promise<void> {
    this.isRollbackOnly = true;
    return Promise.resolve();
  }
}

/** Runs `work` on one connection, so that the transactions that it opens commit together or not at all. */
export async function runInOuterTransaction(
  databaseUrl: string,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const poolOptions = { max: 1, idleTimeoutMillis: 0, pipeline: true };
  const pool = enablePreparedStatements(
    new pg.Pool({ ...getConnectionConfig(databaseUrl), ...poolOptions }),
  );
  const driver = new JoinedTransactionDriver({ pool });
  const dialect = new PostgresDialect({ pool });
  dialect.createDriver = () => driver;
  const database: Database = new Kysely({ dialect });
  try {
    await sql`begin`.execute(database);
    await work(database);
    if (driver.isRollbackOnly) throw new Error('An inner transaction was rolled back.');
    await sql`commit`.execute(database);
  } finally {
    // Closing the connection rolls back whatever is not committed.
    await database.destroy();
  }
}
