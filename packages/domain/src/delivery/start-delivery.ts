import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { listReceiptSubject } from '../receipts/receipt-lookup';
import { queryById } from '../records/record-query';
import { checkNotHandedBack } from '../status/closing-mark';
import { appendStep, resolveStep, stepSchema } from '../status/step';
import { checkTransition } from '../status/transitions';
import { checkBranchMember } from '../users/branch-member';
import { idField, optionalTextField } from '../validation/fields';

/** Takes a parcel out for delivery, or over from its holder. `holderId` defaults to the actor. */
export const startDelivery = defineCommand({
  version: 1,
  operation: 'update',
  schema: stepSchema.extend({ holderId: idField.optional(), note: optionalTextField }),
  listSubjects: listReceiptSubject,
  listReads: ({ actor }, { holderId = actor.id }) => [queryById('user', holderId)],
  run(context, input) {
    const { actor } = context;
    const { holderId = actor.id, note } = input;
    const step = resolveStep(context, input);
    if (!step.ok) return step;
    return (
      checkPermission(
        actor,
        holderId === actor.id ? 'takeParcelOut' : 'nameHolder',
        step.receipt,
      ) ??
      checkBranchMember(context, holderId) ??
      checkNotHandedBack(step.receipt) ??
      checkTransition(step.receipt, step.preceding, 'out_for_delivery') ??
      applyChanges({
        receipt: [appendStep(context, step, { status: 'out_for_delivery', holderId, note })],
      })
    );
  },
});
