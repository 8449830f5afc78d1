import type { Profile } from '@courier/domain/auth/sign-in';
import type { Transaction } from '../database/database';
import { defineSetting } from '../database/settings';
import type { Account } from './account';

/** Unsent work that a user left on this phone. */
export interface WaitingWork {
  userId: string;
  userName: string;
  itemCount: number;
}

export type SessionState =
  | { status: 'signed_out'; waitingWork: WaitingWork[] }
  | { status: 'no_branch'; profile: Profile }
  | { status: 'signed_in'; account: Account }
  /** Between closing one account and opening the next. */
  | { status: 'switching' };

export const CURRENT_PROFILE = defineSetting<Profile>('currentProfile');
export const WAITING_WORK = defineSetting<WaitingWork[]>('waitingWork');

export async function saveWaitingWork(transaction: Transaction, work: WaitingWork): Promise<void> {
  const otherWork = ((await WAITING_WORK.run(transaction)) ?? []).filter(
    ({ userId }) => userId !== work.userId,
  );
  await WAITING_WORK.write(transaction, work.itemCount > 0 ? [...otherWork, work] : otherWork);
}
