import { createDocumentPicker } from '@courier/mobile/src/platform/document-picker';
import { expect, test } from 'vitest';

const URI = 'file:///cache/DocumentPicker/1.csv';
const BYTES = new Uint8Array([1, 2, 3]);

function setUpPicker(result) {
  const cache = new Map([[URI, BYTES]]);
  const readUris = [];
  const pickDocument = createDocumentPicker(
    { getDocumentAsync: async () => result },
    {
      async read(uri) {
        readUris.push(uri);
        return cache.get(uri);
      },
      delete: (uri) => cache.delete(uri),
    },
  );
  return { pickDocument, cache, readUris };
}

const createResult = (size) => ({
  canceled: false,
  assets: [{ name: 'tarif.csv', uri: URI, size }],
});

test('a document at the size limit is returned with its name', async () => {
  const { pickDocument } = setUpPicker(createResult(3));

  expect(await pickDocument(3)).toEqual({ name: 'tarif.csv', bytes: BYTES });
});

test('closing the picker gives no document', async () => {
  const { pickDocument } = setUpPicker({ canceled: true, assets: null });

  expect(await pickDocument(3)).toBe('cancelled');
});

test('a document over the size limit is not read into memory', async () => {
  const { pickDocument, readUris } = setUpPicker(createResult(3));

  expect(await pickDocument(2)).toBe('too_large');
  expect(readUris).toEqual([]);
});

test('a document of unreported size is measured after reading', async () => {
  const { pickDocument } = setUpPicker(createResult(null));

  expect(await pickDocument(2)).toBe('too_large');
});

test.each([2, 3])('the cached copy is deleted with a limit of %i bytes', async (maxByteCount) => {
  const { pickDocument, cache } = setUpPicker(createResult(3));

  await pickDocument(maxByteCount);

  expect(cache.size).toBe(0);
});
