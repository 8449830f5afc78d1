import { expect } from 'vitest';
import { injectFault, replyWithStatus } from '../support/network-faults';
import {
  createArrivedReceipt,
  createReceipt,
  DELIVERY_PROOF,
  submitStep,
} from '../support/parcel-actions';
import { test } from '../support/server-fixtures';
import { correctItem, queueRefusedReceipt } from '../support/sync-log-actions';

test('a refused creation is kept and holds the item that needs its record', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  await queueRefusedReceipt(phone);
  await createReceipt(phone);
  expect(await phone.listOutboxItems()).toMatchObject([
    { state: 'refused', lastError: { refusal: { code: 'number_not_reserved' } } },
    { state: 'pending', payload: { name: 'receipt.receive' } },
  ]);
});

test('a new number corrects a refused creation and releases the item that it held', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  const item = await queueRefusedReceipt(phone);
  await correctItem(phone, item);
  expect(await server.findRecord('receipt', item.entityId)).toMatchObject({ status: 'at_origin' });
});

test('discarding a refused creation leaves the item that it held in the log', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  await phone.account.resolveItem((await queueRefusedReceipt(phone)).id, { action: 'discard' });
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
