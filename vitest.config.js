import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const isExportTest = ({ moduleId }) => moduleId.endsWith('/production-bundle.test.ts');

/** Starts the native export first, because it is by far the longest file. */
class ExportFirstSequencer extends BaseSequencer {
  async sort(files) {
    const otherFiles = await super.sort(files.filter((file) => !isExportTest(file)));
    return [...files.filter(isExportTest), ...otherFiles];
  }
}

/** These measure the peak memory of their process. */
const ISOLATED_FILES = ['test/server/tariffs/import-memory.test.ts'];

const TIMEOUTS = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 15_000 } },
};

export default defineConfig({
  test: {
    globalSetup: 'test/support/build-server.ts',
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    sequence: { sequencer: ExportFirstSequencer },
    projects: [
      {
        test: {
          name: 'shared',
          include: ['test/**/*.test.ts'],
          exclude: ISOLATED_FILES,
          // The files of a worker share its modules, so a test must undo its changes to global state.
          isolate: false,
          ...TIMEOUTS,
        },
      },
      { test: { name: 'isolated', include: ISOLATED_FILES, ...TIMEOUTS } },
    ],
  },
});
