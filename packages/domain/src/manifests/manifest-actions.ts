import { listAvailableActions } from '../permissions/available-actions';
import { isPermitted } from '../permissions/permissions';
import type { Actor } from '../users/user';
import { getArrivalPermission } from './arrive-manifest';
import { hasDeparted, isSameCityManifest, type Manifest } from './manifest';

/** `completeSameCity` closes, departs and arrives a manifest bound for its own branch. */
export type ManifestAction =
  'load' | 'close' | 'reopen' | 'delete' | 'depart' | 'completeSameCity' | 'scanArrival' | 'arrive';

export function listManifestActions(actor: Actor, manifest: Manifest): ManifestAction[] {
  if (manifest.deletedAt) return [];
  const { status, receiptCount } = manifest;
  const canBuild = isPermitted(actor, 'buildManifest', manifest);
  const canLoad = canBuild && status === 'open';
  const isSameCity = isSameCityManifest(manifest);

  return listAvailableActions<ManifestAction>({
    load: canLoad,
    close: canLoad && receiptCount > 0 && !isSameCity,
    reopen: canBuild && status === 'closed',
    delete: canLoad && receiptCount === 0,
    depart: status === 'closed' && !isSameCity && isPermitted(actor, 'departManifest', manifest),
    completeSameCity: canBuild && isSameCity && receiptCount > 0 && !hasDeparted(manifest),
    scanArrival: hasDeparted(manifest) && isPermitted(actor, 'recordArrival', manifest),
    arrive: status === 'departed' && isPermitted(actor, getArrivalPermission(manifest), manifest),
  });
}
