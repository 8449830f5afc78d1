import { defineCommand } from '../commands/command';
import { stepSchema } from '../status/step';
import { requiredTextField } from '../validation/fields';
import { runOriginStep } from './origin-step';
import { listReceiptSubject } from './receipt-lookup';

export const cancelReceipt = defineCommand({
  version: 1,
  operation: 'update',
  schema: stepSchema.extend({ note: requiredTextField }),
  listSubjects: listReceiptSubject,
  // A cancellation is checked from the current status, so it never undoes physical handling.
  run: (context, input) =>
    runOriginStep(context, { ...input, afterEventId: undefined }, 'cancelled'),
});
