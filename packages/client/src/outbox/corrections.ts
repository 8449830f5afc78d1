// Builders of the command that replaces a refused outbox item.
import type { CommandRequest } from '@courier/domain/commands/registry';
import type { QuotedReceipt } from '@courier/domain/receipts/quote';
import type { RefusalCode } from '@courier/domain/refusals/refusal-codes';
import type { OutboxItem, OutboxPayload } from './outbox-item';
import type { CommandBuilder } from './submit-commands';

export type Correction =
  | { kind: 'review_conflict' }
  | { kind: 'renumber' | 'accept_unlisted'; build: CommandBuilder }
  | { kind: 'choose_courier'; buildRequest: (courierId: string) => CommandRequest }
  | {
      kind: 'edit_receipt';
      refusedInput: QuotedReceipt;
      buildRequest: (corrected: QuotedReceipt) => CommandRequest;
    };

const NUMBER_REFUSALS: RefusalCode[] = ['number_invalid', 'number_not_reserved', 'number_taken'];
const COURIER_REFUSALS: RefusalCode[] = ['user_not_in_branch', 'not_a_courier'];

function findNumberCorrection({ name, input }: OutboxPayload): Correction | undefined {
  const kind = 'renumber';
  switch (name) {
    case 'receipt.create':
    case 'receipt.createReturn':
      return {
        kind,
        build: async ({ takeNumber }) =>
          ({ name, input: { ...input, number: await takeNumber('receipt') } }) as CommandRequest,
      };
    case 'manifest.create':
      return {
        kind,
        build: async ({ takeNumber }) => ({
          name,
          input: { ...input, code: await takeNumber('manifest') },
        }),
      };
    default:
      return undefined;
  }
}

function findCourierCorrection({ name, input }: OutboxPayload): Correction | undefined {
  const kind = 'choose_courier';
  switch (name) {
    case 'pickup.assign':
      return { kind, buildRequest: (courierId) => ({ name, input: { ...input, courierId } }) };
    case 'delivery.start':
      return { kind, buildRequest: (holderId) => ({ name, input: { ...input, holderId } }) };
    case 'manifest.create':
      return {
        kind,
        buildRequest: (courierId) => ({
          name,
          input: { ...input, fields: { ...input.fields, courierId } },
        }),
      };
    default:
      return undefined;
  }
}

/** Finds how the user can change `item` so that the server may accept it. */
export function findCorrection({ state, lastError, payload }: OutboxItem): Correction | undefined {
  if (state !== 'refused' || lastError?.kind !== 'refused') return undefined;
  const { code } = lastError.refusal;
  const { name, input } = payload;
  if (code === 'edit_conflict') return { kind: 'review_conflict' };
  if (NUMBER_REFUSALS.includes(code)) return findNumberCorrection(payload);
  if (COURIER_REFUSALS.includes(code)) return findCourierCorrection(payload);
  if (name === 'manifest.scanArrival' && code === 'unlisted_arrival') {
    const confirmedInput = { ...input, acceptUnlisted: true };
    return { kind: 'accept_unlisted', build: () => ({ name, input: confirmedInput }) };
  }
  if (name === 'receipt.create' || name === 'receipt.edit') {
    return {
      kind: 'edit_receipt',
      refusedInput: input,
      buildRequest: (corrected) => ({ name, input: { ...input, ...corrected } }) as CommandRequest,
    };
  }
  return undefined;
}
