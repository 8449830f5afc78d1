import { expect, test } from './fixtures';
import { readPrintedSheets, setPrinterPower } from './printer-actions';

function setBluetooth(phone, settings) {
  return phone.page.evaluate(
    (values) => Object.assign(window.phone.printer.bluetooth, values),
    settings,
  );
}

test('the paired printer and its paper width survive a restart', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.courier, { path: '/printer', isPersistent: true });
  await phone.getRow('MPT-II').click();
  await phone.getButton('Test print').waitFor();
  await phone.getOption('80 mm').click();
  await expect(phone.getOption('80 mm')).toBeChecked();

  await phone.restart();
  await phone.openTab('More');
  await phone.page.evaluate(() => window.phone.printer.device.loadPaper(80));
  await phone.getRow('MPT-II').click();
  await phone.getButton('Test print').click();

  await expect(phone.getText(/switch the printer from label mode/)).toBeVisible();
  const [sheet] = await readPrintedSheets(phone);
  expect(sheet.slice(0, 2)).toEqual(['TEST PRINT', 'Paper 80 mm']);
});

for (const [settings, expectedTitle, expectedPage] of [
  [{ state: 'PoweredOff' }, 'Bluetooth is off', 'android.settings.BLUETOOTH_SETTINGS'],
  [{ isPermitted: false }, 'Bluetooth permission is needed', 'app-settings:'],
  [{ isLocationOn: false }, 'Location is off', 'android.settings.LOCATION_SOURCE_SETTINGS'],
]) {
  test(`"${expectedTitle}" opens its settings page and searches again on return`, async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone(server.jkt.courier);
    await setBluetooth(phone, settings);
    await phone.navigate('/printer');
    await expect(phone.getText(expectedTitle)).toBeVisible();

    await phone.getButton('Open settings').click();
    expect(await phone.listOpenedLinks()).toEqual([expectedPage]);

    await phone.page.evaluate(() => window.phone.appState.setForeground(false));
    await setBluetooth(phone, { state: 'PoweredOn', isPermitted: true, isLocationOn: true });
    await phone.page.evaluate(() => window.phone.appState.setForeground(true));
    await expect(phone.getRow('MPT-II')).toBeVisible();
  });
}

test('a search that finds no printer says what to check, in Indonesian', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.courier, { language: 'id' });
  await setPrinterPower(phone, false);

  await phone.navigate('/printer');
  await phone.getRow('Smart Band 8').waitFor();

  await expect(phone.getText('Printer tidak ditemukan')).toBeVisible({ timeout: 30_000 });
  await expect(phone.getText(/Bluetooth Classic/)).toBeVisible();
});
