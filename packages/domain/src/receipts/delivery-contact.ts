import type { Receipt } from './receipt';

export interface DeliveryContact {
  address: string;
  phone: string;
  isCorrected: boolean;
}

/** Returns the recipient's address and phone, each replaced by its latest correction. */
export function getDeliveryContact(
  receipt: Pick<Receipt, 'recipientAddress' | 'recipientPhone' | 'remarks'>,
): DeliveryContact {
  let address = receipt.recipientAddress;
  let phone = receipt.recipientPhone;
  for (const remark of receipt.remarks) {
    address = remark.correctedAddress ?? address;
    phone = remark.correctedPhone ?? phone;
  }
  const isCorrected = address !== receipt.recipientAddress || phone !== receipt.recipientPhone;
  return { address, phone, isCorrected };
}
