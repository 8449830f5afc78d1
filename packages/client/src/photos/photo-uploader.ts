import { MAX_IDS_PER_UPLOAD } from '@courier/domain/photos/photo';
import type { RefusalCode } from '@courier/domain/refusals/refusal-codes';
import { TaskQueue } from '../database/task-queue';
import { getRemainingDelayMs, getRetryDelayMs } from '../outbox/retry-policy';
import type { AccountContext } from '../session/account-context';
import {
  markUploaded,
  PHOTO_UPLOADS,
  saveUploadState,
  type PhotoUpload,
  type UploadError,
} from './upload-queue';

/** `not_found` can mean that the outcome is still to be resent after a restore of the server. */
const RETRIED_REFUSAL_CODES: RefusalCode[] = ['rate_limited', 'not_found'];

function isPermanentError(error: UploadError): boolean {
  return (
    error.kind === 'file_missing' ||
    (error.kind === 'refused' && !RETRIED_REFUSAL_CODES.includes(error.refusal.code))
  );
}

/** Sends queued images one at a time, with the retry policy of the outbox. */
export class PhotoUploader {
  private readonly queue = new TaskQueue();
  private queuedRun: Promise<void> | undefined;
  private cancelTimer: (() => void) | undefined;

  constructor(private readonly context: AccountContext) {}

  /** Sends every due image, after the run in progress. It never rejects. */
  run(): Promise<void> {
    this.queuedRun ??= this.queue.run(() => {
      this.queuedRun = undefined;
      return this.sendDueUploads().catch(this.context.ports.reportError);
    });
    return this.queuedRun;
  }

  /** Starts the retries of a failed upload afresh, without waiting for the network. */
  async retry(upload: PhotoUpload): Promise<void> {
    await this.saveState({ ...upload, state: 'pending', attempts: 0, nextAttemptAt: 0 });
    void this.run();
  }

  /** The account's API must be closed first, which ends the upload in progress. */
  stop(): Promise<void> {
    return this.queue.run(() => Promise.resolve(this.cancelTimer?.()));
  }

  private get isPaused(): boolean {
    const { api } = this.context;
    return api.isClosed || api.state.getState().accessProblem !== null;
  }

  private async sendDueUploads(): Promise<void> {
    const { database, ports } = this.context;
    let canContinue = true;
    while (!this.isPaused) {
      const uploads = (await database.read(PHOTO_UPLOADS)).filter(
        ({ state, isHeld }) => state === 'pending' && !isHeld,
      );
      const delaysMs = uploads.map((upload) => getRemainingDelayMs(upload, ports.clock.getTime()));
      const dueUpload = uploads.find((_upload, index) => delaysMs[index] === 0);
      if (!dueUpload || !canContinue) return this.scheduleRetry(delaysMs);

      const error = await this.sendUpload(dueUpload);
      if (error) await this.recordFailure(dueUpload, error);
      canContinue = !error || (error.kind !== 'unreachable' && ports.isConnected.get());
    }
  }

  private async sendUpload(upload: PhotoUpload): Promise<UploadError | undefined> {
    const { api, database, ports, serverClock } = this.context;
    let bytes: Uint8Array | null;
    try {
      bytes = await ports.files.read(upload.path);
    } catch (error) {
      ports.reportError(error);
      return { kind: 'file_unreadable' };
    }
    if (!bytes) return { kind: 'file_missing' };

    const photoIds = upload.photoIds.slice(0, MAX_IDS_PER_UPLOAD);
    const result = await api.request({
      method: 'PUT',
      path: `/photos?ids=${photoIds.join()}&takenAt=${upload.takenAt}`,
      body: bytes,
    });
    if (!result.ok) return result.failure;
    await database.write((transaction) =>
      markUploaded(transaction, photoIds, serverClock.getTime()),
    );
    return undefined;
  }

  private async recordFailure(upload: PhotoUpload, lastError: UploadError): Promise<void> {
    const { clock, isConnected } = this.context.ports;
    if (this.isPaused) return;
    if (isPermanentError(lastError))
      return this.saveState({ ...upload, state: 'refused', lastError });
    // Time offline spends no attempts.
    if (!isConnected.get()) return;

    const attempts = upload.attempts + 1;
    const delayMs = getRetryDelayMs(attempts);
    await this.saveState({
      ...upload,
      state: delayMs === undefined ? 'exhausted' : 'pending',
      attempts,
      nextAttemptAt: clock.getTime() + (delayMs ?? 0),
      lastError,
    });
  }

  private saveState(upload: PhotoUpload): Promise<void> {
    return this.context.database.write((transaction) => saveUploadState(transaction, upload));
  }

  private scheduleRetry(delaysMs: number[]): void {
    this.cancelTimer?.();
    const futureDelaysMs = delaysMs.filter((delayMs) => delayMs > 0);
    if (futureDelaysMs.length === 0) return;
    this.cancelTimer = this.context.ports.clock.setTimer(
      () => void this.run(),
      Math.min(...futureDelaysMs),
    );
  }
}
