import { receiptFieldsSchema } from '@courier/domain/receipts/receipt-fields';
import { getFieldErrors } from '@courier/domain/validation/field-errors';
import { expect, test } from 'vitest';
import { RECEIPT_FIELDS } from '../support/receipt-fields';

test.each([
  ['senderPhone', '+62 812-3456-7890', '081234567890'],
  ['senderPhone', '(0812) 3456.7890', '081234567890'],
  ['senderPhone', '6281234567890', '081234567890'],
  ['senderPhone', '\u202a+62 812\u20113456\u20117890\u202c', '081234567890'],
  ['senderPhone', '0812345678', '0812345678'],
  ['senderPhone', '08123456789012', '08123456789012'],
  ['senderName', '  Budi \n Santoso ', 'Budi Santoso'],
  ['description', 'Kue\u0000 🎂\ud800', 'Kue  🎂'],
  ['weightKg', '2,3', 2.3],
  ['weightKg', '0.1', 0.1],
  ['weightKg', '150', 150],
  ['declaredValue', '1.500.000', 1_500_000],
  ['declaredValue', '1,500,000', 1_500_000],
  ['declaredValue', 'Rp 1500000', 1_500_000],
  ['declaredValue', 'Rp. 9.000,00', 9000],
  ['declaredValue', '', 0],
  ['declaredValue', 10_000_000_000, 10_000_000_000],
  ['recipientPostal', undefined, ''],
  ['pieces', '50', 50],
  ['lengthCm', '300', 300],
])('%s entered as %j is stored as %j', (field, entered, expected) => {
  expect(receiptFieldsSchema.parse({ ...RECEIPT_FIELDS, [field]: entered })[field]).toBe(expected);
});

test.each([
  ['senderPhone', '123', 'phone_format'],
  ['senderPhone', '081234567', 'phone_format'],
  ['senderPhone', '081234567890123', 'phone_format'],
  ['senderPhone', '0215550123', 'phone_format'],
  ['senderName', 'B', 'name_length'],
  ['senderName', 'B'.repeat(61), 'name_length'],
  ['senderAddress', 'Jl. Mawar', 'address_too_short'],
  ['destinationCity', 'Bandung', 'city_unknown'],
  ['recipientPostal', '4013', 'postal_format'],
  ['description', ' ', 'required'],
  ['weightKg', '', 'required'],
  ['weightKg', '0', 'weight_range'],
  ['weightKg', '150,1', 'weight_range'],
  ['weightKg', 'dua', 'weight_format'],
  ['pieces', '51', 'pieces_range'],
  ['lengthCm', '301', 'dimension_range'],
  ['declaredValue', '4,5', 'amount_format'],
  ['declaredValue', -1, 'amount_range'],
  ['declaredValue', 10_000_000_001, 'amount_range'],
])('%s entered as %j fails with %s', (field, entered, expectedCode) => {
  const { error } = receiptFieldsSchema.safeParse({ ...RECEIPT_FIELDS, [field]: entered });
  expect(getFieldErrors(error)).toEqual({ [field]: expectedCode });
});
