import type { Branch } from '@courier/domain/branches/branch';
import { branchFieldsSchema } from '@courier/domain/branches/branch-fields';
import { queryById } from '@courier/domain/records/record-query';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type * as z from 'zod';
import { parseInput } from '../http/parse-input';
import { changeRecords } from '../records/change-records';
import { findRecord } from '../records/read-records';
import type { ServerContext } from '../server-context';

/** Creates a branch that covers its own city, unless another branch already does. */
export async function createBranch(
  context: ServerContext,
  input: z.input<typeof branchFieldsSchema>,
): Promise<Branch> {
  const branch: Branch = {
    id: context.createId(),
    revision: 1,
    ...parseInput(branchFieldsSchema, input),
  };
  const branchId = branch.id;
  await changeRecords(context.database, async (unit) => {
    const { transaction } = unit;
    if (await findRecord(transaction, 'branch', 'code', branch.code)) {
      throw new RefusalError(refuse('branch_code_taken'));
    }
    await transaction.insertInto('feedCounters').values({ branchId, position: 0 }).execute();
    await transaction.insertInto('numberSequences').values({ branchId, lastReserved: 0 }).execute();
    unit.stageChanges({ branch: [branch] });

    await unit.loadRecords([queryById('coverage', branch.city)]);
    if (!unit.records.find('coverage', branch.city)?.branchId) {
      unit.stageChanges({ coverage: [{ id: branch.city, revision: 0, branchId }] });
    }
  });
  return branch;
}
