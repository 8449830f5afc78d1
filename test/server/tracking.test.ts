import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { upsertReceipt } from '../support/api-requests';
import { deliverWithPhoto } from '../support/delivery-actions';
import {
  createArrivedReceipt,
  createReceipt,
  DELIVERY_PROOF,
  submitStep,
} from '../support/parcel-actions';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest.extend('createKeyedReceipt', async ({ server, openPhone }) => {
  const origin = await openPhone(server.jkt.agent);
  const destination = await openPhone(server.bdo.agent);
  return () => createArrivedReceipt(origin, destination, {}, { trackingKey: randomUUID() });
});

async function getPhotoStatus(server, { number, trackingKey }, photoId) {
  const response = await server.api.inject(`/track/${number}/photos/${photoId}?key=${trackingKey}`);
  return response.statusCode;
}

const getEnglishPage = async (server, number) =>
  (await server.api.inject(`/track/${number}?lang=en`)).body;

test("a proof photo needs its receipt's key", async ({ server, openPhone, createKeyedReceipt }) => {
  const receipt = await createKeyedReceipt();
  const photoId = await deliverWithPhoto(await openPhone(server.bdo.courier), receipt);
  expect(await getPhotoStatus(server, receipt, photoId)).toBe(200);
  expect(await getPhotoStatus(server, { ...receipt, trackingKey: '' }, photoId)).toBe(404);
  expect(await getPhotoStatus(server, { ...receipt, trackingKey: randomUUID() }, photoId)).toBe(
    404,
  );
});

test("a key does not open another receipt's photo, even one that its outcome lists", async ({
  server,
  openPhone,
  createKeyedReceipt,
}) => {
  const courier = await openPhone(server.bdo.courier);
  const photoId = await deliverWithPhoto(courier, await createKeyedReceipt());
  const receipt = await createKeyedReceipt();
  await submitStep(courier, 'delivery.start', receipt);
  await submitStep(courier, 'delivery.deliver', receipt, {
    ...DELIVERY_PROOF,
    photoIds: [photoId],
  });
  expect(await getPhotoStatus(server, receipt, photoId)).toBe(404);
});

test('a cancellation that the parcel overtook is not shown', async ({ server, openPhone }) => {
  const agent = await openPhone(server.jkt.agent);
  const receipt = await createReceipt(agent);
  const courier = await openPhone(server.jkt.courier);
  courier.goOffline();
  await submitStep(courier, 'receipt.pickUp', receipt);
  await submitStep(agent, 'receipt.cancel', receipt, { note: 'Batal' });
  await courier.goOnline();

  const page = await getEnglishPage(server, receipt.number);
  expect(page).toContain('Picked up');
  expect(page).not.toContain('Cancelled');
});

test.for([
  ['lost', 'Reported lost'],
  ['handed_back', 'Handed back to the sender'],
])('a %s mark replaces the status', async ([kind, expectedHeading], { server, openPhone }) => {
  const supervisor = await openPhone(server.jkt.supervisor);
  const receipt = await createReceipt(supervisor);
  await submitStep(supervisor, 'remark.markParcel', receipt, { kind, text: 'Catatan internal' });

  const page = await getEnglishPage(server, receipt.number);
  expect(page).toContain(`<h2>${expectedHeading}</h2>`);
  expect(page).not.toContain('Catatan internal');
});

test.for([
  ['en-US,en;q=0.9,id;q=0.8', 'en'],
  ['id-ID,id;q=0.9,en;q=0.8', 'id'],
  ['ja', 'id'],
])('Accept-Language %s selects %s', async ([header, expectedLanguage], { server }) => {
  const { body } = await server.api.inject({
    url: '/track',
    headers: { 'accept-language': header },
  });
  expect(body).toContain(`<html lang="${expectedLanguage}">`);
});

test("times and the expected day are in the branch's time zone", async ({ server }) => {
  server.advanceTime(Date.parse('2040-01-01T18:30:00Z') - server.context.getTime());
  const { number } = await upsertReceipt(await server.createRequester(server.jkt.agent));
  const page = await getEnglishPage(server, number);
  expect(page).toContain('2 Jan 2040, 01:30 WIB');
  expect(page).toMatch(/Wednesday,? 4 January 2040/);
});
