import { createEmptyBalance } from '@courier/domain/cash/cash-balance';
import { queryByField, queryById } from '@courier/domain/records/record-query';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { toTimestamp } from '@courier/domain/time/branch-time';
import { isActiveSupervisorOf, isLastSupervisor } from '@courier/domain/users/last-supervisor';
import type { User } from '@courier/domain/users/user';
import type { UserChanges } from '@courier/domain/users/user-requests';
import { revokeUserSessions } from '../auth/sessions';
import { changeRecords } from '../records/change-records';
import { findRecord } from '../records/read-records';
import type { UnitOfWork } from '../records/unit-of-work';
import type { ServerContext } from '../server-context';
import { saveFormerAssignment } from './former-assignments';

/** The lock serializes changes to a branch's users, so two supervisors cannot demote each other at once. */
async function lockBranchUsers(unit: UnitOfWork, branchId: string): Promise<User[]> {
  await unit.transaction
    .selectFrom('branches')
    .select('id')
    .where('id', '=', branchId)
    .forNoKeyUpdate()
    .execute();
  await unit.loadRecords([queryByField('user', 'branchId', branchId)]);
  return unit.records.list('user', 'branchId', branchId);
}

/** A balance lets the branch record the cash that a user collected there before they left. */
async function keepCashBalance(unit: UnitOfWork, branchId: string, userId: string): Promise<void> {
  const balance = createEmptyBalance(branchId, userId);
  await unit.loadRecords([queryById('cashBalance', balance.id)]);
  if (!unit.records.find('cashBalance', balance.id)) unit.stageChanges({ cashBalance: [balance] });
}

async function writeUser(
  { database, getTime }: ServerContext,
  { id, branchId }: User,
  fields: Partial<User>,
): Promise<User> {
  const { result } = await changeRecords(database, async (unit) => {
    const branchUsers = branchId ? await lockBranchUsers(unit, branchId) : [];
    await unit.loadRecords([queryById('user', id)]);
    const stored = unit.records.find('user', id);
    // The caller's permission was for `branchId`, which the user may have left meanwhile.
    if (stored?.branchId !== branchId) throw new RefusalError(refuse('not_found'));

    const updated = { ...stored, ...fields, revision: stored.revision + 1 };
    if (isLastSupervisor(stored, branchUsers) && !isActiveSupervisorOf(updated, branchId)) {
      throw new RefusalError(refuse('last_supervisor'));
    }
    const emailOwner = await findRecord(
      unit.transaction,
      'user',
      'authSubject',
      updated.authSubject,
    );
    if (emailOwner && emailOwner.id !== id) throw new RefusalError(refuse('email_taken'));

    // Reactivation revokes too: a sign-in in progress can have created a session after deactivation.
    if (updated.active !== stored.active) await revokeUserSessions(unit.transaction, id);
    const isMoved = updated.branchId !== branchId;
    if (branchId && (isMoved || updated.role !== stored.role))
      await saveFormerAssignment(unit.transaction, { ...stored, branchId }, toTimestamp(getTime()));
    if (branchId && isMoved) await keepCashBalance(unit, branchId, id);
    unit.stageChanges({ user: [updated] });
    return updated;
  });
  return result;
}

/** Edits, deactivates or reactivates `user`. Deactivation ends all of their sessions. */
export function updateUser(
  context: ServerContext,
  user: User,
  { email, ...fields }: UserChanges,
): Promise<User> {
  return writeUser(context, user, email === undefined ? fields : { ...fields, authSubject: email });
}

export function moveUser(context: ServerContext, user: User, branchId: string): Promise<User> {
  return writeUser(context, user, { branchId });
}
