import { createClipboard } from '@courier/mobile/src/platform/clipboard';
import { expect, test } from 'vitest';

test('the copied text is read without its surrounding whitespace', async () => {
  const clipboard = createClipboard({ getStringAsync: async () => '\nWulan\n081299990001 ' });

  expect(await clipboard.readText()).toBe('Wulan\n081299990001');
});

test('the empty string of an empty clipboard or a denied paste is read as null', async () => {
  const clipboard = createClipboard({ getStringAsync: async () => '' });

  expect(await clipboard.readText()).toBeNull();
});
