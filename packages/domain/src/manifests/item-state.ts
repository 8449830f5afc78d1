import type { Receipt } from '../receipts/receipt';
import { hasReachedDestination } from '../status/status-rule';
import type { Manifest } from './manifest';
import type { ManifestItem } from './manifest-item';

/** `attempted` and `brought_back` occur on delivery runs; `arrived`, `missing` and `found` on outbound manifests. */
export type ItemState =
  'loaded' | 'removed' | 'arrived' | 'missing' | 'found' | 'attempted' | 'brought_back';

export function getItemState(manifest: Manifest, item: ManifestItem, receipt: Receipt): ItemState {
  if (item.exit === null) return 'loaded';
  if (item.exit === 'removed') return 'removed';

  // An event made offline before the manifest arrived may have reached the server after it.
  const eventsBeforeArrival = receipt.events.filter(
    ({ at }) => at >= item.addedAt && at <= (manifest.arrivedAt ?? at),
  );
  if (manifest.type === 'delivery_run') {
    const hasOutcome = eventsBeforeArrival.some(
      ({ status }) => status === 'delivered' || status === 'failed_attempt',
    );
    return item.exit === 'delivery_outcome' || hasOutcome ? 'attempted' : 'brought_back';
  }
  if (!hasReachedDestination(receipt.status)) return 'missing';
  const hasArrivalScan = eventsBeforeArrival.some(({ status }) => status === 'at_destination');
  return item.exit !== 'manifest_arrived' || hasArrivalScan ? 'arrived' : 'found';
}
