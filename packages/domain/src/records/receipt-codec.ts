// Field names are two fifths of a receipt's JSON, so its packed form lists most values without them.
import type { Receipt } from '../receipts/receipt';
import { packEvents, unpackEvents, type PackedEvent } from './event-codec';

/** The fields that sync reads without unpacking a receipt. */
type NamedField = 'id' | 'revision' | 'number' | 'originBranchId' | 'destinationBranchId';

export type ListedField = Exclude<keyof Receipt, NamedField | 'events'>;

export interface PackedReceipt extends Pick<Receipt, NamedField> {
  /** In the order of `LISTED_FIELDS`. */
  values: unknown[];
  events: PackedEvent[];
}

/** Stored receipts depend on this order: a new field goes last. */
export const LISTED_FIELDS = [
  'version',
  'lastEditId',
  'destinationCity',
  'formerDestinationBranchIds',
  'senderName',
  'senderPhone',
  'senderAddress',
  'recipientName',
  'recipientPhone',
  'recipientAddress',
  'recipientPostal',
  'description',
  'pieces',
  'weightKg',
  'lengthCm',
  'widthCm',
  'heightCm',
  'declaredValue',
  'insured',
  'service',
  'tariffId',
  'etaDays',
  'chargeableKg',
  'computedShippingCost',
  'shippingCost',
  'insuranceCost',
  'totalCost',
  'costOverridden',
  'overrideReason',
  'shippingPayment',
  'codAmount',
  'paidAtOrigin',
  'paidAtDoor',
  'isDisputed',
  'payoutId',
  'status',
  'attempts',
  'holderId',
  'closedAt',
  'broughtBackEventId',
  'printedPieces',
  'receiptPrinted',
  'trackingKey',
  'returnReceiptId',
  'returnOfReceiptId',
  'pickupId',
  'createdBy',
  'createdAt',
  'updatedAt',
  'remarks',
] as const satisfies ListedField[];

type FieldValues<Fields extends readonly ListedField[]> = {
  [Index in keyof Fields]: Receipt[Fields[Index]];
};

export function packReceipt(receipt: Receipt): PackedReceipt {
  const { id, revision, number, originBranchId, destinationBranchId } = receipt;
  return {
    id,
    revision,
    number,
    originBranchId,
    destinationBranchId,
    values: LISTED_FIELDS.map((field) => receipt[field]),
    events: packEvents(receipt),
  };
}

/** An object literal allocates all the fields at once, which is several times faster than a loop. */
export function unpackReceipt(packed: PackedReceipt): Receipt {
  const values = packed.values as FieldValues<typeof LISTED_FIELDS>;
  const receipt: Receipt = {
    id: packed.id,
    revision: packed.revision,
    number: packed.number,
    originBranchId: packed.originBranchId,
    destinationBranchId: packed.destinationBranchId,
    version: values[0],
    lastEditId: values[1],
    destinationCity: values[2],
    formerDestinationBranchIds: values[3],
    senderName: values[4],
    senderPhone: values[5],
    senderAddress: values[6],
    recipientName: values[7],
    recipientPhone: values[8],
    recipientAddress: values[9],
    recipientPostal: values[10],
    description: values[11],
    pieces: values[12],
    weightKg: values[13],
    lengthCm: values[14],
    widthCm: values[15],
    heightCm: values[16],
    declaredValue: values[17],
    insured: values[18],
    service: values[19],
    tariffId: values[20],
    etaDays: values[21],
    chargeableKg: values[22],
    computedShippingCost: values[23],
    shippingCost: values[24],
    insuranceCost: values[25],
    totalCost: values[26],
    costOverridden: values[27],
    overrideReason: values[28],
    shippingPayment: values[29],
    codAmount: values[30],
    paidAtOrigin: values[31],
    paidAtDoor: values[32],
    isDisputed: values[33],
    payoutId: values[34],
    status: values[35],
    attempts: values[36],
    holderId: values[37],
    closedAt: values[38],
    broughtBackEventId: values[39],
    printedPieces: values[40],
    receiptPrinted: values[41],
    trackingKey: values[42],
    returnReceiptId: values[43],
    returnOfReceiptId: values[44],
    pickupId: values[45],
    createdBy: values[46],
    createdAt: values[47],
    updatedAt: values[48],
    remarks: values[49],
    events: [],
  };
  receipt.events = unpackEvents(receipt, packed.events);
  return receipt;
}
