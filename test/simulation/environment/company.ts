import { createUser } from '@courier/server/users/create-user';
import { hash } from '@node-rs/argon2';
import { createTestCompany, PASSWORD } from '../../support/test-company';

/** A hash states its own cost, so the server verifies this one in microseconds. */
const MIN_ARGON2_COST = { memoryCost: 8, timeCost: 1 };

/**
 * Creates three branches. Each of a branch's `phoneOwners` starts on a phone. Its `reliefSupervisor`
 * borrows phones, and lets the other supervisor be demoted or deactivated.
 */
export async function createBranches(context) {
  const { jkt, bdo, sub } = await createTestCompany(context);
  const branches = [];
  for (const { id, code, supervisor, agent, courier, secondCourier } of [jkt, bdo, sub]) {
    const reliefSupervisor = await createUser(context, id, {
      email: `relief.${code}@example.com`,
      name: `Rina ${code}`,
      phone: '081100000000',
      role: 'supervisor',
      password: PASSWORD,
    });
    const phoneOwners = [supervisor, agent, courier, secondCourier];
    branches.push({ id, code, phoneOwners, users: [...phoneOwners, reliefSupervisor] });
  }
  const passwordHash = await hash(PASSWORD, MIN_ARGON2_COST);
  await context.database.updateTable('accounts').set({ passwordHash }).execute();
  return branches;
}
