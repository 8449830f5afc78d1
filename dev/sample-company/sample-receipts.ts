import type { CommandInput } from '@courier/domain/commands/registry';
import type { ShippingPayment } from '@courier/domain/receipts/receipt';
import type { Role } from '@courier/domain/users/user';
import type { BranchSession } from './branch-session';
import type { BranchCode } from './sample-accounts';
import { getCustomer, getCyclicItem } from './sample-customers';

type ReceiptFields = CommandInput<'receipt.create'>['fields'];

interface Goods {
  description: string;
  weightKg: number;
  sizeCm: [length: number, width: number, height: number];
  declaredValue: number;
  pieces?: number;
  insured?: boolean;
  codAmount?: number;
}

const GOODS: Goods[] = [
  { description: 'Pakaian', weightKg: 2.3, sizeCm: [30, 20, 10], declaredValue: 350_000 },
  { description: 'Dokumen', weightKg: 0.2, sizeCm: [33, 24, 1], declaredValue: 0 },
  {
    description: 'Sepatu',
    weightKg: 1.1,
    sizeCm: [33, 21, 12],
    declaredValue: 185_000,
    codAmount: 185_000,
  },
  { description: 'Kue kering', weightKg: 3, sizeCm: [30, 30, 20], declaredValue: 240_000 },
  {
    description: 'Ponsel',
    weightKg: 0.6,
    sizeCm: [20, 12, 8],
    declaredValue: 3_200_000,
    insured: true,
  },
  { description: 'Buku', weightKg: 1.8, sizeCm: [26, 19, 9], declaredValue: 210_000 },
  {
    description: 'Suku cadang motor',
    weightKg: 12,
    sizeCm: [50, 35, 30],
    declaredValue: 900_000,
    pieces: 2,
  },
  {
    description: 'Kosmetik',
    weightKg: 0.5,
    sizeCm: [18, 12, 10],
    declaredValue: 129_000,
    codAmount: 129_000,
  },
  { description: 'Kopi sangrai', weightKg: 2, sizeCm: [25, 20, 15], declaredValue: 320_000 },
  { description: 'Bantal sofa', weightKg: 1.5, sizeCm: [45, 45, 25], declaredValue: 150_000 },
  {
    description: 'Kain batik',
    weightKg: 8.4,
    sizeCm: [45, 30, 30],
    declaredValue: 2_400_000,
    pieces: 3,
  },
  {
    description: 'Tas sekolah',
    weightKg: 0.9,
    sizeCm: [40, 30, 8],
    declaredValue: 245_000,
    codAmount: 245_000,
  },
  { description: 'Mainan anak', weightKg: 1.2, sizeCm: [35, 22, 14], declaredValue: 175_000 },
];

const PAYMENTS: ShippingPayment[] = [
  'cash',
  'qris',
  'cash',
  'transfer',
  'cash',
  'recipient',
  'cash',
];

const DESTINATIONS: Record<BranchCode, BranchCode[]> = {
  JKT: ['BDO', 'SUB', 'BDO'],
  BDO: ['JKT', 'JKT', 'SUB'],
  SUB: ['JKT', 'BDO'],
  DPS: [],
};

/** Returns the fields of a branch's receipt at `index`. The lists have coprime lengths, so combinations vary. */
export function getReceiptFields(originCode: BranchCode, index: number): ReceiptFields {
  const sender = getCustomer(originCode, index + Math.floor(index / 4));
  const recipient = getCustomer(getCyclicItem(DESTINATIONS[originCode], index), index);
  const { sizeCm, ...goods } = getCyclicItem(GOODS, index);
  const [lengthCm, widthCm, heightCm] = sizeCm;
  return {
    senderName: sender.name,
    senderPhone: sender.phone,
    senderAddress: sender.address,
    recipientName: recipient.name,
    recipientPhone: recipient.phone,
    recipientAddress: recipient.address,
    recipientPostal: recipient.postalCode,
    destinationCity: recipient.city,
    pieces: 1,
    ...goods,
    lengthCm,
    widthCm,
    heightCm,
    service: index % 5 === 4 ? 'express' : 'regular',
    shippingPayment: getCyclicItem(PAYMENTS, index),
  };
}

export function takeNextReceiptFields(session: BranchSession): ReceiptFields {
  return getReceiptFields(session.branch.code, session.receiptCount++);
}

/** Creates a receipt and returns its id. */
export async function createSampleReceipt(
  session: BranchSession,
  role: Role,
  fields: ReceiptFields,
  number = session.takeNumber('receipt'),
): Promise<string> {
  const { createId } = session.context;
  const receiptId = createId();
  const input = { receiptId, number, fields, quote: {}, trackingKey: createId() };
  await session.submit(role, 'receipt.create', input);
  return receiptId;
}
