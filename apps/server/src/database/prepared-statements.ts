import { hash } from 'node:crypto';
import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type pg from 'pg';

// Kysely passes only text and parameters to the driver, so the text carries the markers.
const PREPARED_MARKER = '/* prepared */';
const PIPELINED_MARKER = `${PREPARED_MARKER} /* pipelined */`;

/**
 * Makes each connection parse and plan `statement` once. It suits a statement with few distinct texts
 * whose best plan does not depend on its parameters, which excludes range scans. It must list its
 * result columns, because a prepared `select *` fails after a migration adds one.
 */
export function prepareStatement<Row>(statement: RawBuilder<Row>): RawBuilder<Row> {
  return sql<Row>`${sql.raw(PREPARED_MARKER)}${statement}`;
}

/**
 * Prepares `statement`, and makes its execution resolve without rows as soon as it is sent. It is only
 * for use in a transaction, whose next ordinary statement or commit waits for it and throws its error.
 */
export function pipelineStatement(statement: RawBuilder<unknown>): RawBuilder<never> {
  return sql<never>`${sql.raw(PIPELINED_MARKER)}${statement}`;
}

function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  const pendingResults: Promise<pg.QueryResult>[] = [];

  async function runQuery(text: string, values: unknown[]): Promise<unknown> {
    const statement = text.startsWith(PREPARED_MARKER) ? { name: hash('sha1', text), text } : text;
    const result = client.query(statement, values);
    pendingResults.push(result);
    if (!text.startsWith(PIPELINED_MARKER))
      return (await Promise.all(pendingResults.splice(0))).at(-1);
    // Without a handler until the next statement, a rejection would end the process.
    result.catch(() => undefined);
    return { rows: [] };
  }

  return {
    query: runQuery as PostgresPoolClient['query'],
    release: (isBroken) => client.release(isBroken),
  };
}

/** Adapts a `pool` in pipeline mode for Kysely, so that it honors `prepareStatement` and `pipelineStatement`. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return { connect: async () => adaptClient(await pool.connect()), end: () => pool.end() };
}
