import * as z from 'zod';
import { revisionField, storedTimestamp } from '../records/record-fields';
import { LIMITS } from '../validation/limits';

export const PICKUP_STATUSES = [
  'requested',
  'assigned',
  'on_the_way',
  'picked_up',
  'cancelled',
] as const;
export type PickupStatus = (typeof PICKUP_STATUSES)[number];

export const PICKUP_WINDOWS = ['08-12', '12-16', '16-20'] as const;
export type PickupWindow = (typeof PICKUP_WINDOWS)[number];

export const pickupSchema = z.object({
  id: z.string(),
  revision: revisionField,
  branchId: z.string(),
  senderName: z.string(),
  senderPhone: z.string(),
  senderAddress: z.string(),
  estPieces: z.int(),
  estWeightKg: z.number(),
  /** The preferred date and window, in the branch's time zone. */
  date: z.iso.date(),
  window: z.enum(PICKUP_WINDOWS),
  notes: z.string(),
  assignedCourierId: z.string().nullable(),
  /** Couriers who were assigned earlier. Their offline work on the pickup is still accepted. */
  formerCourierIds: z.array(z.string()),
  /**
   * The id of the latest request, assign, complete or cancel command. A command that names another
   * id was made without knowledge of that change.
   */
  lastChangeId: z.string(),
  status: z.enum(PICKUP_STATUSES),
  cancelReason: z.string().nullable(),
  receiptIds: z.array(z.string()),
  createdBy: z.string(),
  createdAt: storedTimestamp,
  closedAt: storedTimestamp.nullable(),
});

export type Pickup = z.infer<typeof pickupSchema>;

export function replaceCourier(pickup: Pickup, courierId: string): Pickup {
  const formerCourierIds = [...pickup.formerCourierIds, pickup.assignedCourierId]
    .filter((id) => id !== null)
    .filter((id) => id !== courierId);
  return { ...pickup, assignedCourierId: courierId, formerCourierIds };
}

export function removeReceiptId(pickup: Pickup, receiptId: string): Pickup {
  return { ...pickup, receiptIds: pickup.receiptIds.filter((id) => id !== receiptId) };
}

/** Completing a pickup lists its parcels under the same limit as a manifest's departure. */
export function isPickupFull(pickup: Pickup): boolean {
  return pickup.receiptIds.length >= LIMITS.receiptsPerManifest;
}
