import type { Profile } from '@courier/domain/auth/sign-in';
import type { User } from '@courier/domain/users/user';
import type { Database } from '../database/database';
import { findRecord } from '../records/read-records';

export async function readProfile(database: Database, user: User): Promise<Profile> {
  const branch = user.branchId ? await findRecord(database, 'branch', 'id', user.branchId) : null;
  return { ...user, branch: branch ?? null };
}
