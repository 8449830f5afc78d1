import * as z from 'zod';
import { defineCommand } from '../commands/command';
import { RELATIONS } from '../status/status-event';
import { withCode } from '../validation/field-errors';
import { idField, nameField } from '../validation/fields';
import { OUTCOME_DEFINITION, outcomeSchema, runOutcome } from './outcome';
import { signatureField } from './signature';

export const deliveryProofSchema = z.object({
  recipientReceivedBy: nameField,
  relation: z.enum(RELATIONS, withCode('required')),
  signature: signatureField.nullable().default(null),
});

export const deliverParcel = defineCommand({
  ...OUTCOME_DEFINITION,
  version: 1,
  schema: outcomeSchema.extend({
    ...deliveryProofSchema.shape,
    isAtCounter: z.boolean().optional(),
    collectorId: idField.nullable().default(null),
  }),
  run(context, input) {
    const { recipientReceivedBy, relation, signature, collectorId } = input;
    return runOutcome(context, input, {
      status: 'delivered',
      cause: input.isAtCounter ? 'counter' : null,
      recipientReceivedBy,
      relation,
      signature,
      collectorId,
    });
  },
});
