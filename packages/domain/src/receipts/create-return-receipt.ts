import * as z from 'zod';
import { applyChanges, defineCommand, type CommandContext } from '../commands/command';
import { documentNumberField } from '../numbers/new-number';
import { checkPermission } from '../permissions/permissions';
import { queryByField, queryByIds } from '../records/record-query';
import { refuse, type Refused } from '../refusals/refusal';
import { findClosingMark } from '../status/closing-mark';
import { refuseStepFrom } from '../status/transitions';
import type { Actor } from '../users/user';
import { amountField, idField, withFallback } from '../validation/fields';
import { getDeliveryContact } from './delivery-contact';
import { buildNewReceipt, checkNewReceipt } from './new-receipt';
import type { Price } from './quote';
import type { Receipt } from './receipt';
import type { ReceiptFields } from './receipt-fields';
import { findVisibleReceipt } from './receipt-lookup';

/** The shipping cost that the original sender pays on delivery of the return. */
export const returnChargeSchema = z.object({ charge: withFallback(amountField, 0) });

export function checkReturnable(actor: Actor, original: Receipt): Refused | undefined {
  const refused = checkPermission(actor, 'createReturn', original);
  if (refused) return refused;
  if (original.status !== 'returned') return refuseStepFrom(original.status);
  if (original.returnReceiptId !== null) return refuse('return_exists');
  // A return of a return would go back to the address at which delivery has already failed.
  const isReturnable = original.returnOfReceiptId === null && !findClosingMark(original);
  return isReturnable ? undefined : refuse('not_returnable');
}

/**
 * By the time that a return reaches the server, its label may be printed and its parcel moving. The
 * branch that recorded `returned` therefore keeps it after a concurrent void, delivery, mark, second
 * return or change of destination.
 */
function findOriginal(
  context: CommandContext,
  originalId: string,
): { ok: true; receipt: Receipt } | Refused {
  const { actor, records, receivedAt } = context;
  const original = records.find('receipt', originalId);
  const wasReturnedHere = original?.events.some(
    ({ status, branchId }) => status === 'returned' && branchId === actor.branchId,
  );
  if (receivedAt !== null && wasReturnedHere && original?.returnOfReceiptId === null) {
    const refused = checkPermission(actor, 'createReturn', { destinationBranchId: actor.branchId });
    return refused ?? { ok: true, receipt: original };
  }
  const found = findVisibleReceipt(context, originalId);
  return found.ok ? (checkReturnable(actor, found.receipt) ?? found) : found;
}

function getReturnFields(original: Receipt, originCity: string, charge: number): ReceiptFields {
  const { description, pieces, weightKg, lengthCm, widthCm, heightCm, declaredValue } = original;
  const contact = getDeliveryContact(original);
  return {
    senderName: original.recipientName,
    senderPhone: contact.phone,
    senderAddress: contact.address,
    recipientName: original.senderName,
    recipientPhone: original.senderPhone,
    recipientAddress: original.senderAddress,
    destinationCity: originCity,
    recipientPostal: '',
    description,
    pieces,
    weightKg,
    lengthCm,
    widthCm,
    heightCm,
    declaredValue,
    insured: false,
    service: 'regular',
    shippingPayment: charge > 0 ? 'recipient' : 'cash',
    codAmount: 0,
  };
}

function getReturnPrice({ chargeableKg }: Receipt, charge: number): Price {
  return {
    tariffId: null,
    etaDays: null,
    chargeableKg,
    computedShippingCost: charge,
    shippingCost: charge,
    insuranceCost: 0,
    totalCost: charge,
    costOverridden: false,
    overrideReason: null,
  };
}

/** Creates the receipt on which a `returned` parcel travels back to its sender. */
export const createReturnReceipt = defineCommand({
  version: 1,
  operation: 'create',
  schema: returnChargeSchema.extend({
    receiptId: idField,
    originalReceiptId: idField,
    number: documentNumberField,
    trackingKey: idField.optional(),
  }),
  listSubjects: ({ receiptId, originalReceiptId }) => [
    { type: 'receipt', id: receiptId },
    { type: 'receipt', id: originalReceiptId },
  ],
  listReads: ({ actor, records }, { number, originalReceiptId }) => [
    queryByField('receipt', 'number', number),
    ...queryByIds('branch', [
      actor.branchId,
      records.find('receipt', originalReceiptId)?.originBranchId,
    ]),
  ],
  run(context, input) {
    const { actor, records } = context;
    const found = findOriginal(context, input.originalReceiptId);
    if (!found.ok) return found;
    const original = found.receipt;
    const ownBranch = { destinationBranchId: actor.branchId };
    const refused =
      (input.charge > 0 ? checkPermission(actor, 'chargeReturn', ownBranch) : undefined) ??
      checkNewReceipt(context, input);
    if (refused) return refused;
    const originBranch = records.find('branch', original.originBranchId);
    if (!originBranch) return refuse('branch_not_found');

    const returnReceipt = buildNewReceipt(context, input, {
      ...getReturnFields(original, originBranch.city, input.charge),
      ...getReturnPrice(original, input.charge),
      paidAtOrigin: 0,
      paidAtDoor: 0,
      destinationBranchId: originBranch.id,
      returnOfReceiptId: original.id,
    });
    return applyChanges({
      receipt: [returnReceipt, { ...original, returnReceiptId: returnReceipt.id }],
    });
  },
});
