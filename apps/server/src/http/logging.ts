// Logs hold route patterns, never URLs, headers, bodies or client addresses: those carry personal
// data, tokens and tracking keys.
import {
  LogController,
  type FastifyLoggerOptions,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import pg from 'pg';

export type LoggerOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

interface SerializedError {
  type: string;
  message: string;
  stack: string;
  [field: string]: unknown;
}

/** Parsers quote the input that they reject, and that input can itself contain quotation marks. */
function redactQuotedText(message: string): string {
  return message.replace(/["'`].*/s, '[redacted]');
}

/** A stack begins with the unredacted message. */
function getStackFrames({ stack = '', message }: Error): string {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const stack = getStackFrames(error);
  if (error instanceof pg.DatabaseError) {
    // PostgreSQL puts row values in `message`, `detail` and `where`.
    const { code, table, column, constraint, routine } = error;
    const message = `SQLSTATE ${code}`;
    return { type: 'DatabaseError', message, stack, code, table, column, constraint, routine };
  }
  return {
    type: error.name,
    message: redactQuotedText(error.message),
    stack,
    code: (error as NodeJS.ErrnoException).code,
  };
}

function describeRequest({ method, routeOptions }: FastifyRequest): Record<string, unknown> {
  return { method, route: routeOptions.url };
}

/** Writes one line per request, and replaces the messages of Fastify that contain the URL. */
class RedactingLogController extends LogController {
  override requestCompleted(
    error: Error | null,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      ...describeRequest(request),
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (error) reply.log.error({ ...fields, err: error }, 'Response failed');
    else reply.log.info(fields, 'Request completed');
  }

  override replyAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn(describeRequest(request), 'Reply was already sent');
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn(describeRequest(request), 'Headers were already sent');
  }
}

export function createLoggingOptions(
  logger: LoggerOptions | undefined,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: logger && {
      ...logger,
      formatters: { level: (level) => ({ level }) },
      serializers: { req: describeRequest, err: serializeError },
    },
    logController: new RedactingLogController({ disableRequestLogging: true }),
  };
}
