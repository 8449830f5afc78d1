import {
  cursorQuerySchema,
  LONG_POLL_TIMEOUT_MS,
  waitReplySchema,
} from '@courier/domain/sync/protocol';
import { parseFeedCursor } from '../feed/cursors';
import { FeedListener } from '../feed/feed-listener';
import { readFeedHead } from '../feed/read-feed';
import { describeResponses, type Api } from '../http/api';
import type { ServerContext } from '../server-context';

export function addWaitRoute(api: Api, { database, databaseUrl }: ServerContext): void {
  const listener = new FeedListener(databaseUrl, (error) =>
    api.log.error({ err: error }, 'Feed listener failed to connect'),
  );
  api.addHook('onReady', () => listener.connect());
  api.addHook('preClose', () => listener.close());

  api.get(
    '/sync/wait',
    {
      schema: {
        summary: 'Wait until the change feed passes a cursor',
        querystring: cursorQuerySchema,
        response: describeResponses(waitReplySchema),
      },
    },
    async ({ caller, query }, reply) => {
      const { branchId } = caller.actor;
      const position = parseFeedCursor(caller, query.cursor);
      if (position === undefined) return { hasChanges: true };

      let unsubscribe: (() => void) | undefined;
      let timeout: NodeJS.Timeout | undefined;
      // Subscribing precedes reading the head, so that a commit between the two is not missed.
      const hasChanges = new Promise<boolean>((resolve) => {
        unsubscribe = listener.subscribe(branchId, () => resolve(true));
        timeout = setTimeout(() => resolve(false), LONG_POLL_TIMEOUT_MS);
        reply.raw.once('close', () => resolve(false));
      });
      try {
        return {
          hasChanges: (await readFeedHead(database, branchId)) > position || (await hasChanges),
        };
      } finally {
        unsubscribe?.();
        clearTimeout(timeout);
      }
    },
  );
}
