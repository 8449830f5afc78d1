import { RECORD_TYPES } from '@courier/domain/records/record-types';
import { decodeBatch } from '@courier/domain/sync/record-columns';
import { selectRecords } from '@courier/server/records/read-records';
import { describe, expect } from 'vitest';
import { createCommand } from '../support/api-requests';
import { test as accessTest } from './access-fixtures';
import { COMMAND_CASES } from './cases/command-cases';
import { listLeakedRecords, mayHoldRecord } from './expected-visibility';
import { ALL_STAFF, getStaffUser } from './user-groups';

/** `commands` has applied one command of every kind, none of them at the third branch. */
const test = accessTest.extend(
  'commands',
  { scope: 'file', auto: true },
  async ({ factory, push }) => {
    const commands = [];
    for (const [name, { permitted, prepareInput }] of Object.entries(COMMAND_CASES)) {
      commands.push(createCommand(name, await prepareInput(factory)));
      await push(permitted[0], commands.slice(-1));
    }
    const branchClosing = { ...COMMAND_CASES['cash.closeDay'].prepareInput(factory), userId: null };
    await factory.submit(factory.origin.agent, ['cash.closeDay', branchClosing]);
    await factory.createPhoto();
    return commands;
  },
);

function listRecordKeys(batches) {
  const keys = batches
    .flatMap((batch) => Object.entries(batch))
    .flatMap(([type, records]) => records.map(({ id }) => `${type}/${id}`));
  return [...new Set(keys)].sort();
}

const listTypes = (recordKeys) => [...new Set(recordKeys.map((key) => key.split('/')[0]))];

async function listPermittedKeys(server, userKey) {
  const batch = {};
  for (const type of RECORD_TYPES) {
    const records = await selectRecords(server.context.database, type);
    batch[type] = records.filter((record) =>
      mayHoldRecord(getStaffUser(server, userKey), type, record),
    );
  }
  return listRecordKeys([batch]);
}

describe.for([
  { route: 'GET /sync/pull', getCursor: ({ cursor }) => cursor.replace(/\d+$/, '0') },
  { route: 'GET /sync/backfill', getCursor: ({ reset }) => reset.backfillCursor },
])('$route', ({ route, getCursor }) => {
  /** Reads the reference data and then the route's first page, which holds everything else. */
  async function listReceivedKeys(callRoute, userKey) {
    const firstReply = (await callRoute(userKey, 'GET /sync/pull')).json();
    const page = (
      await callRoute(userKey, route, { query: { cursor: getCursor(firstReply) } })
    ).json();
    return listRecordKeys([firstReply.records, page.records].map(decodeBatch));
  }

  test.for(ALL_STAFF)('sends %s exactly their records', async (userKey, { server, callRoute }) => {
    expect(await listReceivedKeys(callRoute, userKey)).toEqual(
      await listPermittedKeys(server, userKey),
    );
  });

  test("sends the origin's agent records of every type", async ({ callRoute }) => {
    const keys = await listReceivedKeys(callRoute, 'origin.agent');

    expect(listTypes(keys).sort()).toEqual(RECORD_TYPES.toSorted());
  });

  test('sends no cash record to a courier who has handled none', async ({ callRoute }) => {
    const keys = await listReceivedKeys(callRoute, 'origin.secondCourier');

    expect(keys.filter((key) => /^(handover|payout|cash|ledger|closing)/.test(key))).toEqual([]);
  });

  test('sends a third branch only reference data', async ({ callRoute }) => {
    const keys = await listReceivedKeys(callRoute, 'third.supervisor');

    expect(listTypes(keys)).toEqual(['branch', 'coverage', 'tariff', 'user']);
  });
});

describe.for(['origin.secondCourier', 'third.agent'])('%s', (userKey) => {
  test("gets no foreign record with the cursor of the origin's agent", async ({
    server,
    callRoute,
  }) => {
    const { cursor } = (await callRoute('origin.agent', 'GET /sync/pull')).json();
    const query = { cursor: cursor.replace(/\d+$/, '0') };

    const { records } = (await callRoute(userKey, 'GET /sync/pull', { query })).json();

    expect(listLeakedRecords(getStaffUser(server, userKey), records)).toEqual([]);
  });

  test('gets no foreign record by naming it under an applied command id', async ({
    server,
    commands,
    push,
  }) => {
    const user = getStaffUser(server, userKey);
    const applied = createCommand('user.setLanguage', { userId: user.id, language: 'id' });
    await push(userKey, [applied]);

    const { records } = await push(
      userKey,
      commands.map((command) => ({ ...command, id: applied.id })),
    );

    expect(listLeakedRecords(user, records)).toEqual([]);
  });
});
