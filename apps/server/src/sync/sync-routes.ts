import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import {
  backfillReplySchema,
  cursorQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@courier/domain/sync/protocol';
import { toTimestamp } from '@courier/domain/time/branch-time';
import { LIMITS } from '@courier/domain/validation/limits';
import type { Caller } from '../auth/authenticate';
import { pushCommands } from '../commands/push-commands';
import { parseFeedCursor } from '../feed/cursors';
import { readBackfillPage, startFirstSync } from '../feed/first-sync';
import { readFeedPage } from '../feed/read-feed';
import { describeResponses, type Api } from '../http/api';
import { createLimitError } from '../http/error-handler';
import type { ServerContext } from '../server-context';

const SYNC_TIME_RESOLUTION_MS = 60_000;

/** Sync replies hold whole records, so validating them on the way out would filter nothing. */
const serializerCompiler = (): ((reply: unknown) => string) => (reply) => JSON.stringify(reply);

async function recordSyncTime(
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

export function addSyncRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/sync/push',
    {
      serializerCompiler,
      schema: {
        summary: 'Execute a batch of commands',
        body: pushRequestSchema,
        response: describeResponses(pushReplySchema),
      },
    },
    ({ caller, body, log }) => {
      if (body.commands.length > LIMITS.commandsPerPush)
        throw createLimitError(`${LIMITS.commandsPerPush} commands`);
      if (body.epoch && body.epoch !== caller.epoch)
        throw new RefusalError(refuse('epoch_changed'));
      return pushCommands(context, caller.actor, body.commands, (error) =>
        log.error({ err: error }, 'Command execution failed'),
      );
    },
  );

  api.get(
    '/sync/pull',
    {
      serializerCompiler,
      schema: {
        summary: 'Read the change feed',
        querystring: cursorQuerySchema,
        response: describeResponses(pullReplySchema),
      },
    },
    async ({ caller, query }) => {
      await recordSyncTime(context, caller);
      const position = parseFeedCursor(caller, query.cursor);
      return position === undefined
        ? startFirstSync(context.database, caller)
        : readFeedPage(context.database, caller, position);
    },
  );

  api.get(
    '/sync/backfill',
    {
      serializerCompiler,
      schema: {
        summary: 'Read open work and history after a reset',
        querystring: cursorQuerySchema.required(),
        response: describeResponses(backfillReplySchema),
      },
    },
    ({ caller, query }) => readBackfillPage(context, caller, query.cursor),
  );
}
