import { startScript } from '../support/npm-script';
import { createTestDatabase } from '../support/test-database';
import { expect, test } from './fixtures';

// The tests share one page and one `npm run dev`, which the last one stops.
test.describe.configure({ mode: 'serial' });

let database;
let devScript;
let workbenchUrl;
let apiUrl;
let page;
let phoneA;
let phoneB;

test.beforeAll(async ({ browser }) => {
  // Dropping the database leaves its creation to the script.
  database = await createTestDatabase();
  await database.drop();
  const environment = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '3',
    HOST: '127.0.0.1',
    PORT: '0',
    PREVIEW_PORT: '0',
    PHOTO_DIRECTORY: test.info().outputPath('photos'),
  };
  devScript = startScript('dev', environment, { usesNpm: true });
  [, workbenchUrl, apiUrl] = await devScript.waitForOutput(/Open (\S+).*API +(\S+)\n/s);
  page = await browser.newPage();
  [phoneA, phoneB] = ['A', 'B'].map(getStation);
});

test.afterAll(async () => {
  await page?.close();
  await devScript.stop('SIGKILL');
  await database.drop();
});

function getStation(name) {
  const controls = page.getByRole('region', { name: `Phone ${name}` });
  return {
    account: controls.getByLabel('Signed in as'),
    label: controls.getByLabel('Hold a label'),
    network: controls.getByRole('switch', { name: 'Network' }),
    screen: controls.getByTitle(`Screen of phone ${name}`).contentFrame(),
  };
}

const openRoute = (path) => page.evaluate((href) => frames[0].phone.navigate(href), path);

test('both phones sign in and sync', async () => {
  await page.goto(workbenchUrl);
  for (const { screen } of [phoneA, phoneB]) {
    await expect(screen.getByText(/^0 pending · synced/)).toBeVisible({ timeout: 45_000 });
  }
});

test('a sample label held to the camera opens its receipt', async () => {
  await phoneA.screen.getByRole('button', { name: 'Scan', exact: true }).click();
  await phoneA.label.selectOption('WBJKT000001237P01');
  await expect(phoneA.screen.getByRole('heading', { name: 'WBJKT000001237' })).toBeVisible();
});

test('each phone keeps its own account across a reload', async () => {
  await phoneB.account.selectOption('Denpasar supervisor');
  await expect(phoneB.screen.getByText('Denpasar').first()).toBeVisible();

  await page.reload();
  await expect(phoneA.account).toHaveValue('agent.jkt@example.com');
  await expect(phoneB.account).toHaveValue('supervisor.dps@example.com');
});

test('a printed label that is held to the camera opens its receipt', async () => {
  const { screen } = phoneA;
  await screen.getByRole('tablist').waitFor();
  await openRoute('/printer');
  await screen.getByRole('button', { name: 'MPT-II' }).click();
  await screen.getByRole('button', { name: 'Test print' }).waitFor();
  await openRoute('/receipts?status=at_origin');
  await screen.getByRole('button', { name: 'WBJKT000001237' }).click();
  await screen.getByRole('button', { name: 'Print label' }).click();
  await screen.getByText('Sent to the printer').waitFor();
  await screen.getByRole('button', { name: 'Back' }).click();

  await openRoute('/scan');
  await page.getByRole('button', { name: 'Hold to the camera of phone A' }).click();

  await expect(screen.getByRole('heading', { name: 'WBJKT000001237' })).toBeVisible();
});

test('the network switch takes only its own phone offline', async () => {
  await openRoute('/');
  await phoneA.network.click();
  await expect(phoneA.screen.getByRole('button', { name: 'Offline' })).toBeVisible();
  await expect(phoneB.screen.getByText(/^0 pending/)).toBeVisible();
});

test('Ctrl-C stops the API and the preview', async () => {
  expect((await fetch(`${apiUrl}/health`)).status).toBe(200);
  await devScript.stop('SIGINT');
  await expect(fetch(`${apiUrl}/health`)).rejects.toThrow('fetch failed');
  await expect(fetch(workbenchUrl)).rejects.toThrow('fetch failed');
});
