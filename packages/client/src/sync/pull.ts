import type { PullReply } from '@courier/domain/sync/protocol';
import { decodeBatch } from '@courier/domain/sync/record-columns';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { Transaction } from '../database/database';
import { requeueAcknowledgedCommands } from '../outbox/acknowledged-commands';
import { markUnsentCommands } from '../outbox/mark-unsent-commands';
import { rebaseOutbox, storePulledRecords } from '../outbox/rebase';
import { requeueUploadedPhotos } from '../photos/upload-queue';
import { deleteAllRecords } from '../records/write-records';
import type { AccountContext } from '../session/account-context';
import { fetchPage } from './fetch-page';
import { SYNC_POSITION, updateSyncPosition, withCursor, type SyncPosition } from './sync-position';

export type PullOutcome = 'complete' | 'reset' | 'failed';

async function storeFeedPage(
  { actor, serverClock }: AccountContext,
  transaction: Transaction,
  page: PullReply,
): Promise<void> {
  const progress = { cursor: page.cursor, lastSyncedAt: toTimestamp(serverClock.getTime()) };
  if (page.reset) {
    const { epoch, backfillCursor } = page.reset;
    if ((await SYNC_POSITION.run(transaction))?.isResending)
      await markUnsentCommands(transaction, actor);
    await deleteAllRecords(transaction);
    await rebaseOutbox(transaction, actor, { records: decodeBatch(page.records) });
    await SYNC_POSITION.write(transaction, {
      epoch,
      backfillCursor,
      isOpenWorkComplete: false,
      ...progress,
    });
    return;
  }
  await storePulledRecords(transaction, actor, page.records, page.removals);
  await updateSyncPosition(transaction, progress);
}

/** Queues the recent work for a restored server. The cursor stays, so the pull after that push resyncs. */
async function enterNewEpoch(
  { actor, serverClock }: AccountContext,
  transaction: Transaction,
  position: SyncPosition,
  epoch: string,
): Promise<void> {
  await requeueAcknowledgedCommands(transaction, actor.id, serverClock.getTime());
  await requeueUploadedPhotos(transaction);
  await SYNC_POSITION.write(transaction, { ...position, epoch, isResending: true });
}

/** The page for `requestCursor`, when a long poll or a push has already told it. */
export interface KnownPage {
  requestCursor: string;
  page: PullReply;
}

export function createEmptyPage(cursor: string): KnownPage {
  return { requestCursor: cursor, page: { records: {}, removals: [], cursor, hasMore: false } };
}

function fetchFeedPage(
  context: AccountContext,
  cursor: string | undefined,
): Promise<PullReply | undefined> {
  return fetchPage(context, withCursor('/sync/pull', cursor));
}

/**
 * Reads the change feed up to its head. Each page downloads while the previous one is stored.
 * `knownPage` replaces the request for its cursor.
 */
export async function pullChanges(
  context: AccountContext,
  knownPage?: KnownPage,
): Promise<PullOutcome> {
  const { database, actor } = context;
  const storePage = (page: PullReply): Promise<void> =>
    database.writeWithoutFsync((transaction) => storeFeedPage(context, transaction, page));

  const cursor = (await database.read(SYNC_POSITION))?.cursor;
  let page =
    knownPage && knownPage.requestCursor === cursor
      ? knownPage.page
      : await fetchFeedPage(context, cursor);
  while (page?.hasMore)
    [page] = await Promise.all([fetchFeedPage(context, page.cursor), storePage(page)]);
  if (!page) return 'failed';

  const { reset } = page;
  if (!reset) {
    await storePage(page);
    return 'complete';
  }
  if (reset.profile.role !== actor.role || reset.profile.branchId !== actor.branchId) {
    context.onProfileChange(reset.profile);
    return 'failed';
  }
  const position = await database.read(SYNC_POSITION);
  if (position && reset.epoch !== position.epoch)
    await database.write((transaction) =>
      enterNewEpoch(context, transaction, position, reset.epoch),
    );
  else await storePage(page);
  return 'reset';
}
