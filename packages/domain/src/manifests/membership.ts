import * as z from 'zod';
import type { CommandContext } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import { queryByField, queryById, type RecordQuery } from '../records/record-query';
import type { RecordReader } from '../records/working-set';
import { LIMITS } from '../validation/limits';
import type { Manifest } from './manifest';
import { findLiveItem, type ManifestItem } from './manifest-item';
import { listPieceNumbers } from './piece-count';

type Exit = NonNullable<ManifestItem['exit']>;

/** The piece numbers that a scan counted. Absent means every piece. */
export const pieceListField = z
  .array(z.int().min(1).max(LIMITS.piecesPerReceipt))
  .max(LIMITS.piecesPerReceipt)
  .optional();

export const pieceReportSchema = z.object({
  pieces: pieceListField,
  /** The piece numbers that were counted earlier by mistake. Absent means none. */
  removedPieces: pieceListField,
});

export function queryReceiptItems(receiptId: string): RecordQuery {
  return queryByField('manifestItem', 'receiptId', receiptId);
}

/** Queries a receipt's items and, once those are loaded, their manifests. */
export function queryReceiptManifests(records: RecordReader, receiptId: string): RecordQuery[] {
  const items = records.list('manifestItem', 'receiptId', receiptId);
  return [
    queryReceiptItems(receiptId),
    ...items.map((item) => queryById('manifest', item.manifestId)),
  ];
}

export function findReceiptLiveItem(
  records: RecordReader,
  receiptId: string,
): ManifestItem | undefined {
  return findLiveItem(records.list('manifestItem', 'receiptId', receiptId));
}

export function exitItem(
  { at, receivedAt }: CommandContext,
  item: ManifestItem,
  exit: Exit,
): ManifestItem {
  return { ...item, exit, exitedAt: receivedAt ?? at };
}

/** Returns the receipt's live item with `exit` set, or no item when it is in no manifest. */
export function exitLiveItem(
  context: CommandContext,
  receiptId: string,
  exit: Exit,
): ManifestItem[] {
  const item = findReceiptLiveItem(context.records, receiptId);
  return item ? [exitItem(context, item, exit)] : [];
}

/** Adds `receipt` to the manifest's totals, or subtracts it when `sign` is -1. */
export function adjustTotals(manifest: Manifest, receipt: Receipt, sign: 1 | -1): Manifest {
  return {
    ...manifest,
    receiptCount: manifest.receiptCount + sign,
    pieceCount: manifest.pieceCount + sign * receipt.pieces,
    chargeableKg: manifest.chargeableKg + sign * receipt.chargeableKg,
  };
}

export function mergePieces(
  receipt: Receipt,
  countedPieces: number[],
  { pieces, removedPieces = [] }: z.output<typeof pieceReportSchema>,
): number[] {
  return listPieceNumbers(receipt.pieces)
    .filter((piece) => !pieces || pieces.includes(piece) || countedPieces.includes(piece))
    .filter((piece) => !removedPieces.includes(piece));
}
