import type { CommandResult } from '@courier/domain/commands/command';
import {
  findLiveItem,
  findOutboundItem,
  type ManifestItem,
} from '@courier/domain/manifests/manifest-item';
import { getPieceCount } from '@courier/domain/manifests/piece-count';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { listRecordKeys } from '@courier/domain/records/record-types';
import { createStep } from '@courier/domain/status/step';
import type { CommandBuilder } from '../outbox/submit-commands';
import { selectRecords } from '../records/read-records';
import type { AccountContext } from '../session/account-context';
import { mergeScans, type RecordedScan, type Scan, type ScanOutcome } from './scan';
import {
  buildScanCommands,
  keepsWaitingScans,
  resolveTarget,
  type ScanTarget,
} from './scan-target';
import { findWaitingScan, removeWaitingScan, saveWaitingScan } from './waiting-scans';

const ITEMS_OF_NUMBER = 'where receiptId = (select id from receipts where number = ?)';

export interface ScanContext extends AccountContext {
  submit: (build: CommandBuilder) => Promise<CommandResult>;
}

/** `items` are all the manifest items of the scanned receipt. */
function findPieceCount(
  target: ScanTarget,
  items: ManifestItem[],
): Pick<RecordedScan, 'item' | 'pieceCount'> {
  if (target.kind !== 'load' && target.kind !== 'arrival') return {};
  const isLoading = target.kind === 'load';
  const item = isLoading ? findLiveItem(items) : findOutboundItem(items);
  return item ? { item, pieceCount: getPieceCount(item, isLoading ? 'loading' : 'arrival') } : {};
}

/**
 * Records `scan`, or keeps it as a waiting scan when the phone lacks its receipt. A waiting scan of
 * the same number is retired in the transaction that records it. Rejects on a storage failure.
 */
export async function applyScan(
  context: ScanContext,
  target: ScanTarget,
  scan: Scan,
): Promise<ScanOutcome> {
  const { actor } = context;
  const { number } = scan;
  let receipt: Receipt | undefined;
  let previousItems: ManifestItem[] = [];

  const result = await context.submit(async ({ transaction, createId }) => {
    const [receipts, waitingScan, items] = await Promise.all([
      selectRecords(transaction, 'receipt', 'where number = ?', [number]),
      findWaitingScan(transaction, target, number),
      // A read after the commit would wait for the live queries that the commit refreshes.
      selectRecords(transaction, 'manifestItem', ITEMS_OF_NUMBER, [number]),
    ]);
    [receipt] = receipts;
    previousItems = items;
    if (!receipt) {
      if (keepsWaitingScans(target)) await saveWaitingScan(transaction, target, scan);
      return [];
    }
    if (waitingScan) await removeWaitingScan(transaction, target, number);
    const { pieces } = mergeScans(waitingScan, scan);
    const step = createStep(receipt, createId(), scan.scannedAt);
    const parcel = { actor, receipt, scan: { ...scan, pieces }, step };
    return buildScanCommands(resolveTarget(target, actor, receipt), parcel);
  });

  if (!result.ok) return { kind: 'refused', number, refusal: result.refusal };
  if (!receipt) return { kind: keepsWaitingScans(target) ? 'waiting' : 'not_on_phone', number };
  const changedItems = result.changes.manifestItem ?? [];
  const itemsById = new Map([...previousItems, ...changedItems].map((item) => [item.id, item]));
  return {
    kind: listRecordKeys(result.changes).length > 0 ? 'accepted' : 'repeat',
    number,
    receipt,
    ...findPieceCount(resolveTarget(target, actor, receipt), [...itemsById.values()]),
  };
}
