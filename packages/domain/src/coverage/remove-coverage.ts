import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { cityField } from '../validation/fields';

export const removeCoverage = defineCommand({
  version: 1,
  operation: 'update',
  schema: z.object({ city: cityField }),
  listSubjects: ({ city }) => [{ type: 'coverage', id: city }],
  run({ actor, records }, { city }) {
    const coverage = records.find('coverage', city);
    return (
      checkPermission(actor, 'manageBranch', { branchId: coverage?.branchId ?? actor.branchId }) ??
      applyChanges({ coverage: coverage ? [{ ...coverage, branchId: null }] : [] })
    );
  },
});
