import { expect } from 'vitest';
import { createCommand } from '../server/api-requests';
import { readDatabaseChecksum, test } from './access-fixtures';
import { COMMAND_CASES } from './cases/command-cases';

test.for(Object.entries(COMMAND_CASES))(
  '%s sent twice has the effect of once',
  async ([name, { permitted, prepareInput }], { server, factory, push }) => {
    const command = createCommand(name, await prepareInput(factory));
    const firstReply = await push(permitted[0], [command]);
    const checksum = await readDatabaseChecksum(server);

    const secondReply = await push(permitted[0], [command]);

    expect(firstReply.records).not.toEqual({});
    expect(secondReply.verdicts).toEqual([{ outcome: 'applied' }]);
    expect(await readDatabaseChecksum(server)).toBe(checksum);
  },
);
