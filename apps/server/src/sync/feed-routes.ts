import {
  backfillReplySchema,
  cursorQuerySchema,
  LONG_POLL_TIMEOUT_MS,
  pullReplySchema,
  waitReplySchema,
  type WaitReply,
} from '@courier/domain/sync/protocol';
import type { Caller } from '../auth/authenticate';
import { formatFeedCursor, parseFeedCursor } from '../feed/cursors';
import { FeedListener } from '../feed/feed-listener';
import { readBackfillPage, startFirstSync } from '../feed/first-sync';
import { createShortPageReader, readFullPage } from '../feed/feed-page';
import { describeResponses, type Api } from '../http/api';
import { FAST_COMPRESSION } from '../http/compression';
import { createUncheckedSerializer } from '../http/serializers';
import { SharedJson } from '../http/shared-json';
import type { ServerContext } from '../server-context';
import { recordSyncTime } from './sync-time';

const UNCHANGED_REPLY = new SharedJson({ hasChanges: false } satisfies WaitReply);
const RESET_REPLY = new SharedJson({ hasChanges: true } satisfies WaitReply);

export function addFeedRoutes(api: Api, context: ServerContext): void {
  const readShortPage = createShortPageReader(context.database);
  const listener = new FeedListener(context.databaseUrl, (error) =>
    api.log.error({ err: error }, 'Feed listener failed to connect'),
  );
  api.addHook('onReady', () => listener.connect());
  api.addHook('preClose', () => listener.close());

  async function readChanges(caller: Caller, cursor: string | undefined): Promise<SharedJson> {
    const position = parseFeedCursor(caller, cursor);
    if (position === undefined) return RESET_REPLY;
    const page = await readShortPage({ branchId: caller.actor.branchId, position });
    if (page.isEmpty) return UNCHANGED_REPLY;
    await recordSyncTime(context, caller);
    return page.getWaitReply(caller.actor);
  }

  api.get(
    '/sync/pull',
    {
      compress: FAST_COMPRESSION,
      serializerCompiler: createUncheckedSerializer,
      schema: {
        summary: 'Read the change feed',
        querystring: cursorQuerySchema,
        response: describeResponses(pullReplySchema),
      },
    },
    async ({ caller, query }) => {
      await recordSyncTime(context, caller);
      const position = parseFeedCursor(caller, query.cursor);
      if (position === undefined) return startFirstSync(context.database, caller);
      const feedPosition = { branchId: caller.actor.branchId, position };
      // Most pulls follow a push of a few commands.
      const shortPage = await readShortPage(feedPosition);
      const page = shortPage.hasMore
        ? await readFullPage(context.database, feedPosition)
        : shortPage;
      return {
        cursor: formatFeedCursor(caller, page.endPosition),
        ...page.encodeChanges(caller.actor),
      };
    },
  );

  api.get(
    '/sync/backfill',
    {
      serializerCompiler: createUncheckedSerializer,
      schema: {
        summary: 'Read open work and history after a reset',
        querystring: cursorQuerySchema.required(),
        response: describeResponses(backfillReplySchema),
      },
    },
    ({ caller, query }) => readBackfillPage(context, caller, query.cursor),
  );

  api.get(
    '/sync/wait',
    {
      // Each change would log a line for every phone of its branches.
      logLevel: 'warn',
      compress: false,
      schema: {
        summary: 'Wait until the change feed passes a cursor, and read its next entries',
        querystring: cursorQuerySchema,
        response: describeResponses(waitReplySchema),
      },
    },
    async ({ caller, query, headers }, reply) => {
      let unsubscribe: (() => void) | undefined;
      let timeout: NodeJS.Timeout | undefined;
      // Subscribing precedes the first read, so that a commit between the two is not missed.
      const isNotified = new Promise<boolean>((resolve) => {
        unsubscribe = listener.subscribe(caller.actor.branchId, resolve);
        timeout = setTimeout(() => resolve(false), LONG_POLL_TIMEOUT_MS);
        reply.raw.once('close', () => resolve(false));
      });
      try {
        const changes = await readChanges(caller, query.cursor);
        if (changes !== UNCHANGED_REPLY || !(await isNotified)) return changes.sendReply(reply);
        // The user's session, role or branch may have changed during the wait.
        const currentCaller = await api.authenticate(headers.authorization);
        return (await readChanges(currentCaller, query.cursor)).sendReply(reply);
      } finally {
        unsubscribe?.();
        clearTimeout(timeout);
      }
    },
  );
}
