import { UNMATCHED_ENTRIES } from '@courier/client/cash/unsettled-money';
import { describe, expect } from 'vitest';
import {
  countHandover,
  createDeliveredCodReceipt,
  declareHandover,
  getBalance,
  isListedAsDiffering,
  payShipping,
  recordCollection,
  submitEntry,
} from '../support/cash-actions';
import { createReceipt } from '../support/parcel-actions';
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
  async function payRefusedReceipt(phone) {
    phone.goOffline();
    await payShipping(phone, await createReceipt(phone, {}, { number: 'WBJKT900000008' }));
    await phone.goOnline();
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
    await payRefusedReceipt(originAgent);
    const [{ id, entityId, payload }] = await originAgent.listOutboxItems();
    await originAgent.account.resolveItem(id, {
      action: 'correct',
      build: async ({ takeNumber }) => ({
        name: payload.name,
        input: { ...payload.input, number: await takeNumber('receipt') },
      }),
    });
    await originAgent.sync();
    expect(await server.findRecord('receipt', entityId)).toMatchObject({ paidAtOrigin: 27_000 });
  });
});

describe('a handover', () => {
  async function handOverShort({ supervisor, courier, receipt }) {
    await recordCollection(courier, receipt);
    return (await countHandover(supervisor, await declareHandover(courier, 185_000), 180_000))
      .handover[0];
  }

  test('keeps both amounts and both names', async ({ delivery }) => {
    expect(await handOverShort(delivery)).toMatchObject({
      declaredAmount: 185_000,
      countedAmount: 180_000,
      fromUserName: 'Kurnia Bandung',
      countedByName: 'Sari Bandung',
    });
  });

  test('books what is missing as a shortage', async ({ server, delivery }) => {
    await handOverShort(delivery);
    expect(await getBalance(delivery.supervisor, server.bdo.courier)).toMatchObject({
      cashInHand: 0,
      shortage: 5000,
    });
    expect(await getBalance(delivery.supervisor)).toMatchObject({
      cashInHand: 180_000,
      shortage: 0,
    });
  });

  test('is made whole by a repayment in cash', async ({ server, delivery }) => {
    await handOverShort(delivery);
    await submitEntry(delivery.supervisor, 'cash.recordRepayment', {
      userId: server.bdo.courier.id,
      amount: 5000,
      method: 'cash',
    });
    expect(await getBalance(delivery.supervisor, server.bdo.courier)).toMatchObject({
      cashInHand: 0,
      shortage: 0,
    });
    expect(await getBalance(delivery.supervisor)).toMatchObject({ cashInHand: 185_000 });
  });

  test('cannot be counted by the person who declared it', async ({ delivery: { supervisor } }) => {
    await expect(
      countHandover(supervisor, await declareHandover(supervisor, 1000), 1000),
    ).rejects.toThrow('own_handover');
  });
});

test('correcting a refused receipt to another total records the difference', async ({
  delivery: { originAgent },
}) => {
  originAgent.goOffline();
  await payShipping(
    originAgent,
    await createReceipt(originAgent, {}, { number: 'WBJKT900000008' }),
  );
  await originAgent.goOnline();
  const [
    {
      id,
      entityId,
      payload: { name, input },
    },
  ] = await originAgent.listOutboxItems();
  const repriced = { fields: { ...input.fields, weightKg: 4 }, quote: { totalCost: 36_000 } };
  await originAgent.account.resolveItem(id, {
    action: 'correct',
    build: async ({ takeNumber }) => ({
      name,
      input: { ...input, ...repriced, number: await takeNumber('receipt') },
    }),
  });
  expect(await originAgent.findRecord('receipt', entityId)).toMatchObject({ paidAtOrigin: 36_000 });
});
