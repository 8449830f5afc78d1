import { randomUUID } from 'node:crypto';
import { selectRecords } from '@courier/server/records/read-records';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { prepareUpsertBody, upsertReceipt } from '../support/api-requests';
import { createArrivedReceipt, DELIVERY_PROOF } from '../support/parcel-actions';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest
  .extend('sendRequest', ({ server }) => server.createRequester(server.jkt.agent))
  .extend('deliveredReceipt', async ({ server, openPhone }) => {
    const receipt = await createArrivedReceipt(
      await openPhone(server.jkt.agent),
      await openPhone(server.bdo.agent),
      { codAmount: 185_000 },
    );
    const sendAsCourier = await server.createRequester(server.bdo.courier);
    for (const status of ['out_for_delivery', 'delivered']) {
      await sendAsCourier('POST', '/status-events', {
        id: randomUUID(),
        receiptId: receipt.id,
        status,
        ...DELIVERY_PROOF,
      });
    }
    return receipt;
  });

async function listMovements(server, { id }) {
  const entries = await selectRecords(
    server.context.database,
    'ledgerEntry',
    sql`"receiptId" = ${id} order by method, amount desc`,
  );
  return entries.map(({ method, amount }) => `${method} ${amount}`);
}

const requestPayout = (sendRequest, { id }, payoutId = randomUUID()) =>
  sendRequest('POST', '/payouts', { payoutId, receiptIds: [id], method: 'transfer' });

test('an upsert sent twice records one cash payment', async ({ server, sendRequest }) => {
  const body = await prepareUpsertBody(sendRequest);
  await sendRequest('POST', '/receipts/upsert', body);
  await sendRequest('POST', '/receipts/upsert', body);
  expect(await listMovements(server, body)).toEqual(['cash 27000']);
});

test.for([
  [{ weightKg: 4 }, ['cash 27000', 'cash 9000']],
  [{ senderName: 'Budi S' }, ['cash 27000']],
  [{ shippingPayment: 'qris' }, ['cash 27000', 'cash -27000', 'qris 27000']],
  [{ shippingPayment: 'recipient' }, ['cash 27000', 'cash -27000']],
])('the edit %j leaves the ledger as %j', async ([fields, expected], { server, sendRequest }) => {
  const { id, number } = await upsertReceipt(sendRequest);
  await upsertReceipt(sendRequest, { id, number, baseVersion: 1, ...fields });
  expect(await listMovements(server, { id })).toEqual(expected);
});

test('a cancellation refunds the payment', async ({ server, sendRequest }) => {
  const receipt = await upsertReceipt(sendRequest);
  await sendRequest('POST', '/status-events', {
    id: randomUUID(),
    receiptId: receipt.id,
    status: 'cancelled',
    note: 'Batal',
  });
  expect(await listMovements(server, receipt)).toEqual(['cash 27000', 'cash -27000']);
});

test('a delivery collects the amount due in cash by default', async ({
  server,
  deliveredReceipt,
}) => {
  expect(await listMovements(server, deliveredReceipt)).toEqual(['cash 185000']);
});

test('of two concurrent payouts of one receipt only one succeeds', async ({
  sendRequest,
  deliveredReceipt,
}) => {
  const replies = await Promise.all([1, 2].map(() => requestPayout(sendRequest, deliveredReceipt)));
  expect(replies.map(({ body }) => body.code ?? body.amount).sort()).toEqual([
    185_000,
    'payout_not_due',
  ]);
});

test('a repeated payout returns the same payout', async ({ sendRequest, deliveredReceipt }) => {
  const payoutId = randomUUID();
  await requestPayout(sendRequest, deliveredReceipt, payoutId);
  expect(await requestPayout(sendRequest, deliveredReceipt, payoutId)).toMatchObject({
    status: 200,
    body: { id: payoutId, amount: 185_000 },
  });
});

test('a payout of another total than the user saw is refused', async ({
  sendRequest,
  deliveredReceipt,
}) => {
  const body = {
    payoutId: randomUUID(),
    receiptIds: [deliveredReceipt.id],
    method: 'transfer',
    amount: 180_000,
  };
  expect(await sendRequest('POST', '/payouts', body)).toMatchObject({
    status: 409,
    body: { code: 'payout_amount_changed' },
  });
});
