import * as z from 'zod';
import { revisionField, storedTimestamp } from '../records/record-fields';

/** One receipt's membership of one manifest. */
export const manifestItemSchema = z.object({
  /** `getManifestItemId(manifestId, receiptId)`. */
  id: z.string(),
  revision: revisionField,
  manifestId: z.string(),
  receiptId: z.string(),
  /** The manifest's branches, which are the item's audience. */
  originBranchId: z.string(),
  destinationBranchId: z.string().nullable(),
  addedAt: storedTimestamp,
  /** Why the receipt left the manifest. Null on a live item; a receipt has at most one. */
  exit: z.enum(['removed', 'arrival_scan', 'delivery_outcome', 'manifest_arrived']).nullable(),
  exitedAt: storedTimestamp.nullable(),
  /** The receipt's pieces, stored so that finding a short count reads no receipt. */
  pieceCount: z.int(),
  /** The 1-based piece numbers counted when loading and at arrival, in ascending order. */
  loadedPieces: z.array(z.int()),
  arrivedPieces: z.array(z.int()),
});

export type ManifestItem = z.infer<typeof manifestItemSchema>;

export function getManifestItemId(manifestId: string, receiptId: string): string {
  return `${manifestId}:${receiptId}`;
}

export function findLiveItem(items: readonly ManifestItem[]): ManifestItem | undefined {
  return items.find((item) => item.exit === null);
}

/** Finds the live outbound item among a receipt's `items` or, without one, the latest that carried it. */
export function findOutboundItem(items: readonly ManifestItem[]): ManifestItem | undefined {
  const outboundItems = items
    .filter((item) => item.destinationBranchId !== null && item.exit !== 'removed')
    .sort((left, right) => Date.parse(right.addedAt) - Date.parse(left.addedAt));
  return findLiveItem(outboundItems) ?? outboundItems[0];
}
