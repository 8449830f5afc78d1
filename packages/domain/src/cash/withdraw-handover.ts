import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { refuse } from '../refusals/refusal';
import { idField } from '../validation/fields';
import { listHandoverSubject } from './declare-handover';

export const withdrawHandover = defineCommand({
  version: 1,
  operation: 'update',
  schema: z.object({ handoverId: idField }),
  listSubjects: listHandoverSubject,
  run({ actor, records, at }, { handoverId }) {
    const handover = records.find('handover', handoverId);
    if (!handover) return refuse('not_found');
    const refused = checkPermission(actor, 'handleCash', {
      branchId: handover.branchId,
      userId: handover.fromUserId,
    });
    if (refused) return refused;
    if (handover.countedBy) return refuse('handover_counted');
    return applyChanges({ handover: [{ ...handover, status: 'withdrawn', closedAt: at }] });
  },
});
