import type { PackedRecord } from '@courier/domain/records/record-codec';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { FeedRow, Tables } from '../database/tables';
import type { Snapshot } from './snapshots';

export const SNAPSHOT_DATA = sql<string | null>`(
  select data from "recordSnapshots" where ("recordId", type) = (feed."recordId", feed.type)
)`;

export interface FeedEntry extends Pick<FeedRow, 'type' | 'recordId' | 'position' | 'isRemoval'> {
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

/** Starts the query for one page of a branch's feed. The caller adds its range, order and limit. */
export function selectFeedEntries(
  database: Database,
  branchId: string,
): SelectQueryBuilder<Tables, 'feed', FeedEntry> {
  return database
    .selectFrom('feed')
    .select(['type', 'recordId', 'position', 'isRemoval'])
    .select(SNAPSHOT_DATA.as('data'))
    .where('branchId', '=', branchId);
}

/** Parses the snapshots of the entries that are not removals. */
export function parseSnapshots(entries: FeedEntry[]): Snapshot[] {
  return entries.flatMap(({ type, recordId, isRemoval, data }) => {
    if (isRemoval) return [];
    if (data === null) throw new Error(`The snapshot of ${type} ${recordId} is missing.`);
    return { type, record: JSON.parse(data) as PackedRecord };
  });
}
