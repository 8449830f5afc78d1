import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/build-server.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
