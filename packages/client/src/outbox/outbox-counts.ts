import type { LiveQuery, SqlReader } from '../database/database';
import { selectCount } from '../database/statements';

export interface OutboxCounts {
  /** Commands that were saved together, such as a receipt and its payment, count once. */
  pendingCount: number;
  /** The items that need the user: exhausted, refused or partial. */
  failedCount: number;
}

export const OUTBOX_COUNTS: LiveQuery<OutboxCounts> = {
  tables: ['outbox'],
  async run(reader) {
    const pendingCount = await selectCount(
      reader,
      "select count(distinct submissionId) as count from outbox where state = 'pending'",
    );
    const failedCount = await selectCount(
      reader,
      "select count(*) as count from outbox where state <> 'pending'",
    );
    return { pendingCount, failedCount };
  },
};

export async function hasOutboxItems(reader: SqlReader): Promise<boolean> {
  return (await selectCount(reader, 'select exists (select 1 from outbox) as count')) > 0;
}
