import { join } from 'node:path';
import { buildOutcomeRequests } from '@courier/client/delivery/outcome-requests';
import { SYNC_POSITION } from '@courier/client/sync/sync-position';
import { outcomeFieldsSchema } from '@courier/domain/delivery/outcome-fields';
import { expect } from 'vitest';
import { createManualClock } from '../support/clocks';
import { createJpeg } from '../support/delivery-actions';
import { HeadlessPhone } from '../support/headless-phone';
import { injectFault } from '../support/network-faults';
import { createReceipt, DELIVERY_PROOF, submitStep } from '../support/parcel-actions';
import { RecordFactory } from '../support/record-factory';
import { test as serverTest } from '../support/server-fixtures';
import { dumpSqliteFile } from '../support/sqlite-dump';

const IO_ERROR = new Error('disk I/O error');
/** Begin, two writes and commit. Fewer would mean that the failures were not injected. */
const MIN_STATEMENT_COUNT = 4;

class FailingPhone extends HeadlessPhone {
  /** The statement that takes this count to 0 fails. */
  statementsUntilFailure = Infinity;

  constructor(server) {
    super(server, { clock: createManualClock() });
    const { openDatabase, reportError } = this.ports;
    this.ports.reportError = (error) => error !== IO_ERROR && reportError(error);
    this.ports.openDatabase = async (name) => {
      const connection = await openDatabase(name);
      const execute = (sql, parameters) =>
        --this.statementsUntilFailure === 0
          ? Promise.reject(IO_ERROR)
          : connection.execute(sql, parameters);
      return name === 'device' ? connection : { ...connection, execute };
    };
  }

  dumpDatabase() {
    return dumpSqliteFile(join(this.directory, `user-${this.account.actor.id}.db`));
  }
}

const test = serverTest
  .extend('factory', ({ server }) => new RecordFactory(server))
  .extend('phone', async ({ server }, { onCleanup }) => {
    const phone = new FailingPhone(server);
    onCleanup(() => phone.close());
    await phone.restart();
    await phone.signIn(server.bdo.courier);
    return phone;
  });

/**
 * Calls `runOperation(1)`, `runOperation(2)` and so on until the database changes in any way, and
 * returns how many calls left it unchanged. The caller asserts that this first change is complete.
 */
async function failEachStatement(phone, runOperation) {
  const initialDump = phone.dumpDatabase();
  let statementNumber = 0;
  while (phone.dumpDatabase() === initialDump) await runOperation(++statementNumber);
  phone.statementsUntilFailure = Infinity;
  return statementNumber - 1;
}

/** Returns what each attempt told the user: `rejected` or `fulfilled`. */
async function failEachSaveStatement(phone, build) {
  phone.goOffline();
  await phone.sync();
  const statuses = [];
  await failEachStatement(phone, async (statementNumber) => {
    phone.statementsUntilFailure = statementNumber;
    const [{ status }] = await Promise.allSettled([phone.account.submit(build)]);
    statuses.push(status);
  });
  return statuses;
}

/** The network goes off after each reply to `path`, so only storing that reply can change the database. */
function failEachReplyStatement(phone, path) {
  return failEachStatement(phone, async (statementNumber) => {
    const removeFault = injectFault(phone, path, async (sendRequest) => {
      const response = await sendRequest();
      phone.goOffline();
      phone.statementsUntilFailure = statementNumber;
      return response;
    });
    await phone.goOnline();
    removeFault();
  });
}

function expectOnlyLastFulfilled(statuses) {
  expect(statuses.length).toBeGreaterThan(MIN_STATEMENT_COUNT);
  expect(statuses.indexOf('fulfilled')).toBe(statuses.length - 1);
}

test('a receipt, its number and its outbox item are saved together or not at all', async ({
  server,
  factory,
  phone,
}) => {
  const input = await factory.createReceiptInput();

  const statuses = await failEachSaveStatement(phone, async ({ takeNumber }) => ({
    name: 'receipt.create',
    input: { ...input, number: await takeNumber('receipt') },
  }));

  expectOnlyLastFulfilled(statuses);
  const { number } = await phone.findRecord('receipt', input.receiptId);
  expect((await createReceipt(phone)).number).not.toBe(number);
  await phone.goOnline();
  expect(await server.findRecord('receipt', input.receiptId)).toMatchObject({ number });
});

test('a delivery, its photo and its cash are saved together or not at all', async ({
  server,
  factory,
  phone,
}) => {
  const receipt = await factory.createReceipt('out_for_delivery');
  await phone.sync();
  const collection = { collectorId: server.bdo.courier.id, method: 'cash' };
  const fields = outcomeFieldsSchema.parse({ kind: 'delivered', ...DELIVERY_PROOF, collection });
  const photos = [await phone.account.photoFiles.saveDraft(await createJpeg())];

  const statuses = await failEachSaveStatement(phone, (scope) =>
    buildOutcomeRequests(scope, { receipts: [receipt], fields, photos, position: null }),
  );

  expectOnlyLastFulfilled(statuses);
  await phone.goOnline();
  await phone.account.photoUploader.run();
  const delivered = await server.findRecord('receipt', receipt.id);
  expect(delivered).toMatchObject({ status: 'delivered', paidAtDoor: 185_000 });
  expect(await server.findRecord('photo', delivered.events.at(-1).photoIds[0])).toBeDefined();
});

test('a pulled page and its cursor are stored together or not at all', async ({
  factory,
  phone,
}) => {
  const receipt = await factory.createReceipt();
  await phone.sync();
  const { cursor } = await phone.account.database.read(SYNC_POSITION);
  await factory.submit(factory.origin.agent, ['receipt.receive', factory.createStep(receipt)]);
  const loaded = await factory.createManifest('departed');

  const failureCount = await failEachReplyStatement(phone, '/sync/pull');

  expect(failureCount).toBeGreaterThanOrEqual(MIN_STATEMENT_COUNT);
  expect(await phone.findRecord('receipt', receipt.id)).toMatchObject({ status: 'at_origin' });
  expect(await phone.findRecord('receipt', loaded.receipt.id)).toMatchObject(loaded.receipt);
  expect(await phone.findRecord('manifest', loaded.manifestId)).toMatchObject({
    status: 'departed',
  });
  expect((await phone.account.database.read(SYNC_POSITION)).cursor).not.toBe(cursor);
});

test('verdicts and their records are stored together or not at all', async ({ factory, phone }) => {
  const cancelled = await createReceipt(phone);
  phone.goOffline();
  const created = await createReceipt(phone);
  await submitStep(phone, 'receipt.cancel', cancelled, { note: 'Salah input' });
  await factory.submit(factory.destination.agent, [
    'receipt.receive',
    factory.createStep(cancelled),
  ]);

  const failureCount = await failEachReplyStatement(phone, '/sync/push');

  expect(failureCount).toBeGreaterThanOrEqual(MIN_STATEMENT_COUNT);
  expect(await phone.listOutboxItems()).toMatchObject([
    { entityId: cancelled.id, state: 'refused' },
  ]);
  expect(await phone.findRecord('receipt', cancelled.id)).toMatchObject({ status: 'created' });
  expect(await phone.findRecord('receipt', created.id)).toMatchObject({
    revision: 1,
    syncState: 'synced',
  });
});
