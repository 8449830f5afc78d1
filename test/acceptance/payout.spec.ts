import { queryById } from '@courier/domain/records/record-query';
import { changeRecords } from '@courier/server/records/change-records';
import { createDeliveredCodReceipt, payOut, recordCollection } from '../support/cash-actions';
import { test as deliveryTest } from './delivery-fixtures';
import { expect } from './fixtures';

const test = deliveryTest.extend({
  /** Two collected parcels of one sender, each with Rp 185,000 of COD. */
  receipts: async ({ phones: { origin, agent, courier } }, provide) => {
    const receipts = [];
    for (const recipientName of ['Agus Pratama', 'Dewi Lestari']) {
      const receipt = await createDeliveredCodReceipt(origin, agent, courier, { recipientName });
      await recordCollection(courier, receipt);
      receipts.push(receipt);
    }
    await provide(receipts);
  },
  phone: async ({ server, openPhone, receipts: [{ senderPhone }] }, provide) => {
    const path = `/cash/payouts/new?senderPhone=${senderPhone}`;
    const phone = await openPhone(server.jkt.agent, { path });
    await expect(phone.getButton('Pay out Rp 370,000')).toBeVisible();
    await provide(phone);
  },
});

test('a payout whose reply is lost opens its statement after the next sync', async ({ phone }) => {
  await phone.page.route('**/api/payouts', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await phone.page.getByRole('checkbox', { name: 'Dewi Lestari' }).click();
  await phone.getOption('Transfer').click();
  await phone.getButton('Pay out Rp 185,000').click();

  await expect(phone.getButton('Share statement')).toBeVisible();
  await expect(phone.getRow('Rp 185,000')).toContainText('Agus Pratama');
});

test('a payout on another phone stops the form instead of changing its amount', async ({
  phone,
  phones,
  receipts,
}) => {
  await payOut(phones.origin, [receipts[0]]);

  await phone.getButton('Show what is owed now').click();
  await expect(phone.getButton('Pay out Rp 185,000')).toBeVisible();
});

test('a payout that is refused for a changed COD leads to the new amount', async ({
  server,
  phone,
  receipts: [{ id }],
}) => {
  await phone.page.route('**/api/payouts', async (route) => {
    await changeRecords(server.context.database, async (unit) => {
      await unit.loadRecords([queryById('receipt', id)]);
      unit.stageChanges({ receipt: [{ ...unit.records.find('receipt', id), codAmount: 15_000 }] });
    });
    await route.continue();
  });
  await phone.getOption('Transfer').click();
  await phone.getButton('Pay out Rp 370,000').click();

  await expect(phone.getText(/^The COD of these parcels has changed/)).toBeVisible();
  await phone.getButton('Show what is owed now').click();
  await expect(phone.getButton('Pay out Rp 200,000')).toBeVisible();
});
