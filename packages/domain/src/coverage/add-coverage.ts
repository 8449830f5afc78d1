import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { refuse } from '../refusals/refusal';
import { cityField } from '../validation/fields';

export const addCoverage = defineCommand({
  version: 1,
  operation: 'update',
  schema: z.object({ city: cityField }),
  listSubjects: ({ city }) => [{ type: 'coverage', id: city }],
  run({ actor, records }, { city }) {
    const refused = checkPermission(actor, 'manageBranch', actor);
    if (refused) return refused;
    const branchId = records.find('coverage', city)?.branchId ?? actor.branchId;
    if (branchId !== actor.branchId) return refuse('city_covered_elsewhere');
    return applyChanges({ coverage: [{ id: city, revision: 0, branchId }] });
  },
});
