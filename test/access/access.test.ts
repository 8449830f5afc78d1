import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { COMMANDS } from '@courier/domain/commands/registry';
import { buildServer } from '@courier/server/http/build-server';
import { expect } from 'vitest';
import { createCommand } from '../support/api-requests';
import { readDatabaseChecksum, test } from './access-fixtures';
import { COMMAND_CASES } from './cases/command-cases';
import { ROUTE_CASES } from './cases/route-cases';
import { listLeakedRecords } from './expected-visibility';
import { EVERYONE, getStaffUser } from './user-groups';

/** Unlike the OpenAPI document, the hook also sees hidden routes. Fastify adds a HEAD to each GET. */
async function listRegisteredRoutes(context) {
  const routes = [];
  const observeRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', observeRoutes);
  const api = await buildServer(context);
  unsubscribe('fastify.initialization', observeRoutes);
  await api.ready();
  await api.close();
  return routes.filter((route) => !route.startsWith('HEAD '));
}

/** Sends a valid input as every user. `sendInput` resolves to an HTTP status, and a refusal must write nothing. */
async function listAcceptedUsers(factory, prepareInput, sendInput) {
  const acceptedUsers = [];
  let input;
  for (const userKey of EVERYONE) {
    input ??= await prepareInput(factory);
    const checksum = await readDatabaseChecksum(factory.server);
    const status = await sendInput(userKey, input);
    expect(status, userKey).toBeLessThan(500);
    if (status < 400) {
      acceptedUsers.push(userKey);
      input = undefined;
    } else expect(await readDatabaseChecksum(factory.server), userKey).toBe(checksum);
  }
  return acceptedUsers.sort();
}

test('every route has a case', async ({ server }) => {
  const routes = await listRegisteredRoutes(server.context);

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routes.sort());
});

test('every command has a case', () => {
  expect(Object.keys(COMMAND_CASES).sort()).toEqual(Object.keys(COMMANDS).sort());
});

test.for(Object.entries(ROUTE_CASES))(
  '%s accepts only its permitted users',
  async ([route, { permitted, prepareInput }], { factory, callRoute }) => {
    const sendInput = async (userKey, input) => (await callRoute(userKey, route, input)).statusCode;

    expect(await listAcceptedUsers(factory, prepareInput, sendInput)).toEqual(permitted.toSorted());
  },
);

test.for(Object.entries(COMMAND_CASES))(
  '%s accepts only its permitted users and replies with only their records',
  async ([name, { permitted, prepareInput }], { server, factory, callRoute }) => {
    async function sendInput(userKey, input) {
      const body = { commands: [createCommand(name, input)] };
      const response = await callRoute(userKey, 'POST /sync/push', { body });
      if (response.statusCode !== 200) return response.statusCode;
      const { verdicts, records } = response.json();
      expect(listLeakedRecords(getStaffUser(server, userKey), records), userKey).toEqual([]);
      return { applied: 200, refused: verdicts[0].status, try_again: 500 }[verdicts[0].outcome];
    }

    expect(await listAcceptedUsers(factory, prepareInput, sendInput)).toEqual(permitted.toSorted());
  },
);

test.for([
  ['signedOut', 401, 'unauthenticated'],
  ['deactivated', 403, 'account_deactivated'],
  ['branchless', 403, 'no_branch'],
])('a %s user is refused with %i %s', async ([userKey, status, code], { callRoute }) => {
  const response = await callRoute(userKey, 'GET /sync/pull');

  expect([response.statusCode, response.json().code]).toEqual([status, code]);
});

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
