import type { BackfillReply } from '@courier/domain/sync/protocol';
import { decodeBatch } from '@courier/domain/sync/record-columns';
import { hasOutboxItems } from '../outbox/outbox-item';
import { rebaseOutbox, storePulledRecords } from '../outbox/rebase';
import type { AccountContext } from '../session/account-context';
import { fetchPage } from './fetch-page';
import { SYNC_POSITION, updateSyncPosition, withCursor } from './sync-position';

async function fetchBackfillPage(
  context: AccountContext,
  cursor: string | null | undefined,
): Promise<BackfillReply | undefined> {
  return cursor ? fetchPage(context, withCursor('/sync/backfill', cursor)) : undefined;
}

function storeBackfillPage(
  { database, actor }: AccountContext,
  { records, nextCursor, isOpenWorkComplete }: BackfillReply,
): Promise<void> {
  return database.writeWithoutFsync(async (transaction) => {
    const position = await SYNC_POSITION.run(transaction);
    // After a reset, unsent commands apply again as the open work that they are about arrives.
    const needsReplay = !position?.isOpenWorkComplete && (await hasOutboxItems(transaction));
    if (needsReplay) await rebaseOutbox(transaction, actor, { records: decodeBatch(records) });
    else await storePulledRecords(transaction, actor, records);
    await updateSyncPosition(transaction, { backfillCursor: nextCursor, isOpenWorkComplete });
  });
}

/**
 * Reads pages of open work and history, at least one, until `shouldPause` returns true. Each page
 * downloads while the previous one is stored.
 */
export async function pullBackfill(
  context: AccountContext,
  shouldPause: () => boolean,
): Promise<void> {
  const position = await context.database.read(SYNC_POSITION);
  let page = await fetchBackfillPage(context, position?.backfillCursor);
  while (page) {
    [page] = await Promise.all([
      fetchBackfillPage(context, shouldPause() ? null : page.nextCursor),
      storeBackfillPage(context, page),
    ]);
  }
}
