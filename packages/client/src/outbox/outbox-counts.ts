import type { LiveQuery, SqlReader } from '../database/database';
import { selectCount } from '../database/statements';

export interface OutboxCounts {
  pendingCount: number;
  /** The items that need the user: exhausted, refused or partial. */
  failedCount: number;
}

export const OUTBOX_COUNTS: LiveQuery<OutboxCounts> = {
  tables: ['outbox'],
  async run(reader) {
    const totalCount = await selectCount(reader, 'select count(*) as count from outbox');
    const failedCount = await selectCount(
      reader,
      "select count(*) as count from outbox where state <> 'pending'",
    );
    return { pendingCount: totalCount - failedCount, failedCount };
  },
};

export async function hasOutboxItems(reader: SqlReader): Promise<boolean> {
  return (await selectCount(reader, 'select exists (select 1 from outbox) as count')) > 0;
}
