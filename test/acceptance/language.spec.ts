import { createReceipt } from '../support/parcel-actions';
import { expect, test } from './fixtures';

const INDONESIAN_TABS = ['Hari Ini', 'Resi', 'Jemputan', 'Manifes', 'Lainnya'];

async function chooseIndonesian(phone) {
  await phone.openTab('More');
  await phone.getRow('Language').click();
  await phone.getOption('Bahasa Indonesia').click();
  await expect(phone.getHeading('Lainnya')).toBeVisible();
}

test('the language chosen on the sign-in screen survives a restart', async ({ openPhone }) => {
  const phone = await openPhone(null, { isPersistent: true });
  await phone.getOption('Bahasa Indonesia').click();
  await expect(phone.getButton('Masuk')).toBeVisible();

  await phone.restart();

  await expect(phone.getButton('Masuk')).toBeVisible();
});

test('an error on screen follows a change of language', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.getButton('Sign in').click();
  await expect(phone.getText('Required')).toBeVisible();

  await phone.getOption('Bahasa Indonesia').click();

  await expect(phone.getText('Wajib diisi')).toBeVisible();
});

test("a user's language applies on their other phone", async ({ server, openPhone }) => {
  const firstPhone = await openPhone(server.jkt.agent);
  await chooseIndonesian(firstPhone);

  const secondPhone = await openPhone(server.jkt.agent);

  await expect(secondPhone.page.getByRole('tab')).toContainText(INDONESIAN_TABS);
});

test('acceptance check 11: in Indonesian the tabs, statuses and errors are translated and records are unchanged', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const { id, number } = await createReceipt(await openHeadlessPhone(server.jkt.agent), {
    description: 'Books and shoes',
  });
  const originalReceipt = await server.findRecord('receipt', id);
  const phone = await openPhone(server.jkt.agent, { path: '/receipts' });
  await expect(phone.getRow(number)).toContainText('Created');

  await chooseIndonesian(phone);

  await expect(phone.page.getByRole('tab')).toContainText(INDONESIAN_TABS);
  await phone.openTab('Resi');
  await expect(phone.getRow(number)).toContainText('Resi dibuat');
  await expect(phone.getRow(number)).toContainText('Rp 27.000');

  await phone.navigate(`/receipts/${id}/edit`);
  await expect(phone.getField('Isi paket')).toHaveValue('Books and shoes');
  await phone.getField('Berat (kg)').fill('0');
  await phone.getButton('Simpan').click();
  await expect(phone.getText('Isi 0,1 sampai 150 kg')).toBeVisible();

  await phone.sync();
  expect(await server.findRecord('receipt', id)).toEqual(originalReceipt);
});
