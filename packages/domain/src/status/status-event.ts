import * as z from 'zod';
import { storedTimestamp } from '../records/record-fields';

export const RECEIPT_STATUSES = [
  'created',
  'picked_up',
  'at_origin',
  'in_manifest',
  'in_transit',
  'at_destination',
  'out_for_delivery',
  'delivered',
  'failed_attempt',
  'returned',
  'cancelled',
] as const;
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];

export const RELATIONS = ['self', 'family', 'security', 'other'] as const;
export type Relation = (typeof RELATIONS)[number];

export const FAIL_REASONS = ['address_not_found', 'recipient_absent', 'refused', 'other'] as const;
export type FailReason = (typeof FAIL_REASONS)[number];

export const positionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  accuracyMeters: z.number().min(0).max(10_000_000).nullable(),
});
export type Position = z.infer<typeof positionSchema>;

export const statusEventSchema = z.object({
  id: z.string(),
  receiptId: z.string(),
  status: z.enum(RECEIPT_STATUSES),
  /** Holds the reason of a cancellation and the text of the fail reason `other`. */
  note: z.string(),
  byUserId: z.string(),
  branchId: z.string(),
  at: storedTimestamp,
  /** When the server received the event. Null until it has. */
  receivedAt: storedTimestamp.nullable(),
  /** The event from which this step was checked. Null on the `created` event. */
  afterEventId: z.string().nullable(),
  /** The holder and the failed attempt count after this event. */
  holderId: z.string().nullable(),
  attempts: z.int(),
  /**
   * `removal`: `at_origin` by removal from a manifest. `unlisted`: arrived on no departed manifest.
   * `counter`: delivered to a recipient who came to the branch.
   */
  cause: z.enum(['removal', 'unlisted', 'counter']).nullable(),
  recipientReceivedBy: z.string().nullable(),
  relation: z.enum(RELATIONS).nullable(),
  /** On a delivery: the person who took the money at the door. Null means the holder. */
  collectorId: z.string().nullable(),
  failReason: z.enum(FAIL_REASONS).nullable(),
  photoIds: z.array(z.string()),
  /** SVG path data of a finger signature. */
  signature: z.string().nullable(),
  position: positionSchema.nullable(),
});

export type StatusEvent = z.infer<typeof statusEventSchema>;
