import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { prepareStatement } from './prepared-statements';

const MAX_BATCH_SIZE = 500;
/** Limits how long a statement on a broken connection delays the next batch. */
const MAX_BATCH_DELAY_MS = 100;

/**
 * Returns a function that evaluates `expression` for its argument, which the SQL reads as the JSON
 * value `key`. The calls that arrive during one statement share the next, and equal keys share one
 * result of `createResult`. Nothing is cached: the statement always starts after the call.
 */
export function createBatchedQuery<Key, Value, Result = Value>(
  database: Database,
  expression: RawBuilder<Value>,
  createResult: (value: Value, key: Key) => Result | Value = (value) => value,
): (key: Key) => Promise<Result> {
  let lastBatch: Promise<Result[]> = Promise.resolve([]);

  async function readResults(keys: readonly string[]): Promise<Result[]> {
    const distinctKeys = `[${[...new Set(keys)].join()}]`;
    const { rows } = await prepareStatement(sql<{ key: string; value: Value }>`
      select key::text, ${expression} as value
      from json_array_elements(${distinctKeys}) keys (key)`).execute(database);
    const resultsByKey = new Map(
      rows.map(({ key, value }) => [key, createResult(value, JSON.parse(key) as Key)]),
    );
    return keys.map((key) => resultsByKey.get(key) as Result);
  }

  async function waitForLastBatch(): Promise<void> {
    let timer: NodeJS.Timeout | undefined;
    await new Promise((resolve) => {
      timer = setTimeout(resolve, MAX_BATCH_DELAY_MS);
      lastBatch.then(resolve, resolve);
    });
    clearTimeout(timer);
  }

  const loader = new DataLoader((keys: readonly string[]) => (lastBatch = readResults(keys)), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => void waitForLastBatch().then(() => setImmediate(dispatch)),
  });
  return (key) => loader.load(JSON.stringify(key));
}
