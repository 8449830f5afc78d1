import { REFERENCE_TYPES } from '@courier/domain/records/record-types';
import { HISTORY_DAYS } from '@courier/domain/records/retention';
import type { BackfillReply, PullReply } from '@courier/domain/sync/protocol';
import { encodeBatch } from '@courier/domain/sync/record-columns';
import { DAY_MS, toTimestamp } from '@courier/domain/time/branch-time';
import { timestampField } from '@courier/domain/validation/fields';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Caller } from '../auth/authenticate';
import { readProfile } from '../auth/profile';
import type { Database } from '../database/database';
import { selectRecords } from '../records/read-records';
import type { ServerContext } from '../server-context';
import { formatCursor, formatFeedCursor, parseCursor, positionField } from './cursors';
import { STILL_OPEN } from './publish-changes';
import { parseSnapshots, readFeedHead, selectFeedEntries } from './read-feed';
import { encodeVisibleSnapshots } from './snapshots';

/** The user waits for open work, and a phone stores larger pages faster. */
const OPEN_WORK_PAGE_SIZE = 1000;
/** History loads while the user works, and a save or a push waits for the page in progress. */
const HISTORY_PAGE_SIZE = 500;

/** The feed's head at the reset, then the `closedAt` and position of the last row sent. */
const backfillCursorSchema = z.tuple([
  positionField,
  z.literal(STILL_OPEN).or(timestampField),
  positionField,
]);

/** Reads the head before any record, so that a change made meanwhile arrives through the feed. */
export async function startFirstSync(database: Database, caller: Caller): Promise<PullReply> {
  const { branchId } = caller.actor;
  const head = await readFeedHead(database, branchId);
  return {
    records: encodeBatch({
      branch: await selectRecords(database, 'branch'),
      coverage: await selectRecords(database, 'coverage'),
      user: await selectRecords(database, 'user', sql`"branchId" = ${branchId}`),
      tariff: await selectRecords(
        database,
        'tariff',
        sql`"originBranchId" = ${branchId} and "retiredAt" is null`,
      ),
    }),
    removals: [],
    cursor: formatFeedCursor(caller, head),
    hasMore: false,
    reset: {
      epoch: caller.epoch,
      profile: await readProfile(database, caller.user),
      backfillCursor: formatCursor(head, STILL_OPEN, head + 1),
    },
  };
}

export async function readBackfillPage(
  { database, getTime }: ServerContext,
  { actor }: Caller,
  cursor: string,
): Promise<BackfillReply> {
  const [head, closedAt, position] = parseCursor(backfillCursorSchema, cursor);
  const pageSize = closedAt === STILL_OPEN ? OPEN_WORK_PAGE_SIZE : HISTORY_PAGE_SIZE;
  const entries = await selectFeedEntries(database, actor.branchId)
    .select('closedAt')
    .where(sql<boolean>`("closedAt", position) < (${closedAt}, ${position})`)
    .where('closedAt', '>=', toTimestamp(getTime() - HISTORY_DAYS * DAY_MS))
    .where('position', '<=', head)
    .where((row) => row('type', 'not in', REFERENCE_TYPES).or('closedAt', '<', STILL_OPEN))
    .orderBy('closedAt', 'desc')
    .orderBy('position', 'desc')
    .limit(pageSize)
    .execute();
  const lastEntry = entries[pageSize - 1];
  return {
    // Stored oldest first, the records fill the phone's index pages instead of half of each.
    records: encodeVisibleSnapshots(actor, parseSnapshots(entries).reverse()),
    nextCursor: lastEntry ? formatCursor(head, lastEntry.closedAt, lastEntry.position) : null,
    isOpenWorkComplete: lastEntry?.closedAt !== STILL_OPEN,
  };
}
