import type { Receipt } from '../receipts/receipt';
import type { StatusEvent } from '../status/status-event';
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

/** An event made offline before the manifest arrived may have reached the server after it. */
function listEventsBeforeArrival(
  manifest: Manifest,
  item: ManifestItem,
  receipt: Receipt,
): StatusEvent[] {
  return listEffectiveEvents(receipt).filter(
    ({ at }) => at >= item.addedAt && at <= (manifest.arrivedAt ?? at),
  );
}

/** Returns the state that an item of a delivery run has once it has left the run. */
export function getRunOutcome(manifest: Manifest, item: ManifestItem, receipt: Receipt): ItemState {
  const events = listEventsBeforeArrival(manifest, item, receipt);
  const statuses = events.map(({ status }) => status);
  if (statuses.includes('delivered')) return 'delivered';
  const holderIds = events.flatMap(({ holderId }) => holderId ?? []);
  if (holderIds.some((holderId) => holderId !== manifest.courierId)) return 'taken_over';
  return statuses.includes('failed_attempt') ? 'failed' : 'brought_back';
}

export function getItemState(manifest: Manifest, item: ManifestItem, receipt: Receipt): ItemState {
  if (item.exit === null) return 'loaded';
  if (item.exit === 'removed') return 'removed';
  if (manifest.type === 'delivery_run') return getRunOutcome(manifest, item, receipt);
  if (!hasReachedDestination(receipt.status)) return 'missing';
  if (item.exit !== 'manifest_arrived') return 'arrived';
  const events = listEventsBeforeArrival(manifest, item, receipt);
  return events.some(({ status }) => status === 'at_destination') ? 'arrived' : 'found';
}
