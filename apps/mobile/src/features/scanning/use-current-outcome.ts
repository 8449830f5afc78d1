import { queryRecord } from '@courier/client/records/record-queries';
import { isRecordedScan, type ScanOutcome } from '@courier/client/scanning/scan';
import { getPieceCount } from '@courier/domain/manifests/piece-count';
import { useLiveQuery } from '../../client/use-live-query';

/** Returns `outcome` with the parcel's current piece count, or null once the parcel has been removed. */
export function useCurrentOutcome(outcome: ScanOutcome | null): ScanOutcome | null {
  const scan = isRecordedScan(outcome) ? outcome : null;
  const item = useLiveQuery(scan?.item ? queryRecord('manifestItem', scan.item.id) : null);
  if (!scan?.pieceCount || !item || item.id !== scan.item?.id) return outcome;
  if (item.exit === 'removed') return null;
  return { ...scan, pieceCount: getPieceCount(item, scan.pieceCount.stage) };
}
