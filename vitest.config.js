import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/build-server.ts',
    // The files of a worker share its modules, so a test must undo its changes to global state.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
