import { listOriginPayments } from '@courier/domain/cash/origin-payments';
import type { CommandRequest } from '@courier/domain/commands/registry';
import type { ShippingPayment } from '@courier/domain/receipts/receipt';
import { selectCount } from '../database/statements';
import type { OutboxPayload } from '../outbox/outbox-item';
import type { CommandBuilder, CommandScope } from '../outbox/submit-commands';
import { queryRecord } from '../records/record-queries';

type ReceiptRequest = Extract<
  CommandRequest,
  { name: 'receipt.create' | 'receipt.edit' | 'receipt.cancel' }
>;

/**
 * Returns `request`, whose quote must carry its `totalCost`, followed by the payments that it implies.
 * When it corrects a refused command, `refusedPayment` is that command's: its money is already recorded.
 */
export async function withOriginPayments(
  { transaction, createId }: CommandScope,
  request: ReceiptRequest,
  refusedPayment?: ShippingPayment,
): Promise<CommandRequest[]> {
  const { receiptId: id } = request.input;
  const receipt = await queryRecord('receipt', id).run(transaction);
  if (request.name === 'receipt.cancel') {
    return [
      request,
      ...(receipt
        ? listOriginPayments(receipt, { ...receipt, status: 'cancelled' }, createId)
        : []),
    ];
  }

  const { shippingPayment = 'cash' } = request.input.fields;
  const { totalCost } = request.input.quote;
  if (totalCost === undefined) throw new Error(`quote.totalCost is missing from ${request.name}.`);
  const number = request.name === 'receipt.create' ? request.input.number : receipt?.number;
  if (!number) return [request];

  const previous = {
    shippingPayment: refusedPayment ?? receipt?.shippingPayment ?? shippingPayment,
    paidAtOrigin:
      receipt?.paidAtOrigin ??
      (await selectCount(
        transaction,
        'select sum(amount) as count from ledgerEntries where receiptId = ?',
        [id],
      )),
  };
  return [
    request,
    ...listOriginPayments(
      previous,
      { id, number, status: 'created', shippingPayment, totalCost },
      createId,
    ),
  ];
}

/** Extends the builder of a correction with the payments by which it differs from `refused`. */
export function withCorrectedPayments(
  refused: OutboxPayload,
  build: CommandBuilder,
): CommandBuilder {
  if (refused.name !== 'receipt.create' && refused.name !== 'receipt.edit') return build;
  return async (scope) => {
    const request = await build(scope);
    const isPriced =
      !Array.isArray(request) &&
      request.name === refused.name &&
      request.input.quote.totalCost !== undefined;
    return isPriced
      ? withOriginPayments(scope, request, refused.input.fields.shippingPayment)
      : request;
  };
}
