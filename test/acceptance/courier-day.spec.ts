import { createHeldReceipt } from '../support/delivery-actions';
import { createAssignedPickup } from '../support/pickup-actions';
import {
  addPhoto,
  AGUS,
  DEWI,
  getLatestEvent,
  getPhotoWidth,
  saveAsSelf,
  test as deliveryTest,
} from './delivery-fixtures';
import { expect } from './fixtures';
import { fillReceiptForm } from './receipt-form-actions';

const RUDI = {
  recipientName: 'Rudi Hartono',
  recipientPhone: '081300000005',
  recipientAddress: 'Jl. Riau No. 5, Citarum',
};

/** Converts a time of the test's day in Bandung to epoch milliseconds. */
function getTimeMs(localTime) {
  return Date.parse(`2099-01-07T${localTime}:10+07:00`);
}

function setServerTime(server, localTime) {
  server.advanceTime(getTimeMs(localTime) - server.context.getTime());
}

const test = deliveryTest.extend({
  server: async ({ server }, provide) => {
    setServerTime(server, '08:00');
    await provide(server);
  },
});

/** Returns a function that moves the offline phone's clock on from the server's current time. */
function createPhoneClock(phone, server) {
  const offsetMs = server.context.getTime() - Date.now();
  return (localTime) => phone.page.clock.setSystemTime(getTimeMs(localTime) - offsetMs);
}

async function completePickupWithTwoReceipts(phone) {
  await phone.getButton('1 Pickups assigned').click();
  await phone.getRow('Toko Maju Jaya').click();
  await phone.getButton('Create receipt').click();
  await fillReceiptForm(phone, { city: 'Kota Surabaya', 'Recipient name': 'Made Wirawan' });
  await phone.getButton('Save').click();
  await phone.getButton('Another from this sender').click();
  await fillReceiptForm(phone, { city: 'Kota Surabaya', 'Recipient name': 'Putu Ayu' });
  await phone.getButton('Save').click();
  await phone.getRow(/^Pickup.*Toko Maju Jaya/).click();
  await phone.getButton('Picked up').click();
  await expect(phone.getRow('Putu Ayu')).toContainText('Picked up');
}

async function deliverWithPhoto(phone, recipientName) {
  await phone.getButton(`Deliver to ${recipientName}`).click();
  await addPhoto(phone);
  await saveAsSelf(phone);
}

async function failAttempt(phone, { recipientAddress }) {
  await phone.getRow(recipientAddress).click();
  await phone.getButton('Failed attempt').click();
  await phone.getOption('Recipient absent').click();
  await phone.getButton('Save').click();
  await expect(getLatestEvent(phone)).toContainText('Recipient absent');
  await phone.getButton('Back').click();
}

test("a courier's day offline reaches the agent with the times at which it happened", async ({
  server,
  phones,
  openPhone,
}) => {
  test.slow();
  await createAssignedPickup(phones.agent, server.bdo.courier, { date: '2099-01-07' });
  for (const fields of [{}, AGUS, DEWI, RUDI]) await createHeldReceipt(phones, fields);
  const courier = await openPhone(server.bdo.courier, { hasFakeClock: true, isPersistent: true });
  await courier.goOffline();
  const setPhoneTime = createPhoneClock(courier, server);

  await setPhoneTime('09:15');
  await deliverWithPhoto(courier, 'Siti Rahayu');
  await setPhoneTime('10:30');
  await deliverWithPhoto(courier, 'Agus Pratama');
  await setPhoneTime('11:40');
  await completePickupWithTwoReceipts(courier);
  await courier.restart();
  await setPhoneTime('13:05');
  await deliverWithPhoto(courier, 'Dewi Lestari');
  await setPhoneTime('14:20');
  await failAttempt(courier, RUDI);

  setServerTime(server, '17:00');
  await setPhoneTime('17:00');
  await courier.goOnline();
  await expect(courier.getText(/^0 pending · synced 17:0\d$/)).toBeVisible();

  const agent = await openPhone(server.bdo.agent, { path: '/receipts' });
  for (const [recipientName, expectedEvent, hasPhoto] of [
    ['Siti Rahayu', /^DeliveredToday 09:15/, true],
    ['Agus Pratama', /^DeliveredToday 10:30/, true],
    ['Made Wirawan', /^Picked upToday 11:4\d/, false],
    ['Putu Ayu', /^Picked upToday 11:4\d/, false],
    ['Dewi Lestari', /^DeliveredToday 13:05/, true],
    ['Rudi Hartono', /^Failed attemptToday 14:20.*Recipient absent/, false],
  ] as const) {
    await agent.getRow(recipientName).click();
    await expect(getLatestEvent(agent)).toHaveText(expectedEvent);
    if (hasPhoto) await expect.poll(() => getPhotoWidth(agent)).toBe(960);
    await agent.getButton('Back').click();
  }
  await agent.openTab('Pickups');
  await agent.getOption('History').click();
  await expect(agent.getRow('Toko Maju Jaya')).toContainText('Picked up');
});
