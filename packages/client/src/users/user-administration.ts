import type { User } from '@courier/domain/users/user';
import type { NewUser } from '@courier/domain/users/user-fields';
import type { PasswordChange, UserAccount, UserChanges } from '@courier/domain/users/user-requests';
import type { RequestResult } from '../http/http-client';
import { sendOnlineWrite } from '../http/online-write';
import { queryRecords } from '../records/record-queries';
import type { Account } from '../session/account';

/** The branch's users by name, with the deactivated ones last. */
export const BRANCH_USERS = queryRecords(
  'user',
  "order by data ->> 'active' desc, lower(data ->> 'name')",
);

export function addUser(account: Account, body: NewUser): Promise<RequestResult<User>> {
  return sendOnlineWrite(account, { method: 'POST', path: '/users', body });
}

export function fetchUserAccount(
  { api }: Account,
  userId: string,
): Promise<RequestResult<UserAccount>> {
  return api.request({ method: 'GET', path: `/users/${userId}` });
}

export function updateUser(
  account: Account,
  userId: string,
  body: UserChanges,
): Promise<RequestResult<User>> {
  return sendOnlineWrite(account, { method: 'PATCH', path: `/users/${userId}`, body });
}

export function resetPassword(
  { api }: Account,
  userId: string,
  password: string,
): Promise<RequestResult<unknown>> {
  return api.request({ method: 'POST', path: `/users/${userId}/password`, body: { password } });
}

export function changePassword(
  { api }: Account,
  body: PasswordChange,
): Promise<RequestResult<unknown>> {
  return api.request({ method: 'POST', path: '/auth/password', body });
}
