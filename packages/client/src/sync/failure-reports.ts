import type { LiveQuery } from '../database/database';
import type { Unsubscribe } from '../ports';
import type { Account } from '../session/account';

/** An outbox item that the server refused or that ran out of attempts. */
export class SyncFailureError extends Error {
  override readonly name = 'SyncFailureError';
  readonly code: string;

  /** `reason` is a refusal code or the kind of an `OutboxError`. */
  constructor(reason: string) {
    super(`An outbox item failed with ${reason}.`);
    this.code = `sync_${reason}`;
  }
}

const FAILURE_REASONS: LiveQuery<{ reason: string }[]> = {
  tables: ['outbox'],
  run: (reader) =>
    reader.select(
      `select distinct coalesce(lastError ->> '$.refusal.code', lastError ->> 'kind') as reason
        from outbox where state in ('exhausted', 'refused')`,
    ),
};

/** Reports each distinct reason among the failed outbox items whenever their number rises. */
export function watchSyncFailures(
  { database, syncStatus }: Pick<Account, 'database' | 'syncStatus'>,
  reportError: (error: unknown) => void,
): Unsubscribe {
  async function reportReasons(): Promise<void> {
    for (const { reason } of await database.read(FAILURE_REASONS))
      reportError(new SyncFailureError(reason));
  }

  return syncStatus.subscribe(({ failedCount }, previousStatus) => {
    if (failedCount > previousStatus.failedCount) reportReasons().catch(reportError);
  });
}
