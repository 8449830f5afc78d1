import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** A phone's files in `rootDirectory`. Its I/O is synchronous, so the order of results is fixed. */
export function createDirectoryFileStore(rootDirectory) {
  const resolvePath = (path) => join(rootDirectory, path);
  const hasEntry = (path) => existsSync(resolvePath(path));
  return {
    read: async (path) => (hasEntry(path) ? readFileSync(resolvePath(path)) : null),
    async write(path, bytes) {
      mkdirSync(dirname(resolvePath(path)), { recursive: true });
      writeFileSync(resolvePath(path), bytes);
    },
    delete: async (path) => rmSync(resolvePath(path), { force: true }),
    async list(directory) {
      const names = hasEntry(directory) ? readdirSync(resolvePath(directory)) : [];
      return names.map((name) => `${directory}/${name}`);
    },
    getUri: async (path) => (hasEntry(path) ? pathToFileURL(resolvePath(path)).href : null),
  };
}
