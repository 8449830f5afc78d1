import { gzipSync } from 'node:zlib';

/** Returns a `gzipSync` that compresses equal JSON payloads once per event loop iteration. */
export function createSharedGzip(): (payload: string | Buffer) => Buffer {
  const compressedByJson = new Map<string, Buffer>();
  return (payload) => {
    if (compressedByJson.size === 0) setImmediate(() => compressedByJson.clear());
    const json = payload.toString();
    const compressed = compressedByJson.get(json) ?? gzipSync(payload);
    compressedByJson.set(json, compressed);
    return compressed;
  };
}
