import {
  getHttpStatus,
  RefusalError,
  refuseLimit,
  type Refusal,
} from '@courier/domain/refusals/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Builds the refusal for a request past a limit, such as `500 commands`. */
export function createLimitError(limit: string): RefusalError {
  return new RefusalError(refuseLimit(limit));
}

function toRefusal(
  error: FastifyError | RefusalError,
  request: FastifyRequest,
): Refusal | undefined {
  if (error instanceof RefusalError) return error.refusal;
  const { statusCode = 500, message } = error;
  if (statusCode === 413)
    return createLimitError(`${request.routeOptions.bodyLimit / 1024 / 1024} MB`).refusal;
  if (statusCode === 429) return { code: 'rate_limited', message };
  return statusCode < 500 ? { code: 'invalid_input', message } : undefined;
}

export function handleError(
  error: FastifyError | RefusalError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request);
  if (refusal) {
    reply.status(getHttpStatus(refusal.code)).send(refusal);
    return;
  }
  // Fastify destroys the stream of a compressed reply when the client has gone, as on a weak signal.
  const isDisconnection =
    'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE' && reply.raw.destroyed;
  if (isDisconnection) request.log.info('Client disconnected');
  else request.log.error({ err: error }, 'Request failed');
  reply.status(500).send({ code: 'server_error', message: 'The server failed. Try again.' });
}
