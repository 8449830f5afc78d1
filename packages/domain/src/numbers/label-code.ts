// A label's QR code holds the receipt number, `P` and a two-digit piece number: `WBJKT000001237P02`.
// Keyboard-style scanners mistype punctuation under some keyboard layouts and can join two scans
// without a separator, so the code has only letters and digits, and a fixed length.
import { normalizeNumber, parseDocumentNumber, type DocumentNumber } from './document-number';

const PIECE_MARKER = 'P';
const SEPARATORS = String.raw`[\p{Zs}\p{Pd}\p{Cf}]*`;
const NUMBER_PATTERN = String.raw`(?:WB|MF)(?:${SEPARATORS}[A-Z]){3}(?:${SEPARATORS}\d){9}(?!\d)`;
const CODE_PATTERN = new RegExp(String.raw`(${NUMBER_PATTERN})(?:${PIECE_MARKER}(\d{2}))?`, 'gu');

export interface ScannedNumber extends DocumentNumber {
  /** The 1-based piece number. Null for a Code128, a typed number and a manifest code. */
  piece: number | null;
}

/** `mistyped` has the shape of a document number and a wrong check digit. */
export type ScannedCode = ScannedNumber | { kind: 'mistyped'; text: string };

export function formatLabelCode(receiptNumber: string, piece: number): string {
  return `${receiptNumber}${PIECE_MARKER}${String(piece).padStart(2, '0')}`;
}

/** Returns every document number in scanned, typed or pasted `text`, in order. */
export function extractScannedCodes(text: string): ScannedCode[] {
  return [...text.toUpperCase().matchAll(CODE_PATTERN)].map(([, numberText = '', pieceDigits]) => {
    const number = parseDocumentNumber(numberText);
    if (number.kind !== 'receipt' && number.kind !== 'manifest') {
      return { kind: 'mistyped', text: normalizeNumber(numberText) };
    }
    const hasPiece = number.kind === 'receipt' && Number(pieceDigits) > 0;
    return { ...number, piece: hasPiece ? Number(pieceDigits) : null };
  });
}
