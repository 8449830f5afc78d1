import type { CommandRequest } from '@courier/domain/commands/registry';
import type { Pickup } from '@courier/domain/pickups/pickup';
import { listPickupActions } from '@courier/domain/pickups/pickup-actions';
import { getChangedFields } from '@courier/domain/pickups/pickup-fields';
import type { QuotedReceipt } from '@courier/domain/receipts/quote';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { listReceiptActions } from '@courier/domain/receipts/receipt-actions';
import type { Actor } from '@courier/domain/users/user';
import type { LiveQuery, SqlReader } from '../database/database';
import { queryRecord } from '../records/record-queries';
import type { OutboxItem } from './outbox-item';
import { queryFailedItem } from './sync-log';

export type EditConflict = {
  item: OutboxItem;
  /** The edit that writes `local` over `current`. Null once the record can no longer be edited. */
  overwriteRequest: CommandRequest | null;
} & (
  | { type: 'receipt'; current: Receipt; local: QuotedReceipt }
  | { type: 'pickup'; current: Pickup; local: Pickup }
);

async function readConflict(
  reader: SqlReader,
  actor: Actor,
  item: OutboxItem,
): Promise<EditConflict | null> {
  const { name, input } = item.payload;
  if (name === 'receipt.edit') {
    const current = await queryRecord('receipt', input.receiptId).run(reader);
    if (!current) return null;
    const isEditable = listReceiptActions(actor, current, { isInManifest: false }).includes('edit');
    const base = { baseVersion: current.version, baseEditId: current.lastEditId };
    const overwriteRequest = isEditable ? { name, input: { ...input, ...base } } : null;
    return { item, type: 'receipt', current, local: input, overwriteRequest };
  }
  if (name === 'pickup.edit') {
    const current = await queryRecord('pickup', input.pickupId).run(reader);
    if (!current) return null;
    const local = { ...current, ...getChangedFields(input.baseFields, input.fields) };
    const overwriteRequest = listPickupActions(actor, current).includes('edit')
      ? { name, input: { ...input, baseFields: current, fields: local } }
      : null;
    return { item, type: 'pickup', current, local, overwriteRequest };
  }
  return null;
}

/** Yields both copies of the record whose edit `itemId` was refused, or null once it is resolved. */
export function queryEditConflict(actor: Actor, itemId: string): LiveQuery<EditConflict | null> {
  return {
    tables: ['outbox', 'receipts', 'pickups'],
    async run(reader) {
      const item = await queryFailedItem(itemId).run(reader);
      return item && readConflict(reader, actor, item);
    },
  };
}
