import { withOriginPayments } from '@courier/client/cash/with-origin-payments';
import { DAY_MS } from '@courier/domain/time/branch-time';
import { describe, expect } from 'vitest';
import {
  createDeliveredCodReceipt,
  getBalance,
  isListedAsDiffering,
  payShipping,
  readCashDay,
  recordCollection,
  submitEntry,
  voidDelivery,
} from '../support/cash-actions';
import { createReceipt, DELIVERY_PROOF, submitStep } from '../support/parcel-actions';
import { readEditConflict } from '../support/sync-log-actions';
import { test } from './cash-fixtures';

describe('an edit that is refused after its difference was paid', () => {
  function editWeight(phone, receipt, weightKg, totalCost) {
    const input = {
      receiptId: receipt.id,
      baseVersion: 1,
      fields: { ...receipt, weightKg },
      quote: { totalCost },
    };
    return phone.submit((scope) => withOriginPayments(scope, { name: 'receipt.edit', input }));
  }

  const conflictTest = test.extend(
    'conflict',
    async ({ server, openPhone, delivery: { originAgent } }) => {
      const receipt = await createReceipt(originAgent);
      await payShipping(originAgent, receipt);
      originAgent.goOffline();
      await editWeight(originAgent, receipt, 4, 36_000);
      await editWeight(await openPhone(server.jkt.supervisor), receipt, 5, 45_000);
      await originAgent.goOnline();
      return readEditConflict(originAgent);
    },
  );

  conflictTest(
    'is listed as differing after Discard',
    async ({ delivery: { originAgent }, conflict }) => {
      await originAgent.account.resolveItem(conflict.item.id, { action: 'discard' });
      expect(await isListedAsDiffering(originAgent, conflict.current)).toBe(true);
    },
  );

  conflictTest(
    'reports the refund that Apply mine records',
    async ({ delivery: { originAgent }, conflict }) => {
      const { changes } = await originAgent.account.resolveItem(conflict.item.id, {
        action: 'correct',
        build: () => conflict.overwriteRequest,
      });
      expect(changes.ledgerEntry).toMatchObject([{ kind: 'refund', amount: -18_000 }]);
    },
  );
});

test.for([
  [200_000, 'add', 12_000],
  [224_000, 'subtract', -12_000],
])(
  'correcting a collection of %i to the amount due changes only the shipping',
  async (
    [collectedAmount, direction, expectedAmount],
    { server, delivery: { originAgent, supervisor, courier } },
  ) => {
    const receipt = await createDeliveredCodReceipt(originAgent, supervisor, courier, {
      shippingPayment: 'recipient',
    });
    await recordCollection(courier, receipt, { amount: collectedAmount });
    await supervisor.sync();
    const { ledgerEntry } = await submitEntry(supervisor, 'cash.correct', {
      userId: server.bdo.courier.id,
      direction,
      amount: 12_000,
      method: 'cash',
      reason: 'Salah ketik',
      receipt: { receiptId: receipt.id, receiptNumber: receipt.number, paidAt: 'door' },
    });
    expect(ledgerEntry).toMatchObject([{ purpose: 'door_shipping', amount: expectedAmount }]);
  },
);

test("a closing shows an earlier day's cash that synced after it", async ({
  server,
  openPhone,
  delivery: { courier, receipt },
}) => {
  courier.goOffline();
  await recordCollection(courier, receipt);
  server.advanceTime(DAY_MS);
  const agent = await openPhone(server.bdo.agent);
  const { contents } = await readCashDay(agent);
  await agent.submit(() => ({ name: 'cash.closeDay', input: contents }));
  await courier.goOnline();
  await agent.sync();
  expect(await readCashDay(agent)).toMatchObject({ closingBalance: 0, lateOpeningAmount: 185_000 });
});

describe('a collection of zero', () => {
  test.for([
    ['supervisor', 'courier'],
    ['courier', 'supervisor'],
  ])(
    'by the courier outranks a report made for them, when the %s syncs first',
    async (syncOrder, { server, delivery }) => {
      const { supervisor, courier, receipt } = delivery;
      supervisor.goOffline();
      courier.goOffline();
      await recordCollection(supervisor, receipt, { collectorId: server.bdo.courier.id });
      await recordCollection(courier, receipt, { amount: 0 });
      for (const role of syncOrder) await delivery[role].goOnline();
      expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ paidAtDoor: 0 });
    },
  );

  test("reported for the courier is replaced by the courier's own amount", async ({
    server,
    delivery: { supervisor, courier, receipt },
  }) => {
    await recordCollection(supervisor, receipt, { collectorId: server.bdo.courier.id, amount: 0 });
    await recordCollection(courier, receipt);
    expect(await getBalance(courier)).toMatchObject({ cashInHand: 185_000 });
  });

  test('that is voided does not hide the next collection', async ({
    delivery: { supervisor, courier, receipt },
  }) => {
    await recordCollection(courier, receipt, { amount: 0 });
    await voidDelivery(supervisor, receipt);
    await submitStep(courier, 'delivery.deliver', receipt, DELIVERY_PROOF);
    await recordCollection(courier, receipt);
    expect(await getBalance(courier)).toMatchObject({ cashInHand: 185_000 });
  });
});
