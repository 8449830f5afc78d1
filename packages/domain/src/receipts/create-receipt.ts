import * as z from 'zod';
import { queryReceiptEntries, sumPaidAtDoor, sumPaidAtOrigin } from '../cash/receipt-entries';
import { applyChanges, defineCommand } from '../commands/command';
import { documentNumberField } from '../numbers/new-number';
import { queryByField, queryById } from '../records/record-query';
import { idField } from '../validation/fields';
import { buildNewReceipt, checkNewReceipt } from './new-receipt';
import { listQuotedTariffKey, queryQuotedTariff, verifyQuote } from './quote';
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
    const refused = checkNewReceipt(context, input);
    if (refused) return refused;
    const quote = verifyQuote(context, input);
    if (!quote.ok) return quote;

    const { actor, records } = context;
    const entries = records.list('ledgerEntry', 'receiptId', input.receiptId);
    const destinationBranchId =
      records.find('coverage', input.fields.destinationCity)?.branchId ?? null;
    const receipt = buildNewReceipt(context, input, {
      // A payment precedes its receipt when the receipt was refused and then corrected.
      paidAtOrigin: sumPaidAtOrigin(actor.branchId, entries),
      paidAtDoor: sumPaidAtDoor(destinationBranchId, entries),
      destinationBranchId,
      returnOfReceiptId: null,
      ...input.fields,
      ...quote.price,
    });
    return applyChanges({ receipt: [receipt] });
  },
});
