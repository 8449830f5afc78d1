import { groupIntoStops, sortByStopOrder, type Stop } from '@courier/domain/delivery/stops';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Actor, User } from '@courier/domain/users/user';
import type { Database, LiveQuery } from '../database/database';
import { defineSetting } from '../database/settings';
import type { WithSyncState } from '../records/read-records';
import { queryRecords } from '../records/record-queries';
import { IS_IN_DELIVERY } from './delivery-schema';

export type HeldStop = Stop<WithSyncState<Receipt>>;

/** Receipt ids in the order that the user chose. It stays on the phone. */
const STOP_ORDER = defineSetting<string[]>('stopOrder');

export function queryHeldReceipts(
  actor: Actor,
  status: 'out_for_delivery' | 'failed_attempt',
): LiveQuery<WithSyncState<Receipt>[]> {
  return queryRecords(
    'receipt',
    `where ${IS_IN_DELIVERY} and destinationBranchId = ? and status = ? and holderId = ?`,
    [actor.branchId, status, actor.id],
  );
}

export function queryStops(actor: Actor): LiveQuery<HeldStop[]> {
  const heldReceipts = queryHeldReceipts(actor, 'out_for_delivery');
  return {
    tables: [...heldReceipts.tables, ...STOP_ORDER.tables],
    async run(reader) {
      const orderedIds = (await STOP_ORDER.run(reader)) ?? [];
      return groupIntoStops(sortByStopOrder(await heldReceipts.run(reader), orderedIds));
    },
  };
}

/** Moves a stop to `targetIndex` among the stops of `actor`. */
export function moveStop(
  { database, actor }: { database: Database; actor: Actor },
  stopId: string,
  targetIndex: number,
): Promise<void> {
  return database.write(async (transaction) => {
    const stops = await queryStops(actor).run(transaction);
    const reorderedStops = stops.filter(({ id }) => id !== stopId);
    reorderedStops.splice(targetIndex, 0, ...stops.filter(({ id }) => id === stopId));
    await STOP_ORDER.write(
      transaction,
      reorderedStops.flatMap(({ receipts }) => receipts.map(({ id }) => id)),
    );
  });
}

/** Selects whom an agent may name as a holder: the branch's active couriers, then themselves. */
export function queryHolderChoices(actor: Actor): LiveQuery<User[]> {
  return queryRecords(
    'user',
    `where branchId = ? and data ->> 'active' and (data ->> 'role' = 'courier' or id = ?)
      order by data ->> 'role' <> 'courier', (data ->> 'name') collate nocase`,
    [actor.branchId, actor.id],
  );
}
