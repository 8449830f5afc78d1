import { createReceipt } from '../support/parcel-actions';
import {
  createAssignedPickup,
  requestPickup,
  submitPickupCommand,
} from '../support/pickup-actions';
import { expect, test } from './fixtures';
import { fillReceiptForm, getStatusLine, listServerReceipts } from './receipt-form-actions';

/** `clock.pauseAt` refuses a time that has passed by the time the page receives it. */
const PAUSE_OFFSET_MS = 5_000;

// One worker runs these tests, so that they share a page with a fake clock.
test.describe.configure({ mode: 'default' });

/**
 * Taps twice at the position of `control`, the second time once `firstTapResult` is visible. It pauses
 * the fake clock, so that both taps are within the double-tap timeout however slow the machine is.
 */
async function doubleTap(phone, control, firstTapResult = undefined) {
  const { clock, mouse } = phone.page;
  await control.waitFor();
  await clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  await control.click();
  await firstTapResult?.waitFor();
  await mouse.down();
  await mouse.up();
  await clock.resume();
}

test('a double tap on Save creates one receipt', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { path: '/receipts/new', hasFakeClock: true });
  await fillReceiptForm(phone);

  await doubleTap(phone, phone.getButton('Save'));

  await expect(getStatusLine(phone)).toBeVisible();
  expect(await listServerReceipts(server, phone)).toMatchObject([{ status: 'created' }]);
});

test('a double tap on Start does not also press the Picked up that replaces it', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.jkt.agent);
  const pickup = await createAssignedPickup(agent, server.jkt.courier);
  const { id: receiptId } = await createReceipt(agent);
  await submitPickupCommand(agent, 'pickup.attachReceipt', pickup, { receiptId });
  const phone = await openPhone(server.jkt.courier, {
    path: `/pickups/${pickup.id}`,
    hasFakeClock: true,
  });

  await doubleTap(phone, phone.getButton('Start'), phone.getText('On the way'));

  await phone.sync();
  expect(await server.findRecord('pickup', pickup.id)).toMatchObject({ status: 'on_the_way' });
});

test('a double tap on Assign courier does not choose the courier who appears under it', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const { id } = await requestPickup(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.jkt.agent, { path: `/pickups/${id}`, hasFakeClock: true });

  await doubleTap(phone, phone.getButton('Assign courier'), phone.getOption('Kurnia Jakarta'));

  await phone.sync();
  expect(await server.findRecord('pickup', id)).toMatchObject({ status: 'requested' });
});
