import { defineCommand } from '../commands/command';
import { stepSchema } from '../status/step';
import { optionalTextField } from '../validation/fields';
import { runOriginStep } from './origin-step';
import { listReceiptSubject } from './receipt-lookup';

export const receiveParcel = defineCommand({
  version: 1,
  operation: 'update',
  schema: stepSchema.extend({ note: optionalTextField }),
  listSubjects: listReceiptSubject,
  run: (context, input) => runOriginStep(context, input, 'at_origin'),
});
