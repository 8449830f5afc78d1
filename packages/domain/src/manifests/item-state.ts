import type { Receipt } from '../receipts/receipt';
import { hasReachedDestination, listEffectiveEvents } from '../status/status-rule';
import type { Manifest } from './manifest';
import type { ManifestItem } from './manifest-item';

/** `delivered`, `taken_over`, `failed` and `brought_back` occur on delivery runs; `arrived`, `missing` and `found` on outbound manifests. */
export type ItemState =
  | 'loaded'
  | 'removed'
  | 'arrived'
  | 'missing'
  | 'found'
  | 'delivered'
  | 'taken_over'
  | 'failed'
  | 'brought_back';

export function getItemState(manifest: Manifest, item: ManifestItem, receipt: Receipt): ItemState {
  if (item.exit === null) return 'loaded';
  if (item.exit === 'removed') return 'removed';

  // An event made offline before the manifest arrived may have reached the server after it.
  const eventsBeforeArrival = listEffectiveEvents(receipt).filter(
    ({ at }) => at >= item.addedAt && at <= (manifest.arrivedAt ?? at),
  );
  const statuses = eventsBeforeArrival.map(({ status }) => status);
  if (manifest.type === 'delivery_run') {
    if (statuses.includes('delivered')) return 'delivered';
    const holderIds = eventsBeforeArrival.flatMap(({ holderId }) => holderId ?? []);
    if (holderIds.some((holderId) => holderId !== manifest.courierId)) return 'taken_over';
    return statuses.includes('failed_attempt') ? 'failed' : 'brought_back';
  }
  if (!hasReachedDestination(receipt.status)) return 'missing';
  return item.exit !== 'manifest_arrived' || statuses.includes('at_destination')
    ? 'arrived'
    : 'found';
}
