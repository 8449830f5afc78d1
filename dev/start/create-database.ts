import { getConnectionConfig } from '@courier/server/database/database';
import { checkDatabaseConnection, connectClient } from '@courier/server/startup/connect-client';
import { OperatorError } from '@courier/server/startup/operator-error';
import pg from 'pg';

/** SQLSTATE invalid_catalog_name. */
const MISSING_DATABASE_CODE = '3D000';

function isMissingDatabaseError(error: unknown): boolean {
  const cause = error instanceof OperatorError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === MISSING_DATABASE_CODE;
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const { database: name = '' } = new pg.Client(getConnectionConfig(databaseUrl));
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = 'postgres';
  const client = await connectClient(maintenanceUrl.href);
  try {
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    throw new OperatorError(
      `Cannot create the database ${name} (${(error as Error).message}). Create it, or set DATABASE_URL to an existing one.`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await checkDatabaseConnection(databaseUrl);
  } catch (error) {
    if (!isMissingDatabaseError(error)) throw error;
    await createDatabase(databaseUrl);
  }
}
