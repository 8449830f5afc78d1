import { decodeBatch } from '@courier/domain/sync/record-columns';
import { publishChanges } from '@courier/server/feed/publish-changes';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { test } from '../access/access-fixtures';
import { createCommand } from '../support/api-requests';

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
  const resetPage = await pullPage({});
  const { cursor } = await pullPage({ cursor: resetPage.cursor });
  const slowTransaction = await server.context.database.startTransaction().execute();
  await publishChanges(slowTransaction, [
    { type: 'receipt', previous: slowReceipt, next: slowReceipt },
  ]);
  // An ordinary statement waits for the pipelined ones.
  await sql`select`.execute(slowTransaction);

  let hasFastCommitted = false;
  const fastPush = push('origin.agent', [createNote(fastReceipt)]).then(
    () => (hasFastCommitted = true),
  );
  await vi.waitUntil(async () => hasFastCommitted || (await hasLockWaiter(server)), POLLING);
  const firstPage = await pullPage({ cursor });
  await slowTransaction.commit().execute();
  await fastPush;
  const secondPage = await pullPage({ cursor: firstPage.cursor });

  const receipts = [firstPage, secondPage].flatMap(
    ({ records }) => decodeBatch(records).receipt ?? [],
  );
  expect(receipts.map(({ number }) => number).sort()).toEqual([
    slowReceipt.number,
    fastReceipt.number,
  ]);
});

test('a request whose transaction is aborted as a deadlock is run again', async ({
  server,
  factory,
  push,
}) => {
  const receipt = await factory.createReceipt();
  // In a real deadlock, timing decides which transaction is aborted. A sequence survives the rollback.
  await sql`
    create sequence attempt_number;
    create function abort_first_attempt() returns trigger language plpgsql as $$
      begin if nextval('attempt_number') = 1 then raise deadlock_detected; end if; return null; end $$;
    create trigger abort_first_attempt after insert on remarks execute function abort_first_attempt()`.execute(
    server.context.database,
  );

  const { verdicts } = await push('origin.agent', [createNote(receipt)]);

  expect(verdicts).toEqual([{ outcome: 'applied' }]);
});
