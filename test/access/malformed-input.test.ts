import { parseCommand } from '@courier/domain/commands/execution';
import { RECORD_SCHEMAS } from '@courier/domain/records/record-types';
import { selectRecords } from '@courier/server/records/read-records';
import { createUser } from '@courier/server/users/create-user';
import { describe, expect } from 'vitest';
import { createCommand } from '../support/api-requests';
import { createUserFields } from '../support/test-company';
import { readDatabaseChecksum, test } from './access-fixtures';
import { COMMAND_CASES } from './cases/command-cases';
import { ROUTE_CASES } from './cases/route-cases';
import { FUZZ_SCALE, sampleMutations } from './mutations';

const MALFORMED_BODIES = [
  ['application/json', ''],
  ['application/json', '{"id":'],
  ['application/json', '{"__proto__":{"role":"supervisor"}}'],
  ['application/json', `{"commands":${'['.repeat(20_000)}${']'.repeat(20_000)}}`],
  ['application/json', [0xff, 0xfe, 0x00]],
  ['text/plain', 'text'],
  ['multipart/form-data', '--'],
  [';', '{}'],
];

describe.for(Object.entries(COMMAND_CASES))('%s', ([name, { permitted, prepareInput }]) => {
  const [userKey] = permitted;

  test('with an extreme value is applied, or refused without a write', async ({
    server,
    factory,
    push,
  }) => {
    for (let round = 0; round < 2 * FUZZ_SCALE; round++) {
      const { id, ...command } = createCommand(name, await prepareInput(factory));
      // Only an input that passes the schema reaches the database.
      const { input, description } = sampleMutations(command, 50, `${name} ${round}`).find(
        (mutation) => parseCommand({ id, ...mutation.input }).ok,
      ) ?? { input: command };
      const checksum = await readDatabaseChecksum(server);

      const [{ outcome }] = (await push(userKey, [{ id, ...input }])).verdicts;

      expect(outcome, description).toMatch(/^(applied|refused)$/);
      if (outcome === 'refused')
        expect(await readDatabaseChecksum(server), description).toBe(checksum);
    }
  });

  test('with malformed values blocks no other command of its batch', async ({ factory, push }) => {
    const { id, ...command } = createCommand(name, await prepareInput(factory));
    const commands = sampleMutations(command, 50, name).map(({ input }) => ({
      id: factory.createId(),
      ...input,
    }));
    const lastCommand = createCommand('cash.declareHandover', {
      handoverId: id,
      declaredAmount: 1000,
    });

    const { verdicts } = await push(userKey, [...commands, lastCommand]);

    expect(commands.filter((_, index) => verdicts[index].outcome === 'try_again')).toEqual([]);
    expect(verdicts.at(-1)).toEqual({ outcome: 'applied' });
  });
});

test.for(Object.entries(ROUTE_CASES))(
  '%s answers malformed input without a 5xx or a partial write',
  async ([route, { permitted, prepareInput }], { server, factory, callRoute }) => {
    /** Resolves to true when the route accepted `input`. */
    async function sendInput({ input, description }) {
      const checksum = await readDatabaseChecksum(server);
      const { statusCode } = await callRoute(permitted[0], route, input);
      expect(statusCode, description).toBeLessThan(500);
      if (statusCode >= 400) expect(await readDatabaseChecksum(server), description).toBe(checksum);
      return statusCode < 400;
    }
    const prepareValidInput = async () => ({
      query: { unknown: '' },
      ...(await prepareInput(factory)),
    });

    let validInput = await prepareValidInput();
    for (let round = 0; round < 10 * FUZZ_SCALE; round++) {
      const [mutation] = sampleMutations(validInput, 1, `${route} ${round}`);
      if (await sendInput(mutation)) validInput = await prepareValidInput();
    }
    for (const [contentType, content] of validInput.body ? MALFORMED_BODIES : []) {
      const input = { ...validInput, contentType, body: Buffer.from(content) };
      await sendInput({ input, description: `${contentType} ${content.slice(0, 40)}` });
    }
  },
);

describe('after the extreme inputs above', () => {
  test.for(Object.entries(RECORD_SCHEMAS))(
    'every stored %s matches its schema',
    async ([type, schema], { server }) => {
      const records = await selectRecords(server.context.database, type);

      expect(records.filter((record) => !schema.safeParse(record).success)).toEqual([]);
    },
  );

  test('a new phone completes its first sync', async ({ server, openPhone }) => {
    const user = await createUser(server.context, server.jkt.id, createUserFields());
    const phone = await openPhone(user);

    expect(phone.syncStatus.loadingPhase).toBe('complete');
  });
});
