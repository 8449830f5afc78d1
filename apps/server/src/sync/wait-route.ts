import {
  cursorQuerySchema,
  LONG_POLL_TIMEOUT_MS,
  waitReplySchema,
  type WaitReply,
} from '@courier/domain/sync/protocol';
import type { Caller } from '../auth/authenticate';
import { parseFeedCursor } from '../feed/cursors';
import { FeedListener } from '../feed/feed-listener';
import { createShortPageReader } from '../feed/read-feed';
import { describeResponses, type Api } from '../http/api';
import { createUncheckedSerializer } from '../http/serializers';
import { createSharedGzip } from '../http/shared-gzip';
import type { ServerContext } from '../server-context';
import { recordSyncTime } from './sync-time';

export function addWaitRoute(api: Api, context: ServerContext): void {
  const readShortPage = createShortPageReader(context.database);
  const listener = new FeedListener(context.databaseUrl, (error) =>
    api.log.error({ err: error }, 'Feed listener failed to connect'),
  );
  api.addHook('onReady', () => listener.connect());
  api.addHook('preClose', () => listener.close());

  async function readChanges(caller: Caller, cursor: string | undefined): Promise<WaitReply> {
    const position = parseFeedCursor(caller, cursor);
    if (position === undefined) return { hasChanges: true };
    const page = await readShortPage(caller, position);
    if (!page) return { hasChanges: false };
    await recordSyncTime(context, caller);
    return { hasChanges: true, page };
  }

  api.get(
    '/sync/wait',
    {
      serializerCompiler: createUncheckedSerializer,
      // Most phones of a branch get the same reply at the same time.
      compress: { encodings: ['gzip'], zlib: { gzipSync: createSharedGzip() } },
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
        if (changes.hasChanges || !(await isNotified)) return changes;
        // The user's session, role or branch may have changed during the wait.
        return await readChanges(await api.authenticate(headers.authorization), query.cursor);
      } finally {
        unsubscribe?.();
        clearTimeout(timeout);
      }
    },
  );
}
