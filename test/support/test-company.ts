import { randomUUID } from 'node:crypto';
import { createBranch } from '@courier/server/branches/create-branch';
import { submitCommands } from '@courier/server/commands/submit-commands';
import { createUser } from '@courier/server/users/create-user';
import { hash } from '@node-rs/argon2';

export const PASSWORD = 'courier-demo';
export const JAKARTA = 'Kota Administrasi Jakarta Pusat';

const STAFF = {
  agent: { role: 'agent', name: 'Ani' },
  courier: { role: 'courier', name: 'Kurnia' },
  secondCourier: { role: 'courier', name: 'Dedi' },
  supervisor: { role: 'supervisor', name: 'Sari' },
};

/** No branch covers Kota Medan. */
const TARIFF_CITIES = [JAKARTA, 'Kota Bandung', 'Kota Surabaya', 'Kota Medan'];
const RATES = [
  { service: 'regular', pricePerKg: 9000, minCharge: 10_000, etaDays: 2 },
  { service: 'express', pricePerKg: 15_000, minCharge: 20_000, etaDays: 1 },
];

/** A hash states its own cost, so the server verifies this one in microseconds. */
const MIN_ARGON2_COST = { memoryCost: 8, timeCost: 1 };

/** Returns the fields of a new account with a unique email. */
export function createUserFields(role = 'agent') {
  const email = `${randomUUID()}@example.com`;
  return { email, name: 'Rina Wati', phone: '081100000000', role, password: PASSWORD };
}

/** Replaces every account's hash of `PASSWORD`, so that a sign-in takes no measurable CPU time. */
export async function lowerPasswordHashCost({ database }) {
  const passwordHash = await hash(PASSWORD, MIN_ARGON2_COST);
  await database.updateTable('accounts').set({ passwordHash }).execute();
}

async function createStaffedBranch(context, fields) {
  const branch = await createBranch(context, { timeZone: 'WIB', ...fields });
  const users = {};
  for (const [key, { role, name }] of Object.entries(STAFF)) {
    users[key] = await createUser(context, branch.id, {
      ...createUserFields(role),
      email: `${key}.${branch.code}@example.com`,
      name: `${name} ${branch.name}`,
    });
  }
  const tariffs = TARIFF_CITIES.flatMap((destinationCity) =>
    RATES.map((rate) => ({ destinationCity, ...rate })),
  );
  await submitCommands(
    context,
    users.supervisor,
    tariffs.map((tariff) => ({
      id: context.createId(),
      name: 'tariff.set',
      input: { tariffId: context.createId(), fields: tariff },
    })),
  );
  return { ...branch, ...users };
}

/** Creates three staffed branches with tariffs and no receipts, and one user without a branch. */
export async function createTestCompany(context) {
  return {
    jkt: await createStaffedBranch(context, { code: 'JKT', name: 'Jakarta', city: JAKARTA }),
    bdo: await createStaffedBranch(context, { code: 'BDO', name: 'Bandung', city: 'Kota Bandung' }),
    sub: await createStaffedBranch(context, {
      code: 'SUB',
      name: 'Surabaya',
      city: 'Kota Surabaya',
    }),
    branchlessUser: await createUser(context, null, {
      ...createUserFields(),
      email: 'nobranch@example.com',
      name: 'Tanpa Cabang',
    }),
  };
}
