import type { Branch } from '@courier/domain/branches/branch';
import type { Actor, Role, User } from '@courier/domain/users/user';
import { createBranch } from '@courier/server/branches/create-branch';
import { submitCommands } from '@courier/server/commands/submit-commands';
import { assignCities } from '@courier/server/coverage/assign-cities';
import type { ServerContext } from '@courier/server/server-context';
import { createUser } from '@courier/server/users/create-user';
import {
  getSampleEmail,
  SAMPLE_PASSWORD,
  STAFF_NAMES,
  type BranchCode,
  type SAMPLE_BRANCHES,
} from './sample-accounts';
import { JAKARTA_CITIES, listSampleTariffs } from './sample-tariffs';

export interface StaffedBranch extends Branch {
  code: BranchCode;
  staff: Record<Role, Actor>;
}

export function createSampleUser(
  context: ServerContext,
  branchId: string | null,
  fields: { email: string; name: string; role: Role },
): Promise<User> {
  return createUser(context, branchId, {
    ...fields,
    phone: '081100000000',
    password: SAMPLE_PASSWORD,
  });
}

/** Creates a branch with its coverage, its tariffs and one user per role. */
export async function createStaffedBranch(
  context: ServerContext,
  fields: (typeof SAMPLE_BRANCHES)[number],
): Promise<StaffedBranch> {
  const { code } = fields;
  const branch = await createBranch(context, fields);
  if (code === 'JKT') await assignCities(context, branch.id, JAKARTA_CITIES);

  async function createActor(role: Role): Promise<Actor> {
    const account = { email: getSampleEmail(role, code), name: STAFF_NAMES[code][role], role };
    const { id } = await createSampleUser(context, branch.id, account);
    return { id, role, branchId: branch.id };
  }

  const staff = {
    agent: await createActor('agent'),
    courier: await createActor('courier'),
    supervisor: await createActor('supervisor'),
  };
  await submitCommands(
    context,
    staff.supervisor,
    listSampleTariffs(code).map((tariff) => ({
      id: context.createId(),
      name: 'tariff.set',
      input: { tariffId: context.createId(), fields: tariff },
    })),
  );
  return { ...branch, code, staff };
}
