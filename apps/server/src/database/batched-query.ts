import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { prepareStatement } from './prepared-statements';

const MAX_BATCH_SIZE = 500;

/**
 * Returns a function that evaluates `expression` for its argument, which the SQL reads as the JSON
 * value `key`. The calls of one event loop iteration share one statement, and equal keys share one
 * result. Nothing is cached: the statement always starts after the call.
 */
export function createBatchedQuery<Key, Result>(
  database: Database,
  expression: RawBuilder<Result>,
): (key: Key) => Promise<Result> {
  async function readResults(keys: readonly string[]): Promise<Result[]> {
    const distinctKeys = `[${[...new Set(keys)].join()}]`;
    const { rows } = await prepareStatement(sql<{ key: string; result: Result }>`
      select key::text, ${expression} as result
      from json_array_elements(${distinctKeys}) keys (key)`).execute(database);
    const resultsByKey = new Map(rows.map(({ key, result }) => [key, result]));
    return keys.map((key) => resultsByKey.get(key) as Result);
  }

  const loader = new DataLoader(readResults, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (key) => loader.load(JSON.stringify(key));
}
