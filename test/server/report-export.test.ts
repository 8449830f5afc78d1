import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import { upsertReceipt } from '../support/api-requests';
import { createReceipts } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';
import { JAKARTA } from '../support/test-company';

async function readExport(server, name, date, supervisor = server.jkt.supervisor) {
  const response = await fetch(
    `${server.url}/reports/export?name=${name}&from=${date}&to=${date}&language=en`,
    { headers: await server.createAuthorizationHeaders(supervisor) },
  );
  const [headers, ...rows] = await readSheet(Buffer.from(await response.arrayBuffer()));
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );
}

test('a receipt row has text phones, numeric amounts and entered text that is no formula', async ({
  server,
}) => {
  server.setTime('2030-01-01T03:00:00Z');
  await upsertReceipt(await server.createRequester(server.jkt.agent), {
    description: '=1+1 <b> 🎂',
  });
  expect(await readExport(server, 'receipts', '2030-01-01')).toMatchObject([
    {
      'Sender phone': '081200000001',
      Contents: '=1+1 <b> 🎂',
      Total: 27_000,
      'Actual weight (kg)': 2.3,
      Origin: 'JKT',
    },
  ]);
});

test("the ledger uses the branch's dates and times", async ({ server }) => {
  server.setTime('2030-02-01T17:30:10Z');
  await upsertReceipt(await server.createRequester(server.jkt.agent));
  const [row] = await readExport(server, 'ledger', '2030-02-02');
  expect(row).toMatchObject({ Person: 'Ani Jakarta', Method: 'Cash', Amount: 27_000 });
  expect(row.Time.toISOString()).toMatch(/^2030-02-02T00:30/);
});

test.for(['receipts', 'ledger'])(
  "a third branch's %s export is empty",
  async (name, { server }) => {
    server.setTime('2030-03-01T03:00:00Z');
    await upsertReceipt(await server.createRequester(server.jkt.agent));
    expect(await readExport(server, name, '2030-03-01', server.sub.supervisor)).toEqual([]);
  },
);

test('same-city receipts of one instant are exported once each across pages', async ({
  server,
  openPhone,
}) => {
  server.setTime('2030-04-01T03:00:00Z');
  const phone = await openPhone(server.jkt.agent);
  await createReceipts(phone, 300, { destinationCity: JAKARTA });
  const numbers = (await readExport(server, 'receipts', '2030-04-01')).map(
    (row) => row['Receipt number'],
  );
  expect([numbers.length, new Set(numbers).size]).toEqual([300, 300]);
});

test.for(['2029-12-31', '2031-01-02', '9999-12-31'])(
  'a range from 2030-01-01 to %s is refused',
  async (to, { server }) => {
    const sendRequest = await server.createRequester(server.jkt.supervisor);
    expect(
      await sendRequest('GET', `/reports/export?name=ledger&from=2030-01-01&to=${to}`),
    ).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  },
);
