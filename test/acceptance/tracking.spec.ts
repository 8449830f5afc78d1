import { randomUUID } from 'node:crypto';
import { createTrackingLink } from '@courier/domain/receipts/tracking-link';
import { deliverWithPhoto } from '../support/delivery-actions';
import { createArrivedReceipt, createReceipt, submitStep } from '../support/parcel-actions';
import { listAxeViolations } from './accessibility-checks';
import { expect, test as baseTest } from './fixtures';

const MARKUP = `"'><marquee>&amp;<script>alert(1)</script>`;
const PRIVATE_TEXT = `Private ${MARKUP}`;
const RECEIVER_NAME = `Ratna ${MARKUP}`;

const PRIVATE_FIELDS = {
  senderName: PRIVATE_TEXT,
  senderPhone: '081277777777',
  senderAddress: PRIVATE_TEXT,
  recipientName: PRIVATE_TEXT,
  recipientPhone: '081277777777',
  recipientAddress: PRIVATE_TEXT,
  recipientPostal: '77777',
  description: PRIVATE_TEXT,
  codAmount: 777_777,
};
const PRIVATE_PATTERN = /Private|77[.,]?777|27[.,]?000|Kurnia|Ani /;

const test = baseTest.extend({
  /** A parcel with markup in every text field, delivered with a photo at the third attempt. */
  deliveredReceipt: async ({ server, openHeadlessPhone }, provide) => {
    const origin = await openHeadlessPhone(server.jkt.agent);
    const destination = await openHeadlessPhone(server.bdo.agent);
    const courier = await openHeadlessPhone(server.bdo.courier);
    const receipt = await createArrivedReceipt(origin, destination, PRIVATE_FIELDS, {
      trackingKey: randomUUID(),
    });
    for (let attempt = 1; attempt <= 2; attempt++) {
      await submitStep(courier, 'delivery.start', receipt, { note: PRIVATE_TEXT });
      await submitStep(courier, 'delivery.fail', receipt, {
        failReason: 'other',
        note: PRIVATE_TEXT,
      });
    }
    await deliverWithPhoto(courier, receipt, {
      recipientReceivedBy: RECEIVER_NAME,
      note: PRIVATE_TEXT,
    });
    await provide(receipt);
  },
});

test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

async function searchNumber(page, server, typedNumber) {
  await page.goto(`${server.url}/track`);
  await page.getByLabel('Receipt number').fill(typedNumber);
  await page.getByRole('button', { name: 'Track' }).click();
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a typed number shows the status, the cities and the expected day', async ({
    page,
    server,
    openHeadlessPhone,
  }) => {
    const { number } = await createReceipt(await openHeadlessPhone(server.jkt.agent));
    await searchNumber(page, server, number.toLowerCase().replace('jkt', ' jkt-'));
    await expect(page.getByRole('heading', { name: 'Receipt created' })).toBeVisible();
    await expect(page.getByRole('definition')).toHaveText([
      number,
      'Jakarta Pusat',
      'Kota Bandung',
    ]);
    await expect(page.getByText(/Expected\s+\w+day/)).toBeVisible();
  });

  test('a mistyped number stays in the field with its message', async ({ page, server }) => {
    await searchNumber(page, server, 'WBJKT000001238');
    await expect(page.getByRole('alert')).toContainText('This number looks mistyped');
    await expect(page.getByLabel('Receipt number')).toHaveValue('WBJKT000001238');
  });
});

test('without the right key the page holds nothing personal', async ({
  page,
  server,
  deliveredReceipt,
}) => {
  for (const trackingKey of [null, randomUUID()]) {
    await page.goto(createTrackingLink(server.url, { ...deliveredReceipt, trackingKey }));
    await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
    expect(await page.content()).not.toMatch(PRIVATE_PATTERN);
    expect(await page.content()).not.toMatch(/Ratna|photos\//);
  }
});

test("the key adds only the receiver's name, as text, and the photo", async ({
  page,
  server,
  deliveredReceipt,
}) => {
  await page.goto(createTrackingLink(server.url, deliveredReceipt));
  await expect(page.getByText(RECEIVER_NAME, { exact: true })).toBeVisible();
  await expect(page.getByAltText('Delivery photo')).toHaveJSProperty('naturalWidth', 64);
  expect(await page.content()).not.toMatch(PRIVATE_PATTERN);
});

test('markup in the number and the key stays text', async ({ page, server }) => {
  const text = encodeURIComponent(MARKUP);
  await page.goto(`${server.url}/track/${text}?key=${text}&lang=${text}`);
  await expect(page.getByLabel('Receipt number')).toHaveValue(MARKUP);
  await expect(page.locator('marquee, script')).toHaveCount(0);
});

test('switching to Indonesian keeps the key, also behind a path prefix', async ({
  page,
  previewUrl,
  deliveredReceipt,
}) => {
  await page.goto(createTrackingLink(`${previewUrl}/api`, deliveredReceipt));
  await page.getByRole('link', { name: 'Indonesia' }).click();
  await expect(page.getByRole('heading', { name: 'Terkirim' })).toBeVisible();
  await expect(page.getByAltText('Foto bukti')).toHaveJSProperty('naturalWidth', 64);
});

test('a long history is one request of under 30 KB', async ({ page, server, deliveredReceipt }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const response = await page.goto(`${server.url}/track/${deliveredReceipt.number}`);
  await expect(page.getByRole('listitem')).toHaveCount(11);
  expect(requests).toHaveLength(1);
  expect((await response.body()).length).toBeLessThan(30_000);
});

test('the page is accessible and fits 320 pixels, light and dark', async ({
  page,
  server,
  deliveredReceipt,
}) => {
  await page.goto(createTrackingLink(server.url, deliveredReceipt));
  await expect(page.getByRole('button')).toHaveCSS('min-height', '52px');
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    expect(await listAxeViolations(page)).toEqual([]);
  }
});
