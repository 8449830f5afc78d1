import {
  countArrivedPieces,
  listAttentionReasons,
  type AttentionReason,
  type AttentionScope,
} from '@courier/domain/attention/attention-reasons';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { parseRecord } from '@courier/domain/records/record-codec';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { LiveQuery, SqlReader } from '../database/database';
import { JSON_LIST } from '../database/statements';
import { selectRecords } from '../records/read-records';
import type { AccountContext } from '../session/account-context';
import { INCOMPLETE_ARRIVAL_CONDITION } from './attention-schema';

type BranchClock = Pick<AccountContext, 'branch' | 'serverClock'>;

export interface AttentionEntry {
  sortKey: number;
  receipt: Receipt;
  /** The one with the highest priority, when there are several. */
  reason: AttentionReason;
  arrivedPieceCount: number;
}

const TABLES = ['receipts', 'manifestItems'];

const CANDIDATE_KEYS = `
  select sortKey from receipts where attentionAt <= ?
  union all
  select sortKey from manifestItems cross join receipts on receipts.id = receiptId
    where ${INCOMPLETE_ARRIVAL_CONDITION} and receipts.closedAt is null`;

function getScope({ branch, serverClock }: BranchClock): AttentionScope {
  return {
    branchId: branch.id,
    timeZone: branch.timeZone,
    now: toTimestamp(serverClock.getTime()),
  };
}

/** Reads the receipts whose `column` is in `values`, and keeps those that need attention. */
async function readEntries(
  reader: SqlReader,
  scope: AttentionScope,
  column: 'id' | 'sortKey',
  values: (string | number)[],
): Promise<AttentionEntry[]> {
  const rows = await reader.select<{ sortKey: number; id: string; data: string }>(
    `select sortKey, id, data from receipts where ${column} in ${JSON_LIST} order by sortKey`,
    [JSON.stringify(values)],
  );
  const allItems = await selectRecords(reader, 'manifestItem', `where receiptId in ${JSON_LIST}`, [
    JSON.stringify(rows.map(({ id }) => id)),
  ]);
  return rows.flatMap(({ sortKey, id, data }) => {
    const receipt = parseRecord('receipt', data);
    const items = allItems.filter(({ receiptId }) => receiptId === id);
    const [reason] = listAttentionReasons(receipt, items, scope);
    if (!reason) return [];
    return [{ sortKey, receipt, reason, arrivedPieceCount: countArrivedPieces(receipt, items) }];
  });
}

/** Pages through the parcels that need attention, oldest first. */
export function queryAttentionEntries(
  account: BranchClock,
  lastEntry: AttentionEntry | undefined,
  limit: number,
): LiveQuery<AttentionEntry[]> {
  return {
    tables: TABLES,
    async run(reader) {
      const scope = getScope(account);
      const candidates = await reader.select<{ sortKey: number }>(
        `with candidates as materialized (${CANDIDATE_KEYS})
          select distinct sortKey from candidates where sortKey > ? order by sortKey`,
        [scope.now, lastEntry?.sortKey ?? -1],
      );
      const entries: AttentionEntry[] = [];
      for (let start = 0; start < candidates.length && entries.length < limit; start += limit) {
        const sortKeys = candidates.slice(start, start + limit).map(({ sortKey }) => sortKey);
        entries.push(...(await readEntries(reader, scope, 'sortKey', sortKeys)));
      }
      return entries.slice(0, limit);
    },
  };
}

/** Counts the parcels that need attention, up to `maxCount`. */
export function queryAttentionCount(account: BranchClock, maxCount: number): LiveQuery<number> {
  const query = queryAttentionEntries(account, undefined, maxCount);
  return { tables: TABLES, run: async (reader) => (await query.run(reader)).length };
}

/** Yields null when the receipt needs no attention. */
export function queryAttentionEntry(
  account: BranchClock,
  receiptId: string,
): LiveQuery<AttentionEntry | null> {
  return {
    tables: TABLES,
    async run(reader) {
      const [entry] = await readEntries(reader, getScope(account), 'id', [receiptId]);
      return entry ?? null;
    },
  };
}
