import { applyChanges, defineCommand } from '../commands/command';
import { refuse } from '../refusals/refusal';
import { listPickupActions } from './pickup-actions';
import { fieldWorkSchema, findFieldWorkPickup, listPickupSubjects } from './pickup-lookup';

export const startPickup = defineCommand({
  version: 1,
  operation: 'update',
  schema: fieldWorkSchema,
  listSubjects: listPickupSubjects,
  run(context, input) {
    const found = findFieldWorkPickup(context, input);
    if (!found.ok) return found;
    const { pickup } = found;
    if (pickup.status === 'requested') return refuse('pickup_unassigned');
    // A start that is repeated, or concurrent with a reassignment or closing, changes nothing.
    if (!listPickupActions(context.actor, pickup).includes('start')) return applyChanges({});
    return applyChanges({ pickup: [{ ...pickup, status: 'on_the_way' }] });
  },
});
