import { isVisibleTo } from '@courier/domain/records/visibility';
import type { PullReply, WaitReply } from '@courier/domain/sync/protocol';
import type { Actor } from '@courier/domain/users/user';
import { sql } from 'kysely';
import { createBatchedQuery } from '../database/batched-query';
import type { Database } from '../database/database';
import { SharedJson } from '../http/shared-json';
import { parseSnapshots, selectFeedEntries, SNAPSHOT_DATA, type FeedEntry } from './read-feed';
import { encodeVisibleSnapshots, type Snapshot } from './snapshots';

const FULL_PAGE_SIZE = 500;
/** Bounds the memory of one change that wakes thousands of long polls. */
const SHORT_PAGE_SIZE = 20;

interface FeedPosition {
  branchId: string;
  position: number;
}

/** The entries that follow `startPosition` in a branch's feed. All the phones at that position share it. */
class FeedPage {
  readonly isEmpty: boolean;
  readonly hasMore: boolean;
  readonly endPosition: number;
  private snapshots: Snapshot[] | undefined;
  private readonly waitRepliesByVisibility = new Map<string, SharedJson>();

  constructor(
    private readonly entries: FeedEntry[],
    startPosition: number,
    pageSize: number,
  ) {
    this.isEmpty = entries.length === 0;
    this.hasMore = entries.length === pageSize;
    this.endPosition = entries.at(-1)?.position ?? startPosition;
  }

  encodeChanges(actor: Actor): Omit<PullReply, 'cursor'> {
    return {
      records: encodeVisibleSnapshots(actor, this.getSnapshots()),
      removals: this.entries
        .filter(({ isRemoval }) => isRemoval)
        .map(({ type, recordId }) => ({ type, id: recordId })),
      hasMore: this.hasMore,
    };
  }

  /** Users who may see the same records get the same reply. */
  getWaitReply(actor: Actor): SharedJson {
    const visibility = this.getSnapshots()
      .map(({ type, record }) => isVisibleTo(actor, type, record))
      .join();
    let reply = this.waitRepliesByVisibility.get(visibility);
    if (!reply) {
      const page = { position: this.endPosition, ...this.encodeChanges(actor) };
      reply = new SharedJson({ hasChanges: true, page } satisfies WaitReply);
      this.waitRepliesByVisibility.set(visibility, reply);
    }
    return reply;
  }

  private getSnapshots(): Snapshot[] {
    return (this.snapshots ??= parseSnapshots(this.entries));
  }
}

export async function readFullPage(
  database: Database,
  { branchId, position }: FeedPosition,
): Promise<FeedPage> {
  const entries = await selectFeedEntries(database, branchId)
    .where('position', '>', position)
    .orderBy('position')
    .limit(FULL_PAGE_SIZE)
    .execute();
  return new FeedPage(entries, position, FULL_PAGE_SIZE);
}

/** Returns a reader whose concurrent calls share one statement, and one page for each position. */
export function createShortPageReader(
  database: Database,
): (feedPosition: FeedPosition) => Promise<FeedPage> {
  return createBatchedQuery(
    database,
    sql<FeedEntry[]>`(
      select coalesce(json_agg(entry order by position), '[]') from (
        select type, "recordId", position, "isRemoval", ${SNAPSHOT_DATA} as data from feed
        where "branchId" = (key ->> 'branchId')::uuid and position > (key ->> 'position')::bigint
        order by position limit ${sql.lit(SHORT_PAGE_SIZE)}
      ) entry
    )`,
    (entries, { position }: FeedPosition) => new FeedPage(entries, position, SHORT_PAGE_SIZE),
  );
}
