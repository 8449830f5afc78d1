import { hash } from 'node:crypto';
import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type pg from 'pg';

/** Kysely passes only text and parameters to the driver, so the text carries the marker. */
const PREPARED_MARKER = '/* prepared */';

/**
 * Makes each connection parse and plan `statement` once. It suits a statement with few distinct texts
 * whose best plan does not depend on its parameters, which excludes range scans. It must list its
 * result columns, because a prepared `select *` fails after a migration adds one.
 */
export function prepareStatement<Row>(statement: RawBuilder<Row>): RawBuilder<Row> {
  return sql<Row>`${sql.raw(PREPARED_MARKER)}${statement}`;
}

/** Adapts `pool` for Kysely so that it names the statements from `prepareStatement`. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]): unknown => {
        const name = text.startsWith(PREPARED_MARKER) ? hash('sha1', text) : undefined;
        return client.query({ name, text, values });
      };
      return {
        query: runQuery as PostgresPoolClient['query'],
        release: (isBroken) => client.release(isBroken),
      };
    },
    end: () => pool.end(),
  };
}
