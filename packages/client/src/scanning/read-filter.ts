import { extractScannedCodes, type ScannedCode } from '@courier/domain/numbers/label-code';
import type { Clock } from '../ports';

const REPEAT_WINDOW_MS = 2_000;

export interface CodeRead {
  code: ScannedCode;
  /** True for the first QR code after a Code128 of the same number, which is usually one label. */
  followsCode128: boolean;
}

interface RecentNumber {
  lastReadAtMs: number;
  pieces: Set<number>;
}

/**
 * Drops a code that is read again within 2 seconds. Every read restarts that window, and the two
 * codes of a label share it, so a label that stays in view is reported once.
 */
export class ReadFilter {
  private readonly recentNumbers = new Map<string, RecentNumber>();

  constructor(private readonly clock: Pick<Clock, 'getTime'>) {}

  /** Returns the codes in `text` that are not repeats. A foreign barcode has none. */
  filterText(text: string): CodeRead[] {
    const nowMs = this.clock.getTime();
    for (const [number, { lastReadAtMs }] of this.recentNumbers) {
      // The absolute value ends the window when the device's clock is set back.
      if (Math.abs(nowMs - lastReadAtMs) >= REPEAT_WINDOW_MS) this.recentNumbers.delete(number);
    }
    return extractScannedCodes(text).flatMap((code) => this.filterCode(code, nowMs) ?? []);
  }

  private filterCode(code: ScannedCode, nowMs: number): CodeRead | undefined {
    const recent = this.recentNumbers.get(code.text);
    const pieces = recent?.pieces ?? new Set<number>();
    this.recentNumbers.set(code.text, { lastReadAtMs: nowMs, pieces });

    const piece = code.kind === 'receipt' ? code.piece : null;
    if (piece === null) return recent ? undefined : { code, followsCode128: false };
    if (pieces.has(piece)) return undefined;
    const followsCode128 = recent !== undefined && pieces.size === 0;
    pieces.add(piece);
    return { code, followsCode128 };
  }
}
