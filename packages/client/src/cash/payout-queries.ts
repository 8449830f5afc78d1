import { MAX_RECEIPTS_PER_PAYOUT } from '@courier/domain/cash/pay-out';
import type { Payout } from '@courier/domain/cash/payout';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { LiveQuery } from '../database/database';
import { extractReceiptField } from '../records/receipt-columns';
import { queryRecords } from '../records/record-queries';

export interface OwedSender {
  senderPhone: string;
  senderName: string;
  receiptCount: number;
  amount: number;
}

/** The senders to whom the branch owes COD, the longest waiting first. A phone number identifies a sender. */
export function queryOwedSenders(branchId: string): LiveQuery<OwedSender[]> {
  return {
    tables: ['receipts'],
    run: (reader) =>
      reader.select<OwedSender>(
        `select ${extractReceiptField('senderPhone')} as senderPhone, ${extractReceiptField('senderName')} as senderName,
          count(*) as receiptCount, sum(${extractReceiptField('codAmount')}) as amount
        from receipts where awaitsPayout and originBranchId = ? group by 1 order by min(sortKey)`,
        [branchId],
      ),
  };
}

export function queryOwedReceipts(branchId: string, senderPhone: string): LiveQuery<Receipt[]> {
  return queryRecords(
    'receipt',
    `where awaitsPayout and originBranchId = ? and ${extractReceiptField('senderPhone')} = ? order by sortKey limit ?`,
    [branchId, senderPhone, MAX_RECEIPTS_PER_PAYOUT],
  );
}

export function queryPayoutPage(last: Payout | undefined, limit: number): LiveQuery<Payout[]> {
  const order = 'order by closedAt desc, id desc limit ?';
  return last
    ? queryRecords('payout', `where (closedAt, id) < (?, ?) ${order}`, [
        last.paidAt,
        last.id,
        limit,
      ])
    : queryRecords('payout', order, [limit]);
}
