import * as z from 'zod';
import type { CommandContext } from '../commands/command';
import { checkPermission, type Permission } from '../permissions/permissions';
import type { RecordKey } from '../records/record-types';
import { isVisibleTo } from '../records/visibility';
import { refuse, type Refused } from '../refusals/refusal';
import { listParcelKeys, type ParcelReferences } from '../status/parcel-list';
import type { Actor } from '../users/user';
import { idField } from '../validation/fields';
import type { Manifest } from './manifest';

export const manifestReferenceSchema = z.object({ manifestId: idField });

/** Lists the manifest, then each receipt that the input names. */
export function listManifestSubjects(
  input: { manifestId: string } & ParcelReferences,
): [RecordKey, ...RecordKey[]] {
  return [{ type: 'manifest', id: input.manifestId }, ...listParcelKeys(input)];
}

export function checkManifestAccess(
  actor: Actor,
  manifest: Manifest,
  permission: Permission,
): Refused | undefined {
  if (!isVisibleTo(actor, 'manifest', manifest)) return refuse('other_branch');
  return checkPermission(actor, permission, manifest);
}

export function findPermittedManifest(
  { actor, records }: CommandContext,
  manifestId: string,
  permission: Permission,
): { ok: true; manifest: Manifest } | Refused {
  const manifest = records.find('manifest', manifestId);
  if (!manifest || manifest.deletedAt) return refuse('manifest_not_found');
  return checkManifestAccess(actor, manifest, permission) ?? { ok: true, manifest };
}
