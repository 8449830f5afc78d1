import type { PackedRecord } from '@courier/domain/records/record-codec';
import { isVisibleTo } from '@courier/domain/records/visibility';
import type { PullReply } from '@courier/domain/sync/protocol';
import {
  encodePackedBatch,
  type PackedBatch,
  type RecordColumns,
} from '@courier/domain/sync/record-columns';
import type { Actor } from '@courier/domain/users/user';
import { sql, type SelectQueryBuilder } from 'kysely';
import { createBatchedQuery } from '../database/batched-query';
import type { Database } from '../database/database';
import type { FeedRow, Tables } from '../database/tables';
import { formatFeedCursor, type FeedView } from './cursors';

export const FEED_PAGE_SIZE = 500;
/** Bounds the memory of one change that wakes thousands of long polls. */
const SHORT_PAGE_SIZE = 20;

const SNAPSHOT_DATA = sql<string | null>`(
  select data from "recordSnapshots" where ("recordId", type) = (feed."recordId", feed.type)
)`;

interface FeedEntry extends Pick<FeedRow, 'type' | 'recordId' | 'position' | 'isRemoval'> {
  /** The record's snapshot. */
  data: string | null;
}

export async function readFeedHead(database: Database, branchId: string): Promise<number> {
  const { position } = await database
    .selectFrom('feedCounters')
    .select('position')
    .where('branchId', '=', branchId)
    .executeTakeFirstOrThrow();
  return position;
}

/** Starts the query for one page of a branch's feed. The caller adds its range and order. */
export function selectFeedEntries(
  database: Database,
  branchId: string,
): SelectQueryBuilder<Tables, 'feed', FeedEntry> {
  return database
    .selectFrom('feed')
    .select(['type', 'recordId', 'position', 'isRemoval'])
    .select(SNAPSHOT_DATA.as('data'))
    .where('branchId', '=', branchId)
    .limit(FEED_PAGE_SIZE);
}

export function encodeVisibleRecords(actor: Actor, entries: FeedEntry[]): RecordColumns {
  const batch: PackedBatch = {};
  for (const { type, recordId, isRemoval, data } of entries) {
    if (isRemoval) continue;
    if (data === null) throw new Error(`The snapshot of ${type} ${recordId} is missing.`);
    const record = JSON.parse(data) as PackedRecord;
    if (isVisibleTo(actor, type, record)) (batch[type] ??= []).push(record);
  }
  return encodePackedBatch(batch);
}

function createFeedPage(
  view: FeedView,
  position: number,
  entries: FeedEntry[],
  pageSize: number,
): PullReply {
  return {
    records: encodeVisibleRecords(view.actor, entries),
    removals: entries
      .filter(({ isRemoval }) => isRemoval)
      .map(({ type, recordId }) => ({ type, id: recordId })),
    cursor: formatFeedCursor(view, entries.at(-1)?.position ?? position),
    hasMore: entries.length === pageSize,
  };
}

export async function readFeedPage(
  database: Database,
  view: FeedView,
  position: number,
): Promise<PullReply> {
  const entries = await selectFeedEntries(database, view.actor.branchId)
    .where('position', '>', position)
    .orderBy('position')
    .execute();
  return createFeedPage(view, position, entries, FEED_PAGE_SIZE);
}

/**
 * Returns a reader for long polls, whose concurrent calls share one statement. It resolves to
 * undefined when the feed has nothing after `position`.
 */
export function createShortPageReader(
  database: Database,
): (view: FeedView, position: number) => Promise<PullReply | undefined> {
  const readEntries = createBatchedQuery(
    database,
    sql<FeedEntry[] | null>`(
      select json_agg(entry order by position) from (
        select type, "recordId", position, "isRemoval", ${SNAPSHOT_DATA} as data from feed
        where "branchId" = (key ->> 'branchId')::uuid and position > (key ->> 'position')::bigint
        order by position limit ${sql.lit(SHORT_PAGE_SIZE)}
      ) entry
    )`,
  );
  return async (view, position) => {
    const entries = await readEntries({ branchId: view.actor.branchId, position });
    return entries ? createFeedPage(view, position, entries, SHORT_PAGE_SIZE) : undefined;
  };
}
