import type { Applied } from '@courier/domain/commands/command';
import type { CommandResult } from '@courier/domain/commands/command';
import type { Refused } from '@courier/domain/refusals/refusal';
import type { StoreApi } from 'zustand/vanilla';
import { markFormerWork } from '../outbox/mark-former-work';
import { resolveItem, type Resolution } from '../outbox/resolve-items';
import { submitCommands, type CommandBuilder } from '../outbox/submit-commands';
import { PhotoFiles } from '../photos/photo-files';
import { PhotoUploader } from '../photos/photo-uploader';
import { WaitingScanProcessor } from '../scanning/waiting-scan-processor';
import { SyncLoop } from '../sync/sync-loop';
import { watchSyncStatus, type SyncStatus } from '../sync/sync-status';
import { startSyncTriggers } from '../sync/sync-triggers';
import type { AccountContext } from './account-context';

/** One signed-in user's records, outbox and sync. */
export interface Account extends AccountContext {
  syncStatus: StoreApi<SyncStatus>;
  photoFiles: PhotoFiles;
  /** Every sync cycle starts it, and none waits for it. */
  photoUploader: PhotoUploader;
  waitingScans: WaitingScanProcessor;
  /** Saves commands on the phone without waiting for the network. It rejects on a storage failure. */
  submit: (build: CommandBuilder) => Promise<CommandResult>;
  resolveItem: (itemId: string, resolution: Resolution) => Promise<Applied | Refused>;
  /** Runs a sync cycle that respects the retry delays, and resolves when the loop is idle. */
  sync: () => Promise<void>;
  /** Like `sync`, and starts the retries of failed items afresh. */
  syncNow: () => Promise<void>;
  close: () => Promise<void>;
}

export async function startAccount(context: AccountContext): Promise<Account> {
  const { database, api, profile } = context;
  await markFormerWork(context);
  const photoFiles = new PhotoFiles(context);
  const photoUploader = new PhotoUploader(context);
  photoFiles.deleteAbandonedFiles().catch(context.ports.reportError);
  const loop = new SyncLoop(context, photoUploader, photoFiles);
  const { status, subscriptions } = await watchSyncStatus(context, loop);
  const { lastSyncedAt } = status.getState();
  if (lastSyncedAt) context.serverClock.observePastTime(Date.parse(lastSyncedAt));
  subscriptions.push(
    api.state.subscribe(({ accessProblem }) => {
      if (accessProblem === 'no_branch')
        context.onProfileChange({ ...profile, branchId: null, branch: null });
    }),
    startSyncTriggers(context, loop),
  );

  function syncOnSuccess<Result extends { ok: boolean }>(result: Result): Result {
    if (result.ok) loop.runAfterWrite();
    return result;
  }

  const submit: Account['submit'] = (build) => submitCommands(context, build).then(syncOnSuccess);
  const waitingScans = new WaitingScanProcessor({ ...context, submit });

  return {
    ...context,
    syncStatus: status,
    photoFiles,
    photoUploader,
    waitingScans,
    submit,
    resolveItem: (itemId, resolution) =>
      resolveItem(context, itemId, resolution).then(syncOnSuccess),
    sync: () => loop.run(),
    syncNow: () => loop.restart(),
    async close(): Promise<void> {
      for (const unsubscribe of subscriptions) unsubscribe();
      await api.close();
      await waitingScans.stop();
      await loop.stop();
      await photoUploader.stop();
      await photoFiles.waitUntilIdle();
      await database.close();
    },
  };
}
