import { isShortCount } from '@courier/domain/manifests/piece-count';
import { extractScannedCodes } from '@courier/domain/numbers/label-code';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { toTimestamp } from '@courier/domain/time/branch-time';
import { createStore } from 'zustand/vanilla';
import { TaskQueue } from '../database/task-queue';
import type { Unsubscribe } from '../ports';
import type { Account } from '../session/account';
import { applyScan } from './apply-scan';
import { ReadFilter, type CodeRead } from './read-filter';
import { isRecordedScan, mergeScans, type HandCount, type Scan, type ScanOutcome } from './scan';
import { SCAN_SIGNALS, type ScanSignal } from './scan-signal';
import { serializeTarget, type ScanTarget } from './scan-target';

export interface ScanSessionState {
  lastOutcome: ScanOutcome | null;
  /** The parcels accepted since the scanner opened, latest first. */
  acceptedReceipts: Receipt[];
  /** Arrivals on no departed manifest that await the user's answer, oldest first. */
  unlistedScans: Scan[];
}

/** True when the QR code of a label adds nothing to what its Code128 has just reported. */
function isSameResult(previous: ScanOutcome | null, outcome: ScanOutcome): boolean {
  if (previous?.number !== outcome.number) return outcome.kind === 'repeat';
  return isRecordedScan(previous) && isRecordedScan(outcome)
    ? previous.pieceCount?.countedCount === outcome.pieceCount?.countedCount
    : previous.kind === outcome.kind;
}

/** True when the camera has read only the Code128 of what may be the parcel's next piece. */
function isAwaitingQrCode({ code }: CodeRead, outcome: ScanOutcome): boolean {
  const hasPiece = code.kind === 'receipt' && code.piece !== null;
  return (
    !hasPiece &&
    outcome.kind === 'repeat' &&
    !!outcome.pieceCount &&
    isShortCount(outcome.pieceCount)
  );
}

/** A continuous scanner without its screen. Its promises reject on a storage failure. */
export class ScanSession {
  readonly state = createStore<ScanSessionState>(() => ({
    lastOutcome: null,
    acceptedReceipts: [],
    unlistedScans: [],
  }));
  private readonly queue = new TaskQueue();
  private readonly cameraFilter: ReadFilter;
  private readonly keyboardFilter: ReadFilter;

  constructor(
    private readonly account: Account,
    readonly target: ScanTarget,
    private readonly playSignal: (signal: ScanSignal) => void,
  ) {
    this.cameraFilter = new ReadFilter(account.ports.clock);
    this.keyboardFilter = new ReadFilter(account.ports.clock);
  }

  /** Handles one barcode of one camera frame. */
  async readBarcode(text: string): Promise<void> {
    const reads = this.cameraFilter.filterText(text);
    await Promise.all(
      reads.map(async (read) => {
        const outcome = await this.applyRead(read);
        const { lastOutcome } = this.state.getState();
        if (read.followsCode128 && isSameResult(lastOutcome, outcome)) return;
        if (isAwaitingQrCode(read, outcome)) this.state.setState({ lastOutcome: outcome });
        else this.announceOutcome(outcome);
      }),
    );
  }

  /** Handles typed text, or the text of a keyboard-style scanner, which can hold several numbers. */
  async submitText(text: string): Promise<void> {
    if (extractScannedCodes(text).length === 0) {
      this.announceOutcome({ kind: 'unrecognized', number: text.trim() });
    }
    const reads = this.keyboardFilter.filterText(text);
    await Promise.all(reads.map(async (read) => this.announceOutcome(await this.applyRead(read))));
  }

  /** Records pieces that the user counted by hand. */
  async countPieces(number: string, { pieces, removedPieces }: HandCount): Promise<void> {
    this.announceOutcome(
      await this.saveScan({ ...this.createScan(number, pieces), removedPieces }),
    );
  }

  async acceptUnlisted(scan: Scan): Promise<void> {
    this.announceOutcome(await this.saveScan({ ...scan, acceptUnlisted: true }));
    this.dismissUnlisted(scan);
  }

  dismissUnlisted({ number }: Scan): void {
    this.state.setState(({ unlistedScans }) => ({
      unlistedScans: unlistedScans.filter((scan) => scan.number !== number),
    }));
  }

  /** Reports this target's waiting scans as they are applied or refused. */
  watchWaitingScans(): Unsubscribe {
    return this.account.waitingScans.subscribe((target, outcome) => {
      if (serializeTarget(target) !== serializeTarget(this.target)) return;
      if (outcome.kind === 'accepted') this.addAcceptedReceipt(outcome.receipt);
      // A signal for an earlier parcel would be taken for that of the parcel now in the user's hand.
      if (outcome.number === this.state.getState().lastOutcome?.number)
        this.announceOutcome(outcome);
    });
  }

  private createScan(number: string, pieces: number[]): Scan {
    return { number, pieces, scannedAt: toTimestamp(this.account.serverClock.getTime()) };
  }

  private applyRead({ code }: CodeRead): Promise<ScanOutcome> {
    if (code.kind === 'receipt')
      return this.saveScan(this.createScan(code.text, code.piece ? [code.piece] : []));
    const kind = code.kind === 'manifest' ? 'manifest_code' : 'mistyped';
    // The queue keeps the outcomes in the order of the reads.
    return this.queue.run(() => Promise.resolve({ kind, number: code.text }));
  }

  private async saveScan(scan: Scan): Promise<ScanOutcome> {
    try {
      const outcome = await this.queue.run(() => applyScan(this.account, this.target, scan));
      if (outcome.kind === 'accepted') this.addAcceptedReceipt(outcome.receipt);
      if (outcome.kind === 'refused' && outcome.refusal.code === 'unlisted_arrival')
        this.addUnlistedScan(scan);
      return outcome;
    } catch (error) {
      this.announceOutcome({ kind: 'not_saved', number: scan.number });
      throw error;
    }
  }

  private announceOutcome(outcome: ScanOutcome): void {
    this.playSignal(SCAN_SIGNALS[outcome.kind]);
    this.state.setState({ lastOutcome: outcome });
  }

  private addAcceptedReceipt(receipt: Receipt): void {
    this.state.setState(({ acceptedReceipts }) => ({
      acceptedReceipts: [receipt, ...acceptedReceipts.filter(({ id }) => id !== receipt.id)],
    }));
  }

  private addUnlistedScan(scan: Scan): void {
    const scansByNumber = new Map(
      this.state.getState().unlistedScans.map((entry) => [entry.number, entry]),
    );
    scansByNumber.set(scan.number, mergeScans(scansByNumber.get(scan.number), scan));
    this.state.setState({ unlistedScans: [...scansByNumber.values()] });
  }
}
