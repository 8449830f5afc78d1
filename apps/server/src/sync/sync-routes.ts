import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import {
  backfillReplySchema,
  cursorQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@courier/domain/sync/protocol';
import { LIMITS } from '@courier/domain/validation/limits';
import { pushCommands } from '../commands/push-commands';
import { parseFeedCursor } from '../feed/cursors';
import { readBackfillPage, startFirstSync } from '../feed/first-sync';
import { readFeedPage } from '../feed/read-feed';
import { describeResponses, type Api } from '../http/api';
import { createLimitError } from '../http/error-handler';
import { createUncheckedSerializer } from '../http/serializers';
import type { ServerContext } from '../server-context';
import { recordSyncTime } from './sync-time';

export function addSyncRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/sync/push',
    {
      serializerCompiler: createUncheckedSerializer,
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
      return position === undefined
        ? startFirstSync(context.database, caller)
        : readFeedPage(context.database, caller, position);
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
}
