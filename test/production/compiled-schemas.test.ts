// The built server compiles its Zod schemas. The phone and the other tests interpret them.
import { parseCommand } from '@courier/domain/commands/execution';
import { createRefusedVerdict } from '@courier/domain/sync/protocol';
import { createSession } from '@courier/server/auth/sessions';
import { expect } from 'vitest';
import { COMMAND_CASES } from '../access/cases/command-cases';
import { sampleMutations } from '../access/mutations';
import { createCommand } from '../support/api-requests';
import { RecordFactory } from '../support/record-factory';
import { test } from './process-fixtures';

const MUTATION_COUNT = 40;

test('the built server refuses a malformed command as the phone does', async ({
  server,
  startProcess,
}) => {
  const { url } = await startProcess();
  const { accessToken } = await createSession(server.context, server.jkt.supervisor);
  const factory = new RecordFactory(server);

  for (const [name, { prepareInput }] of Object.entries(COMMAND_CASES)) {
    const validCommand = createCommand(name, await prepareInput(factory));
    const commands = sampleMutations(validCommand, MUTATION_COUNT, name)
      .map(({ input }) => JSON.parse(JSON.stringify(input)))
      .filter((command) => !parseCommand(command).ok);

    const response = await fetch(`${url}/sync/push`, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ commands }),
    });

    expect(commands.length, name).toBeGreaterThan(0);
    expect((await response.json()).verdicts, name).toEqual(
      commands.map((command) => createRefusedVerdict(parseCommand(command).refusal)),
    );
  }
});
