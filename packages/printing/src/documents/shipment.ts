// What the label and the sender's receipt have in common.
import type { Branch } from '@courier/domain/branches/branch';
import { getDeliveryContact } from '@courier/domain/receipts/delivery-contact';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Language } from '@courier/domain/users/user';
import { createRow, createText, type Block } from '../layout/blocks';

export interface Shipment {
  receipt: Receipt;
  originBranch: Branch;
  /** Null while no branch covers the destination city. */
  destinationBranch: Branch | null;
}

const ENGLISH = {
  sender: 'SENDER',
  recipient: 'RECIPIENT',
  regular: 'Regular',
  express: 'Express',
};

const TEXT: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  id: { sender: 'PENGIRIM', recipient: 'PENERIMA', regular: 'Reguler', express: 'Ekspres' },
};

export function getServiceName({ service }: Receipt, language: Language): string {
  return TEXT[language][service];
}

export function layOutSender(receipt: Receipt, language: Language): Block[] {
  return [
    createRow(TEXT[language].sender, receipt.senderPhone),
    createText(receipt.senderName, { isBold: true }),
    createText(receipt.senderAddress),
  ];
}

export function layOutRecipient(receipt: Receipt, language: Language): Block[] {
  const { address, phone } = getDeliveryContact(receipt);
  return [
    createRow(TEXT[language].recipient, phone),
    createText(receipt.recipientName, { isBold: true }),
    createText(address),
    createText(`${receipt.destinationCity} ${receipt.recipientPostal}`),
  ];
}
