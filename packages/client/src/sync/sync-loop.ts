import { NUMBER_REFILL_THRESHOLD } from '@courier/domain/numbers/document-number';
import { createStore } from 'zustand/vanilla';
import { dropForeignBlocks, queryNumbersLeft, reserveNumberBlock } from '../numbers/number-blocks';
import { selectOutboxItems } from '../outbox/outbox-item';
import { getRemainingDelayMs } from '../outbox/retry-policy';
import { restartRetries } from '../outbox/update-items';
import type { PhotoFiles } from '../photos/photo-files';
import type { PhotoUploader } from '../photos/photo-uploader';
import { restartUploadRetries } from '../photos/upload-queue';
import { pruneRecords } from '../records/prune-records';
import type { AccountContext } from '../session/account-context';
import { pullBackfill } from './backfill';
import { createEmptyPage, pullChanges, type KnownPage } from './pull';
import { pushOutbox } from './push';
import { SYNC_POSITION } from './sync-position';

const SYNC_INTERVAL_MS = 5 * 60_000;
/** The interval while the first sync is incomplete. */
const FIRST_SYNC_INTERVAL_MS = 30_000;
const UNREACHABLE_WRITE_DELAY_MS = 15_000;

/** Runs sync cycles one at a time: push, pull, refill the numbers, backfill. */
export class SyncLoop {
  readonly state = createStore(() => ({ isSyncing: false }));
  private running: Promise<void> | undefined;
  private isCycleRequested = false;
  private polledPage: KnownPage | undefined;
  private isRestartRequested = false;
  private wasUnreachable = false;
  private cancelTimer: (() => void) | undefined;
  private cancelWriteTimer: (() => void) | undefined;

  constructor(
    private readonly context: AccountContext,
    private readonly photoUploader: PhotoUploader,
    private readonly photoFiles: PhotoFiles,
  ) {}

  /**
   * Runs a cycle now, or after the current one. Resolves when the loop is idle, and never rejects.
   * `polledPage` is ignored when another caller shares the cycle and so expects the feed's current head.
   */
  run(polledPage?: KnownPage): Promise<void> {
    this.polledPage = this.isCycleRequested ? undefined : polledPage;
    this.isCycleRequested = true;
    this.running ??= this.runRequestedCycles();
    return this.running;
  }

  /**
   * Runs a cycle for a new outbox item. A cycle reads the whole outbox, so while the server is
   * unreachable, successive writes share one delayed cycle.
   */
  runAfterWrite(): void {
    const { api, ports } = this.context;
    if (api.isClosed) return;
    if (api.state.getState().isReachable) {
      void this.run();
      return;
    }
    this.cancelWriteTimer ??= ports.clock.setTimer(() => {
      this.cancelWriteTimer = undefined;
      void this.run();
    }, UNREACHABLE_WRITE_DELAY_MS);
  }

  /** Like `run`, and also starts the retries of failed items afresh. */
  restart(): Promise<void> {
    this.isRestartRequested = true;
    return this.run();
  }

  /** Records whether a read reached the server. Becoming reachable again restarts the retries. */
  reportReachability(isReachable: boolean): void {
    if (isReachable && this.wasUnreachable) void this.restart();
    this.wasUnreachable = !isReachable;
  }

  /** The account's API must be closed first, which ends the cycle in progress. */
  async stop(): Promise<void> {
    await this.running;
    this.cancelWriteTimer?.();
    this.cancelTimer?.();
  }

  private async runRequestedCycles(): Promise<void> {
    const { api, ports } = this.context;
    // Lets `run` store the promise before a listener can call it again.
    await Promise.resolve();
    this.state.setState({ isSyncing: true });
    let delayMs = SYNC_INTERVAL_MS;
    while (this.isCycleRequested && !api.isClosed) {
      this.isCycleRequested = false;
      try {
        await this.runCycle();
        delayMs = await this.getNextDelayMs();
      } catch (error) {
        ports.reportError(error);
      }
    }
    this.cancelTimer?.();
    if (!api.isClosed) this.cancelTimer = ports.clock.setTimer(() => void this.run(), delayMs);
    this.running = undefined;
    this.state.setState({ isSyncing: false });
  }

  private async runCycle(): Promise<void> {
    const { context, polledPage } = this;
    const { database, api, serverClock } = context;
    this.polledPage = undefined;
    if (this.isRestartRequested) {
      await database.write(restartRetries);
      await database.write(restartUploadRetries);
      this.isRestartRequested = false;
    } else if (api.state.getState().accessProblem) return;

    const { canPull, headCursor } = await pushOutbox(context);
    // The cycle does not wait for the uploads, so a slow photo delays no status.
    void this.photoUploader.run();
    if (!canPull) return;
    const outcome = await pullChanges(
      context,
      headCursor ? createEmptyPage(headCursor) : polledPage,
    );
    this.reportReachability(outcome !== 'failed');
    if (outcome === 'failed') return;
    const serverTimeMs = serverClock.getTime();
    await this.refillNumbers();
    if (outcome === 'reset') {
      // A push that was refused for its epoch can be sent now.
      this.isCycleRequested = true;
      return;
    }

    // Each cycle stores at least one page, so frequent changes cannot starve the backfill.
    await pullBackfill(context, () => this.isCycleRequested);
    if (this.isCycleRequested) return;
    await database.write((transaction) => pruneRecords(transaction, serverTimeMs));
    await this.photoFiles.deleteExpiredFiles(serverTimeMs);
  }

  private async refillNumbers(): Promise<void> {
    const { context } = this;
    const numbersLeft = await context.database.write(async (transaction) => {
      await dropForeignBlocks(context, transaction);
      return queryNumbersLeft(context.branch.id).run(transaction);
    });
    if (numbersLeft < NUMBER_REFILL_THRESHOLD) await reserveNumberBlock(context);
  }

  private async getNextDelayMs(): Promise<number> {
    const { database, ports } = this.context;
    const position = await database.read(SYNC_POSITION);
    const retriedItems = await database.read({
      run: (reader) => selectOutboxItems(reader, "state = 'pending' and nextAttemptAt > 0"),
    });
    return retriedItems
      .map((item) => getRemainingDelayMs(item, ports.clock.getTime()))
      .filter((delayMs) => delayMs > 0)
      .reduce(
        (shortest, delayMs) => Math.min(shortest, delayMs),
        position?.backfillCursor === null ? SYNC_INTERVAL_MS : FIRST_SYNC_INTERVAL_MS,
      );
  }
}
