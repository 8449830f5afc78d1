import { createReceipt } from '../support/parcel-actions';
import { expect, test as baseTest } from './fixtures';
import { getFirstLines, pairPrinter, readPrintedSheets, setPrinterPower } from './printer-actions';
import { takeSharedFile } from './share-actions';

/** Past the first label of about 4,500 bytes, inside the barcode of the second. */
const SECOND_LABEL_OFFSET = 5500;

const test = baseTest.extend({
  /** Opens a new receipt's detail on an agent's phone. */
  openReceipt: ({ server, openPhone, openHeadlessPhone }, provide) =>
    provide(async (fields = {}) => {
      const receipt = await createReceipt(await openHeadlessPhone(server.jkt.agent), fields);
      const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });
      return { phone, receipt };
    }),
});

async function interruptSecondLabel(phone) {
  await pairPrinter(phone);
  await phone.page.evaluate(
    (byteCount) => window.phone.printer.device.scheduleLinkDrop(byteCount),
    SECOND_LABEL_OFFSET,
  );
  await phone.getButton('Print label').click();
  await expect(phone.getHeading('Printing was interrupted')).toBeVisible();
  await expect(phone.getText('1 of 3 sent')).toBeVisible();
}

test('acceptance check 9: a printer that is switched off offers Retry and Save PDF, which opens the share sheet', async ({
  openReceipt,
}) => {
  const { phone, receipt } = await openReceipt();
  await pairPrinter(phone);
  await setPrinterPower(phone, false);

  await phone.getButton('Print label').click();
  await expect(phone.getHeading('Cannot reach the printer')).toBeVisible();
  await expect(phone.getDialogButton('Retry')).toBeVisible();
  await phone.getDialogButton('Save PDF').click();

  const { name, mimeType, bytes } = await takeSharedFile(phone);
  expect([name, mimeType]).toEqual([`Label-${receipt.number}.pdf`, 'application/pdf']);
  for (const text of [
    receipt.number,
    'KOTA BANDUNG',
    'Siti Rahayu',
    'Jl. Dago No. 112, Coblong',
    '1/1',
  ]) {
    expect(String(bytes)).toContain(`>${text}<`);
  }
  expect(String(bytes)).not.toContain('COPY');
});

test('a print after a cancelled PDF is not a copy', async ({ openReceipt }) => {
  const { phone } = await openReceipt();
  await phone.getButton('Print label').click();
  await phone.getDialogButton('Save PDF').click();
  await takeSharedFile(phone);
  await phone.getDialogButton('Not yet').click();
  await phone.getDialogButton('Close').click();

  await pairPrinter(phone);
  await phone.getButton('Print label').click();

  expect(getFirstLines(await readPrintedSheets(phone))).toEqual(['BDO 1/1']);
});

test('a retry after a failed print is not a copy', async ({ openReceipt }) => {
  const { phone } = await openReceipt();
  await pairPrinter(phone);
  await setPrinterPower(phone, false);
  await phone.getButton('Print label').click();
  await phone.getHeading('Cannot reach the printer').waitFor();

  await setPrinterPower(phone, true);
  await phone.getDialogButton('Retry').click();

  expect(getFirstLines(await readPrintedSheets(phone))).toEqual(['BDO 1/1']);
  await expect(phone.getText('Sent to the printer')).toBeVisible();
});

test('a print error is reported', async ({ openReceipt }) => {
  const { phone } = await openReceipt();
  await pairPrinter(phone);
  await setPrinterPower(phone, false);
  const report = phone.page.waitForEvent('console', (message) => message.type() === 'warning');
  await phone.getButton('Print label').click();
  expect((await report).text()).toBe('Reported error: DeviceConnectionFailed');
});

test('Retry goes on from the label that failed', async ({ openReceipt }) => {
  const { phone } = await openReceipt({ pieces: 3 });
  await interruptSecondLabel(phone);

  await phone.getDialogButton('Retry').click();

  const wholeLabels = (await readPrintedSheets(phone, 4)).filter((lines) =>
    lines.includes('Budi Santoso'),
  );
  expect(getFirstLines(wholeLabels)).toEqual(['BDO 1/3', 'BDO 2/3', 'BDO 3/3']);
});

test('Save PDF holds only the labels that were not sent', async ({ openReceipt }) => {
  const { phone } = await openReceipt({ pieces: 3 });
  await interruptSecondLabel(phone);

  await phone.getDialogButton('Save PDF').click();

  const { bytes } = await takeSharedFile(phone);
  expect(String(bytes).match(/>\d\/3</g)).toEqual(['>2/3<', '>3/3<']);
});

test('another phone marks only the piece that was printed as COPY', async ({
  server,
  openPhone,
  openReceipt,
}) => {
  const { phone, receipt } = await openReceipt({ pieces: 2 });
  await pairPrinter(phone);
  await phone.selectMenuItem("Print one piece's label");
  await phone.getOption('Piece 2 of 2').click();
  expect(getFirstLines(await readPrintedSheets(phone))).toEqual(['BDO 2/2']);
  await phone.sync();

  const otherPhone = await openPhone(server.bdo.agent, { path: `/receipts/${receipt.id}` });
  await pairPrinter(otherPhone);
  await otherPhone.getButton('Print label').click();

  expect(getFirstLines(await readPrintedSheets(otherPhone, 2))).toEqual(['BDO 1/2', 'COPY']);
});

test('without a printer, the second PDF of a receipt is marked COPY', async ({ openReceipt }) => {
  const { phone } = await openReceipt();
  async function saveReceiptPdf() {
    await phone.selectMenuItem('Print receipt');
    await expect(phone.getHeading('No printer is paired')).toBeVisible();
    await phone.getDialogButton('Save PDF').click();
    const { bytes } = await takeSharedFile(phone);
    await phone.getDialogButton('Yes, done').click();
    return String(bytes).match(/COPY|RECEIPT/g);
  }

  expect(await saveReceiptPdf()).toEqual(['RECEIPT']);
  expect(await saveReceiptPdf()).toEqual(['COPY', 'RECEIPT']);
});

test('a job waits while the user pairs a printer', async ({ openReceipt }) => {
  const { phone } = await openReceipt();
  await phone.getButton('Print label').click();
  await phone.getDialogButton('Pair a printer').click();
  await phone.getRow('MPT-II').click();
  await phone.getButton('Test print').waitFor();
  await phone.getButton('Back').click();

  await phone.getDialogButton('Retry').click();

  expect(getFirstLines(await readPrintedSheets(phone))).toEqual(['BDO 1/1']);
});

test('Stop printing ends a long job after a whole label', async ({ openReceipt }) => {
  const { phone } = await openReceipt({ pieces: 50 });
  await pairPrinter(phone);
  await phone.getButton('Print label').click();

  await phone.getDialogButton('Stop printing').click();

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  const sheets = await phone.page.evaluate(() =>
    window.phone.printer.device.sheets.map(({ lines }) => lines),
  );
  expect(sheets.length).toBeLessThan(50);
  expect(sheets.at(-1)).toContain('Budi Santoso');
});
