import { randomBytes } from 'node:crypto';
import { getConnectionConfig } from '@courier/server/database/database';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/courier_dev';

function getDatabaseUrl(name) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function runOnServer(...statements) {
  const client = new pg.Client({
    ...getConnectionConfig(getDatabaseUrl('postgres')),
    lock_timeout: 0,
  });
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** `with (force)` fails for a role that is no superuser whenever autovacuum is in the database. */
function dropDatabase(name) {
  return runOnServer(
    `alter database ${name} allow_connections false`,
    `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = '${name}' and usename = current_user`,
    `drop database ${name}`,
  );
}

/** Creates a throw-away copy of `templateName`, by default empty, on the `DATABASE_URL` server. */
export async function createTestDatabase(templateName = 'template0') {
  const name = `courier_test_${randomBytes(6).toString('hex')}`;
  await runOnServer(`create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}
