import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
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
 * By the time that a return reaches the server, its label may be printed and its parcel moving. It is
 * therefore kept after a concurrent void, delivery, mark or second return.
 */
function checkReceivedReturn(actor: Actor, original: Receipt): Refused | undefined {
  const wasReturnable =
    original.returnOfReceiptId === null &&
    original.events.some(({ status }) => status === 'returned');
  return wasReturnable
    ? checkPermission(actor, 'createReturn', original)
    : checkReturnable(actor, original);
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
    const found = findVisibleReceipt(context, input.originalReceiptId);
    if (!found.ok) return found;
    const original = found.receipt;
    const checkOriginal = context.receivedAt === null ? checkReturnable : checkReceivedReturn;
    const refused =
      checkOriginal(actor, original) ??
      (input.charge > 0 ? checkPermission(actor, 'chargeReturn', original) : undefined) ??
      checkNewReceipt(context, input);
    if (refused) return refused;
    const originBranch = records.find('branch', original.originBranchId);
    if (!originBranch) return refuse('branch_not_found');

    const returnReceipt = buildNewReceipt(context, input, {
      ...getReturnFields(original, originBranch.city, input.charge),
      ...getReturnPrice(original, input.charge),
      paidAtOrigin: 0,
      destinationBranchId: originBranch.id,
      returnOfReceiptId: original.id,
    });
    return applyChanges({
      receipt: [returnReceipt, { ...original, returnReceiptId: returnReceipt.id }],
    });
  },
});
