import { findRecord } from '@courier/server/records/read-records';
import { expect, onTestFinished } from 'vitest';
import { test } from '../support/server-fixtures';
import { runAdmin } from '../support/server-process';
import { createTestDatabase } from '../support/test-database';

const ADD_USER = 'add-user --branch jkt --role supervisor --name Rina --phone +62812-3456-7890';

const runCommandLine = (server, commandLine, stdin) =>
  runAdmin(server.context.databaseUrl, commandLine.split(' '), stdin);

async function createEmptyDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

test('--help works without a database', async () => {
  expect(await runAdmin('', ['--help'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('add-branch'),
  });
});

test('migrate applies the migrations to an empty database', async () => {
  expect((await runAdmin(await createEmptyDatabase(), ['migrate'])).stdout).toMatch(
    /^Applied 001-core, /,
  );
});

test('other subcommands refuse a database with pending migrations', async () => {
  const result = await runAdmin(await createEmptyDatabase(), [
    'move-city',
    '--city=Cimahi',
    '--branch=BDO',
  ]);
  expect(result.stderr).toBe(
    'The database has pending migrations. Run: npm run admin -- migrate\n',
  );
});

test('add-branch stores the official city name', async ({ server }) => {
  await runCommandLine(
    server,
    'add-branch --code dps --name Bali --city denpasar --time-zone WITA',
  );
  expect(await findRecord(server.context.database, 'branch', 'code', 'DPS')).toMatchObject({
    name: 'Bali',
    city: 'Kota Denpasar',
    timeZone: 'WITA',
  });
});

test('add-user takes the password from standard input', async ({ server }) => {
  await runCommandLine(server, `${ADD_USER} --email rina@example.com`, 'kata sandi baru\r\n');
  const { body } = await server.signIn('rina@example.com', 'kata sandi baru');
  expect(body.profile).toMatchObject({
    role: 'supervisor',
    phone: '081234567890',
    branch: { code: 'JKT' },
  });
});

test('reset-password replaces the password', async ({ server }) => {
  await runCommandLine(server, 'reset-password --email Agent.SUB@example.com', 'kata sandi baru');
  expect((await server.signIn('agent.sub@example.com', 'kata sandi baru')).status).toBe(200);
});

test('move-user changes the branch of a user', async ({ server }) => {
  await runCommandLine(server, 'move-user --email courier.jkt@example.com --branch BDO');
  expect((await server.findRecord('user', server.jkt.courier.id)).branchId).toBe(server.bdo.id);
});

test('move-city takes a city from another branch', async ({ server }) => {
  await runCommandLine(server, 'move-city --city Surabaya --branch BDO');
  expect((await server.findRecord('coverage', 'Kota Surabaya')).branchId).toBe(server.bdo.id);
});

test.for([
  [
    'an ambiguous city',
    'move-city --city Bandung --branch BDO',
    /^The city "Bandung" is ambiguous\. Use "Kota Bandung" or "Kabupaten Bandung"\.\n$/,
  ],
  [
    'an unknown branch',
    'move-city --city Cimahi --branch XYZ',
    /^No branch has the code "XYZ"\. The codes are BDO, .*\n$/,
  ],
  [
    'an invalid field',
    'add-branch --code B1 --name Batu --city Batu --time-zone WIB',
    /^--code must be 3 letters\.\n$/,
  ],
  [
    'a code in use',
    'add-branch --code JKT --name Batu --city Batu --time-zone WIB',
    /^The branch code is in use\.\n$/,
  ],
  ['a missing password', `${ADD_USER} --email tono@example.com`, /^No password was given\..*\n$/],
])('%s is refused in one line', async ([, commandLine, expectedMessage], { server }) => {
  expect(await runCommandLine(server, commandLine)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(expectedMessage),
  });
});
