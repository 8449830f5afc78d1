import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { pushReplySchema, pushRequestSchema } from '@courier/domain/sync/protocol';
import { LIMITS } from '@courier/domain/validation/limits';
import { pushCommands } from '../commands/push-commands';
import { describeResponses, type Api } from '../http/api';
import { FAST_COMPRESSION } from '../http/compression';
import { createLimitError } from '../http/error-handler';
import { createUncheckedSerializer } from '../http/serializers';
import type { ServerContext } from '../server-context';
import { recordSyncTime } from './sync-time';

export function addPushRoute(api: Api, context: ServerContext): void {
  api.post(
    '/sync/push',
    {
      compress: FAST_COMPRESSION,
      serializerCompiler: createUncheckedSerializer,
      schema: {
        summary: 'Execute a batch of commands',
        body: pushRequestSchema,
        response: describeResponses(pushReplySchema),
      },
    },
    async ({ caller, body, log }) => {
      if (body.commands.length > LIMITS.commandsPerPush)
        throw createLimitError(`${LIMITS.commandsPerPush} commands`);
      if (body.epoch && body.epoch !== caller.epoch)
        throw new RefusalError(refuse('epoch_changed'));
      await recordSyncTime(context, caller);
      return pushCommands(context, caller, body, (error) =>
        log.error({ err: error }, 'Command execution failed'),
      );
    },
  );
}
