import { numberBlockSchema, reserveBlockRequestSchema } from '@courier/domain/numbers/number-block';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { describeResponses, type Api } from '../http/api';
import type { ServerContext } from '../server-context';
import { reserveNumberBlock } from './number-blocks';

export function addNumberRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/number-blocks/reserve',
    {
      schema: {
        summary: 'Reserve 500 sequence numbers',
        body: reserveBlockRequestSchema,
        response: describeResponses(numberBlockSchema),
      },
    },
    ({ caller: { actor }, body }) => {
      if (body.branchId && body.branchId !== actor.branchId)
        throw new RefusalError(refuse('other_branch'));
      return reserveNumberBlock(context, actor, body);
    },
  );
}
