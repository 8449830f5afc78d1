import { expect } from 'vitest';
import {
  getBalance,
  isListedAsDiffering,
  payOut,
  recordCollection,
  voidDelivery,
} from '../support/cash-actions';
import { DELIVERY_PROOF, submitStep } from '../support/parcel-actions';
import { test as cashTest } from './cash-fixtures';

/** The COD of `delivery.receipt` is paid out, and its delivery is then voided. */
const test = cashTest.extend('voided', async ({ server, openPhone, delivery }) => {
  const { originAgent, supervisor, courier, receipt } = delivery;
  await recordCollection(courier, receipt);
  const payoutId = await payOut(originAgent, [receipt]);
  await voidDelivery(supervisor, receipt);
  const input = { receiptId: receipt.id, payoutId, reason: 'Paket diretur' };
  return {
    ...delivery,
    originSupervisor: await openPhone(server.jkt.supervisor),
    recoverPayout: (phone, method) =>
      phone.submit(() => ({ name: 'cash.recoverPayout', input: { ...input, method } })),
    deliverAgain: () => submitStep(courier, 'delivery.deliver', receipt, DELIVERY_PROOF),
  };
});

test('the origin lists a payout whose delivery is voided', async ({ voided }) => {
  expect(await isListedAsDiffering(voided.originAgent, voided.receipt)).toBe(true);
});

test('a new delivery takes it off the list', async ({ voided }) => {
  await voided.deliverAgain();
  expect(await isListedAsDiffering(voided.originAgent, voided.receipt)).toBe(false);
});

test.for(['cash', 'waived'])(
  'a recovery by %s takes it off the list',
  async (method, { voided }) => {
    await voided.recoverPayout(voided.originSupervisor, method);
    expect(await isListedAsDiffering(voided.originAgent, voided.receipt)).toBe(false);
  },
);

test('a recovery recorded on two phones counts once', async ({ server, openPhone, voided }) => {
  const secondPhone = await openPhone(server.jkt.supervisor);
  secondPhone.goOffline();
  await voided.recoverPayout(secondPhone, 'cash');
  await voided.recoverPayout(voided.originSupervisor, 'cash');
  await secondPhone.goOnline();
  expect(await getBalance(secondPhone)).toMatchObject({ cashInHand: 185_000 });
});

test('recovered COD is paid out again after a new delivery', async ({ server, voided }) => {
  await voided.recoverPayout(voided.originSupervisor, 'cash');
  await voided.deliverAgain();
  const payoutId = await payOut(voided.originAgent, [voided.receipt]);
  expect(await server.findRecord('payout', payoutId)).toMatchObject({ amount: 185_000 });
});

test('written-off COD is not paid out again', async ({ voided }) => {
  await voided.recoverPayout(voided.originSupervisor, 'waived');
  await voided.deliverAgain();
  await expect(payOut(voided.originAgent, [voided.receipt])).rejects.toThrow('payout_not_due');
});

test("only the origin's supervisor records a recovery", async ({ voided }) => {
  for (const phone of [voided.originAgent, voided.supervisor])
    await expect(voided.recoverPayout(phone, 'cash')).rejects.toThrow('not_permitted');
});
