import type { ManifestItem } from '@courier/domain/manifests/manifest-item';
import type { PieceCount } from '@courier/domain/manifests/piece-count';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Refusal } from '@courier/domain/refusals/refusal';

export interface Scan {
  number: string;
  /** The 1-based piece numbers that were seen. Empty for a Code128 or a typed number. */
  pieces: number[];
  /** The piece numbers that a count by hand withdraws. */
  removedPieces?: number[];
  scannedAt: string;
  /** The user's confirmation for an arrival that is on no departed manifest. */
  acceptUnlisted?: boolean;
}

export type HandCount = Pick<Scan, 'pieces' | 'removedPieces'>;

export interface RecordedScan {
  /** A `repeat` changed nothing. */
  kind: 'accepted' | 'repeat';
  number: string;
  /** The receipt as it was before the scan. */
  receipt: Receipt;
  /** Both are set when the scan counted pieces on a manifest. */
  item?: ManifestItem;
  pieceCount?: PieceCount;
}

/** `waiting` and `not_on_phone` both mean that the receipt is absent; only `waiting` kept the scan. */
export type ScanOutcome =
  | RecordedScan
  | { kind: 'refused'; number: string; refusal: Refusal }
  | {
      kind: 'waiting' | 'not_on_phone' | 'manifest_code' | 'mistyped' | 'unrecognized';
      number: string;
    }
  | { kind: 'not_saved'; number: string };

export function isRecordedScan(outcome: ScanOutcome | null): outcome is RecordedScan {
  return outcome?.kind === 'accepted' || outcome?.kind === 'repeat';
}

/** Adds the pieces of `scan` to an earlier scan of the same number, whose time is kept. */
export function mergeScans(earlierScan: Scan | undefined, scan: Scan): Scan {
  if (!earlierScan) return scan;
  return { ...earlierScan, pieces: [...new Set([...earlierScan.pieces, ...scan.pieces])] };
}
