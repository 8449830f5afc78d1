import type { CommandContext } from '../commands/command';
import { checkNewNumber } from '../numbers/new-number';
import { refuse, type Refused } from '../refusals/refusal';
import { createEvent } from '../status/step';
import type { Price } from './quote';
import type { Receipt } from './receipt';
import type { ReceiptFields } from './receipt-fields';

interface ReceiptIdentity {
  receiptId: string;
  number: string;
  trackingKey?: string;
}

type ReceiptContents = ReceiptFields &
  Price &
  Pick<Receipt, 'destinationBranchId' | 'paidAtOrigin' | 'paidAtDoor' | 'returnOfReceiptId'>;

/** The actor's branch and the receipts with `number` must be loaded. */
export function checkNewReceipt(
  context: CommandContext,
  { receiptId, number }: ReceiptIdentity,
): Refused | undefined {
  const { records } = context;
  if (records.find('receipt', receiptId)) return refuse('id_in_use');
  const refused = checkNewNumber(context, 'receipt', number);
  if (refused) return refused;
  return records.list('receipt', 'number', number).length > 0 ? refuse('number_taken') : undefined;
}

export function buildNewReceipt(
  context: CommandContext,
  { receiptId, number, trackingKey }: ReceiptIdentity,
  contents: ReceiptContents,
): Receipt {
  const { actor, at } = context;
  return {
    id: receiptId,
    revision: 0,
    number,
    version: 1,
    lastEditId: null,
    originBranchId: actor.branchId,
    ...contents,
    formerDestinationBranchIds: [],
    isDisputed: false,
    payoutId: null,
    status: 'created',
    attempts: 0,
    holderId: null,
    closedAt: null,
    broughtBackEventId: null,
    printedPieces: [],
    receiptPrinted: false,
    trackingKey: trackingKey ?? null,
    returnReceiptId: null,
    pickupId: null,
    createdBy: actor.id,
    createdAt: at,
    updatedAt: at,
    events: [createEvent(context, { id: receiptId, receiptId, status: 'created', at })],
    remarks: [],
  };
}
