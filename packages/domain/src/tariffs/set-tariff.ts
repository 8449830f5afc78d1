import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { queryByField } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { idField } from '../validation/fields';
import { findCurrentTariff, type Tariff } from './tariff';
import { tariffFieldsSchema } from './tariff-fields';

/** Creates a route's next tariff version and retires the current one. */
export const setTariff = defineCommand({
  version: 1,
  operation: 'create',
  schema: z.object({ tariffId: idField, fields: tariffFieldsSchema }),
  // The city is a subject so that two versions of one route reach the server in order.
  listSubjects: ({ tariffId, fields }) => [
    { type: 'tariff', id: tariffId },
    { type: 'coverage', id: fields.destinationCity },
  ],
  listReads: ({ actor }) => [queryByField('tariff', 'originBranchId', actor.branchId)],
  run({ actor, records, at }, { tariffId, fields }) {
    const refused = checkPermission(actor, 'manageBranch', actor);
    if (refused) return refused;
    if (records.find('tariff', tariffId)) return refuse('id_in_use');

    const tariff: Tariff = {
      id: tariffId,
      revision: 0,
      originBranchId: actor.branchId,
      ...fields,
      retiredAt: null,
    };
    const current = findCurrentTariff(
      records.list('tariff', 'destinationCity', fields.destinationCity),
      tariff,
    );
    return applyChanges({ tariff: current ? [{ ...current, retiredAt: at }, tariff] : [tariff] });
  },
});
