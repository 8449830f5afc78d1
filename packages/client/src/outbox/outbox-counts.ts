import type { SqlReader } from '../database/database';
import { selectCount } from '../database/statements';

export interface OutboxCounts {
  /** Commands that were saved together, such as a receipt and its payment, count once. */
  pendingCount: number;
  /** The items that need the user: exhausted, refused or partial. */
  failedCount: number;
}

export async function hasOutboxItems(reader: SqlReader): Promise<boolean> {
  return (await selectCount(reader, 'select exists (select 1 from outbox) as count')) > 0;
}
