import type { ItemState } from './item-state';
import type { ManifestItem } from './manifest-item';

export type CountStage = 'loading' | 'arrival';

export interface PieceCount {
  stage: CountStage;
  /** The 1-based numbers of the pieces that were identified by their QR code or by the user. */
  identifiedPieces: number[];
  countedCount: number;
  expectedCount: number;
}

/** Counts the pieces of a parcel that has been scanned at `stage`. */
export function getPieceCount(item: ManifestItem, stage: CountStage): PieceCount {
  const identifiedPieces = stage === 'loading' ? item.loadedPieces : item.arrivedPieces;
  // A scan without a piece number proves that one piece was there, but not which one.
  const countedCount = Math.max(1, identifiedPieces.length);
  return { stage, identifiedPieces, countedCount, expectedCount: item.pieceCount };
}

/** Returns the arrival count of a parcel that has arrived, and otherwise its loading count. */
export function getLatestPieceCount(item: ManifestItem, state: ItemState): PieceCount {
  return getPieceCount(item, state === 'arrived' || state === 'found' ? 'arrival' : 'loading');
}

export function isShortCount({ countedCount, expectedCount }: PieceCount): boolean {
  return countedCount < expectedCount;
}

export function listPieceNumbers(pieceCount: number): number[] {
  return Array.from({ length: pieceCount }, (_value, index) => index + 1);
}
