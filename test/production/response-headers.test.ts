import { gunzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { test } from '../support/server-fixtures';

test.for(['/health', '/receipts', '/track', '/no-such-path'])(
  '%s has the security headers',
  async (path, { server }) => {
    expect((await server.api.inject(path)).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
  },
);

test('a sync reply is compressed for a client that accepts gzip', async ({ server }) => {
  const headers = await server.createAuthorizationHeaders(server.jkt.agent);
  const response = await server.api.inject({
    url: '/sync/pull',
    headers: { ...headers, 'accept-encoding': 'gzip' },
  });
  expect(response.headers['content-encoding']).toBe('gzip');
  expect(gunzipSync(response.rawPayload).toString()).toContain('Kota Bandung');
});
