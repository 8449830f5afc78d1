import type { FileStore } from '@courier/client/ports';
import type { CacheFiles } from '@courier/mobile/src/platform/photo-compressor';

/** Persistent files in a Cache Storage cache of the phone's own. */
export function createFileStoreStandIn(phoneName: string): FileStore {
  const openCache = (): Promise<Cache> => caches.open(`${phoneName}/files`);
  const readBlob = async (path: string): Promise<Blob | undefined> =>
    (await (await openCache()).match(`/${path}`))?.blob();

  return {
    async read(path) {
      const blob = await readBlob(path);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async write(path, bytes) {
      await (await openCache()).put(`/${path}`, new Response(bytes.slice()));
    },
    async delete(path) {
      await (await openCache()).delete(`/${path}`);
    },
    async list(directory) {
      const requests = await (await openCache()).keys();
      const paths = requests.map(({ url }) => new URL(url).pathname.slice(1));
      return paths.filter((path) => path.startsWith(`${directory}/`));
    },
    async getUri(path) {
      const blob = await readBlob(path);
      return blob ? URL.createObjectURL(blob) : null;
    },
  };
}

/** In a browser, the camera and the image manipulator return `data:` and `blob:` URIs. */
export const BROWSER_CACHE_FILES: CacheFiles = {
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  delete: (uri) => URL.revokeObjectURL(uri),
};
