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
