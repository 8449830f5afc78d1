// A label's QR code holds the receipt number, `P` and a two-digit piece number: `WBJKT000001237P02`.
// Keyboard-style scanners mistype punctuation under some keyboard layouts and can join two scans
// without a separator, so the code has only letters and digits, and a fixed length.
import { normalizeNumber, parseDocumentNumber, type DocumentNumber } from './document-number';

const SEPARATORS = /[\p{Zs}\p{Pd}\p{Cf}]+/gu;
/** Captures the document number and, if present, the piece digits. */
const CODE_PATTERN = /((?:WB|MF)(?: ?[A-Z]){3}(?: ?\d){9})(?!\d)(?:P(\d{2}))?/g;

export interface ScannedNumber extends DocumentNumber {
  /** The 1-based piece number. Null for a Code128, a typed number and a manifest code. */
  piece: number | null;
}

/** `mistyped` has the shape of a document number and a wrong check digit. */
export type ScannedCode = ScannedNumber | { kind: 'mistyped'; text: string };

export function formatLabelCode(receiptNumber: string, piece: number): string {
  return `${receiptNumber}P${String(piece).padStart(2, '0')}`;
}

/** Returns every document number in scanned, typed or pasted `text`, in order. */
export function extractScannedCodes(text: string): ScannedCode[] {
  const matches = text.toUpperCase().replace(SEPARATORS, ' ').matchAll(CODE_PATTERN);
  return [...matches].map(([, numberText = '', pieceDigits]) => {
    const number = parseDocumentNumber(numberText);
    if (number.kind !== 'receipt' && number.kind !== 'manifest') {
      return { kind: 'mistyped', text: normalizeNumber(numberText) };
    }
    const hasPiece = number.kind === 'receipt' && Number(pieceDigits) > 0;
    return { ...number, piece: hasPiece ? Number(pieceDigits) : null };
  });
}
