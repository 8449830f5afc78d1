import * as z from 'zod';
import type { CommandContext } from '../commands/command';
import { checkPermission, type Permission } from '../permissions/permissions';
import type { RecordKey } from '../records/record-types';
import { isVisibleTo } from '../records/visibility';
import { refuse, type Refused } from '../refusals/refusal';
import { idField } from '../validation/fields';
import type { Manifest } from './manifest';

export const manifestReferenceSchema = z.object({ manifestId: idField });

interface ManifestInput {
  manifestId: string;
  receiptId?: string;
  parcels?: { receiptId: string }[];
}

/** Lists the manifest, then each receipt that the input names. */
export function listManifestSubjects({
  manifestId,
  receiptId,
  parcels = [],
}: ManifestInput): [RecordKey, ...RecordKey[]] {
  const receiptIds = receiptId ? [receiptId] : parcels.map((parcel) => parcel.receiptId);
  return [
    { type: 'manifest', id: manifestId },
    ...receiptIds.map((id): RecordKey => ({ type: 'receipt', id })),
  ];
}

export function findPermittedManifest(
  { actor, records }: CommandContext,
  manifestId: string,
  permission: Permission,
): { ok: true; manifest: Manifest } | Refused {
  const manifest = records.find('manifest', manifestId);
  if (!manifest || manifest.deletedAt) return refuse('manifest_not_found');
  if (!isVisibleTo(actor, 'manifest', manifest)) return refuse('other_branch');
  return checkPermission(actor, permission, manifest) ?? { ok: true, manifest };
}
