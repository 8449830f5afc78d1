import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { queryById } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { idField } from '../validation/fields';
import { queryQuotedTariff, verifyQuote } from './quote';
import type { Receipt } from './receipt';
import { quoteSchema, receiptFieldsSchema } from './receipt-fields';
import { findVisibleReceipt, listReceiptSubject } from './receipt-lookup';

export const editReceipt = defineCommand({
  version: 1,
  operation: 'update',
  schema: z.object({
    receiptId: idField,
    baseVersion: z.int(),
    /**
     * The `lastEditId` that the edit started from. It detects a base version that counted a local
     * edit which the server then refused in favor of another user's.
     */
    baseEditId: idField.nullable().optional(),
    fields: receiptFieldsSchema,
    quote: quoteSchema,
  }),
  listSubjects: listReceiptSubject,
  listReads: (_context, input) => [
    queryById('coverage', input.fields.destinationCity),
    queryQuotedTariff(input),
  ],
  run(context, input) {
    const found = findVisibleReceipt(context, input.receiptId);
    if (!found.ok) return found;
    const { receipt } = found;
    const refused = checkPermission(context.actor, 'changeReceipt', receipt);
    if (refused) return refused;
    const { fields, baseVersion, baseEditId = receipt.lastEditId } = input;
    const isBaseCurrent = baseVersion === receipt.version && baseEditId === receipt.lastEditId;
    if (!isBaseCurrent || receipt.status !== 'created') return refuse('edit_conflict');
    const quote = verifyQuote(context, input, receipt);
    if (!quote.ok) return quote;

    const edited: Receipt = {
      ...receipt,
      ...fields,
      ...quote.price,
      destinationBranchId:
        fields.destinationCity === receipt.destinationCity
          ? receipt.destinationBranchId
          : (context.records.find('coverage', fields.destinationCity)?.branchId ?? null),
      version: receipt.version + 1,
      lastEditId: context.commandId,
      updatedAt: context.at,
    };
    return applyChanges({ receipt: [edited] });
  },
});
