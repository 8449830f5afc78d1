import { toTimestamp } from '@courier/domain/time/branch-time';
import type { Caller } from '../auth/authenticate';
import type { ServerContext } from '../server-context';

const SYNC_TIME_RESOLUTION_MS = 60_000;

export async function recordSyncTime(
  { database, getTime }: ServerContext,
  { user, lastSyncedAt }: Caller,
): Promise<void> {
  if (lastSyncedAt && getTime() - Date.parse(lastSyncedAt) < SYNC_TIME_RESOLUTION_MS) return;
  await database
    .updateTable('accounts')
    .set({ lastSyncedAt: toTimestamp(getTime()) })
    .where('userId', '=', user.id)
    .execute();
}
