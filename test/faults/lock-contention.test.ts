import { publishChanges } from '@courier/server/feed/publish-changes';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { test } from '../access/access-fixtures';
import { createCommand } from '../server/api-requests';

const POLLING = { interval: 5, timeout: 10_000 };

async function hasLockWaiter({ context }) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
    context.database,
  );
  return rows.length > 0;
}

function createNote({ id }) {
  return createCommand('remark.addNote', { receiptId: id, text: 'Dicek' });
}

test('a cursor never passes a change that commits later', async ({
  server,
  factory,
  callRoute,
  push,
}) => {
  const slowReceipt = await factory.createReceipt();
  const fastReceipt = await factory.createReceipt();
  const pullPage = async (query) =>
    (await callRoute('origin.agent', 'GET /sync/pull', { query })).json();
  const { cursor } = await pullPage({});
  const slowTransaction = await server.context.database.startTransaction().execute();
  await publishChanges(slowTransaction, [
    { type: 'receipt', previous: slowReceipt, next: slowReceipt },
  ]);

  let hasFastCommitted = false;
  const fastPush = push('origin.agent', [createNote(fastReceipt)]).then(
    () => (hasFastCommitted = true),
  );
  await vi.waitUntil(async () => hasFastCommitted || (await hasLockWaiter(server)), POLLING);
  const firstPage = await pullPage({ cursor });
  await slowTransaction.commit().execute();
  await fastPush;
  const secondPage = await pullPage({ cursor: firstPage.cursor });

  const receipts = [firstPage, secondPage].flatMap(({ records }) => records.receipt ?? []);
  expect(receipts.map(({ number }) => number).sort()).toEqual([
    slowReceipt.number,
    fastReceipt.number,
  ]);
});

test('a request that PostgreSQL aborts for a deadlock is run again', async ({
  server,
  factory,
  callRoute,
}) => {
  const receipts = [
    await factory.createReceipt('delivered'),
    await factory.createReceipt('delivered'),
  ];
  const receiptIds = receipts.map(({ id }) => id).sort();
  const body = { payoutId: factory.createId(), receiptIds, method: 'transfer' };
  let response;

  // The request locks in ascending order and waits first, so its deadlock check runs first and aborts it.
  await server.context.database.transaction().execute(async (transaction) => {
    const lockReceipt = (id) =>
      sql`select from receipts where id = ${id} for update`.execute(transaction);
    await lockReceipt(receiptIds[1]);
    response = callRoute('origin.agent', 'POST /payouts', { body });
    await vi.waitUntil(() => hasLockWaiter(server), POLLING);
    await lockReceipt(receiptIds[0]);
  });

  expect((await response).json()).toMatchObject({ amount: 370_000 });
});
