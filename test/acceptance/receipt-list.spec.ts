import { DAY_MS } from '@courier/domain/time/branch-time';
import { createReceipt, submitStep } from '../support/parcel-actions';
import { JAKARTA } from '../support/test-company';
import { expect, test } from './fixtures';

function getRows(phone) {
  return phone.getRow(/^WB[A-Z]{3}\d{9}/);
}

test('search finds a receipt by number, by either name and by a phone however typed', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agentPhone = await openHeadlessPhone(server.jkt.agent);
  await createReceipt(agentPhone);
  await createReceipt(agentPhone, {
    senderName: 'Toko Jaya',
    recipientName: 'Wulan Sari',
    recipientPhone: '085711112222',
  });
  const phone = await openPhone(server.jkt.courier, { path: '/receipts' });

  for (const [searchText, expectedRecipient] of [
    ['wbjkt 0000-0001-5', /Siti Rahayu/],
    ['toko', /Wulan Sari/],
    ['rahayu', /Siti Rahayu/],
    ['+62 857-1111', /Wulan Sari/],
  ]) {
    await phone.page.getByRole('searchbox').fill(searchText);
    await expect(getRows(phone)).toHaveText([expectedRecipient]);
  }
});

test('a search returns a scrolled list to its first row', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agentPhone = await openHeadlessPhone(server.jkt.agent);
  for (let index = 0; index < 11; index++) await createReceipt(agentPhone);
  const latestReceipt = await createReceipt(agentPhone);
  const phone = await openPhone(server.jkt.courier, { path: '/receipts' });
  const firstRow = phone.getRow(latestReceipt.number);
  await firstRow.hover();
  await phone.page.mouse.wheel(0, 500);
  await expect(firstRow).not.toBeInViewport();

  await phone.page.getByRole('searchbox').fill('rahayu');

  await expect(firstRow).toBeInViewport();
});

test('Show all clears a search and a filter that match nothing', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.jkt.courier, { path: '/receipts?status=delivered' });
  await phone.page.getByRole('searchbox').fill('nobody');

  await phone.getButton('Show all').click();

  await expect(getRows(phone)).toHaveCount(1);
});

test('the status filter lists only that status', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agentPhone = await openHeadlessPhone(server.jkt.agent);
  await submitStep(agentPhone, 'receipt.receive', await createReceipt(agentPhone));
  await createReceipt(agentPhone);
  const phone = await openPhone(server.jkt.courier, { path: '/receipts' });

  await phone.getButton('Status').click();
  await phone.getOption('At origin').click();

  await expect(getRows(phone)).toHaveText([/At origin/]);
});

test('the Today filter leaves out earlier receipts', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  server.advanceTime(-2 * DAY_MS);
  await createReceipt(await openHeadlessPhone(server.jkt.agent));
  server.advanceTime(2 * DAY_MS);
  await createReceipt(await openHeadlessPhone(server.jkt.agent), { recipientName: 'Wulan Sari' });
  const phone = await openPhone(server.jkt.courier, { path: '/receipts' });
  await expect(getRows(phone)).toHaveCount(2);

  await phone.page.getByRole('checkbox', { name: 'Today' }).click();

  await expect(getRows(phone)).toHaveText([/Wulan Sari/]);
});

test('a link replaces the filters of the open list', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  await createReceipt(await openHeadlessPhone(server.jkt.agent));
  await createReceipt(await openHeadlessPhone(server.bdo.agent), { destinationCity: JAKARTA });
  const phone = await openPhone(server.jkt.courier, { path: '/receipts?status=delivered' });
  await phone.openTab('Today');

  await phone.navigate('/receipts?date=today&direction=outgoing');

  await expect(getRows(phone)).toHaveText([/^WBJKT/]);
});

test('scrolling loads receipts beyond the first page', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agentPhone = await openHeadlessPhone(server.jkt.agent);
  agentPhone.goOffline();
  for (let index = 0; index < 40; index++) await createReceipt(agentPhone);
  await agentPhone.goOnline();
  const phone = await openPhone(server.jkt.courier, { path: '/receipts' });
  await getRows(phone).first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 4000);
    await expect(phone.getRow('WBJKT000000015')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
