import { getCashBalanceId } from '@courier/domain/cash/cash-balance';
import type { Role } from '@courier/domain/users/user';
import type { BranchSession } from '../branch-session';
import type { Activity, SampleDay } from './activity';

const SHORTAGE_AMOUNT = 5000;

async function readCashInHand(session: BranchSession, role: Role): Promise<number> {
  const id = getCashBalanceId(session.branch.id, session.branch.staff[role].id);
  const [balance] = await session.listRecords('cashBalance', { id });
  return balance?.cashInHand ?? 0;
}

async function handOverCash(
  session: BranchSession,
  from: Role,
  to: Role,
  missingAmount = 0,
): Promise<void> {
  const declaredAmount = await readCashInHand(session, from);
  if (declaredAmount <= missingAmount) return;
  const handoverId = session.context.createId();
  const fromUserId = session.branch.staff[from].id;
  await session.submit(from, 'cash.declareHandover', { handoverId, declaredAmount });
  await session.submit(to, 'cash.countHandover', {
    handoverId,
    fromUserId,
    countedAmount: declaredAmount - missingAmount,
  });
}

async function collectTakings(session: BranchSession, { daysAgo }: SampleDay): Promise<void> {
  await handOverCash(session, 'courier', 'agent', daysAgo === 2 ? SHORTAGE_AMOUNT : 0);
  await handOverCash(session, 'agent', 'supervisor');
}

async function depositTakings(session: BranchSession): Promise<void> {
  const amount = await readCashInHand(session, 'supervisor');
  if (amount <= 0) return;
  const userId = session.branch.staff.supervisor.id;
  await session.submit('supervisor', 'cash.recordDeposit', {
    entryId: session.context.createId(),
    userId,
    amount,
    note: 'Setoran harian',
  });
}

export const CASH_ACTIVITIES: Activity[] = [
  { startTime: '09:15', run: depositTakings },
  { startTime: '19:30', run: collectTakings },
];
