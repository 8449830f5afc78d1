// `npm run fixtures`: writes the server and phone databases of the version in package.json.

import { cpSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deriveId } from '@courier/domain/records/derived-id';
import packageJson from '../../package.json' with { type: 'json' };
import { CASH_CASES } from '../access/cases/cash-cases';
import { COMMAND_CASES } from '../access/cases/command-cases';
import { createManualClock } from '../support/clocks';
import { createJpeg, recordOutcome } from '../support/delivery-actions';
import { createSecretStore, openHeadlessPhone } from '../support/headless-phone';
import { createReceipt } from '../support/parcel-actions';
import { RecordFactory } from '../support/record-factory';
import { dumpSqliteFile } from '../support/sqlite-dump';
import { startTestServer } from '../support/test-server';
import { dumpPostgresDatabase } from './postgres-dump';

const FIXTURE_TIME = '2027-01-04T03:00:00.000Z';

/** Repeatable values keep the diff of a regenerated fixture small. */
function createIdSequence(prefix) {
  let index = 0;
  return () => deriveId(prefix, String(index++));
}

async function prepareRequests(factory, caseEntries) {
  const requests = [];
  for (const [name, { prepareInput }] of caseEntries)
    requests.push({ name, input: await prepareInput(factory) });
  return requests;
}

async function submitOffline(phone, requests) {
  await phone.sync();
  phone.goOffline();
  await phone.submit(() => requests);
}

/** Leaves the supervisor signed in, and the signed-out courier with the commands that only a courier may send. */
async function createUnsentWork(phone, factory) {
  const isForSupervisor = ([, { permitted }]) =>
    permitted.some((userKey) => userKey.endsWith('.supervisor'));
  const caseEntries = Object.entries(COMMAND_CASES);
  await submitOffline(
    phone,
    await prepareRequests(
      factory,
      caseEntries.filter((entry) => !isForSupervisor(entry)),
    ),
  );
  await phone.client.signOut();

  phone.ports.isConnected.set(true);
  await phone.signIn(factory.origin.supervisor);
  await createReceipt(phone);
  const heldReceipt = await factory.createReceipt('out_for_delivery');
  await submitOffline(phone, await prepareRequests(factory, caseEntries.filter(isForSupervisor)));
  await recordOutcome(phone, [heldReceipt], { jpegs: [await createJpeg()] });
}

function writeFixture(outputDirectory, server, phone, secrets) {
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(join(outputDirectory, 'phone'), { recursive: true });
  writeFileSync(
    join(outputDirectory, 'server.sql'),
    dumpPostgresDatabase(server.context.databaseUrl),
  );
  for (const fileName of readdirSync(phone.directory).filter((name) => name.endsWith('.db'))) {
    writeFileSync(
      join(outputDirectory, 'phone', `${fileName}.sql`),
      dumpSqliteFile(join(phone.directory, fileName)),
    );
  }
  cpSync(join(phone.directory, 'photos'), join(outputDirectory, 'phone/photos'), {
    recursive: true,
  });
  const metadata = {
    time: FIXTURE_TIME,
    signedOutEmail: server.jkt.courier.authSubject,
    secrets: Object.fromEntries(secrets),
    unsentCommandNames: [...Object.keys(COMMAND_CASES), 'delivery.deliver'].sort(),
  };
  writeFileSync(join(outputDirectory, 'metadata.json'), `${JSON.stringify(metadata, null, 2)}\n`);
}

const clock = createManualClock(Date.parse(FIXTURE_TIME));
const server = await startTestServer({
  getTime: clock.getTime,
  createId: createIdSequence('server'),
  createSecret: createIdSequence('secret'),
});
try {
  // Parcels stay within one branch, so that its supervisor may act at both ends.
  const factory = new RecordFactory(server, server.jkt, server.jkt);
  const secrets = new Map();
  const phone = await openHeadlessPhone(server, server.jkt.courier, {
    clock,
    createId: createIdSequence('phone'),
    secrets: createSecretStore(secrets),
  });
  await createUnsentWork(phone, factory);

  // These give the server a record of every type.
  await factory.createPhoto();
  for (const { name, input } of await prepareRequests(factory, Object.entries(CASH_CASES))) {
    await factory.submit(server.jkt.supervisor, [name, input]);
  }

  const outputDirectory = join(import.meta.dirname, 'fixtures', packageJson.version);
  writeFixture(outputDirectory, server, phone, secrets);
  await phone.close();
  console.log(`Wrote ${outputDirectory}`);
} finally {
  await server.stop();
}
