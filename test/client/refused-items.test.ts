import { expect } from 'vitest';
import { injectFault, replyWithStatus } from '../support/network-faults';
import {
  createArrivedReceipt,
  createReceipt,
  DELIVERY_PROOF,
  submitStep,
} from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

const UNRESERVED_NUMBER = 'WBJKT900000008';

/** Queues a receipt that the server refuses, followed by a step that needs it. */
async function createRefusedReceipt(phone) {
  phone.goOffline();
  const receipt = await createReceipt(phone, {}, { number: UNRESERVED_NUMBER });
  await submitStep(phone, 'receipt.receive', receipt);
  await phone.goOnline();
  const [refusedItem] = await phone.listOutboxItems();
  return refusedItem;
}

test('a refused creation is kept and holds the item that needs its record', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  await createRefusedReceipt(phone);
  await createReceipt(phone);
  expect(await phone.listOutboxItems()).toMatchObject([
    { state: 'refused', lastError: { refusal: { code: 'number_not_reserved' } } },
    { state: 'pending', payload: { name: 'receipt.receive' } },
  ]);
});

test('correcting a refused creation also sends the item that it held', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  const { id, entityId, payload } = await createRefusedReceipt(phone);
  await phone.account.resolveItem(id, {
    action: 'correct',
    build: async ({ takeNumber }) => ({
      name: payload.name,
      input: { ...payload.input, number: await takeNumber('receipt') },
    }),
  });
  await phone.sync();
  expect(await server.findRecord('receipt', entityId)).toMatchObject({ status: 'at_origin' });
});

test('discarding a refused creation leaves the item that it held in the log', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  await phone.account.resolveItem((await createRefusedReceipt(phone)).id, { action: 'discard' });
  await phone.sync();
  expect(await phone.listOutboxItems()).toMatchObject([
    { state: 'refused', lastError: { refusal: { code: 'receipt_not_found' } } },
  ]);
});

test('proof of delivery cannot be discarded', async ({ server, openPhone }) => {
  const phone = await openPhone(server.bdo.agent);
  const receipt = await createArrivedReceipt(await openPhone(server.jkt.agent), phone);
  await submitStep(phone, 'delivery.start', receipt);
  injectFault(phone, '/sync/push', replyWithStatus(400, 'invalid_input'));
  await submitStep(phone, 'delivery.deliver', receipt, DELIVERY_PROOF);
  const [item] = await phone.listOutboxItems();
  expect(await phone.account.resolveItem(item.id, { action: 'discard' })).toMatchObject({
    refusal: { code: 'not_permitted' },
  });
});
