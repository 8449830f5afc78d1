import * as z from 'zod';
import { applyChanges, defineCommand, type CommandContext } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { queryById } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { idField } from '../validation/fields';
import { listQuotedTariffKey, queryQuotedTariff, verifyQuote, type QuotedReceipt } from './quote';
import type { Receipt } from './receipt';
import { quoteSchema, receiptFieldsSchema } from './receipt-fields';
import { findVisibleReceipt, listReceiptSubject } from './receipt-lookup';

/** Defaults the quote to the receipt's own tariff version while its route is unchanged. */
function keepTariffVersion({ fields, quote }: QuotedReceipt, receipt?: Receipt): QuotedReceipt {
  const isRouteUnchanged =
    receipt?.destinationCity === fields.destinationCity && receipt.service === fields.service;
  const ownTariffId = isRouteUnchanged ? receipt.tariffId : null;
  return { fields, quote: { ...quote, tariffId: quote.tariffId ?? ownTariffId ?? undefined } };
}

function getRouteChanges(
  { records }: CommandContext,
  receipt: Receipt,
  destinationCity: string,
): Partial<Receipt> {
  if (destinationCity === receipt.destinationCity) return {};
  const formerIds = new Set([...receipt.formerDestinationBranchIds, receipt.destinationBranchId]);
  return {
    destinationBranchId: records.find('coverage', destinationCity)?.branchId ?? null,
    formerDestinationBranchIds: [...formerIds].filter((id) => id !== null),
  };
}

export const editReceipt = defineCommand({
  version: 1,
  operation: 'update',
  waitsForPreviousVerdict: true,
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
  listPrerequisites: listQuotedTariffKey,
  listReads: ({ records }, input) => [
    queryById('coverage', input.fields.destinationCity),
    queryQuotedTariff(keepTariffVersion(input, records.find('receipt', input.receiptId))),
  ],
  run(context, input) {
    const found = findVisibleReceipt(context, input.receiptId);
    if (!found.ok) return found;
    const { receipt } = found;
    const refused = checkPermission(context.actor, 'changeReceipt', receipt);
    if (refused) return refused;
    if (receipt.returnOfReceiptId !== null) return refuse('return_not_editable');
    const { fields, baseVersion, baseEditId = receipt.lastEditId } = input;
    const isBaseCurrent = baseVersion === receipt.version && baseEditId === receipt.lastEditId;
    if (!isBaseCurrent || receipt.status !== 'created') return refuse('edit_conflict');
    const quote = verifyQuote(context, keepTariffVersion(input, receipt), receipt);
    if (!quote.ok) return quote;

    const edited: Receipt = {
      ...receipt,
      ...fields,
      ...quote.price,
      ...getRouteChanges(context, receipt, fields.destinationCity),
      version: receipt.version + 1,
      lastEditId: context.commandId,
      updatedAt: context.at,
    };
    return applyChanges({ receipt: [edited] });
  },
});
