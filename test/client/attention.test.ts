import { queryAttentionEntries } from '@courier/client/attention/attention-queries';
import { DAY_MS } from '@courier/domain/time/branch-time';
import { expect } from 'vitest';
import {
  createIncompleteArrival,
  createReceiptAwaitingReturn,
  createReturnedReceipt,
  createReturnReceipt,
} from '../support/exception-actions';
import {
  createArrivedReceipt,
  createManifest,
  createReceipt,
  submitStep,
} from '../support/parcel-actions';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest
  .extend('origin', ({ server, openPhone }) => openPhone(server.jkt.supervisor))
  .extend('destination', ({ server, openPhone }) => openPhone(server.bdo.supervisor));

const FOLLOW_UP = { text: 'Called the sender' };

/** Returns the receipt's reason in the phone's list as it will be after `dayCount` days. */
async function findReason(phone, { id }, dayCount = 0) {
  await phone.sync();
  const { branch, database } = phone.account;
  const serverClock = { getTime: () => Date.now() + dayCount * DAY_MS };
  const entries = await database.read(
    queryAttentionEntries({ branch, serverClock }, undefined, 100),
  );
  return entries.find(({ receipt }) => receipt.id === id)?.reason;
}

/** Returns the receipt's reason before and after `action`. */
async function findReasonChange(phone, receipt, action) {
  const reasonBefore = await findReason(phone, receipt);
  await action();
  return [reasonBefore, await findReason(phone, receipt)];
}

test('a parcel on schedule needs no attention', async ({ origin, destination }) => {
  expect(
    await findReason(destination, await createArrivedReceipt(origin, destination), 1.9),
  ).toBeUndefined();
});

test('an arrival scan clears a missing parcel', async ({ origin, destination }) => {
  const receipt = await createIncompleteArrival(origin, destination, []);
  const scanArrival = () => submitStep(destination, 'manifest.scanArrival', receipt);
  expect(await findReasonChange(origin, receipt, scanArrival)).toEqual(['missing', undefined]);
});

test('joining the next manifest clears a missing parcel', async ({
  server,
  origin,
  destination,
}) => {
  const receipt = await createIncompleteArrival(origin, destination, []);
  const loadAgain = () => createManifest(origin, { destinationBranchId: server.bdo.id }, [receipt]);
  expect(await findReasonChange(destination, receipt, loadAgain)).toEqual(['missing', undefined]);
});

test('a lost mark clears a missing parcel', async ({ origin, destination }) => {
  const receipt = await createIncompleteArrival(origin, destination, []);
  const markLost = () =>
    submitStep(origin, 'remark.markParcel', receipt, { kind: 'lost', text: 'Not found' });
  expect(await findReasonChange(destination, receipt, markLost)).toEqual(['missing', undefined]);
});

test('scanning the last piece clears a short parcel', async ({ origin, destination }) => {
  const receipt = await createIncompleteArrival(origin, destination, [1, 3]);
  const scanPiece = () => submitStep(destination, 'manifest.scanArrival', receipt, { pieces: [2] });
  expect(await findReasonChange(destination, receipt, scanPiece)).toEqual(['short', undefined]);
});

test('a follow-up clears a short parcel', async ({ origin, destination }) => {
  const receipt = await createIncompleteArrival(origin, destination, [1]);
  const recordFollowUp = () => submitStep(origin, 'remark.recordFollowUp', receipt, FOLLOW_UP);
  expect(await findReasonChange(origin, receipt, recordFollowUp)).toEqual(['short', undefined]);
});

test('a follow-up clears a parcel that moved after a cancel', async ({
  server,
  openPhone,
  origin,
}) => {
  const receipt = await createReceipt(origin);
  const courier = await openPhone(server.jkt.courier);
  courier.goOffline();
  await submitStep(courier, 'receipt.pickUp', receipt);
  await submitStep(origin, 'receipt.cancel', receipt, { note: 'Duplicate' });
  await courier.goOnline();
  const recordFollowUp = () => submitStep(origin, 'remark.recordFollowUp', receipt, FOLLOW_UP);
  expect(await findReasonChange(origin, receipt, recordFollowUp)).toEqual([
    'moved_after_cancel',
    undefined,
  ]);
});

test('returning a third failure leaves the return to be sent', async ({ origin, destination }) => {
  const receipt = await createReceiptAwaitingReturn(origin, destination);
  const returnParcel = () => submitStep(destination, 'delivery.return', receipt);
  expect(await findReasonChange(destination, receipt, returnParcel)).toEqual([
    'third_failure',
    'return_not_sent',
  ]);
});

test('a third failure is not listed at the origin', async ({ origin, destination }) => {
  expect(
    await findReason(origin, await createReceiptAwaitingReturn(origin, destination)),
  ).toBeUndefined();
});

test('a return receipt clears a returned parcel', async ({ origin, destination }) => {
  const receipt = await createReturnedReceipt(origin, destination);
  const createReturn = () => createReturnReceipt(destination, receipt);
  expect(await findReasonChange(destination, receipt, createReturn)).toEqual([
    'return_not_sent',
    undefined,
  ]);
});

test('coverage clears a parcel without a branch', async ({ origin, destination }) => {
  const receipt = await createReceipt(origin, { destinationCity: 'Kota Medan' });
  const addCoverage = () =>
    destination.submit(() => ({ name: 'coverage.add', input: { city: 'Kota Medan' } }));
  expect(await findReasonChange(origin, receipt, addCoverage)).toEqual(['no_branch', undefined]);
});

test('a parcel is overdue after its expected day', async ({ origin }) => {
  expect(await findReason(origin, await createReceipt(origin), 3)).toBe('overdue');
});

test('a parcel within its lead time is unmoved after two days', async ({ origin }) => {
  const fields = {
    destinationCity: 'Kota Surabaya',
    service: 'regular',
    pricePerKg: 9000,
    minCharge: 0,
    etaDays: 9,
  };
  await origin.submit(({ createId }) => ({
    name: 'tariff.set',
    input: { tariffId: createId(), fields },
  }));
  const receipt = await createReceipt(origin, { destinationCity: 'Kota Surabaya' });
  expect(await findReason(origin, receipt, 2.1)).toBe('unmoved');
});

test('a follow-up suppresses a delay for two days', async ({ origin }) => {
  const receipt = await createReceipt(origin);
  const at = new Date(Date.now() + 3 * DAY_MS).toISOString();
  await submitStep(origin, 'remark.recordFollowUp', receipt, { ...FOLLOW_UP, at });
  expect([await findReason(origin, receipt, 4.9), await findReason(origin, receipt, 5.1)]).toEqual([
    undefined,
    'overdue',
  ]);
});
