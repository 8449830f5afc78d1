import type { Account } from '../session/account';
import type { ApiRequest, RequestResult } from './http-client';

/** Sends a write that bypasses the outbox, then starts a sync that fetches its result or the cause of its refusal. */
export async function sendOnlineWrite<Body>(
  account: Account,
  request: ApiRequest,
): Promise<RequestResult<Body>> {
  const result = await account.api.request<Body>(request);
  if (result.ok || result.failure.kind === 'refused') void account.sync();
  return result;
}
