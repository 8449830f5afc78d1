import {
  countHandover,
  createDeliveredCodReceipt,
  declareHandover,
  payShipping,
  recordCollection,
} from '../support/cash-actions';
import { createDepartedManifest, createReceipt, submitStep } from '../support/parcel-actions';
import { test as deliveryTest } from './delivery-fixtures';
import { expect } from './fixtures';
import { pairPrinter, readPrintedSheets } from './printer-actions';
import { fillReceiptForm } from './receipt-form-actions';
import { takeSharedFile } from './share-actions';

const test = deliveryTest.extend({
  /** A new Jakarta receipt whose sender has paid Rp 27,000 in cash. */
  paidReceipt: async ({ server, openHeadlessPhone }, provide) => {
    const agent = await openHeadlessPhone(server.jkt.agent);
    const receipt = await createReceipt(agent);
    await payShipping(agent, receipt);
    await provide(receipt);
  },
  /** Delivered in Bandung, with Rp 185,000 of COD whose collection is not recorded yet. */
  codReceipt: async ({ phones: { origin, agent, courier } }, provide) =>
    provide(await createDeliveredCodReceipt(origin, agent, courier)),
});

/** Expects each label to be followed by its amount on the current screen. */
async function expectFigures(phone, figures) {
  for (const [label, amount] of Object.entries(figures)) {
    const line = phone.getText(label).locator('xpath=ancestor::*[contains(., "Rp")][1]');
    await expect(line).toHaveText(`${label}${amount}`);
  }
}

test('a COD parcel is accounted for from the counter to the payout', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  test.slow();
  const counter = await openPhone(server.jkt.agent, { path: '/receipts/new' });
  await test.step('the sender pays the shipping in cash', async () => {
    await fillReceiptForm(counter, { 'COD amount (optional)': '185.000' });
    await counter.getButton('Save').click();
    await expectFigures(counter, { 'Collect on delivery': 'Rp 185,000', Total: 'Rp 27,000' });
    await counter.sync();
  });

  const origin = await openHeadlessPhone(server.jkt.agent);
  const destination = await openHeadlessPhone(server.bdo.agent);
  const [receipt] = await origin.listRecords('receipt');
  await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, [receipt]);
  await submitStep(destination, 'manifest.scanArrival', receipt);
  await submitStep(destination, 'delivery.start', receipt, { holderId: server.bdo.courier.id });

  const courier = await openPhone(server.bdo.courier, { path: `/receipts/${receipt.id}` });
  await test.step('the courier collects offline and declares a handover', async () => {
    await courier.getButton('Delivered').click();
    await courier.goOffline();
    await courier.getOption('Self').click();
    await courier.getButton('Save').click();
    await expect(courier.getText('Required')).toBeVisible();
    await courier.getOption('Cash').click();
    await courier.getButton('Save').click();
    await expect(courier.getRow('Paid by the recipient')).toContainText('Settled');
    await courier.navigate('/');
    await expectFigures(courier, { 'Cash in hand': 'Rp 185,000' });
    await courier.getButton('Hand over').click();
    await courier.getDialogButton('Save').click();
    await expect(courier.getText('To be counted')).toBeVisible();
    await courier.goOnline();
  });

  const agent = await openPhone(server.bdo.agent);
  await test.step('the agent counts Rp 5,000 less and prints the slip', async () => {
    await pairPrinter(agent);
    await agent.navigate('/cash');
    await expectFigures(agent, { 'Whole branch': 'Rp 185,000' });
    await agent.getRow('To be counted').click();
    await agent.getButton('Count the cash').click();
    await agent.getField('Counted amount').fill('180000');
    await agent.getDialogButton('Save').click();
    await expectFigures(agent, { 'Declared amount': 'Rp 185,000', Difference: '-Rp 5,000' });
    await agent.getButton('Print slip').click();
    await expect
      .poll(async () => JSON.stringify(await readPrintedSheets(agent)))
      .toMatch(/-Rp 5,000.*Kurnia Bandung.*Ani Bandung/);
  });

  await test.step('the destination closes its day', async () => {
    await agent.navigate(`/cash/day?userId=${server.bdo.courier.id}`);
    await expectFigures(agent, {
      'Brought forward': 'Rp 0',
      'COD in cash': 'Rp 185,000',
      'Handed over': '-Rp 180,000',
      Shortages: '-Rp 5,000',
      'Still held': 'Rp 0',
    });
    await agent.navigate('/cash');
    await agent.getRow('Whole branch').click();
    await agent.getButton('Close the day').click();
    await agent.getDialogButton('Close the day').click();
    await expect(agent.page.getByText('Closed by Ani Bandung')).toBeVisible();
    await expectFigures(agent, {
      'Handovers received': 'Rp 180,000',
      Jakarta: 'Rp 185,000',
      'Still held': 'Rp 180,000',
    });
    await agent.getRow('COD in cash').click();
    await expectFigures(agent, { [receipt.number]: 'Rp 185,000' });
  });

  await test.step('the origin pays the sender and shares the statement', async () => {
    await counter.navigate('/cash/payouts');
    await counter.getRow('Budi Santoso').click();
    await counter.getOption('Transfer').click();
    await counter.getButton('Pay out Rp 185,000').click();
    await counter.getButton('Share statement').click();
    const { bytes } = await takeSharedFile(counter);
    expect(Buffer.from(bytes).toString()).toMatch(
      new RegExp(`Budi Santoso.*${receipt.number}.*Rp 185,000`, 's'),
    );
    await counter.navigate('/cash/day');
    await expectFigures(counter, {
      'Shipping in cash': 'Rp 27,000',
      'COD paid out': '-Rp 185,000',
      'Still held': 'Rp 27,000',
    });
  });
});

test('an edit after payment records the difference', async ({ server, openPhone, paidReceipt }) => {
  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${paidReceipt.id}` });
  await phone.selectMenuItem('Edit receipt');
  await phone.getField('Weight (kg)').fill('4');
  await phone.getButton('Save').click();
  await expect(phone.page.getByText('Take Rp 9,000 from the sender (Cash).')).toBeVisible();
  await expect(phone.getRow('Paid by the sender')).toContainText('Due Rp 36,000 · paid Rp 36,000');
});

test('a cancellation after payment records the refund', async ({
  server,
  openPhone,
  paidReceipt,
}) => {
  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${paidReceipt.id}` });
  await phone.selectMenuItem('Cancel receipt');
  await phone.getField('Reason').fill('Batal kirim');
  await phone.getDialogButton('Cancel receipt').click();
  await expect(phone.getField('Reason')).toBeHidden();
  await phone.navigate('/cash/day');
  await expectFigures(phone, {
    'Cancellations (1)': 'Rp 27,000',
    'Shipping in cash': 'Rp 0',
    'Still held': 'Rp 0',
  });
});

test('a supervisor settles a disputed collection with a correction', async ({
  server,
  openPhone,
  phones: { agent, courier },
  codReceipt,
}) => {
  await recordCollection(courier, codReceipt);
  await recordCollection(agent, codReceipt);
  const phone = await openPhone(server.bdo.supervisor, { path: '/cash/differences' });
  await phone.getRow('Disputed').click();
  await expectFigures(phone, { Due: 'Rp 185,000', Paid: 'Rp 370,000' });
  await phone.getButton('Ani Bandung did not collect it').click();
  await phone.getField('Reason').fill('Uang diterima kurir');
  await phone.getButton('Save').click();
  await expect(phone.getText('Settled')).toBeVisible();
});

test('a supervisor settles a handover that was counted twice', async ({
  server,
  openPhone,
  openHeadlessPhone,
  phones: { agent, courier },
  codReceipt,
}) => {
  await recordCollection(courier, codReceipt);
  const handover = await declareHandover(courier, 185_000);
  const supervisor = await openHeadlessPhone(server.bdo.supervisor);
  supervisor.goOffline();
  await countHandover(agent, handover, 185_000);
  await countHandover(supervisor, handover, 180_000);
  await supervisor.goOnline();
  const phone = await openPhone(server.bdo.supervisor, { path: `/cash/handovers/${handover.id}` });

  await phone.getButton('Settle').click();
  await phone.getField('Reason').fill('Uang ada di brankas');
  await phone.getDialogButton('Save').click();
  await expect(phone.getText('Required')).toBeVisible();
  await phone.getOption('Sari Bandung').click();
  await phone.getDialogButton('Save').click();

  await expectFigures(phone, { 'Counted amount': 'Rp 180,000', Difference: '-Rp 5,000' });
});

test('a collection that syncs after the closing shows as a late entry', async ({
  server,
  openPhone,
  phones: { courier },
  codReceipt,
}) => {
  courier.goOffline();
  await recordCollection(courier, codReceipt);
  const phone = await openPhone(server.bdo.supervisor, { path: '/cash/day' });
  await phone.getButton('Close the day').click();
  await phone.getDialogButton('Close the day').click();
  await courier.goOnline();
  await expect(phone.getText('1 late entry')).toBeVisible();
  await expectFigures(phone, { 'Still held': 'Rp 0' });
  await expect(phone.getHeading('Nothing on this day')).toBeHidden();
});

test("a supervisor's bank deposit reduces the cash still held", async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const writer = await openHeadlessPhone(server.jkt.supervisor);
  await payShipping(writer, await createReceipt(writer));
  const phone = await openPhone(server.jkt.supervisor, { path: '/cash/day' });
  await phone.selectMenuItem('Bank deposit');
  await phone.getField('Amount').fill('Rp 20.000');
  await phone.getButton('Save').click();
  await expectFigures(phone, { 'Bank deposits': '-Rp 20,000', 'Still held': 'Rp 7,000' });
});
