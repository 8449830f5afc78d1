import { fillPastedParty } from '@courier/domain/customers/customer';
import { toFormValues } from '@courier/domain/receipts/receipt-form-values';
import { expect, test } from 'vitest';
import { RECEIPT_FIELDS } from '../support/receipt-fields';

const PASTED_ADDRESS = { name: '', phone: '', address: 'Jl. Kenanga 4', city: '', postal: '' };

test('a pasted address keeps the name and the phone that were already entered', () => {
  expect(fillPastedParty(toFormValues(RECEIPT_FIELDS), 'recipient', PASTED_ADDRESS)).toMatchObject({
    recipientName: 'Siti Rahayu',
    recipientPhone: '081300000002',
    recipientAddress: 'Jl. Kenanga 4',
  });
});

test('a pasted address clears the city and the postal code of the previous address', () => {
  expect(fillPastedParty(toFormValues(RECEIPT_FIELDS), 'recipient', PASTED_ADDRESS)).toMatchObject({
    destinationCity: '',
    recipientPostal: '',
  });
});
