import { createQuote, estimateCost } from '@courier/domain/receipts/form-pricing';
import {
  EMPTY_FORM_VALUES,
  receiptFormSchema,
  toFormValues,
} from '@courier/domain/receipts/receipt-form-values';
import { expect, test } from 'vitest';
import { RECEIPT_FIELDS } from '../support/receipt-fields';

const ROUTE = { originBranchId: 'jkt', destinationCity: 'Kota Bandung', service: 'regular' };
const TARIFFS = [
  {
    ...ROUTE,
    id: 'old',
    pricePerKg: 8000,
    minCharge: 10_000,
    retiredAt: '2027-01-01T00:00:00.000Z',
  },
  { ...ROUTE, id: 'current', pricePerKg: 9000, minCharge: 10_000, retiredAt: null },
];
const AGENT_CONTEXT = { actor: { id: 'ani', role: 'agent', branchId: 'jkt' }, tariffs: TARIFFS };
const OVERRIDE = { shippingCost: 20_000, reason: 'Langganan' };
const OVERRIDDEN_RECEIPT = {
  tariffId: 'current',
  computedShippingCost: 27_000,
  shippingCost: 20_000,
  overrideReason: 'Langganan',
};

test('a city and a weight are enough for an estimate', () => {
  const values = { ...EMPTY_FORM_VALUES, destinationCity: 'Kota Bandung', weightKg: '2,3' };

  expect(estimateCost(AGENT_CONTEXT, values)).toMatchObject({ chargeableKg: 3, totalCost: 27_000 });
});

test('an invalid weight has no estimate', () => {
  expect(
    estimateCost(AGENT_CONTEXT, { ...toFormValues(RECEIPT_FIELDS), weightKg: '0' }),
  ).toBeUndefined();
});

test('a quote names the current tariff and every amount', () => {
  const fields = { ...RECEIPT_FIELDS, insured: true, declaredValue: 3_000_000 };

  expect(createQuote(AGENT_CONTEXT, fields, undefined)).toEqual({
    tariffId: 'current',
    chargeableKg: 3,
    shippingCost: 27_000,
    insuranceCost: 6000,
    totalCost: 33_000,
  });
});

test('a service without a tariff has no quote', () => {
  expect(
    createQuote(AGENT_CONTEXT, { ...RECEIPT_FIELDS, service: 'express' }, undefined),
  ).toBeUndefined();
});

test('an edit is priced by the retired tariff of its receipt', () => {
  const context = { ...AGENT_CONTEXT, editedReceipt: { tariffId: 'old', overrideReason: null } };

  expect(createQuote(context, RECEIPT_FIELDS, undefined)).toMatchObject({
    tariffId: 'old',
    totalCost: 24_000,
  });
});

test("an agent's edit keeps the override while the computed cost is unchanged", () => {
  const context = { ...AGENT_CONTEXT, editedReceipt: OVERRIDDEN_RECEIPT };

  expect(createQuote(context, RECEIPT_FIELDS, OVERRIDE)).toMatchObject({
    override: OVERRIDE,
    totalCost: 20_000,
  });
});

test("an agent's edit drops the override when the computed cost changes", () => {
  const context = { ...AGENT_CONTEXT, editedReceipt: OVERRIDDEN_RECEIPT };

  expect(createQuote(context, { ...RECEIPT_FIELDS, weightKg: 5 }, OVERRIDE)).toMatchObject({
    override: undefined,
    totalCost: 45_000,
  });
});

test('saved fields survive a round trip through the form', () => {
  const fields = { ...RECEIPT_FIELDS, shippingPayment: 'qris', codAmount: 150_000 };

  expect(receiptFormSchema.parse(toFormValues(fields, OVERRIDE))).toEqual({
    ...fields,
    override: OVERRIDE,
  });
});
