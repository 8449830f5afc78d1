import { UNMATCHED_ENTRIES } from '@courier/client/cash/unsettled-money';
import { describe, expect } from 'vitest';
import {
  createDeliveredCodReceipt,
  declareHandover,
  getBalance,
  isListedAsDiffering,
  payShipping,
  recordCollection,
  submitEntry,
} from '../support/cash-actions';
import { createUnreservedReceipt } from '../support/parcel-actions';
import { correctItem } from '../support/sync-log-actions';
import { test } from './cash-fixtures';

describe('a collection', () => {
  test('reported by two phones counts once', async ({
    server,
    delivery: { supervisor, courier, receipt },
  }) => {
    await recordCollection(supervisor, receipt, { collectorId: server.bdo.courier.id });
    await recordCollection(courier, receipt);
    expect(await getBalance(courier)).toMatchObject({ cashInHand: 185_000 });
  });

  test("follows the collector's own report of its method", async ({
    server,
    delivery: { supervisor, courier, receipt },
  }) => {
    await recordCollection(supervisor, receipt, { collectorId: server.bdo.courier.id });
    await recordCollection(courier, receipt, { method: 'qris' });
    expect(await getBalance(courier)).toMatchObject({ cashInHand: 0 });
    expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ paidAtDoor: 185_000 });
  });

  test('claimed by two people is disputed until one claim is corrected', async ({
    server,
    delivery: { supervisor, courier, receipt },
  }) => {
    await recordCollection(courier, receipt);
    await recordCollection(supervisor, receipt);
    expect(await server.findRecord('receipt', receipt.id)).toMatchObject({
      isDisputed: true,
      paidAtDoor: 370_000,
    });
    await submitEntry(supervisor, 'cash.correct', {
      userId: server.bdo.supervisor.id,
      direction: 'subtract',
      amount: '185.000',
      method: 'cash',
      reason: 'Salah catat',
      receipt: { receiptId: receipt.id, receiptNumber: receipt.number, paidAt: 'door' },
    });
    expect(await server.findRecord('receipt', receipt.id)).toMatchObject({
      isDisputed: false,
      paidAtDoor: 185_000,
    });
  });

  test('cannot be booked on a colleague by a courier', async ({
    server,
    delivery: { courier, receipt },
  }) => {
    await expect(
      recordCollection(courier, receipt, { collectorId: server.bdo.secondCourier.id }),
    ).rejects.toThrow('not_permitted');
  });

  test('covers the COD before the shipping', async ({
    delivery: { originAgent, supervisor, courier },
  }) => {
    const receipt = await createDeliveredCodReceipt(originAgent, supervisor, courier, {
      shippingPayment: 'recipient',
    });
    const { ledgerEntry } = await recordCollection(courier, receipt, { amount: 200_000 });
    expect(ledgerEntry).toMatchObject([
      { purpose: 'cod', amount: 185_000 },
      { purpose: 'door_shipping', amount: 15_000 },
    ]);
  });

  test.for([
    [185_000, false],
    [180_000, true],
  ])('of %i lists the receipt as differing: %s', async ([amount, expected], { delivery }) => {
    await recordCollection(delivery.courier, delivery.receipt, { amount });
    expect(await isListedAsDiffering(delivery.supervisor, delivery.receipt)).toBe(expected);
  });

  test('is hidden from other couriers', async ({
    server,
    openPhone,
    delivery: { courier, receipt },
  }) => {
    await recordCollection(courier, receipt);
    await declareHandover(courier, 185_000);
    const colleague = await openPhone(server.bdo.secondCourier);
    for (const type of ['ledgerEntry', 'cashBalance', 'handover'])
      expect(await colleague.listRecords(type)).toEqual([]);
  });
});

describe('a payment whose receipt is refused', () => {
  /** Returns the refused outbox item. */
  async function payRefusedReceipt(phone) {
    await payShipping(phone, await createUnreservedReceipt(phone));
    await phone.goOnline();
    return (await phone.listOutboxItems())[0];
  }

  test('stays in the ledger and is listed', async ({ delivery: { originAgent } }) => {
    await payRefusedReceipt(originAgent);
    expect(await originAgent.account.database.read(UNMATCHED_ENTRIES)).toMatchObject([
      { amount: 27_000, syncState: 'synced' },
    ]);
  });

  test('counts as paid once the receipt is corrected', async ({
    server,
    delivery: { originAgent },
  }) => {
    const item = await payRefusedReceipt(originAgent);
    await correctItem(originAgent, item);
    expect(await server.findRecord('receipt', item.entityId)).toMatchObject({
      paidAtOrigin: 27_000,
    });
  });

  test('gets the difference when the receipt is corrected to another total', async ({
    delivery: { originAgent },
  }) => {
    const item = await payRefusedReceipt(originAgent);
    const { name, input } = item.payload;
    const repriced = { fields: { ...input.fields, weightKg: 4 }, quote: { totalCost: 36_000 } };
    await correctItem(originAgent, item, async ({ takeNumber }) => ({
      name,
      input: { ...input, ...repriced, number: await takeNumber('receipt') },
    }));
    expect(await originAgent.findRecord('receipt', item.entityId)).toMatchObject({
      paidAtOrigin: 36_000,
    });
  });
});
