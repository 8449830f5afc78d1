import { createBranch } from '@courier/server/branches/create-branch';
import { submitCommands } from '@courier/server/commands/submit-commands';
import { createUser } from '@courier/server/users/create-user';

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

async function createStaffedBranch(context, fields) {
  const branch = await createBranch(context, { timeZone: 'WIB', ...fields });
  const users = {};
  for (const [key, { role, name }] of Object.entries(STAFF)) {
    users[key] = await createUser(context, branch.id, {
      email: `${key}.${branch.code}@example.com`,
      name: `${name} ${branch.name}`,
      phone: '081100000000',
      role,
      password: PASSWORD,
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
      email: 'nobranch@example.com',
      name: 'Tanpa Cabang',
      phone: '081100000000',
      role: 'agent',
      password: PASSWORD,
    }),
  };
}
