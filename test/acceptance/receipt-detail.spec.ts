import {
  createArrivedReceipt,
  createReceipt,
  DELIVERY_PROOF,
  submitStep,
} from '../support/parcel-actions';
import { expect, test } from './fixtures';
import { getStatusLine } from './receipt-form-actions';

function getTimelineEntry(phone, status) {
  return phone.getCard('Timeline').getByRole('listitem').filter({ hasText: status });
}

test('Mark received shows on a second, untouched phone within 2 seconds', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const receipt = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });
  const secondPhone = await openPhone(server.bdo.agent, { path: `/receipts/${receipt.id}` });
  await expect(getStatusLine(secondPhone)).toContainText('Created');

  await phone.getButton('Mark received at agent').click();

  await expect(getStatusLine(secondPhone)).toContainText('At origin', { timeout: 2000 });
  await expect(getTimelineEntry(phone, 'At origin')).toContainText('Ani Jakarta');
});

test('a courier marks a receipt as picked up', async ({ server, openPhone, openHeadlessPhone }) => {
  const receipt = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.jkt.courier, { path: `/receipts/${receipt.id}` });

  await phone.getButton('Picked up').click();

  await expect(getStatusLine(phone)).toContainText('Picked up');
});

test('cancelling needs a reason, which the timeline then shows', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const receipt = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });
  await phone.selectMenuItem('Cancel receipt');
  await phone.getDialogButton('Cancel receipt').click();
  await expect(phone.getText('Required')).toBeVisible();

  await phone.getField('Reason').fill('Pengirim batal');
  await phone.getDialogButton('Cancel receipt').click();

  await expect(getStatusLine(phone)).toContainText('Cancelled');
  await expect(getTimelineEntry(phone, 'Cancelled')).toContainText('Pengirim batal');
});

test('a received receipt can no longer be edited or cancelled', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agentPhone = await openHeadlessPhone(server.jkt.agent);
  const receipt = await createReceipt(agentPhone);
  await submitStep(agentPhone, 'receipt.receive', receipt);
  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });

  await phone.getButton('More actions').click();

  await expect(phone.page.getByRole('menu')).not.toContainText(/Edit|Cancel/);
});

test('the timeline shows the proof of a delivery and marks the report that it overtook', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agentPhone = await openHeadlessPhone(server.bdo.agent);
  const courierPhone = await openHeadlessPhone(server.bdo.courier);
  const receipt = await createArrivedReceipt(await openHeadlessPhone(server.jkt.agent), agentPhone);
  await submitStep(courierPhone, 'delivery.start', receipt);
  courierPhone.goOffline();
  await submitStep(courierPhone, 'delivery.deliver', receipt, DELIVERY_PROOF);
  await submitStep(agentPhone, 'delivery.fail', receipt, { failReason: 'recipient_absent' });
  await courierPhone.goOnline();

  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });

  await expect(getTimelineEntry(phone, 'Delivered')).toContainText(
    'Received by Siti Rahayu (Self)',
  );
  await expect(getTimelineEntry(phone, 'Overtaken')).toContainText(
    /^Failed attempt.*Recipient absent/,
  );
});

test('the timeline marks an arrival that no manifest listed', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const receipt = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const destinationPhone = await openHeadlessPhone(server.bdo.agent);
  await submitStep(destinationPhone, 'manifest.scanArrival', receipt, { acceptUnlisted: true });

  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });

  await expect(getTimelineEntry(phone, 'At destination')).toContainText('Not listed on a manifest');
});
