import { formatRupiah } from '@courier/domain/money/format-rupiah';
import { getAmountToCollect } from '@courier/domain/receipts/amount-to-collect';
import { expect, test } from 'vitest';

test.each([
  [27_000, 'id', 'Rp 27.000'],
  [27_000, 'en', 'Rp 27,000'],
  [0, 'id', 'Rp 0'],
  [999, 'en', 'Rp 999'],
  [-150_000, 'id', '-Rp 150.000'],
  [10_000_000_000, 'en', 'Rp 10,000,000,000'],
])('%d rupiah in language %s is %s', (amount, language, expected) => {
  expect(formatRupiah(amount, language)).toBe(expected);
});

test.each([
  ['cash', 0, 0],
  ['qris', 158_000, 158_000],
  ['recipient', 0, 27_000],
  ['recipient', 158_000, 185_000],
])('payment by %s with COD of %d leaves %d to collect', (shippingPayment, codAmount, expected) => {
  expect(getAmountToCollect({ shippingPayment, codAmount, totalCost: 27_000 })).toBe(expected);
});
