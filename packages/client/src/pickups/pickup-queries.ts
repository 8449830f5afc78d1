import type { Pickup } from '@courier/domain/pickups/pickup';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { LiveQuery } from '../database/database';
import { JSON_LIST } from '../database/statements';
import type { SqlValue } from '../ports';
import { selectRecords, type WithSyncState } from '../records/read-records';
import { queryRecords } from '../records/record-queries';

export type PickupView = WithSyncState<Pickup> & { courierName: string | null };

export const ASSIGNMENTS = ['assigned', 'unassigned'] as const;
type Assignment = (typeof ASSIGNMENTS)[number];

interface PickupPage {
  /** Null selects the pickups of every courier, and those without one. */
  courierId: string | null;
  lastPickup: Pickup | undefined;
  limit: number;
}

const ASSIGNMENT_CONDITIONS: Record<Assignment, string> = {
  assigned: 'assignedCourierId is not null',
  unassigned: 'assignedCourierId is null',
};

const COURIER_CONDITION = 'coalesce(?, assignedCourierId) is assignedCourierId';

function queryPickupViews(clauses: string, parameters: SqlValue[]): LiveQuery<PickupView[]> {
  const query = queryRecords('pickup', clauses, parameters);
  return {
    tables: [...query.tables, 'users'],
    async run(reader) {
      const pickups = await query.run(reader);
      const couriers = await selectRecords(reader, 'user', `where id in ${JSON_LIST}`, [
        JSON.stringify(pickups.map(({ assignedCourierId }) => assignedCourierId)),
      ]);
      return pickups.map((pickup) => ({
        ...pickup,
        courierName: couriers.find(({ id }) => id === pickup.assignedCourierId)?.name ?? null,
      }));
    },
  };
}

/** Pages through the open pickups, earliest time window first. */
export function queryActivePickups({
  courierId,
  assignment,
  lastPickup,
  limit,
}: PickupPage & { assignment?: Assignment }): LiveQuery<PickupView[]> {
  const assignmentCondition = assignment ? ASSIGNMENT_CONDITIONS[assignment] : 'true';
  const lastKey = lastPickup ? [lastPickup.date, lastPickup.window, lastPickup.id] : ['', '', ''];
  return queryPickupViews(
    `where closedAt is null and ${COURIER_CONDITION} and ${assignmentCondition}
     and (date, data ->> 'window', id) > (?, ?, ?)
      order by date, data ->> 'window', id limit ?`,
    [courierId, ...lastKey, limit],
  );
}

/** Pages through the pickups closed at or after `startTime`, latest first. */
export function queryPickupHistory(
  { courierId, lastPickup, limit }: PickupPage,
  startTime: string,
): LiveQuery<PickupView[]> {
  const lastKey = lastPickup ? [lastPickup.closedAt, lastPickup.id] : [];
  return queryPickupViews(
    `where closedAt >= ? and ${COURIER_CONDITION} ${lastPickup ? 'and (closedAt, id) < (?, ?)' : ''}
      order by closedAt desc, id desc limit ?`,
    [startTime, courierId, ...lastKey, limit],
  );
}

export interface PickupDetail {
  pickup: PickupView;
  receipts: WithSyncState<Receipt>[];
}

/** Yields null when the phone does not hold the pickup. */
export function queryPickupDetail(pickupId: string): LiveQuery<PickupDetail | null> {
  const query = queryPickupViews('where id = ?', [pickupId]);
  return {
    tables: [...query.tables, 'receipts'],
    async run(reader) {
      const [pickup] = await query.run(reader);
      if (!pickup) return null;
      const receipts = await queryRecords(
        'receipt',
        `where id in ${JSON_LIST} order by sortKey desc`,
        [JSON.stringify(pickup.receiptIds)],
      ).run(reader);
      return { pickup, receipts };
    },
  };
}
