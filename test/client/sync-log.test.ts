import { findCorrection } from '@courier/client/outbox/corrections';
import { discardRefusedSteps, retryRefusedItems } from '@courier/client/outbox/resolve-items';
import { querySyncLog } from '@courier/client/outbox/sync-log';
import { createFieldWork } from '@courier/domain/pickups/pickup-lookup';
import { expect } from 'vitest';
import { injectFault, replyWithStatus } from '../support/network-faults';
import {
  closeManifest,
  createManifest,
  createReceipt,
  editReceipt,
  submitStep,
  UNRESERVED_NUMBER,
} from '../support/parcel-actions';
import { PICKUP_FIELDS, requestPickup, submitPickupCommand } from '../support/pickup-actions';
import { test as serverTest } from '../support/server-fixtures';
import { correctItem, queueRefusedReceipt, readEditConflict } from '../support/sync-log-actions';

const test = serverTest
  .extend('phone', ({ server, openPhone }) => openPhone(server.jkt.agent))
  .extend('otherPhone', ({ server, openPhone }) => openPhone(server.jkt.supervisor));

const readLog = (phone, lastEntry = undefined) =>
  phone.account.database.read(querySyncLog(lastEntry, 10));

test('a held item names the receipt whose creation was refused', async ({ phone }) => {
  await queueRefusedReceipt(phone);
  const [refusedEntry] = await readLog(phone);
  expect(await readLog(phone, refusedEntry)).toMatchObject([
    { isHeld: true, subjects: [{ name: UNRESERVED_NUMBER, isStored: false }] },
  ]);
});

test('another courier corrects a refused delivery run', async ({ server, phone }) => {
  const removeFault = injectFault(phone, '/sync/push', replyWithStatus(422, 'user_not_in_branch'));
  const { id } = await createManifest(phone, { courierId: server.jkt.courier.id });
  removeFault();
  const [item] = await phone.listOutboxItems();
  const courierId = server.jkt.secondCourier.id;
  await correctItem(phone, item, () => findCorrection(item).buildRequest(courierId));
  expect(await server.findRecord('manifest', id)).toMatchObject({ courierId });
});

test('a skipped parcel is listed with its number and reason', async ({ phone, otherPhone }) => {
  const receipt = await createReceipt(phone);
  const attachment = { receiptId: receipt.id };
  phone.goOffline();
  const pickup = await requestPickup(phone);
  await submitPickupCommand(phone, 'pickup.attachReceipt', pickup, attachment);
  await submitPickupCommand(phone, 'pickup.attachReceipt', pickup, {
    receiptId: (await createReceipt(phone)).id,
  });
  await phone.submit(({ createStep }) => ({
    name: 'pickup.complete',
    input: { ...createFieldWork(pickup), parcels: [createStep(receipt)] },
  }));
  await submitPickupCommand(
    otherPhone,
    'pickup.attachReceipt',
    await requestPickup(otherPhone),
    attachment,
  );
  await phone.goOnline();
  expect((await readLog(phone)).at(-1).skippedParcels).toMatchObject([
    { name: receipt.number, refusal: { code: 'not_in_pickup' } },
  ]);
});

test('an edit cannot be applied once the parcel has been received', async ({
  phone,
  otherPhone,
}) => {
  const receipt = await createReceipt(phone);
  phone.goOffline();
  await editReceipt(phone, receipt, { description: 'Sepatu' });
  await submitStep(otherPhone, 'receipt.receive', receipt);
  await phone.goOnline();
  expect(await readEditConflict(phone)).toMatchObject({ overwriteRequest: null });
});

test('applying a pickup edit keeps the fields that only the other user changed', async ({
  server,
  phone,
  otherPhone,
}) => {
  const pickup = await requestPickup(phone);
  const editPickup = (editor, changes) =>
    submitPickupCommand(editor, 'pickup.edit', pickup, {
      baseFields: PICKUP_FIELDS,
      fields: { ...PICKUP_FIELDS, ...changes },
    });
  phone.goOffline();
  await editPickup(phone, { estPieces: 5 });
  await editPickup(otherPhone, { estPieces: 3, notes: 'Back door' });
  await phone.goOnline();
  const { item, overwriteRequest } = await readEditConflict(phone);
  await correctItem(phone, item, () => overwriteRequest);
  expect(await server.findRecord('pickup', pickup.id)).toMatchObject({
    estPieces: 5,
    notes: 'Back door',
  });
});

/** Loads two parcels offline into a manifest that `otherPhone` closes meanwhile. */
async function queueRefusedScans(server, phone, otherPhone) {
  const { id: manifestId } = await createManifest(
    otherPhone,
    { destinationBranchId: server.bdo.id },
    [await createReceipt(otherPhone)],
  );
  const receipts = [await createReceipt(phone), await createReceipt(phone)];
  phone.goOffline();
  for (const receipt of receipts)
    await submitStep(phone, 'manifest.addReceipt', receipt, { manifestId });
  await closeManifest(otherPhone, manifestId);
  await phone.goOnline();
  return manifestId;
}

test('Retry all loads every refused scan into the reopened manifest', async ({
  server,
  phone,
  otherPhone,
}) => {
  const manifestId = await queueRefusedScans(server, phone, otherPhone);
  await phone.submit(() => ({ name: 'manifest.reopen', input: { manifestId } }));
  await retryRefusedItems(phone.account);
  await phone.sync();
  expect(await server.findRecord('manifest', manifestId)).toMatchObject({ receiptCount: 3 });
});

test('discarding the refused steps keeps a refused receipt and what it holds', async ({
  server,
  phone,
  otherPhone,
}) => {
  await queueRefusedScans(server, phone, otherPhone);
  await queueRefusedReceipt(phone);
  await discardRefusedSteps(phone.account);
  const items = await phone.listOutboxItems();
  expect(items.map(({ payload }) => payload.name)).toEqual(['receipt.create', 'receipt.receive']);
});
