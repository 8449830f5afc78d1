import { applyChanges, defineCommand } from '../commands/command';
import { refuse } from '../refusals/refusal';
import { getChangedFields, PICKUP_FIELD_NAMES, pickupFieldsSchema } from './pickup-fields';
import { findActivePickup, listPickupSubjects, pickupReferenceSchema } from './pickup-lookup';

/**
 * Writes the `fields` that differ from `baseFields`, the values that the edit started from. It is a
 * conflict only when another edit gave one of those fields a different value.
 */
export const editPickup = defineCommand({
  version: 1,
  operation: 'update',
  schema: pickupReferenceSchema.extend({
    baseFields: pickupFieldsSchema,
    fields: pickupFieldsSchema,
  }),
  listSubjects: listPickupSubjects,
  run(context, { pickupId, baseFields, fields }) {
    const found = findActivePickup(context, pickupId, 'workPickup');
    if (!found.ok) return found;
    const { pickup } = found;
    const changes = getChangedFields(baseFields, fields);
    if (Object.keys(changes).length === 0) return applyChanges({});

    const concurrentChanges = getChangedFields(baseFields, pickup);
    const hasConflict = PICKUP_FIELD_NAMES.some(
      (name) => name in changes && name in concurrentChanges && fields[name] !== pickup[name],
    );
    if (hasConflict) return refuse('edit_conflict');
    return applyChanges({ pickup: [{ ...pickup, ...changes }] });
  },
});
