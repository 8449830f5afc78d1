import { DAY_MS } from '@courier/domain/time/branch-time';
import { createDeliveredCodReceipt, payOut, recordCollection } from '../support/cash-actions';
import { openDeliveryPhones } from '../support/delivery-actions';
import { expect, test as baseTest } from './fixtures';
import { getStatusLine } from './receipt-form-actions';

const test = baseTest.extend({
  /** A phone keeps the COD's collection and payout of 85 days ago, but not the delivery of 95 days ago. */
  records: async ({ server, openHeadlessPhone }, provide) => {
    const { origin, agent, courier } = await openDeliveryPhones(server, openHeadlessPhone);
    const receipt = await createDeliveredCodReceipt(origin, agent, courier);
    server.advanceTime(10 * DAY_MS);
    await courier.sync();
    await recordCollection(courier, receipt);
    const payoutId = await payOut(origin, [receipt]);
    server.advanceTime(85 * DAY_MS);
    await provide({ receipt, payoutId });
  },
});

test("a payout's pruned receipt leads to its status", async ({ server, openPhone, records }) => {
  const phone = await openPhone(server.jkt.agent, { path: `/cash/payouts/${records.payoutId}` });

  await phone.getRow(records.receipt.number).click();
  await phone.getButton('Status check').click();

  await expect(getStatusLine(phone)).toContainText('Delivered');
});

test("a payment's pruned receipt leads to its status", async ({ server, openPhone, records }) => {
  const phone = await openPhone(server.bdo.supervisor, {
    path: `/cash/receipts/${records.receipt.id}`,
  });

  await phone.getRow('Status check').click();

  await expect(getStatusLine(phone)).toContainText('Delivered');
});
