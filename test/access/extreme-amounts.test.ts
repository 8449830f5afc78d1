import { decodeBatch } from '@courier/domain/sync/record-columns';
import { expect } from 'vitest';
import { createCommand } from '../support/api-requests';
import { test } from './access-fixtures';
import { ROUTE_CASES } from './cases/route-cases';

const MAX_ENTERED_AMOUNT = 10_000_000_000;
const MAX_PAYMENT = 50_000_000_000_000;

/** 200 of the largest payments exceed `Number.MAX_SAFE_INTEGER`. */
function createPayments(factory, { id: receiptId, number: receiptNumber }, fields) {
  return Array.from({ length: 200 }, () =>
    createCommand('cash.recordPayment', {
      entryId: factory.createId(),
      receiptId,
      receiptNumber,
      ...fields,
    }),
  );
}

test('the most expensive receipt is priced and paid exactly', async ({ factory, callRoute }) => {
  const route = { destinationCity: 'Kota Medan', service: 'regular' };
  const tariff = {
    tariffId: factory.createId(),
    fields: { ...route, pricePerKg: MAX_ENTERED_AMOUNT },
  };
  await factory.submit(factory.origin.supervisor, ['tariff.set', tariff]);
  const { body } = await ROUTE_CASES['POST /receipts/upsert'].prepareInput(factory);
  const parcel = {
    lengthCm: 300,
    widthCm: 300,
    heightCm: 300,
    insured: true,
    declaredValue: MAX_ENTERED_AMOUNT,
  };

  const response = await callRoute('origin.supervisor', 'POST /receipts/upsert', {
    body: { ...body, ...route, ...parcel },
  });

  expect(response.json()).toMatchObject({
    totalCost: 45_000_020_000_000,
    paidAtOrigin: 45_000_020_000_000,
  });
});

test.for([
  ['third.agent', MAX_PAYMENT, 100_000_000_000_000],
  ['third.courier', -MAX_PAYMENT, -100_000_000_000_000],
])(
  'the cash of %s after payments of %i stops at %i',
  async ([userKey, amount, expected], { factory, push }) => {
    const commands = createPayments(factory, await factory.createReceipt(), {
      amount,
      method: 'cash',
    });

    const { verdicts, records } = await push(userKey, commands);

    expect(decodeBatch(records).cashBalance).toMatchObject([{ cashInHand: expected }]);
    expect(verdicts[2].refusal.message).toContain('limit of Rp 100 trillion');
  },
);

test("a receipt's paid total stops at Rp 100 trillion", async ({ factory, push }) => {
  const commands = createPayments(factory, await factory.createReceipt(), {
    amount: MAX_PAYMENT,
    method: 'transfer',
  });

  const { records } = await push('origin.agent', commands);

  expect(decodeBatch(records).receipt).toMatchObject([{ paidAtOrigin: 100_000_000_000_000 }]);
});
