import { queryCashDay } from '@courier/client/cash/cash-day';
import { queryDifferingReceipts } from '@courier/client/cash/unsettled-money';
import { listOriginPayments } from '@courier/domain/cash/origin-payments';
import { getLocalDate, toTimestamp } from '@courier/domain/time/branch-time';
import { voidOutcome } from './delivery-actions';
import { createArrivedReceipt, DELIVERY_PROOF, submitStep } from './parcel-actions';

export async function getBalance(phone, user = phone.account.actor) {
  return (
    (await phone.findRecord('cashBalance', `${user.branchId}:${user.id}`)) ?? {
      cashInHand: 0,
      shortage: 0,
    }
  );
}

export function payShipping(phone, receipt) {
  return phone.submit(({ createId }) => listOriginPayments(undefined, receipt, createId));
}

export function recordCollection(phone, { id, number }, input = {}) {
  const defaults = {
    receiptId: id,
    receiptNumber: number,
    collectorId: phone.account.actor.id,
    amount: 185_000,
    method: 'cash',
  };
  return phone.submit(({ createId }) => ({
    name: 'cash.recordCollection',
    input: { entryId: createId(), ...defaults, ...input },
  }));
}

/** Delivers a paid receipt with Rp 185,000 of COD, without recording the collection. */
export async function createDeliveredCodReceipt(
  originAgent,
  destinationAgent,
  courier,
  fields = {},
) {
  const receipt = await createArrivedReceipt(originAgent, destinationAgent, {
    codAmount: 185_000,
    ...fields,
  });
  await payShipping(originAgent, receipt);
  await submitStep(courier, 'delivery.start', receipt);
  await submitStep(courier, 'delivery.deliver', receipt, DELIVERY_PROOF);
  await destinationAgent.sync();
  return receipt;
}

export async function declareHandover(phone, declaredAmount) {
  const changes = await phone.submit(({ createId }) => ({
    name: 'cash.declareHandover',
    input: { handoverId: createId(), declaredAmount },
  }));
  return changes.handover[0];
}

export async function countHandover(phone, { id, fromUserId }, countedAmount) {
  await phone.sync();
  return phone.submit(() => ({
    name: 'cash.countHandover',
    input: { handoverId: id, fromUserId, countedAmount },
  }));
}

export function readCashDay({ account }, userId = null) {
  const date = getLocalDate(toTimestamp(account.serverClock.getTime()), account.branch.timeZone);
  return account.database.read(queryCashDay(account.branch, userId, date));
}

export function submitEntry(phone, name, input) {
  return phone.submit(({ createId }) => ({ name, input: { entryId: createId(), ...input } }));
}

/** Pays out the COD of `receipts` by transfer, and returns the payout's id. */
export async function payOut(phone, receipts) {
  const { api, ports } = phone.account;
  const receiptIds = receipts.map(({ id }) => id);
  const body = { payoutId: ports.createId(), receiptIds, method: 'transfer' };
  const result = await api.request({ method: 'POST', path: '/payouts', body });
  if (!result.ok) throw new Error(`The payout failed: ${JSON.stringify(result.failure)}`);
  return body.payoutId;
}

export async function voidDelivery(phone, receipt) {
  await phone.sync();
  const { events } = await phone.findRecord('receipt', receipt.id);
  await voidOutcome(phone, events.at(-1));
}

export async function isListedAsDiffering(phone, { id }) {
  await phone.sync();
  const receipts = await phone.account.database.read(
    queryDifferingReceipts(phone.account.branch.id, 100),
  );
  return receipts.some((receipt) => receipt.id === id);
}
