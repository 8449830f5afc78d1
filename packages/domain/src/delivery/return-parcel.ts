import { defineCommand } from '../commands/command';
import { OUTCOME_DEFINITION, outcomeSchema, runOutcome } from './outcome';

export const returnParcel = defineCommand({
  ...OUTCOME_DEFINITION,
  version: 1,
  schema: outcomeSchema,
  run: (context, input) => runOutcome(context, input, { status: 'returned' }),
});
