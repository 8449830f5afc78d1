import { refuse, type Refusal } from '@courier/domain/refusals/refusal';
import { toTimestamp } from '@courier/domain/time/branch-time';
import { TaskQueue } from '../database/task-queue';
import type { SqlValue, Unsubscribe } from '../ports';
import { fetchReceiptByNumber } from '../receipts/receipt-by-number';
import { SYNC_POSITION } from '../sync/sync-position';
import { applyScan, type ScanContext } from './apply-scan';
import type { ScanOutcome } from './scan';
import type { ScanTarget } from './scan-target';
import { selectWaitingScans, updateWaitingScan, type WaitingScan } from './waiting-scans';

const LOOKUP_INTERVAL_MS = 5 * 60_000;

// A receipt can sync ahead of its manifest's departure, which then clears an `unlisted_arrival`.
const IS_APPLICABLE = `exists (select 1 from receipts where receipts.number = waitingScans.number
  and (refusal is null or (refusal ->> 'code' = 'unlisted_arrival' and status = 'in_transit')))`;
const IS_LOOKUP_DUE = 'refusal is null and (lookedUpAt is null or lookedUpAt < ?)';

type OutcomeListener = (target: ScanTarget, outcome: ScanOutcome) => void;

/**
 * Applies each waiting scan when its receipt syncs, whichever screen is open. Another branch's
 * receipt never syncs, so it also asks the server about the numbers that are still waiting.
 */
export class WaitingScanProcessor {
  private readonly listeners = new Set<OutcomeListener>();
  private readonly queue = new TaskQueue();
  private readonly unwatch: Unsubscribe;
  private isPassQueued = false;

  constructor(private readonly context: ScanContext) {
    this.unwatch = context.database.watch(
      {
        // Each pull writes the sync position, which triggers the lookups that have become due.
        tables: ['waitingScans', 'receipts', ...SYNC_POSITION.tables],
        run: (reader) => selectWaitingScans(reader, 'limit 1'),
      },
      (scans) => {
        if (scans.length > 0) this.queuePass();
      },
      context.ports.reportError,
    );
  }

  subscribe(listener: OutcomeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The account's API must be closed first, which ends the pass in progress. */
  stop(): Promise<void> {
    this.unwatch();
    return this.queue.run(() => Promise.resolve());
  }

  private queuePass(): void {
    if (this.isPassQueued) return;
    this.isPassQueued = true;
    this.queue.run(() => this.runPass()).catch(this.context.ports.reportError);
  }

  /** Handles one scan. Its write to `waitingScans` queues the pass for the next one. */
  private async runPass(): Promise<void> {
    const { api, database, serverClock } = this.context;
    this.isPassQueued = false;
    // During a first sync, a receipt can be stored before the manifest that its scan names.
    if (api.isClosed || !(await database.read(SYNC_POSITION))?.isOpenWorkComplete) return;

    const applicableScan = await this.findScan(IS_APPLICABLE);
    if (applicableScan) return this.applyWaitingScan(applicableScan);

    const dueScan = await this.findScan(IS_LOOKUP_DUE, [
      toTimestamp(serverClock.getTime() - LOOKUP_INTERVAL_MS),
    ]);
    if (dueScan && api.state.getState().isReachable) await this.lookUpWaitingScan(dueScan);
  }

  private async findScan(
    condition: string,
    parameters?: SqlValue[],
  ): Promise<WaitingScan | undefined> {
    const [scan] = await this.context.database.read({
      run: (reader) =>
        selectWaitingScans(reader, `where ${condition} order by scannedAt, id limit 1`, parameters),
    });
    return scan;
  }

  private async applyWaitingScan(scan: WaitingScan): Promise<void> {
    const outcome = await applyScan(this.context, scan.target, scan);
    if (outcome.kind === 'refused') await this.recordRefusal(scan, outcome.refusal);
    else this.notifyListeners(scan.target, outcome);
  }

  private async lookUpWaitingScan(scan: WaitingScan): Promise<void> {
    const { database, serverClock } = this.context;
    const result = await fetchReceiptByNumber(this.context, scan.number);
    if (!result.ok && result.failure.kind === 'unreachable') return;
    if (result.ok && !('id' in result.body)) {
      const { destinationCity } = result.body;
      const { refusal } =
        scan.target.kind === 'arrival'
          ? refuse('wrong_destination', { destinationCity })
          : refuse('other_branch');
      return this.recordRefusal(scan, refusal);
    }
    const lookedUpAt = toTimestamp(serverClock.getTime());
    await database.write((transaction) => updateWaitingScan(transaction, scan, { lookedUpAt }));
  }

  private async recordRefusal(scan: WaitingScan, refusal: Refusal): Promise<void> {
    await this.context.database.write((transaction) =>
      updateWaitingScan(transaction, scan, { refusal }),
    );
    this.notifyListeners(scan.target, { kind: 'refused', number: scan.number, refusal });
  }

  private notifyListeners(target: ScanTarget, outcome: ScanOutcome): void {
    for (const listener of this.listeners) listener(target, outcome);
  }
}
