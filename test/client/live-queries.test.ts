import { setImmediate } from 'node:timers/promises';
import { Database } from '@courier/client/database/database';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openSqliteConnection } from '../support/sqlite-connection';

const ROW_COUNT = {
  tables: ['notes'],
  run: async (reader) => (await reader.select('select * from notes')).length,
};

let database;

beforeEach(async () => {
  database = new Database(openSqliteConnection(':memory:'));
  await database.write((transaction) => transaction.execute('create table notes (text)'));
});

afterEach(() => database.close());

function insertRow() {
  return database.write((transaction) => transaction.execute("insert into notes values ('a')"));
}

function waitForQueue() {
  return database.read(ROW_COUNT);
}

function watchQuery(query) {
  const onResult = vi.fn();
  const onError = vi.fn();
  return { onResult, onError, unwatch: database.watch(query, onResult, onError) };
}

test('queries that are watched together all finish before the first result is delivered', async () => {
  const onSlowQueryEnd = vi.fn();
  const { onResult } = watchQuery(ROW_COUNT);
  watchQuery({ tables: [], run: () => setImmediate().then(onSlowQueryEnd) });

  await waitForQueue();

  expect(onResult).toHaveBeenCalledAfter(onSlowQueryEnd);
});

test('the first result includes a write that was queued before the watch', async () => {
  watchQuery(ROW_COUNT);
  void insertRow();

  const { onResult } = watchQuery({ ...ROW_COUNT, tables: [] });
  await waitForQueue();

  expect(onResult.mock.calls).toEqual([[1]]);
});

test('queued writes cause one refresh', async () => {
  const { onResult } = watchQuery(ROW_COUNT);

  await Promise.all([insertRow(), insertRow(), insertRow()]);
  await waitForQueue();

  expect(onResult.mock.calls).toEqual([[0], [3]]);
});

test('a failed query does not withhold the other results of its batch', async () => {
  const failing = watchQuery({
    tables: [],
    run: (reader) => reader.select('select * from missing'),
  });
  const succeeding = watchQuery(ROW_COUNT);

  await waitForQueue();

  expect(failing.onError).toHaveBeenCalledOnce();
  expect(succeeding.onResult.mock.calls).toEqual([[0]]);
});

test('a query that is unwatched while its batch runs delivers no result', async () => {
  const { onResult, unwatch } = watchQuery(ROW_COUNT);
  watchQuery({ tables: [], run: async () => unwatch() });

  await waitForQueue();

  expect(onResult).not.toHaveBeenCalled();
});
