import { mkdir, mkdtemp, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getImagePath, type PhotoStore } from './photo-store';

async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory handle.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function writeAtomically(path: string, bytes: Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const temporaryDirectory = await mkdtemp(`${path}.partial-`);
  try {
    const temporaryPath = join(temporaryDirectory, 'image');
    await writeFile(temporaryPath, bytes, { flush: true });
    await rename(temporaryPath, path);
    await flushDirectory(dirname(path));
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

/** Stores images in 256 subdirectories of `directory`, which the first write creates. */
export function createDirectoryPhotoStore(directory: string): PhotoStore {
  const getPath = (imageHash: string): string => join(directory, getImagePath(imageHash));
  return {
    write: (imageHash, jpeg) => writeAtomically(getPath(imageHash), jpeg),
    read: (imageHash) =>
      readFile(getPath(imageHash)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
  };
}
