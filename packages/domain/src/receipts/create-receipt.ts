import * as z from 'zod';
import { queryReceiptEntries, sumPaidAtOrigin } from '../cash/receipt-entries';
import { applyChanges, defineCommand } from '../commands/command';
import { checkNewNumber, documentNumberField } from '../numbers/new-number';
import { queryByField, queryById } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { createEvent } from '../status/step';
import { idField } from '../validation/fields';
import { listQuotedTariffKey, queryQuotedTariff, verifyQuote } from './quote';
import type { Receipt } from './receipt';
import { quoteSchema, receiptFieldsSchema } from './receipt-fields';
import { listReceiptSubject } from './receipt-lookup';

export const createReceipt = defineCommand({
  version: 1,
  operation: 'create',
  schema: z.object({
    receiptId: idField,
    number: documentNumberField,
    fields: receiptFieldsSchema,
    quote: quoteSchema,
    trackingKey: idField.optional(),
  }),
  listSubjects: listReceiptSubject,
  listPrerequisites: listQuotedTariffKey,
  listReads: ({ actor }, input) => [
    queryById('branch', actor.branchId),
    queryById('coverage', input.fields.destinationCity),
    queryByField('receipt', 'number', input.number),
    queryQuotedTariff(input),
    queryReceiptEntries(input.receiptId),
  ],
  run(context, input) {
    const { actor, records, at } = context;
    const { receiptId, number, fields } = input;
    if (records.find('receipt', receiptId)) return refuse('id_in_use');
    const refused = checkNewNumber(context, 'receipt', number);
    if (refused) return refused;
    if (records.list('receipt', 'number', number).length > 0) return refuse('number_taken');
    const quote = verifyQuote(context, input);
    if (!quote.ok) return quote;

    const receipt: Receipt = {
      id: receiptId,
      revision: 0,
      number,
      version: 1,
      lastEditId: null,
      originBranchId: actor.branchId,
      destinationBranchId: records.find('coverage', fields.destinationCity)?.branchId ?? null,
      ...fields,
      ...quote.price,
      // A payment precedes its receipt when the receipt was refused and then corrected.
      paidAtOrigin: sumPaidAtOrigin(
        actor.branchId,
        records.list('ledgerEntry', 'receiptId', receiptId),
      ),
      paidAtDoor: 0,
      isDisputed: false,
      payoutId: null,
      status: 'created',
      attempts: 0,
      holderId: null,
      closedAt: null,
      broughtBackEventId: null,
      printedPieces: [],
      receiptPrinted: false,
      trackingKey: input.trackingKey ?? null,
      returnReceiptId: null,
      returnOfReceiptId: null,
      pickupId: null,
      createdBy: actor.id,
      createdAt: at,
      updatedAt: at,
      events: [createEvent(context, { id: receiptId, receiptId, status: 'created', at })],
      remarks: [],
    };
    return applyChanges({ receipt: [receipt] });
  },
});
