import { queryById } from '@courier/domain/records/record-query';
import type { RecordBatch } from '@courier/domain/records/record-types';
import type { PullReply } from '@courier/domain/sync/protocol';
import type { Actor } from '@courier/domain/users/user';
import type { Database } from '../database/database';
import type { FeedRow } from '../database/tables';
import { filterVisibleRecords, readRecords } from '../records/read-records';
import { formatFeedCursor, type FeedView } from './cursors';

export const FEED_PAGE_SIZE = 500;

export async function readFeedHead(database: Database, branchId: string): Promise<number> {
  const { position } = await database
    .selectFrom('feedCounters')
    .select('position')
    .where('branchId', '=', branchId)
    .executeTakeFirstOrThrow();
  return position;
}

/** Reads the records behind `rows`. Visibility is checked on each record, which may be newer than its row. */
export async function readFeedRecords(
  database: Database,
  actor: Actor,
  rows: FeedRow[],
): Promise<RecordBatch> {
  const queries = rows
    .filter(
      ({ isRemoval, userId }) =>
        !isRemoval && (actor.role !== 'courier' || (userId ?? actor.id) === actor.id),
    )
    .map(({ type, recordId }) => queryById(type, recordId));
  return filterVisibleRecords(actor, await readRecords(database, queries));
}

export async function readFeedPage(
  database: Database,
  view: FeedView,
  position: number,
): Promise<PullReply> {
  const rows = await database
    .selectFrom('feed')
    .selectAll()
    .where('branchId', '=', view.actor.branchId)
    .where('position', '>', position)
    .orderBy('position')
    .limit(FEED_PAGE_SIZE)
    .execute();
  return {
    records: await readFeedRecords(database, view.actor, rows),
    removals: rows
      .filter((row) => row.isRemoval)
      .map(({ type, recordId }) => ({ type, id: recordId })),
    cursor: formatFeedCursor(view, rows.at(-1)?.position ?? position),
    hasMore: rows.length === FEED_PAGE_SIZE,
  };
}
