import { readdirSync, readFileSync } from 'node:fs';
import { COMMANDS } from '@courier/domain/commands/registry';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { TEST_PROFILE } from '../support/test-profile';
import { EFFECTS } from './checker/effects';
import { SimulatedServer } from './environment/simulated-server';
import { runSeed } from './run-seed';

const server = new SimulatedServer();
beforeAll(() => server.start());
afterAll(() => server.stop());

describe.each(TEST_PROFILE.simulationCommandCounts)('with %i commands', (commandCount) => {
  test.each([1, 2])('seed %i passes every check', async (seed) => {
    const { failure } = await runSeed(server, seed, { commandCount });
    expect(failure).toBeUndefined();
  });

  test.each(['idle', 'busy'])(
    'a seed with a restore passes every check: %s',
    async (restoreMode) => {
      const { failure } = await runSeed(server, 6, { commandCount, restoreMode });
      expect(failure).toBeUndefined();
    },
  );
});

test('one seed gives one trace, also after another seed has used the database', async () => {
  const firstRun = await runSeed(server, 4, { commandCount: 100 });
  const otherRun = await runSeed(server, 5, { commandCount: 20 });
  const secondRun = await runSeed(server, 4, { commandCount: 100 });
  expect(secondRun.digest).toBe(firstRun.digest);
  expect(otherRun.digest).not.toBe(firstRun.digest);
});

test('the checker models every registered command', () => {
  expect(Object.keys(EFFECTS).sort()).toEqual(Object.keys(COMMANDS).sort());
});

test('the checker imports only Node and its own files', () => {
  const directory = new URL('checker/', import.meta.url);
  for (const fileName of readdirSync(directory))
    expect(readFileSync(new URL(fileName, directory), 'utf8')).not.toMatch(/from '(?!node:|\.\/)/);
});
