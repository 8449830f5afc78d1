import { findCorrection } from '@courier/client/outbox/corrections';
import { queryEditConflict } from '@courier/client/outbox/edit-conflicts';
import { createUnreservedReceipt, submitStep } from './parcel-actions';

/** Sends a receipt that the server refuses and a step that needs it, and returns the refused item. */
export async function queueRefusedReceipt(phone) {
  await submitStep(phone, 'receipt.receive', await createUnreservedReceipt(phone));
  await phone.goOnline();
  return (await phone.listOutboxItems()).find(({ operation }) => operation === 'create');
}

/** Corrects `item`, by default as the sync log offers, and syncs. */
export async function correctItem(phone, item, build = findCorrection(item).build) {
  await phone.account.resolveItem(item.id, { action: 'correct', build });
  await phone.sync();
}

/** Reads the conflict of the phone's first outbox item. */
export async function readEditConflict(phone) {
  const [item] = await phone.listOutboxItems();
  return phone.account.database.read(queryEditConflict(phone.account.actor, item.id));
}
