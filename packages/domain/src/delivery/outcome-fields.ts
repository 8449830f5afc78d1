import * as z from 'zod';
import { collectionFieldsSchema } from '../cash/collection-fields';
import type { Receipt } from '../receipts/receipt';
import { listReceiptActions, type ReceiptAction } from '../receipts/receipt-actions';
import type { Actor } from '../users/user';
import { optionalTextField } from '../validation/fields';
import { deliveryProofSchema } from './deliver-parcel';
import { failureSchema } from './fail-attempt';

/** `counter` is a delivery to a recipient who collects at the branch. */
export const OUTCOME_KINDS = ['delivered', 'counter', 'failed', 'returned'] as const;
export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

/** What a user enters for each kind of outcome. */
export const outcomeFieldsSchema = z.discriminatedUnion('kind', [
  deliveryProofSchema.extend({
    kind: z.enum(['delivered', 'counter']),
    note: optionalTextField,
    /** Null when nothing is due. */
    collection: collectionFieldsSchema.nullable().default(null),
  }),
  failureSchema.safeExtend({ kind: z.literal('failed') }),
  z.object({ kind: z.literal('returned'), note: optionalTextField }),
]);

export type OutcomeFields = z.output<typeof outcomeFieldsSchema>;

const REQUIRED_ACTIONS: Record<OutcomeKind, ReceiptAction> = {
  delivered: 'deliver',
  counter: 'collectAtCounter',
  failed: 'fail',
  returned: 'return',
};

export function canRecordOutcome(actor: Actor, receipt: Receipt, kind: OutcomeKind): boolean {
  // Manifest membership does not affect the outcome actions.
  return listReceiptActions(actor, receipt, { isInManifest: false }).includes(
    REQUIRED_ACTIONS[kind],
  );
}
