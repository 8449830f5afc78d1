import type { Branch } from '@courier/domain/branches/branch';
import type { Manifest } from '@courier/domain/manifests/manifest';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { User } from '@courier/domain/users/user';
import type { LiveQuery } from '../database/database';
import { selectRecords, type WithSyncState } from '../records/read-records';
import { queryRecord } from '../records/record-queries';

export interface ReceiptDetail {
  receipt: WithSyncState<Receipt>;
  /** The manifest that holds the receipt now. */
  manifest: Manifest | null;
  branches: Branch[];
  /** The users of the phone's own branch. */
  users: User[];
}

/** Yields null when the phone does not hold the receipt. */
export function queryReceiptDetail(receiptId: string): LiveQuery<ReceiptDetail | null> {
  const receiptQuery = queryRecord('receipt', receiptId);
  return {
    tables: [...receiptQuery.tables, 'manifestItems', 'manifests', 'branches', 'users'],
    async run(reader): Promise<ReceiptDetail | null> {
      const [receipt, [manifest = null], branches, users] = await Promise.all([
        receiptQuery.run(reader),
        selectRecords(
          reader,
          'manifest',
          'where id in (select manifestId from manifestItems where receiptId = ? and exit is null)',
          [receiptId],
        ),
        selectRecords(reader, 'branch'),
        selectRecords(reader, 'user'),
      ]);
      return receipt && { receipt, manifest, branches, users };
    },
  };
}
