import { constants, gzipSync } from 'node:zlib';
import compress from '@fastify/compress';
import type { RouteShorthandOptions } from 'fastify';
import type { Api } from './api';

/** Up to this size, compressing on the main thread costs less than setting up a stream. */
const MAX_SYNCHRONOUS_BYTES = 32 * 1024;
const SMALL_WINDOW_BITS = 12;
const SMALL_BODY_OPTIONS = { windowBits: SMALL_WINDOW_BITS, memLevel: 5, chunkSize: 2048 };

/** For replies that a phone waits for during a sync: 3% larger than the default, in 60% of the time. */
export const FAST_COMPRESSION: RouteShorthandOptions['compress'] = {
  zlibOptions: { level: 4, chunkSize: 4 * constants.Z_DEFAULT_CHUNK },
};

/** With zlib's default buffers, setting up costs as much as compressing a small body. */
export function gzipBody(body: string | Buffer): Buffer {
  return gzipSync(body, body.length < 2 ** SMALL_WINDOW_BITS ? SMALL_BODY_OPTIONS : {});
}

export async function addCompression(api: Api): Promise<void> {
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNCHRONOUS_BYTES,
    zlib: { gzipSync: gzipBody },
  });
}
