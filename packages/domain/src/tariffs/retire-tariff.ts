import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { refuse } from '../refusals/refusal';
import { idField } from '../validation/fields';

/** Withdraws a route from sale. */
export const retireTariff = defineCommand({
  version: 1,
  operation: 'update',
  schema: z.object({ tariffId: idField }),
  listSubjects: ({ tariffId }) => [{ type: 'tariff', id: tariffId }],
  run({ actor, records, at }, { tariffId }) {
    const tariff = records.find('tariff', tariffId);
    if (!tariff) return refuse('no_tariff');
    return (
      checkPermission(actor, 'manageBranch', { branchId: tariff.originBranchId }) ??
      applyChanges({ tariff: [{ ...tariff, retiredAt: tariff.retiredAt ?? at }] })
    );
  },
});
