import type { Receipt } from '../receipts/receipt';
import type { ReceiptFormValues } from '../receipts/receipt-form-values';

export const PARTIES = ['sender', 'recipient'] as const;
export type Party = (typeof PARTIES)[number];

/** A sender or a recipient. An unknown value is `''`; a receipt has no city for its sender. */
export interface Customer {
  name: string;
  phone: string;
  address: string;
  city: string;
  postal: string;
}

export function getCustomer(receipt: Receipt, party: Party): Customer {
  if (party === 'sender') {
    const { senderName: name, senderPhone: phone, senderAddress: address } = receipt;
    return { name, phone, address, city: '', postal: '' };
  }
  return {
    name: receipt.recipientName,
    phone: receipt.recipientPhone,
    address: receipt.recipientAddress,
    city: receipt.destinationCity,
    postal: receipt.recipientPostal,
  };
}

/** Returns `values` with every field of `party` replaced by those of `customer`. */
export function fillParty(
  values: ReceiptFormValues,
  party: Party,
  { name, phone, address, city, postal }: Customer,
): ReceiptFormValues {
  if (party === 'sender') {
    return { ...values, senderName: name, senderPhone: phone, senderAddress: address };
  }
  return {
    ...values,
    recipientName: name,
    recipientPhone: phone,
    recipientAddress: address,
    destinationCity: city,
    recipientPostal: postal,
  };
}
