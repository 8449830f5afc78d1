import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const isExportTest = ({ moduleId }) => moduleId.endsWith('/production-bundle.test.ts');

/** Starts the Android and iOS export first, because it takes almost as long as all other files. */
class ExportFirstSequencer extends BaseSequencer {
  async sort(files) {
    const otherFiles = await super.sort(files.filter((file) => !isExportTest(file)));
    return [...files.filter(isExportTest), ...otherFiles];
  }
}

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/build-server.ts',
    // The files of a worker share its modules, so a test must undo its changes to global state.
    isolate: false,
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    sequence: { sequencer: ExportFirstSequencer },
    expect: { poll: { timeout: 15_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
