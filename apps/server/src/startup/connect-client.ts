import pg from 'pg';
import { getConnectionConfig, ignoreConnectionError } from '../database/database';
import { OperatorError } from './operator-error';

function describeConnectionFailure({ host, port }: pg.Client, error: Error): string {
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${host}:${port} refused the connection (${error.message}). Set DATABASE_URL to an existing role, its password and a database.`;
  }
  const reason = (error as NodeJS.ErrnoException).code ?? error.message;
  return `Cannot connect to PostgreSQL at ${host}:${port} (${reason}). Start it, or set DATABASE_URL to postgres://user:password@host:port/database.`;
}

/** Opens one connection, or throws an `OperatorError` whose `cause` is the driver's error. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client(getConnectionConfig(databaseUrl));
  client.on('error', ignoreConnectionError);
  try {
    await client.connect();
  } catch (error) {
    throw new OperatorError(describeConnectionFailure(client, error as Error), { cause: error });
  }
  return client;
}

export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.end();
}
