import { expect, test } from './fixtures';
import { takeSharedFile } from './share-actions';
import { chooseFile, choosePriceList } from './tariff-actions';

async function openPreview({ server, openPhone }, lines) {
  const phone = await openPhone(server.jkt.supervisor, { path: '/tariffs' });
  await phone.selectMenuItem('Import a file');
  await choosePriceList(phone, lines);
  return phone;
}

test('questions block the import until each kind is answered at once', async ({
  server,
  openPhone,
}) => {
  const lines = [
    'Kota;Harga',
    'BEKASI;6.000',
    'BOGOR;7.000',
    'Ambonn;60.000',
    'Batam;30.000',
    'Batam;32.000',
  ];
  const phone = await openPreview({ server, openPhone }, lines);
  await expect(phone.getButton('Answer 4 questions first')).toBeDisabled();

  await phone.getOption('All Kota').click();
  await phone.getOption('Use suggestions').click();
  await phone.getOption('Highest').click();
  await phone.getButton('Import 4 tariffs').click();

  await expect(phone.getRow('Kota Ambon')).toContainText('Rp 60,000/kg');
  await expect(phone.getRow('Kota Batam')).toContainText('Rp 32,000/kg');
  await expect(phone.getRow('Kota Bekasi')).toContainText('Rp 6,000/kg');
});

test('a city and a price can be chosen one by one', async ({ server, openPhone }) => {
  const phone = await openPreview({ server, openPhone }, [
    'Kota;Harga',
    'BEKASI;6.000',
    'BEKASI;6.500',
  ]);

  await phone.getButton('Answer one by one').click();
  await phone.page.getByRole('checkbox', { name: 'Kabupaten Bekasi' }).click();
  await phone.getButton('Done').click();
  await phone.getCard('Several prices for a city').getByRole('button').click();
  await phone.getRow('Kabupaten Bekasi').click();
  await phone.getOption('Rp 6,000/kg').click();
  await phone.getButton('Done').click();
  await phone.getButton('Import 1 tariff').click();

  await expect(phone.getRow('Kabupaten Bekasi')).toContainText('Rp 6,000/kg');
});

test('a changed column gives a new preview', async ({ server, openPhone }) => {
  const lines = ['Kota,Harga Lama,Harga Baru', 'Kota Bandung,9000,9500'];
  const phone = await openPreview({ server, openPhone }, lines);

  await phone.getButton('Change columns').click();
  await phone.getButton('Price per kg').click();
  await phone.getOption('Harga Baru').click();
  await phone.getButton('Use these columns').click();
  await phone.getRow(/^\W*Changed tariffs/).click();

  await expect(phone.getText('Regular · Rp 9,500/kg')).toBeVisible();
  await expect(phone.getText(/^Was Rp\s9,000\/kg/)).toBeVisible();
});

test('a problem names its cell and cause', async ({ server, openPhone }) => {
  const phone = await openPreview({ server, openPhone }, ['Kota;Ongkir', 'Ambon;1 - 2 JT']);

  await expect(phone.page.getByRole('alert')).toContainText(
    'Row 2, column B · “1 - 2 JT” This is a range.',
  );
  await expect(phone.getButton('Nothing to import')).toBeDisabled();
});

test('an import that fails offline keeps its answers for a retry', async ({
  server,
  openPhone,
}) => {
  const phone = await openPreview({ server, openPhone }, ['Kota;Harga', 'BEKASI;6.000']);
  await phone.getOption('Both').click();
  await phone.goOffline();
  await phone.getButton('Import 2 tariffs').click();
  await expect(phone.getText(/This needs a connection/)).toBeVisible();

  await phone.goOnline();
  await phone.getButton('Import 2 tariffs').click();

  await expect(phone.getText('2 tariffs imported')).toBeVisible();
});

test('leaving an answered preview asks first', async ({ server, openPhone }) => {
  const phone = await openPreview({ server, openPhone }, ['Kota;Harga', 'BEKASI;6.000']);
  await phone.getOption('Both').click();

  await phone.getButton('Back').click();
  await phone.getDialogButton('Leave').click();

  await expect(phone.getHeading('Tariffs')).toBeVisible();
});

test('a shared export previews as unchanged', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/tariffs' });
  await phone.selectMenuItem('Export as XLSX');
  const { name, bytes } = await takeSharedFile(phone);

  await phone.selectMenuItem('Import a file');
  await chooseFile(phone, name, bytes);

  await expect(phone.getRow('Unchanged tariffs')).toContainText('8');
  await expect(phone.getButton('Nothing to import')).toBeDisabled();
});
