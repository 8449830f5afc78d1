import { listCurrentTariffs } from '@courier/server/tariffs/current-tariffs';
import { expect, test } from './fixtures';
import { getCitySearch, selectDestination } from './receipt-form-actions';

test('a search narrows the tariff list', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.courier, { path: '/tariffs' });

  await getCitySearch(phone).fill('band');

  await expect(phone.getRow('Kota Medan')).toBeHidden();
  await expect(phone.getRow('Kota Bandung')).toContainText('Rp 9,000/kg');
});

test('an agent checks a price and cannot edit it', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { path: '/tariffs' });

  await phone.getButton('Check price').click();
  await selectDestination(phone, 'Kota Bandung');
  await phone.getField('Weight (kg)').fill('2,3');

  await expect(phone.getText('Rp 27,000')).toBeVisible();
  await expect(phone.getText('Rp 45,000')).toBeVisible();
  await expect(phone.getButton('Edit the Regular tariff')).toBeHidden();
});

test('a tariff edited offline applies at once and syncs later', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/tariffs' });
  await phone.goOffline();

  await phone.getRow('Kota Bandung').click();
  await phone.getButton('Edit the Regular tariff').click();
  await phone.getField('Price per kg (Rp)').fill('11.500');
  await phone.getButton('Save').click();
  await expect(phone.getText('1 kg × Rp 11,500')).toBeVisible();
  await phone.goOnline();
  await phone.sync();

  expect(await listCurrentTariffs(server.context.database, server.jkt.id)).toContainEqual(
    expect.objectContaining({ destinationCity: 'Kota Bandung', pricePerKg: 11_500, etaDays: 2 }),
  );
});

test('a new tariff shows in the list', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/tariffs' });

  await phone.getButton('Add tariff').click();
  await selectDestination(phone, 'Kota Ambon');
  await phone.getField('Price per kg (Rp)').fill('60000');
  await phone.getButton('Save').click();

  await expect(phone.getRow('Kota Ambon')).toContainText('Rp 60,000/kg');
});

test('a removed tariff can be restored', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/tariffs' });
  await phone.getRow('Kota Bandung').click();
  await phone.getButton('Edit the Express tariff').click();
  await phone.selectMenuItem('Remove tariff');
  await expect(phone.getText('No tariff')).toBeVisible();

  await phone.getButton('Undo').click();

  await expect(phone.getText('1 kg × Rp 15,000')).toBeVisible();
});

async function addCity(phone, city) {
  await phone.getButton('Add city').click();
  await getCitySearch(phone).fill(city);
  await phone.getOption(city).click();
}

test('a supervisor adds and removes a city of the delivery area', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/coverage' });
  const getBranchId = async () => (await server.findRecord('coverage', 'Kota Depok'))?.branchId;

  await addCity(phone, 'Kota Depok');
  await expect.poll(getBranchId).toBe(server.jkt.id);

  await phone.getButton('Remove Kota Depok').click();
  await expect.poll(getBranchId).toBeNull();
});

test("another branch's city is refused with the reason", async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/coverage' });

  await addCity(phone, 'Kota Bandung');

  await expect(phone.getText(/^Another branch already delivers to this city/)).toBeVisible();
});
