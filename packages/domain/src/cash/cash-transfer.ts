import { deriveId } from '../records/derived-id';
import type { EntryFields } from './post-entries';

interface CashTransfer {
  /** The id of the receiving entry. */
  id: string;
  fromUserId: string;
  toUserId: string;
  amount: number;
}

export function createTransferEntries({
  id,
  fromUserId,
  toUserId,
  amount,
}: CashTransfer): EntryFields[] {
  return [
    {
      id: deriveId(id, 'out'),
      userId: fromUserId,
      kind: 'handover_out',
      method: 'cash',
      amount: -amount,
    },
    { id, userId: toUserId, kind: 'handover_in', method: 'cash', amount },
  ];
}
