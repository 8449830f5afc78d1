import { getAudience, includesBranch } from '@courier/domain/records/visibility';
import type { Database } from '../database/database';
import { formatFeedCursor, parseFeedCursor, type FeedView } from './cursors';
import { readFeedHead } from './read-feed';
import type { Snapshot } from './snapshots';

/**
 * Returns `cursor` advanced past `publishedSnapshots`, or undefined when the feed holds anything else
 * after it. Each snapshot took one position, so another writer's change or a removal leaves a gap.
 */
export async function skipOwnChanges(
  database: Database,
  view: FeedView,
  cursor: string | undefined,
  publishedSnapshots: Snapshot[],
): Promise<string | undefined> {
  const position = parseFeedCursor(view, cursor);
  if (position === undefined) return undefined;
  const { branchId } = view.actor;
  const branchSnapshots = publishedSnapshots.filter(({ type, record }) =>
    includesBranch(getAudience(type, record), branchId),
  );
  const head = await readFeedHead(database, branchId);
  return head === position + branchSnapshots.length ? formatFeedCursor(view, head) : undefined;
}
