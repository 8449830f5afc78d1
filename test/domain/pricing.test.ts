import { computeCost } from '@courier/domain/receipts/pricing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RECEIPT_FIELDS } from '../support/receipt-fields';

const RATE = { pricePerKg: 9000, minCharge: 10_000 };

test.each([
  ['actual weight rounds up', {}, { chargeableKg: 3, totalCost: 27_000 }],
  ['a whole weight does not round up', { weightKg: 2 }, { chargeableKg: 2 }],
  [
    'volumetric weight applies when higher',
    { lengthCm: 60, widthCm: 40, heightCm: 31 },
    { chargeableKg: 13 },
  ],
  ['the minimum charge applies to a light parcel', { weightKg: 0.1 }, { totalCost: 10_000 }],
  ['insurance has a minimum', { insured: true, declaredValue: 100_000 }, { insuranceCost: 5000 }],
  [
    'insurance rounds up',
    { insured: true, declaredValue: 3_000_001 },
    { insuranceCost: 6001, totalCost: 33_001 },
  ],
  ['an uninsured value costs nothing', { declaredValue: 9_000_000 }, { insuranceCost: 0 }],
])('%s', (_title, fields, expected) => {
  expect(computeCost({ ...RECEIPT_FIELDS, ...fields }, RATE)).toMatchObject(expected);
});

test('an override replaces the shipping cost and keeps the computed one', () => {
  expect(computeCost({ ...RECEIPT_FIELDS, insured: true }, RATE, 20_000)).toEqual({
    chargeableKg: 3,
    computedShippingCost: 27_000,
    shippingCost: 20_000,
    insuranceCost: 5000,
    totalCost: 25_000,
  });
});

test('the total equals exact integer arithmetic over the whole valid range', () => {
  const divideRoundingUp = (dividend, divisor) => (BigInt(dividend) + divisor - 1n) / divisor;
  const getMax = (left, right) => (left > right ? left : right);
  const dimension = fc.integer({ min: 1, max: 300 });
  const amount = fc.integer({ min: 0, max: 10_000_000_000 });
  const input = fc.record({
    weightGrams: fc.integer({ min: 100, max: 150_000 }),
    lengthCm: dimension,
    widthCm: dimension,
    heightCm: dimension,
    declaredValue: amount,
    insured: fc.boolean(),
    pricePerKg: amount,
    minCharge: amount,
  });
  fc.assert(
    fc.property(input, (parcel) => {
      const volume = parcel.lengthCm * parcel.widthCm * parcel.heightCm;
      const weight = getMax(
        divideRoundingUp(parcel.weightGrams, 1000n),
        divideRoundingUp(volume, 6000n),
      );
      const shipping = getMax(BigInt(parcel.minCharge), weight * BigInt(parcel.pricePerKg));
      const insurance = parcel.insured
        ? getMax(5000n, divideRoundingUp(parcel.declaredValue * 2, 1000n))
        : 0n;
      const { totalCost } = computeCost({ ...parcel, weightKg: parcel.weightGrams / 1000 }, parcel);
      expect(BigInt(totalCost)).toBe(shipping + insurance);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
