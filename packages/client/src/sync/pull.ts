import type { BackfillReply, PullReply } from '@courier/domain/sync/protocol';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { Transaction } from '../database/database';
import { requeueAcknowledgedCommands } from '../outbox/acknowledged-commands';
import { rebase, storeServerChanges } from '../outbox/rebase';
import { requeueUploadedPhotos } from '../photos/upload-queue';
import { deleteAllRecords } from '../records/write-records';
import type { AccountContext } from '../session/account-context';
import { SYNC_POSITION, withCursor, type SyncPosition } from './sync-position';

/** A full page must fit through a weak signal. */
const PAGE_TIMEOUT_MS = 90_000;

export type PullOutcome = 'complete' | 'reset' | 'failed';

async function storeFeedPage(
  { actor, serverClock }: AccountContext,
  transaction: Transaction,
  page: PullReply,
): Promise<void> {
  const progress = { cursor: page.cursor, lastSyncedAt: toTimestamp(serverClock.getTime()) };
  if (page.reset) {
    const { epoch, backfillCursor } = page.reset;
    await deleteAllRecords(transaction);
    await rebase(transaction, actor, page);
    await SYNC_POSITION.write(transaction, {
      epoch,
      backfillCursor,
      isOpenWorkComplete: false,
      ...progress,
    });
    return;
  }
  await storeServerChanges(transaction, actor, page);
  const position = await SYNC_POSITION.run(transaction);
  await SYNC_POSITION.write(transaction, position && { ...position, ...progress });
}

/** Queues the recent work for a restored server. The cursor stays, so the pull after that push resyncs. */
async function enterNewEpoch(
  transaction: Transaction,
  position: SyncPosition,
  epoch: string,
): Promise<void> {
  await requeueAcknowledgedCommands(transaction);
  await requeueUploadedPhotos(transaction);
  await SYNC_POSITION.write(transaction, { ...position, epoch });
}

/** Reads the change feed up to its head. */
export async function pullChanges(context: AccountContext): Promise<PullOutcome> {
  const { database, api, actor } = context;
  for (;;) {
    const position = await database.read(SYNC_POSITION);
    const path = withCursor('/sync/pull', position?.cursor);
    const result = await api.request<PullReply>({
      method: 'GET',
      path,
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    if (!result.ok) return 'failed';

    const { reset, hasMore } = result.body;
    if (reset && (reset.profile.role !== actor.role || reset.profile.branchId !== actor.branchId)) {
      context.onProfileChange(reset.profile);
      return 'failed';
    }
    const isNewEpoch = reset && position && reset.epoch !== position.epoch;
    await database.write((transaction) =>
      isNewEpoch
        ? enterNewEpoch(transaction, position, reset.epoch)
        : storeFeedPage(context, transaction, result.body),
    );
    if (reset) return 'reset';
    if (!hasMore) return 'complete';
  }
}

/** Reads the next page of open work or history. Returns whether it stored one. */
export async function pullBackfillPage({ database, api, actor }: AccountContext): Promise<boolean> {
  const position = await database.read(SYNC_POSITION);
  if (!position?.backfillCursor) return false;
  const path = withCursor('/sync/backfill', position.backfillCursor);
  const result = await api.request<BackfillReply>({
    method: 'GET',
    path,
    timeoutMs: PAGE_TIMEOUT_MS,
  });
  if (!result.ok) return false;

  const { records, nextCursor, isOpenWorkComplete } = result.body;
  await database.write(async (transaction) => {
    // After a reset, unsent commands apply again as the open work that they are about arrives.
    const store = position.isOpenWorkComplete ? storeServerChanges : rebase;
    await store(transaction, actor, { records });
    await SYNC_POSITION.write(transaction, {
      ...position,
      backfillCursor: nextCursor,
      isOpenWorkComplete,
    });
  });
  return true;
}
