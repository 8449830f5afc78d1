import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RECORD_SCHEMAS } from '@courier/domain/records/record-types';
import { migrateDatabase } from '@courier/server/database/migrate';
import { RECORD_TABLES } from '@courier/server/database/tables';
import { buildServer } from '@courier/server/http/build-server';
import { selectRecords } from '@courier/server/records/read-records';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { createManualClock } from '../support/clocks';
import { createSecretStore, HeadlessPhone } from '../support/headless-phone';
import { test as serverTest } from '../support/server-fixtures';
import { loadSqliteDump } from '../support/sqlite-dump';
import { openTestContext } from '../support/test-server';
import { dumpPostgresDatabase } from './postgres-dump';

const FIXTURES_DIRECTORY = join(import.meta.dirname, 'fixtures');

function selectRows({ account }, statement) {
  return account.database.read({ run: (reader) => reader.select(statement) });
}

function countDumpedRows(dump, table) {
  return dump.match(new RegExp(`^\\w+ into (public\\.)?"?${table}"? `, 'gim'))?.length ?? 0;
}

describe.for(readdirSync(FIXTURES_DIRECTORY))('after an upgrade from %s', (version) => {
  const fixtureDirectory = join(FIXTURES_DIRECTORY, version);
  const readFixtureFile = (path) => readFileSync(join(fixtureDirectory, path), 'utf8');
  const metadata = JSON.parse(readFixtureFile('metadata.json'));
  const clock = createManualClock(Date.parse(metadata.time));

  const test = serverTest
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    .extend('upgradedServer', async ({}, { onCleanup }) => {
      const { context, closeContext } = await openTestContext({ getTime: clock.getTime });
      const api = await buildServer(context);
      onCleanup(async () => {
        await api.close();
        await closeContext();
      });
      await sql.raw(readFixtureFile('server.sql')).execute(context.database);
      await migrateDatabase(context.database);
      return { context, url: await api.listen({ host: '127.0.0.1', port: 0 }) };
    })
    .extend('upgradedPhone', async ({ upgradedServer }, { onCleanup }) => {
      const secrets = createSecretStore(new Map(Object.entries(metadata.secrets)));
      const phone = new HeadlessPhone(upgradedServer, { clock, secrets });
      cpSync(join(fixtureDirectory, 'phone'), phone.directory, { recursive: true });
      for (const fileName of readdirSync(phone.directory).filter((name) => name.endsWith('.sql'))) {
        loadSqliteDump(
          join(phone.directory, fileName.replace('.sql', '')),
          readFixtureFile(`phone/${fileName}`),
        );
      }
      phone.goOffline();
      await phone.restart();
      onCleanup(() => phone.close());
      return phone;
    });

  test('the server has the schema of a new database', ({ server, upgradedServer }) => {
    const dumpSchema = ({ context }) => dumpPostgresDatabase(context.databaseUrl, '--schema-only');

    expect(dumpSchema(upgradedServer)).toBe(dumpSchema(server));
  });

  test('the server reads every record', async ({ upgradedServer }) => {
    const dump = readFixtureFile('server.sql');

    for (const [type, schema] of Object.entries(RECORD_SCHEMAS)) {
      const records = await selectRecords(upgradedServer.context.database, type);
      expect(schema.array().parse(records), type).toHaveLength(
        countDumpedRows(dump, RECORD_TABLES[type]),
      );
    }
  });

  test('the phone has the schema of a new database', async ({
    server,
    openPhone,
    upgradedPhone,
  }) => {
    const readSchema = (phone) =>
      selectRows(phone, 'select name, sql from sqlite_schema order by name');

    expect(await readSchema(upgradedPhone)).toEqual(
      await readSchema(await openPhone(server.jkt.agent)),
    );
  });

  test('the phone opens offline and reads every receipt', async ({ upgradedPhone }) => {
    const dump = readFixtureFile(`phone/user-${upgradedPhone.account.actor.id}.db.sql`);

    const receipts = RECORD_SCHEMAS.receipt
      .array()
      .parse(await upgradedPhone.listRecords('receipt'));

    expect(receipts).toHaveLength(countDumpedRows(dump, 'receipts'));
  });

  test("the server applies both users' unsent commands", async ({
    upgradedServer,
    upgradedPhone,
  }) => {
    const countAppliedCommands = async () =>
      (await sql`select from "appliedCommands"`.execute(upgradedServer.context.database)).rows
        .length;
    const initialCount = await countAppliedCommands();

    await upgradedPhone.goOnline();
    expect(await upgradedPhone.listOutboxItems()).toEqual([]);
    await upgradedPhone.account.photoUploader.run();
    await upgradedPhone.signIn({ authSubject: metadata.signedOutEmail });

    expect(await countAppliedCommands()).toBe(initialCount + metadata.unsentCommandNames.length);
  });

  test('the phone uploads its unsent photo', async ({ upgradedServer, upgradedPhone }) => {
    const [{ id }] = await selectRows(upgradedPhone, 'select id from localPhotos');

    await upgradedPhone.goOnline();
    await upgradedPhone.account.photoUploader.run();

    expect(
      await selectRecords(upgradedServer.context.database, 'photo', sql`id = ${id}`),
    ).toHaveLength(1);
  });
});
