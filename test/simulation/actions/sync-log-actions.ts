import { findCorrection } from '@courier/client/outbox/corrections';
import { queryEditConflict } from '@courier/client/outbox/edit-conflicts';
import { isDiscardable } from '@courier/client/outbox/resolve-items';
import { querySyncLog } from '@courier/client/outbox/sync-log';
import { drawQuote, settleWithSender } from './receipt-form';

const SYNC_LOG_PAGE_SIZE = 1000;

export async function listFailedItems(session) {
  if (session.account.syncStatus.getState().failedCount === 0) return [];
  const entries = await session.readQuery(querySyncLog(undefined, SYNC_LOG_PAGE_SIZE));
  return entries.map(({ item }) => item).filter(({ state }) => state !== 'pending');
}

export async function resolveItem({ account, world }, item, resolution) {
  const result = await account.resolveItem(item.id, resolution);
  if (result.ok) world.history.recordResolution(item, resolution.action);
  return result;
}

/** Replaces a refused creation or edit, whose money the user has already taken. */
async function correctReceipt(session, item, request) {
  const { receiptId, fields } = item.payload.input;
  const [receipt] = await session.listRecords('receipt', ({ id }) => id === receiptId);
  const entries = await session.listRecords(
    'ledgerEntry',
    (entry) => entry.receiptId === receiptId,
  );
  const paidAtOrigin =
    receipt?.paidAtOrigin ?? entries.reduce((sum, { amount }) => sum + amount, 0);
  const result = await resolveItem(session, item, { action: 'correct', build: () => request });
  if (result.ok) settleWithSender(session, { ...fields, paidAtOrigin }, request.input);
}

async function applyOwnEdit(session, item) {
  const conflict = await session.readQuery(queryEditConflict(session.actor, item.id));
  const request = conflict?.overwriteRequest;
  if (!request) return;
  if (conflict.type === 'receipt') await correctReceipt(session, item, request);
  else await resolveItem(session, item, { action: 'correct', build: () => request });
}

async function correctItem(session, item) {
  const { kind, build, buildRequest, refusedInput } = findCorrection(item);
  switch (kind) {
    case 'review_conflict':
      return applyOwnEdit(session, item);
    case 'choose_courier': {
      const courier = await session.drawCourier();
      return resolveItem(session, item, {
        action: 'correct',
        build: () => buildRequest(courier.id),
      });
    }
    case 'edit_receipt': {
      const { fields } = refusedInput;
      const quote = await drawQuote(session, fields);
      return quote && correctReceipt(session, item, buildRequest({ fields, quote }));
    }
    default:
      return resolveItem(session, item, { action: 'correct', build });
  }
}

export const SYNC_LOG_ACTIONS = [
  {
    weight: 2,
    listTargets: listFailedItems,
    perform: (session, item) => resolveItem(session, item, { action: 'retry' }),
  },
  {
    weight: 3,
    listTargets: async (session) => (await listFailedItems(session)).filter(isDiscardable),
    perform: (session, item) => resolveItem(session, item, { action: 'discard' }),
  },
  {
    weight: 15,
    listTargets: async (session) => (await listFailedItems(session)).filter(findCorrection),
    perform: correctItem,
  },
  { weight: 0.3, perform: ({ account }) => void account.syncNow() },
];
