import * as z from 'zod';
import { revisionField, storedTimestamp } from '../records/record-fields';
import { RECEIPT_STATUSES, statusEventSchema } from '../status/status-event';
import { SERVICES } from '../tariffs/tariff';
import { remarkSchema } from './remark';

/** How shipping is paid. `recipient` is collected at the door. */
export const SHIPPING_PAYMENTS = ['cash', 'transfer', 'qris', 'recipient'] as const;
export type ShippingPayment = (typeof SHIPPING_PAYMENTS)[number];

export const receiptSchema = z.object({
  id: z.string(),
  revision: revisionField,
  number: z.string(),
  /** Counts field edits, starting at 1. Status changes leave it unchanged. */
  version: z.int(),
  /** The id of the command that wrote `version`. Null until the first edit. */
  lastEditId: z.string().nullable(),
  originBranchId: z.string(),
  destinationCity: z.string(),
  destinationBranchId: z.string().nullable(),
  /** The branches that an edit replaced. An outcome that one recorded offline is still accepted. */
  formerDestinationBranchIds: z.array(z.string()),

  senderName: z.string(),
  senderPhone: z.string(),
  senderAddress: z.string(),
  recipientName: z.string(),
  recipientPhone: z.string(),
  recipientAddress: z.string(),
  recipientPostal: z.string(),

  description: z.string(),
  pieces: z.int(),
  weightKg: z.number(),
  lengthCm: z.int(),
  widthCm: z.int(),
  heightCm: z.int(),
  declaredValue: z.int(),
  insured: z.boolean(),
  service: z.enum(SERVICES),

  /** The tariff version that priced the receipt, and its lead time. Null on a return receipt. */
  tariffId: z.string().nullable(),
  etaDays: z.int().nullable(),
  chargeableKg: z.int(),
  /** The shipping cost by the tariff. It differs from `shippingCost` only after an override. */
  computedShippingCost: z.int(),
  shippingCost: z.int(),
  insuranceCost: z.int(),
  totalCost: z.int(),
  costOverridden: z.boolean(),
  overrideReason: z.string().nullable(),
  shippingPayment: z.enum(SHIPPING_PAYMENTS),
  /** The price of the goods to collect on delivery. It is not part of `totalCost`. */
  codAmount: z.int(),
  /** The sums of the receipt's ledger entries at the origin and at the door. */
  paidAtOrigin: z.int(),
  paidAtDoor: z.int(),
  /** True while two people claim to have collected at the door. */
  isDisputed: z.boolean(),
  payoutId: z.string().nullable(),

  /** `status`, `attempts`, `holderId` and `closedAt` are derived by `deriveReceiptState`. */
  status: z.enum(RECEIPT_STATUSES),
  attempts: z.int(),
  holderId: z.string().nullable(),
  closedAt: storedTimestamp.nullable(),
  /** The event that was current when a delivery run last brought the parcel back to the branch. */
  broughtBackEventId: z.string().nullable(),

  /** The pieces whose label was printed, in ascending order. A later print is marked COPY. */
  printedPieces: z.array(z.int()),
  receiptPrinted: z.boolean(),

  /** The secret of the sender's tracking link. */
  trackingKey: z.string().nullable(),
  /** Links a `returned` receipt and the receipt on which its parcel travels back. */
  returnReceiptId: z.string().nullable(),
  returnOfReceiptId: z.string().nullable(),
  pickupId: z.string().nullable(),
  createdBy: z.string(),
  createdAt: storedTimestamp,
  updatedAt: storedTimestamp,

  /** Both lists are sorted by `at`, then `id`. */
  events: z.array(statusEventSchema),
  remarks: z.array(remarkSchema),
});

export type Receipt = z.infer<typeof receiptSchema>;
