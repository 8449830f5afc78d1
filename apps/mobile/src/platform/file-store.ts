import type { FileStore } from '@courier/client/ports';
import type * as FileSystem from 'expo-file-system';
import type { CacheFiles } from './photo-compressor';

type FileSystemModule = Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;

/** Stores files in the document directory, which the system never purges. */
export function createFileStore({ Directory, File, Paths }: FileSystemModule): FileStore {
  const getFile = (path: string): FileSystem.File => new File(Paths.document, path);
  return {
    async read(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    async write(path, bytes) {
      // The move keeps a killed app from leaving a partial file at `path`.
      const partialFile = getFile(`${path}.partial`);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      await partialFile.move(getFile(path), { overwrite: true });
    },
    delete(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
    list(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return Promise.resolve(entries.map(({ name }) => `${directoryPath}/${name}`));
    },
    getUri(path) {
      const file = getFile(path);
      return Promise.resolve(file.exists ? file.uri : null);
    },
  };
}

export function createCacheFiles({ File }: Pick<FileSystemModule, 'File'>): CacheFiles {
  return { read: (uri) => new File(uri).bytes(), delete: (uri) => new File(uri).delete() };
}
