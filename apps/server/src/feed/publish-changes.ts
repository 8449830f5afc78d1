import { packRecord } from '@courier/domain/records/record-codec';
import { getClosedAt } from '@courier/domain/records/retention';
import { getAudience } from '@courier/domain/records/visibility';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { pipelineStatement } from '../database/prepared-statements';
import type { FeedRow } from '../database/tables';
import type { RecordChange } from '../records/write-records';
import type { Snapshot } from './snapshots';

export const FEED_CHANNEL = 'feed';

/** The `closedAt` of open work, which sorts it ahead of all history in one descending index scan. */
export const STILL_OPEN = '9999-12-31T00:00:00.000Z';

interface NewFeedRow extends Omit<FeedRow, 'position'> {
  isNewRecord: boolean;
}

function listFeedRows(
  { type, previous, next }: RecordChange,
  allBranchIds: string[],
): NewFeedRow[] {
  const listBranchIds = (record: RecordChange['next']): string[] => {
    const { branchIds } = getAudience(type, record);
    return branchIds === 'all' ? allBranchIds : branchIds;
  };
  const currentBranchIds = listBranchIds(next);
  const previousBranchIds = previous ? listBranchIds(previous) : [];
  const closedAt = getClosedAt(type, next) ?? STILL_OPEN;
  return [...new Set([...currentBranchIds, ...previousBranchIds])].map((branchId) => ({
    branchId,
    type,
    recordId: next.id,
    closedAt,
    isRemoval: !currentBranchIds.includes(branchId),
    isNewRecord: !previous,
  }));
}

function listValues(rows: NewFeedRow[], column: keyof NewFeedRow): unknown[] {
  return rows.map((row) => row[column]);
}

/** Also deletes the feed rows that `rows` replace, so that this work precedes the counters' locks. */
async function writeSnapshots(
  transaction: Database,
  snapshots: Snapshot[],
  rows: NewFeedRow[],
): Promise<void> {
  const ids = snapshots.map(({ record }) => record.id);
  const types = snapshots.map(({ type }) => type);
  // Unlike the elements of an array parameter, lines of JSON need no escaping.
  const lines = snapshots.map(({ record }) => JSON.stringify(record)).join('\n');
  await pipelineStatement(sql`
    with replaced as (
      delete from feed where ("recordId", "branchId", type) in (select * from unnest(
        ${listValues(rows, 'recordId')}::text[], ${listValues(rows, 'branchId')}::uuid[],
        ${listValues(rows, 'type')}::text[]
      ))
    )
    insert into "recordSnapshots"
    select * from unnest(${ids}::text[], ${types}::text[], string_to_array(${lines}, chr(10)))
    on conflict ("recordId", type) do update set data = excluded.data`).execute(transaction);
}

/**
 * Appends `changes` to the feed of each branch that sees them, and returns their snapshots. It must be
 * the transaction's last statement: a branch's counter stays locked until the commit, so positions
 * become visible in order and a cursor cannot pass a change that commits later. The statement is
 * pipelined with the commit, so the lock's release never waits for this process.
 */
export async function publishChanges(
  transaction: Database,
  changes: RecordChange[],
): Promise<Snapshot[]> {
  if (changes.length === 0) return [];
  const isCompanyWide = changes.some(
    ({ type, next }) => getAudience(type, next).branchIds === 'all',
  );
  const counters = isCompanyWide
    ? await transaction.selectFrom('feedCounters').select('branchId').execute()
    : [];
  const allBranchIds = counters.map(({ branchId }) => branchId);
  const rows = changes.flatMap((change) => listFeedRows(change, allBranchIds));

  const snapshots = changes.map(({ type, next }) => ({ type, record: packRecord(type, next) }));
  await writeSnapshots(
    transaction,
    snapshots,
    rows.filter((row) => !row.isNewRecord),
  );
  await pipelineStatement(sql`
    with entries as (
      select * from unnest(
        ${listValues(rows, 'branchId')}::uuid[], ${listValues(rows, 'type')}::text[],
        ${listValues(rows, 'recordId')}::text[],
        ${listValues(rows, 'closedAt')}::timestamptz[], ${listValues(rows, 'isRemoval')}::boolean[]
      ) with ordinality entry ("branchId", type, "recordId", "closedAt", "isRemoval")
    ), totals as (
      select "branchId", count(*) as "rowCount" from entries group by "branchId"
    ), locked as materialized (
      select "branchId", "rowCount" from "feedCounters" join totals using ("branchId")
      order by "branchId" for update of "feedCounters"
    ), advanced as (
      update "feedCounters" counter set position = counter.position + locked."rowCount"
      from locked where counter."branchId" = locked."branchId"
      returning counter."branchId", counter.position - locked."rowCount" as base
    ), written as (
      insert into feed ("branchId", type, "recordId", position, "closedAt", "isRemoval")
      select "branchId", type, "recordId",
        base + row_number() over (partition by "branchId" order by ordinality),
        "closedAt", "isRemoval"
      from entries join advanced using ("branchId") order by ordinality
    )
    select pg_notify(${FEED_CHANNEL}, "branchId"::text) from advanced`).execute(transaction);
  return snapshots;
}
