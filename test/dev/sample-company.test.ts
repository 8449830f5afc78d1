import { PICKUP_STATUSES } from '@courier/domain/pickups/pickup';
import { RECEIPT_STATUSES } from '@courier/domain/status/status-event';
import { signIn } from '@courier/server/auth/sign-in';
import { migrateDatabase } from '@courier/server/database/migrate';
import { findRecord, selectRecords } from '@courier/server/records/read-records';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { seedSampleCompany } from '../../dev/sample-company/seed-company';
import { openTestContext } from '../support/test-server';

/** 02:00 WIB, before any branch opens. */
const SEED_TIME = '2027-01-07T19:00:00.000Z';

let context;

async function openEmptyContext() {
  const testContext = await openTestContext({ getTime: () => Date.parse(SEED_TIME) });
  await migrateDatabase(testContext.context.database);
  return testContext;
}

const listRecords = (type) => selectRecords(context.database, type);
const getBranchId = async (code) => (await findRecord(context.database, 'branch', 'code', code)).id;
const getStatuses = async (type) => new Set((await listRecords(type)).map(({ status }) => status));

beforeAll(async () => {
  const testContext = await openEmptyContext();
  context = testContext.context;
  await seedSampleCompany(context);
  return testContext.closeContext;
}, 120_000);

test('the week has receipts in every status', async () => {
  expect(await getStatuses('receipt')).toEqual(new Set(RECEIPT_STATUSES));
});

test('the week has pickups in every status', async () => {
  expect(await getStatuses('pickup')).toEqual(new Set(PICKUP_STATUSES));
});

test('the week has manifests in every status', async () => {
  expect(await getStatuses('manifest')).toEqual(new Set(['open', 'closed', 'departed', 'arrived']));
});

test("today's work ends shortly before the time of seeding", async () => {
  const eventTimes = (await listRecords('receipt')).flatMap(({ events }) =>
    events.map(({ at }) => at),
  );
  expect(eventTimes.sort().at(-1)).toMatch(/^2027-01-07T18:5/);
});

test('DPS has no receipts in either direction', async () => {
  const branchIds = (await listRecords('receipt')).flatMap((receipt) => [
    receipt.originBranchId,
    receipt.destinationBranchId,
  ]);
  expect(branchIds).not.toContain(await getBranchId('DPS'));
});

test('JKT covers the six parts of Jakarta', async () => {
  const jakartaId = await getBranchId('JKT');
  expect(
    (await listRecords('coverage')).filter(({ branchId }) => branchId === jakartaId),
  ).toHaveLength(6);
});

test.for(['JKT', 'DPS'])(
  'Regular from %s to Kota Bandung is 9,000 a kg with a minimum of 10,000',
  async (code) => {
    expect(await listRecords('tariff')).toContainEqual(
      expect.objectContaining({
        originBranchId: await getBranchId(code),
        destinationCity: 'Kota Bandung',
        service: 'regular',
        pricePerKg: 9000,
        minCharge: 10_000,
      }),
    );
  },
);

test('the example receipt is at its origin and costs 27,000', async () => {
  expect(await findRecord(context.database, 'receipt', 'number', 'WBJKT000001237')).toMatchObject({
    status: 'at_origin',
    totalCost: 27_000,
  });
});

test.for([
  ['agent.jkt@example.com', { role: 'agent', branch: { code: 'JKT' } }],
  ['courier.bdo@example.com', { role: 'courier', branch: { code: 'BDO' } }],
  ['supervisor.dps@example.com', { role: 'supervisor', branch: { code: 'DPS', timeZone: 'WITA' } }],
  ['nobranch@example.com', { branch: null }],
])('%s signs in with the sample password', async ([email, expectedProfile]) => {
  const { profile } = await signIn(context, { email, password: 'courier-demo' }, '127.0.0.1');
  expect(profile).toMatchObject(expectedProfile);
});

test('seeding again changes nothing', async () => {
  const receipts = await listRecords('receipt');
  await seedSampleCompany(context);
  expect(await listRecords('receipt')).toEqual(receipts);
});

test('a failure during the week leaves the database empty', async () => {
  const { context: emptyContext, closeContext } = await openEmptyContext();
  onTestFinished(closeContext);
  let idCount = 0;
  function createIdOrFail() {
    if (++idCount > 250) throw new Error('Injected failure');
    return emptyContext.createId();
  }

  await expect(seedSampleCompany({ ...emptyContext, createId: createIdOrFail })).rejects.toThrow(
    'Injected failure',
  );
  expect(await selectRecords(emptyContext.database, 'branch')).toEqual([]);
});
