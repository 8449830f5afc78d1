import { selectRecords } from '@courier/server/records/read-records';
import type { ServerContext } from '@courier/server/server-context';
import { runInOuterTransaction } from './outer-transaction';
import { BRANCHLESS_EMAIL, SAMPLE_BRANCHES } from './sample-accounts';
import { runSampleWeek } from './sample-week';
import { createSampleUser, createStaffedBranch, type StaffedBranch } from './staffed-branch';

async function createSampleCompany(context: ServerContext): Promise<void> {
  const branches: StaffedBranch[] = [];
  for (const fields of SAMPLE_BRANCHES) branches.push(await createStaffedBranch(context, fields));
  await createSampleUser(context, null, {
    email: BRANCHLESS_EMAIL,
    name: 'Putri Ananda',
    role: 'agent',
  });

  // DPS has no receipts, so it shows the app as a new branch sees it.
  const activeBranches = branches.filter(({ code }) => code !== 'DPS');
  await runSampleWeek(context, activeBranches);
}

/** Creates the sample company in one transaction, unless the database already has a branch. */
export async function seedSampleCompany(context: ServerContext): Promise<void> {
  const branches = await selectRecords(context.database, 'branch');
  if (branches.length > 0) return;
  await runInOuterTransaction(context.databaseUrl, (database) =>
    createSampleCompany({ ...context, database }),
  );
}
