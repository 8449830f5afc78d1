import type { Branch } from '@courier/domain/branches/branch';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { StatusEvent } from '@courier/domain/status/status-event';
import { listEffectiveEvents, listOvertakenEventIds } from '@courier/domain/status/status-rule';
import { addDays, getDayRange } from '@courier/domain/time/branch-time';
import type { LiveQuery, SqlReader } from '../database/database';
import { JSON_LIST, selectCount } from '../database/statements';
import { selectRecords } from '../records/read-records';
import { getFirstSortKey } from '../records/receipt-index';

const PAGE_SIZE = 500;

export interface ReportDay {
  date: string;
  /** The receipts written at the branch and not cancelled. */
  parcelCount: number;
  /** The shipping money taken by any method, net of refunds. COD is the senders' and is left out. */
  takings: number;
}

export interface CourierResult {
  userId: string;
  deliveredCount: number;
  attemptCount: number;
}

export interface BranchReport {
  days: ReportDay[];
  couriers: CourierResult[];
}

async function selectDay(reader: SqlReader, branch: Branch, date: string): Promise<ReportDay> {
  const { start, end } = getDayRange(date, branch.timeZone);
  return {
    date,
    parcelCount: await selectCount(
      reader,
      `select count(*) as count from receipts
        where sortKey >= ? and sortKey < ? and originBranchId = ? and status <> 'cancelled'`,
      [getFirstSortKey(start), getFirstSortKey(end), branch.id],
    ),
    takings: await selectCount(
      reader,
      `select sum(amount) as count from ledgerEntries
        where at >= ? and at < ? and method <> 'waived' and data ->> 'purpose' <> 'cod'`,
      [start, end],
    ),
  };
}

/** Leaves out voided and overtaken outcomes, so that two reports of one attempt count once. */
function listAttempts(receipt: Receipt): StatusEvent[] {
  const overtakenIds = listOvertakenEventIds(receipt);
  return listEffectiveEvents(receipt).filter(
    ({ id, status }) =>
      (status === 'delivered' || status === 'failed_attempt') && !overtakenIds.includes(id),
  );
}

async function selectCourierResults(
  reader: SqlReader,
  branchId: string,
  start: string,
): Promise<CourierResult[]> {
  const rows = await reader.select<{ sortKey: number }>(
    'select sortKey from receipts where destinationBranchId = ? and (closedAt is null or closedAt >= ?)',
    [branchId, start],
  );
  const resultsByUser = new Map<string, CourierResult>();
  for (let offset = 0; offset < rows.length; offset += PAGE_SIZE) {
    const sortKeys = rows.slice(offset, offset + PAGE_SIZE).map(({ sortKey }) => sortKey);
    const receipts = await selectRecords(reader, 'receipt', `where sortKey in ${JSON_LIST}`, [
      JSON.stringify(sortKeys),
    ]);
    for (const event of receipts.flatMap(listAttempts).filter(({ at }) => at >= start)) {
      const userId = event.holderId ?? event.byUserId;
      const result = resultsByUser.get(userId) ?? { userId, deliveredCount: 0, attemptCount: 0 };
      result.attemptCount += 1;
      if (event.status === 'delivered') result.deliveredCount += 1;
      resultsByUser.set(userId, result);
    }
  }
  return [...resultsByUser.values()].sort((left, right) => right.attemptCount - left.attemptCount);
}

/** Reports the `dayCount` days up to `today`. It reads many rows, so it does not refresh on a change. */
export function queryBranchReport(
  branch: Branch,
  today: string,
  dayCount: number,
): LiveQuery<BranchReport> {
  const firstDate = addDays(today, 1 - dayCount);
  return {
    tables: [],
    async run(reader) {
      const days: ReportDay[] = [];
      for (let index = 0; index < dayCount; index++)
        days.push(await selectDay(reader, branch, addDays(firstDate, index)));
      return {
        days,
        couriers: await selectCourierResults(
          reader,
          branch.id,
          getDayRange(firstDate, branch.timeZone).start,
        ),
      };
    },
  };
}
