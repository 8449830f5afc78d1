import { createManifest, createReceipt, submitStep } from '../support/parcel-actions';
import { requestPickup, submitPickupCommand } from '../support/pickup-actions';
import { expect, test } from './fixtures';
import { getFirstLines, pairPrinter, readPrintedSheets } from './printer-actions';
import { fillReceiptForm } from './receipt-form-actions';

test('Save and print gives a label and a receipt with no signal', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  await pairPrinter(phone);
  await phone.goOffline();
  await phone.navigate('/receipts/new');
  await fillReceiptForm(phone);

  await phone.getButton('Save and print').click();

  const [label, receipt] = await readPrintedSheets(phone, 2);
  expect(label).toEqual(expect.arrayContaining(['BDO 1/1', 'WBJKT000000015']));
  expect(receipt).toEqual(expect.arrayContaining(['RECEIPT', 'TOTAL Rp 27,000', 'Paid in cash']));
});

test('the second handover sheet of a manifest is marked COPY', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.jkt.agent);
  const receipt = await createReceipt(agent, { pieces: 2 });
  const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id }, [receipt]);
  await agent.submit(() => ({ name: 'manifest.close', input: { manifestId: manifest.id } }));
  const phone = await openPhone(server.jkt.agent, { path: `/manifests/${manifest.id}` });
  await pairPrinter(phone);

  await phone.getButton('Print handover sheet').click();
  const [sheet] = await readPrintedSheets(phone);
  expect(sheet).toEqual(expect.arrayContaining([manifest.code, `${receipt.number} 2 pc, 3 kg`]));

  await phone.getButton('Print handover sheet').click();
  expect(getFirstLines(await readPrintedSheets(phone, 2))).toEqual(['HANDOVER SHEET', 'COPY']);
});

test('Print all labels prints every piece of a pickup, except cancelled receipts', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const courier = await openHeadlessPhone(server.jkt.courier);
  const pickup = await requestPickup(courier);
  const receipts = [];
  for (const pieces of [2, 3, 1]) receipts.push(await createReceipt(courier, { pieces }));
  for (const { id: receiptId } of receipts) {
    await submitPickupCommand(courier, 'pickup.attachReceipt', pickup, { receiptId });
  }
  await submitStep(courier, 'receipt.cancel', receipts[1], { note: 'Entered twice' });
  const phone = await openPhone(server.jkt.courier, { path: `/pickups/${pickup.id}` });
  await pairPrinter(phone);

  await phone.getButton('Print all labels').click();

  expect(getFirstLines(await readPrintedSheets(phone, 3))).toEqual([
    'BDO 1/2',
    'BDO 2/2',
    'BDO 1/1',
  ]);
});
