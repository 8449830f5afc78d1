import { userInfo } from 'node:os';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { enablePreparedStatements } from './prepared-statements';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
const LOCK_TIMEOUT_MS = 5000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Converts PostgreSQL's `2026-01-02 03:04:05.6+00`, or its JSON form, to `2026-01-02T03:04:05.600Z`. */
export function normalizeTimestamp(text: string): string {
  const milliseconds = text.slice(20, text.indexOf('+')).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Makes columns read as record fields: amounts as numbers, times and dates as ISO text. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(TIMESTAMPTZ, normalizeTimestamp);
  return parsers;
}

export function getConnectionConfig(databaseUrl: string): pg.ClientConfig {
  const config = parseIntoClientConfig(databaseUrl);
  return {
    ...config,
    // The driver's own default is $USER, which can be unset.
    user: config.user || process.env.PGUSER || userInfo().username,
    // JIT compilation takes longer than any of the server's statements.
    options: `${config.options ?? ''} -c TimeZone=UTC -c DateStyle=ISO -c jit=off`,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: createTypeParsers(),
  };
}

/**
 * A broken connection also rejects its pending query and leaves the pool. The listener only keeps
 * the `error` event from ending the process.
 */
export function ignoreConnectionError(): void {
  return;
}

export function openDatabase(databaseUrl: string, poolSize: number): Database {
  const pool = new pg.Pool({ ...getConnectionConfig(databaseUrl), max: poolSize, pipeline: true });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
  });
}
