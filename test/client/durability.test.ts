import { join } from 'node:path';
import { expect } from 'vitest';
import { createReceipt } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';
import { openSqliteConnection } from '../support/sqlite-connection';

const SYNCHRONOUS_FULL = 2;

test('after a pull, saving a command and retiring it both wait for the disk', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, {}, { isOnDisk: true });
  const outboxWrites = [];
  phone.ports.openDatabase = async (name) => {
    const connection = openSqliteConnection(join(phone.directory, `${name}.db`));
    return {
      ...connection,
      async execute(sql, parameters) {
        const [, verb] = /^(insert into|delete from) outbox/.exec(sql) ?? [];
        if (verb)
          outboxWrites.push([verb, ...(await connection.execute('pragma synchronous', []))]);
        return connection.execute(sql, parameters);
      },
    };
  };
  await phone.restart();
  await phone.sync();

  await createReceipt(phone);

  expect(outboxWrites).toEqual([
    ['insert into', { synchronous: SYNCHRONOUS_FULL }],
    ['delete from', { synchronous: SYNCHRONOUS_FULL }],
  ]);
});
