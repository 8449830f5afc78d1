import type { Manifest } from '@courier/domain/manifests/manifest';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { MAX_ATTEMPTS } from '@courier/domain/status/status-rule';
import type { TimeRange } from '@courier/domain/time/branch-time';
import type { Actor } from '@courier/domain/users/user';
import type { LiveQuery } from '../database/database';
import { selectCount } from '../database/statements';
import { IS_IN_DELIVERY } from '../delivery/delivery-schema';
import type { SqlValue } from '../ports';
import type { WithSyncState } from '../records/read-records';
import { extractReceiptField } from '../records/receipt-columns';
import { getFirstSortKey } from '../records/receipt-index';
import { queryRecords } from '../records/record-queries';

/** Today shows this many manifests. The Manifests tab has all of them. */
const MAX_MANIFEST_COUNT = 10;

type Condition = [sql: string, parameters: SqlValue[]];

/** A courier's pickups and parcels are their own. An agent's are the whole branch's. */
export interface TodayCounts {
  assignedPickupCount: number;
  parcelToDeliverCount: number;
  createdReceiptCount: number;
}

/** The work that waits for an agent. */
export interface CounterCounts {
  unassignedPickupCount: number;
  createdCount: number;
  pickedUpCount: number;
  atOriginCount: number;
}

function getToDeliverCondition({ id, role, branchId }: Actor): Condition {
  const isAtBranch = `${IS_IN_DELIVERY} and destinationBranchId = ?`;
  return role === 'courier'
    ? [`${isAtBranch} and status = 'out_for_delivery' and holderId = ?`, [branchId, id]]
    : [
        `${isAtBranch} and (status <> 'failed_attempt' or ${extractReceiptField('attempts')} < ?)`,
        [branchId, MAX_ATTEMPTS],
      ];
}

function getAssignedCondition({ id, role }: Actor): Condition {
  return role === 'courier'
    ? ['closedAt is null and assignedCourierId = ?', [id]]
    : ['closedAt is null and assignedCourierId is not null', []];
}

function queryCounts<Name extends string>(
  definitions: Record<Name, [table: string, ...Condition]>,
): LiveQuery<Record<Name, number>> {
  return {
    tables: ['pickups', 'receipts'],
    async run(reader) {
      const counts = {} as Record<Name, number>;
      for (const name of Object.keys(definitions) as Name[]) {
        const [table, condition, parameters] = definitions[name];
        const sql = `select count(*) as count from ${table} where ${condition}`;
        counts[name] = await selectCount(reader, sql, parameters);
      }
      return counts;
    },
  };
}

export function queryTodayCounts(actor: Actor, day: TimeRange): LiveQuery<TodayCounts> {
  return queryCounts({
    assignedPickupCount: ['pickups', ...getAssignedCondition(actor)],
    parcelToDeliverCount: ['receipts', ...getToDeliverCondition(actor)],
    createdReceiptCount: [
      'receipts',
      'sortKey >= ? and sortKey < ? and originBranchId = ?',
      [getFirstSortKey(day.start), getFirstSortKey(day.end), actor.branchId],
    ],
  });
}

export function queryCounterCounts(branchId: string): LiveQuery<CounterCounts> {
  const branchWork = 'receipts indexed by receiptsInBranchWork';
  const hasOriginStatus = 'isBranchWork and status = ? and originBranchId = ?';
  return queryCounts({
    unassignedPickupCount: ['pickups', 'closedAt is null and assignedCourierId is null', []],
    createdCount: [branchWork, hasOriginStatus, ['created', branchId]],
    pickedUpCount: [branchWork, hasOriginStatus, ['picked_up', branchId]],
    atOriginCount: [branchWork, hasOriginStatus, ['at_origin', branchId]],
  });
}

/** Pages through the parcels of `parcelToDeliverCount`, oldest first. */
export function queryParcelsToDeliver(
  actor: Actor,
  lastReceipt: Receipt | undefined,
  limit: number,
): LiveQuery<WithSyncState<Receipt>[]> {
  const [condition, parameters] = getToDeliverCondition(actor);
  // The unary plus keeps SQLite from scanning the whole table in key order instead of the index.
  return queryRecords(
    'receipt',
    `where sortKey in (
      select sortKey from receipts
      where ${condition} and +sortKey > coalesce((select sortKey from receipts where id = ?), -1)
      order by +sortKey limit ?
    ) order by sortKey`,
    [...parameters, lastReceipt?.id ?? null, limit],
  );
}

function queryActiveManifests(condition: string, parameter: string): LiveQuery<Manifest[]> {
  return queryRecords(
    'manifest',
    `where closedAt is null and ${condition} order by createdAt limit ?`,
    [parameter, MAX_MANIFEST_COUNT],
  );
}

export function queryIncomingManifests(branchId: string): LiveQuery<Manifest[]> {
  return queryActiveManifests(
    "data ->> 'status' = 'departed' and data ->> 'destinationBranchId' = ?",
    branchId,
  );
}

export function queryUndepartedRuns(courierId: string): LiveQuery<Manifest[]> {
  return queryActiveManifests(
    "data ->> 'status' in ('open', 'closed') and data ->> 'courierId' = ?",
    courierId,
  );
}
