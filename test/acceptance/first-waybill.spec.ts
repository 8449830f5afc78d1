import { createWorkbook } from '../server/tariffs/price-lists';
import { runAdmin, startServerProcess } from '../support/server-process';
import { createTestDatabase } from '../support/test-database';
import { expect, test as acceptanceTest } from './fixtures';
import { fillReceiptForm } from './receipt-form-actions';
import { chooseFile } from './tariff-actions';
import { submitCredentials, submitNewAgent } from './user-actions';

const SUPERVISOR = { email: 'sari@example.com', password: 'sandi-supervisor' };
const AGENT = { email: 'rina@example.com', password: 'sandi-agen-baru' };

const ADMIN_COMMANDS = [
  'add-branch --code DPS --name Denpasar --city Denpasar --time-zone WITA',
  `add-user --branch DPS --role supervisor --email ${SUPERVISOR.email} --name Sari --phone 081100000000`,
];

const PRICE_LIST = [
  ['Kota Tujuan', 'Layanan', 'Tarif per kg', 'Biaya minimum', 'Estimasi'],
  ['Kota Bandung', 'Reguler', 9000, 10_000, '2-3 hari'],
  ['Kab. Bandung', 'Reguler', 11_000, 11_000, '3-4 hari'],
];

const test = acceptanceTest.extend({
  /** The built server on an empty database. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide, testInfo) => {
    const database = await createTestDatabase();
    const server = await startServerProcess({
      DATABASE_URL: database.url,
      PHOTO_DIRECTORY: testInfo.outputPath('photos'),
    });
    await provide({ url: server.url, databaseUrl: database.url });
    await server.stop();
    await database.drop();
  },
});

test('a company goes from an empty database to its first waybill', async ({
  server,
  openPhone,
}) => {
  test.slow();
  await test.step('the operator adds a branch and its supervisor', async () => {
    for (const command of ADMIN_COMMANDS) {
      const result = await runAdmin(server.databaseUrl, command.split(' '), SUPERVISOR.password);
      expect(result).toMatchObject({ exitCode: 0 });
    }
  });

  const supervisor = await openPhone(null);
  await test.step('the supervisor imports tariffs', async () => {
    await submitCredentials(supervisor, SUPERVISOR.email, SUPERVISOR.password);
    await supervisor.openTab('More');
    await supervisor.getRow('Tariffs').click();
    await supervisor.getButton('Import a file').click();
    await chooseFile(supervisor, 'tarif.xlsx', await createWorkbook({ Tarif: PRICE_LIST }));
    await supervisor.getButton('Import 2 tariffs').click();
    await expect(supervisor.getRow('Kota Bandung')).toContainText('Rp 9,000/kg');
  });

  await test.step('the supervisor adds an agent', async () => {
    await supervisor.getButton('Back').click();
    await supervisor.getRow('Users').click();
    await submitNewAgent(supervisor, AGENT.email, AGENT.password);
    await expect(supervisor.getRow('Rina Wati')).toContainText('Agent');
  });

  await test.step('the agent writes a receipt', async () => {
    const agent = await openPhone(null);
    await submitCredentials(agent, AGENT.email, AGENT.password);
    await agent.openTab('Receipts');
    await agent.getButton('Create').click();
    await fillReceiptForm(agent);
    await agent.getButton('Save').click();
    await expect(agent.getHeading(/^WBDPS\d{9}$/)).toBeVisible();
  });

  await test.step("the receipt reaches the supervisor's phone", async () => {
    await supervisor.getButton('Back').click();
    await supervisor.openTab('Receipts');
    await expect(supervisor.getRow('WBDPS')).toContainText('Rp 27,000');
  });
});
