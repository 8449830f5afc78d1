import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { createFileStore } from '@courier/mobile/src/platform/file-store';
import { test as baseTest, expect, vi } from 'vitest';

const BYTES = Uint8Array.of(1, 2, 3);

/** The `File` and `Directory` of expo-file-system on Node. They too throw for a missing entry. */
class Entry {
  constructor(...parts) {
    this.uri = join(...parts);
  }

  get name() {
    return basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  create({ intermediates = false, overwrite = false }) {
    if (intermediates) fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(bytes) {
    fs.writeFileSync(this.uri, bytes);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }

  async move(destination, { overwrite = false }) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.uri, destination.uri);
  }

  delete() {
    fs.unlinkSync(this.uri);
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this.uri, name));
  }
}

const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  .extend('paths', ({}, { onCleanup }) => {
    const directory = fs.mkdtempSync(join(tmpdir(), 'courier-files-'));
    onCleanup(() => fs.rmSync(directory, { recursive: true }));
    return { document: join(directory, 'documents') };
  })
  .extend('files', ({ paths }) => createFileStore({ File: Entry, Directory: Entry, Paths: paths }));

test('a file is found after an app update moves the document directory', async ({
  files,
  paths,
}) => {
  await files.write('photos/user/a.jpg', BYTES);
  fs.renameSync(paths.document, `${paths.document}-updated`);
  paths.document += '-updated';
  expect(await files.read('photos/user/a.jpg')).toEqual(BYTES);
});

test('a second write replaces the file and leaves no other', async ({ files }) => {
  await files.write('photos/a.jpg', Uint8Array.of(9));
  await files.write('photos/a.jpg', BYTES);
  expect(await files.read('photos/a.jpg')).toEqual(BYTES);
  expect(await files.list('photos')).toEqual(['photos/a.jpg']);
});

test('a failed write leaves no file at its path', async ({ files }) => {
  vi.spyOn(Entry.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(files.write('photos/a.jpg', BYTES)).rejects.toThrow('No space left on device');
  expect(await files.getUri('photos/a.jpg')).toBeNull();
});

test('a missing file or directory is no error', async ({ files }) => {
  await files.delete('photos/a.jpg');
  expect(await files.read('photos/a.jpg')).toBeNull();
  expect(await files.list('photos')).toEqual([]);
});
