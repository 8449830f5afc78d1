import { createSession } from '@courier/server/auth/sessions';
import { prepareStatement } from '@courier/server/database/prepared-statements';
import { RECORD_TABLES } from '@courier/server/database/tables';
import { createUser } from '@courier/server/users/create-user';
import { updateUser } from '@courier/server/users/update-user';
import { sql } from 'kysely';
import { RecordFactory } from '../support/record-factory';
import { test as serverTest } from '../support/server-fixtures';
import { createUserFields } from '../support/test-company';
import { ALL_STAFF, getStaffUser } from './user-groups';

/** Sessions and the sign-in throttle are left out, because a refused request may change them. */
const DATA_TABLES = [
  ...Object.values(RECORD_TABLES),
  'statusEvents',
  'remarks',
  'feed',
  'recordSnapshots',
  'appliedCommands',
  'numberSequences',
  'formerAssignments',
];

/** Returns a value that every committed insert, update and delete changes. */
export async function readDatabaseChecksum({ context }) {
  const rowVersions = DATA_TABLES.map((table) => `select xmin from "${table}"`).join(' union all ');
  // Any sync request may update an account's `lastSyncedAt`, so only its password is compared.
  const { rows } = await prepareStatement(sql`
    select concat(
      (select sum(xmin::text::bigint) from (${sql.raw(rowVersions)}) versions),
      (select md5(string_agg("passwordHash", '' order by "userId")) from accounts)
    ) as checksum`).execute(context.database);
  return rows[0].checksum;
}

async function createAccessTokens(server) {
  const { context } = server;
  const users = {
    ...Object.fromEntries(ALL_STAFF.map((userKey) => [userKey, getStaffUser(server, userKey)])),
    branchless: server.branchlessUser,
    deactivated: await createUser(context, server.jkt.id, createUserFields('supervisor')),
  };
  const accessTokens = {};
  for (const [userKey, user] of Object.entries(users)) {
    accessTokens[userKey] = (await createSession(context, user)).accessToken;
  }
  await updateUser(context, users.deactivated, { active: false });
  return accessTokens;
}

function formatUrl(pathPattern, params, query) {
  const formatValue = (value) =>
    typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  const path = pathPattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(formatValue(params?.[name]).toWellFormed()),
  );
  const entries = Object.entries(query ?? {}).map(([name, value]) => [name, formatValue(value)]);
  return `${path}?${new URLSearchParams(entries)}`;
}

/** Adds `factory`, `callRoute(userKey, route, input)` and `push(userKey, commands)`. */
export const test = serverTest
  .extend('factory', { scope: 'file' }, ({ server }) => new RecordFactory(server))
  .extend('callRoute', { scope: 'file' }, async ({ server }) => {
    const accessTokens = await createAccessTokens(server);
    return (userKey, route, { params, query, body, contentType } = {}) => {
      const [method, pathPattern] = route.split(' ');
      const isBinary = Buffer.isBuffer(body);
      const headers = {};
      if (userKey in accessTokens) headers.authorization = `Bearer ${accessTokens[userKey]}`;
      if (body !== undefined) {
        headers['content-type'] =
          contentType ?? (isBinary ? 'application/octet-stream' : 'application/json');
      }
      const url = formatUrl(pathPattern, params, query);
      return server.api.inject({
        method,
        url,
        headers,
        body: isBinary ? body : JSON.stringify(body),
      });
    };
  })
  .extend('push', { scope: 'file' }, ({ callRoute }) => async (userKey, commands) => {
    const response = await callRoute(userKey, 'POST /sync/push', { body: { commands } });
    return response.json();
  });
