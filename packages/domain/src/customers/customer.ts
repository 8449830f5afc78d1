import { getDeliveryContact } from '../receipts/delivery-contact';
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

/** A saved receipt's recipient has the latest corrected phone and address. */
export function getCustomer(receipt: Receipt | ReceiptFormValues, party: Party): Customer {
  if (party === 'sender') {
    const { senderName: name, senderPhone: phone, senderAddress: address } = receipt;
    return { name, phone, address, city: '', postal: '' };
  }
  const { phone, address } = getDeliveryContact({ remarks: [], ...receipt });
  return {
    name: receipt.recipientName,
    phone,
    address,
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

/**
 * Keeps what `pasted` lacks, because the details can come in several messages. A new address also
 * replaces the city and the postal code of the address before it.
 */
export function fillPastedParty(
  values: ReceiptFormValues,
  party: Party,
  pasted: Customer,
): ReceiptFormValues {
  const current = getCustomer(values, party);
  const replacesAddress = pasted.address !== '' && current.address !== '';
  return fillParty(values, party, {
    name: pasted.name || current.name,
    phone: pasted.phone || current.phone,
    address: pasted.address || current.address,
    city: replacesAddress ? pasted.city : pasted.city || current.city,
    postal: replacesAddress ? pasted.postal : pasted.postal || current.postal,
  });
}
