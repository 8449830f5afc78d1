import type { FastifyReply } from 'fastify';
import { gzipBody } from './compression';

/** Matches gzip without a quality value, as phones and browsers send it. */
const GZIP_ENCODING = /(^|,)\s*gzip\s*(,|$)/;
/** A smaller body would grow by the gzip header and the response headers. */
const MIN_COMPRESSED_LENGTH = 256;

/** A JSON body that is serialized and compressed once, however many replies send it. */
export class SharedJson {
  private readonly json: string;
  private gzip: Buffer | undefined;

  constructor(value: unknown) {
    this.json = JSON.stringify(value);
  }

  /** The route must turn `compress` off. */
  sendReply(reply: FastifyReply): FastifyReply {
    reply.type('application/json; charset=utf-8');
    const acceptsGzip = GZIP_ENCODING.test(reply.request.headers['accept-encoding'] ?? '');
    if (!acceptsGzip || this.json.length < MIN_COMPRESSED_LENGTH) return reply.send(this.json);
    this.gzip ??= gzipBody(this.json);
    return reply.header('content-encoding', 'gzip').send(this.gzip);
  }
}
