import { expect } from './fixtures';

/** Pairs the phone's virtual printer on the printer screen, then goes back. */
export async function pairPrinter(phone) {
  await phone.navigate('/printer');
  await phone.getRow('MPT-II').click();
  await phone.getButton(/^(Test print|Tes cetak)$/).waitFor();
  await phone.getButton(/^(Back|Kembali)$/).click();
}

export function setPrinterPower(phone, isOn) {
  return phone.page.evaluate((value) => window.phone.printer.device.setPower(value), isOn);
}

/** Waits until a job ends with `sheetCount` sheets in all, and returns each sheet's lines of text. */
export async function readPrintedSheets(phone, sheetCount = 1) {
  const listSheets = () =>
    phone.page.evaluate(() => window.phone.printer.device.sheets.map(({ lines }) => lines));
  await expect.poll(listSheets, { intervals: [50] }).toHaveLength(sheetCount);
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  return (await listSheets()).map((lines) => lines.map((line) => line.trim().replace(/ +/g, ' ')));
}

export function getFirstLines(sheets) {
  return sheets.map(([firstLine]) => firstLine);
}
