import { CURRENT_TARIFFS } from '@courier/client/tariffs/tariff-queries';
import {
  downloadTariffs,
  importTariffs,
  uploadTariffFile,
} from '@courier/client/tariffs/tariff-transfer';
import { CITIES } from '@courier/domain/cities/cities';
import { planTariffImport } from '@courier/domain/tariffs/import-plan';
import { listCurrentTariffs } from '@courier/server/tariffs/current-tariffs';
import { exportTariffs } from '@courier/server/tariffs/export-tariffs';
import { importTariffs as writeTariffs } from '@courier/server/tariffs/import-tariffs';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../support/server-fixtures';
import { createCsv } from './price-lists';

const createTariff = (destinationCity, pricePerKg, service = 'regular') => ({
  destinationCity,
  service,
  pricePerKg,
  minCharge: 0,
  etaDays: 3,
});

const ALL_ROUTES = CITIES.flatMap(({ name }, index) => [
  createTariff(name, 9000 + index),
  createTariff(name, 15_000 + index, 'express'),
]);

test("imported tariffs reach the branch's other phones", async ({ server, openPhone }) => {
  const supervisor = await openPhone(server.jkt.supervisor);
  const agent = await openPhone(server.jkt.agent);

  await importTariffs(supervisor.account, [createTariff('Kota Ambon', 60_000)]);
  await agent.sync();

  expect(await agent.account.database.read(CURRENT_TARIFFS)).toContainEqual(
    expect.objectContaining({ destinationCity: 'Kota Ambon', pricePerKg: 60_000 }),
  );
});

test('an import retires the version that it replaces', async ({ server }) => {
  const [previous] = await listCurrentTariffs(server.context.database, server.jkt.id);

  await writeTariffs(server.context, server.jkt.supervisor, [{ ...previous, pricePerKg: 77_000 }]);

  expect(await server.findRecord('tariff', previous.id)).toMatchObject({
    pricePerKg: 9000,
    retiredAt: expect.any(String),
  });
});

test('a repeated import writes nothing', async ({ server }) => {
  const sendRequest = await server.createRequester(server.jkt.supervisor);
  const body = { tariffs: [createTariff('Kota Batam', 30_000)] };

  expect((await sendRequest('POST', '/tariffs/import', body)).body).toEqual({ writtenCount: 1 });
  expect((await sendRequest('POST', '/tariffs/import', body)).body).toEqual({ writtenCount: 0 });
});

test('a database failure on the last tariff rolls back the whole import', async ({ server }) => {
  const { database } = server.context;
  const before = await listCurrentTariffs(database, server.bdo.id);
  await sql`alter table tariffs add check ("pricePerKg" <> 666)`.execute(database);
  const tariffs = [...ALL_ROUTES.slice(0, -1), createTariff('Kota Sorong', 666, 'express')];

  await expect(writeTariffs(server.context, server.bdo.supervisor, tariffs)).rejects.toThrow(
    'check constraint',
  );

  expect(await listCurrentTariffs(database, server.bdo.id)).toEqual(before);
});

test.for([
  { format: 'csv', language: 'id' },
  { format: 'csv', language: 'en' },
  { format: 'xlsx', language: 'id' },
  { format: 'xlsx', language: 'en' },
])(
  'a $format export in $language imports again unchanged',
  async (options, { server, openPhone }) => {
    await writeTariffs(server.context, server.sub.supervisor, ALL_ROUTES);
    const { account } = await openPhone(server.sub.supervisor);

    const exported = await downloadTariffs(account, options);
    const { body: file } = await uploadTariffFile(account, exported.body);

    const { tariffs } = planTariffImport(file, {});
    expect(tariffs.filter(({ status }) => status === 'unchanged')).toHaveLength(1028);
  },
);

test('a CSV export neutralizes text that a spreadsheet would run', async () => {
  const bytes = await exportTariffs([createTariff('=1+1', 9000)], {
    format: 'csv',
    language: 'en',
  });

  expect(bytes.toString().split('\r\n')[1]).toBe(`"'=1+1",Regular,9000,0,3`);
});

test('an XLSX export has no formula cell', async () => {
  const bytes = await exportTariffs([createTariff('=1+1', 9000)], {
    format: 'xlsx',
    language: 'en',
  });

  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
});

test("an XLSX export's header is in the body's font, in bold", async () => {
  const bytes = await exportTariffs([], { format: 'xlsx', language: 'en' });

  expect(strFromU8(unzipSync(bytes)['xl/styles.xml'])).toContain(
    '<font><b/><sz val="11"/><name val="Calibri"/></font>',
  );
});

test('a preview uses the columns that the request names', async ({ server, openPhone }) => {
  const { account } = await openPhone(server.jkt.supervisor);
  const csv = createCsv('Kota,Harga Modal,Harga Jual', 'Palu,15000,20000');

  const { body } = await uploadTariffFile(account, csv, { mapping: { city: 0, price: 2 } });

  expect(body.destinations[0].prices).toMatchObject([{ pricePerKg: 20_000 }]);
});

test('an upload of exactly 5 MB is parsed', async ({ server, openPhone }) => {
  const { account } = await openPhone(server.jkt.supervisor);
  const csv = Buffer.from('Kota,Harga\nPalu,9000\n'.padEnd(5 * 1024 * 1024));

  expect((await uploadTariffFile(account, csv)).body.rowCount).toBe(1);
});

test('an upload over 5 MB is refused with the limit', async ({ server }) => {
  const sendRequest = await server.createRequester(server.jkt.supervisor);

  const response = await sendRequest(
    'POST',
    '/tariffs/import/preview',
    Buffer.alloc(5 * 1024 * 1024 + 1),
  );

  expect(response).toMatchObject({ status: 413, body: { details: { limit: '5 MB' } } });
});

test.for([
  ['POST', '/tariffs/import/preview'],
  ['POST', '/tariffs/import'],
  ['GET', '/tariffs/export'],
])('an agent may not %s %s', async ([method, path], { server }) => {
  const sendRequest = await server.createRequester(server.jkt.agent);

  expect((await sendRequest(method, path)).body.code).toBe('not_permitted');
});
