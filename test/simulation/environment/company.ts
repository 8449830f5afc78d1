import { createUser } from '@courier/server/users/create-user';
import {
  createTestCompany,
  createUserFields,
  lowerPasswordHashCost,
} from '../../support/test-company';

/**
 * Creates three branches. Each of a branch's `phoneOwners` starts on a phone. Its `reliefSupervisor`
 * borrows phones, and lets the other supervisor be demoted or deactivated.
 */
export async function createBranches(context) {
  const { jkt, bdo, sub } = await createTestCompany(context);
  const branches = [];
  for (const { id, code, supervisor, agent, courier, secondCourier } of [jkt, bdo, sub]) {
    const reliefSupervisor = await createUser(context, id, {
      ...createUserFields('supervisor'),
      email: `relief.${code}@example.com`,
      name: `Rina ${code}`,
    });
    const phoneOwners = [supervisor, agent, courier, secondCourier];
    branches.push({ id, code, phoneOwners, users: [...phoneOwners, reliefSupervisor] });
  }
  await lowerPasswordHashCost(context);
  return branches;
}
