import * as z from 'zod';
import { revisionField, storedTimestamp } from '../records/record-fields';

export const MANIFEST_TYPES = ['outbound', 'delivery_run'] as const;
export type ManifestType = (typeof MANIFEST_TYPES)[number];

const MANIFEST_STATUSES = ['open', 'closed', 'departed', 'arrived'] as const;
export type ManifestStatus = (typeof MANIFEST_STATUSES)[number];

export const manifestSchema = z.object({
  id: z.string(),
  revision: revisionField,
  code: z.string(),
  type: z.enum(MANIFEST_TYPES),
  originBranchId: z.string(),
  /** Set on an outbound manifest. */
  destinationBranchId: z.string().nullable(),
  /** Set on a delivery run. */
  courierId: z.string().nullable(),
  vehicleNote: z.string(),
  status: z.enum(MANIFEST_STATUSES),
  /** Totals over the items that are not removed, stored so that a scan reads no other item. */
  receiptCount: z.int(),
  pieceCount: z.int(),
  chargeableKg: z.int(),
  /** True once the handover sheet was printed. A later print is marked COPY. */
  sheetPrinted: z.boolean(),
  createdAt: storedTimestamp,
  departedAt: storedTimestamp.nullable(),
  arrivedAt: storedTimestamp.nullable(),
  deletedAt: storedTimestamp.nullable(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function isSameCityManifest(manifest: Manifest): boolean {
  return manifest.destinationBranchId === manifest.originBranchId;
}

export function hasDeparted(manifest: Manifest): boolean {
  return manifest.status === 'departed' || manifest.status === 'arrived';
}
