import type { CashBalance } from '@courier/domain/cash/cash-balance';
import { deriveCountEntryId, type Handover } from '@courier/domain/cash/handover';
import type { LedgerEntry } from '@courier/domain/cash/ledger-entry';
import { deriveRejectionId } from '@courier/domain/cash/settle-handover';
import type { LiveQuery } from '../database/database';
import { JSON_LIST } from '../database/statements';
import { selectRecords, type WithSyncState } from '../records/read-records';
import { queryRecords } from '../records/record-queries';

export interface CashHolder extends Pick<CashBalance, 'userId' | 'cashInHand' | 'shortage'> {
  /** Null for a user who has left the branch. */
  name: string | null;
  isActive: boolean;
}

/** Every user of the branch, and every former one who has held its cash, with the most cash first. */
export const CASH_HOLDERS: LiveQuery<CashHolder[]> = {
  tables: ['users', 'cashBalances'],
  async run(reader) {
    const [users, balances] = await Promise.all([
      selectRecords(reader, 'user', "order by data ->> 'name'"),
      selectRecords(reader, 'cashBalance'),
    ]);
    const userIds = new Set([
      ...users.map(({ id }) => id),
      ...balances.map(({ userId }) => userId),
    ]);
    return [...userIds]
      .map((userId) => {
        const user = users.find(({ id }) => id === userId);
        const { cashInHand = 0, shortage = 0 } =
          balances.find((balance) => balance.userId === userId) ?? {};
        return {
          userId,
          name: user?.name ?? null,
          isActive: user?.active ?? false,
          cashInHand,
          shortage,
        };
      })
      .sort((left, right) => right.cashInHand - left.cashInHand);
  },
};

/** The handovers that are still to be counted or are disputed. */
export const OPEN_HANDOVERS = queryRecords(
  'handover',
  'where closedAt is null order by declaredAt',
);

export function queryHandoverPage(
  last: Handover | undefined,
  limit: number,
): LiveQuery<WithSyncState<Handover>[]> {
  const order = 'order by declaredAt desc, id desc limit ?';
  return last
    ? queryRecords('handover', `where (declaredAt, id) < (?, ?) ${order}`, [
        last.declaredAt,
        last.id,
        limit,
      ])
    : queryRecords('handover', order, [limit]);
}

/** The entries of the people who say that they received a handover, without the rejected ones. */
export function queryHandoverCounts(handoverId: string): LiveQuery<LedgerEntry[]> {
  return {
    tables: ['ledgerEntries', 'cashBalances'],
    async run(reader) {
      const selectEntries = (ids: string[]): Promise<LedgerEntry[]> =>
        selectRecords(reader, 'ledgerEntry', `where id in ${JSON_LIST} order by at`, [
          JSON.stringify(ids),
        ]);
      const balances = await selectRecords(reader, 'cashBalance');
      const counts = await selectEntries(
        balances.map(({ userId }) => deriveCountEntryId(handoverId, userId)),
      );
      const rejections = await selectEntries(counts.map(({ id }) => deriveRejectionId(id)));
      return counts.filter((count) => !rejections.some(({ userId }) => userId === count.userId));
    },
  };
}
