import * as z from 'zod';
import { defineCommand } from '../commands/command';
import { RELATIONS } from '../status/status-event';
import { withCode } from '../validation/field-errors';
import { nameField } from '../validation/fields';
import { OUTCOME_DEFINITION, outcomeSchema, runOutcome } from './outcome';

export const MAX_SIGNATURE_LENGTH = 8000;

export const deliveryProofSchema = z.object({
  recipientReceivedBy: nameField,
  relation: z.enum(RELATIONS, withCode('required')),
  signature: z
    .string()
    .max(MAX_SIGNATURE_LENGTH)
    .regex(/^M[MLl\d ,-]+$/)
    .nullable()
    .default(null),
});

export const deliverParcel = defineCommand({
  ...OUTCOME_DEFINITION,
  version: 1,
  schema: outcomeSchema.extend(deliveryProofSchema.shape),
  run(context, input) {
    const { recipientReceivedBy, relation, signature } = input;
    return runOutcome(context, input, {
      status: 'delivered',
      recipientReceivedBy,
      relation,
      signature,
    });
  },
});
