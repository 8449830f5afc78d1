import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { prepareUpsertBody, upsertReceipt } from '../support/api-requests';
import { createDepartedManifest, createManifest, createReceipt } from '../support/parcel-actions';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest.extend('sendRequest', ({ server }) =>
  server.createRequester(server.jkt.agent),
);

test('an upsert creates a priced receipt', async ({ sendRequest }) => {
  expect(await upsertReceipt(sendRequest)).toMatchObject({
    version: 1,
    weightKg: 2.3,
    chargeableKg: 3,
    totalCost: 27_000,
    events: [{ status: 'created' }],
  });
});

test('a repeated upsert returns the same receipt', async ({ sendRequest }) => {
  const body = await prepareUpsertBody(sendRequest);
  const firstReply = await sendRequest('POST', '/receipts/upsert', body);
  expect(await sendRequest('POST', '/receipts/upsert', body)).toEqual(firstReply);
});

test('an upsert with baseVersion edits the receipt', async ({ sendRequest }) => {
  const { id, number } = await upsertReceipt(sendRequest);
  expect(
    await upsertReceipt(sendRequest, { id, number, baseVersion: 1, weightKg: 5 }),
  ).toMatchObject({ version: 2, totalCost: 45_000 });
});

test("a supervisor's upsert overrides the shipping cost", async ({ server }) => {
  const override = { costOverridden: true, shippingCost: 20_000, overrideReason: 'Promo' };
  const receipt = await upsertReceipt(
    await server.createRequester(server.jkt.supervisor),
    override,
  );
  expect(receipt).toMatchObject({ ...override, computedShippingCost: 27_000, totalCost: 20_000 });
});

test('a repeated status event is stored once', async ({ sendRequest }) => {
  const event = {
    id: randomUUID(),
    receiptId: (await upsertReceipt(sendRequest)).id,
    status: 'at_origin',
  };
  await sendRequest('POST', '/status-events', event);
  const { body } = await sendRequest('POST', '/status-events', event);
  expect(body.events.map(({ status }) => status)).toEqual(['created', 'at_origin']);
});

test('a scan loads an open manifest', async ({ server, sendRequest, openPhone }) => {
  const { id: manifestId } = await createManifest(await openPhone(server.jkt.agent), {
    destinationBranchId: server.bdo.id,
  });
  const { id, number } = await upsertReceipt(sendRequest);
  const { body } = await sendRequest('POST', '/manifests/scan', {
    id: randomUUID(),
    manifestId,
    number,
  });
  expect(body).toMatchObject({ receiptIds: [id], missingIds: [] });
});

test('a scan on a departed manifest records the arrival', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  const receipt = await createReceipt(phone);
  const { id: manifestId } = await createDepartedManifest(
    phone,
    { destinationBranchId: server.bdo.id },
    [receipt],
  );
  const sendRequest = await server.createRequester(server.bdo.agent);
  await sendRequest('POST', '/manifests/scan', {
    id: randomUUID(),
    manifestId,
    number: receipt.number,
  });
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({
    status: 'at_destination',
  });
});

test('a third branch gets only the number, cities, statuses, times and branch names', async ({
  server,
  sendRequest,
}) => {
  const { number, createdAt } = await upsertReceipt(sendRequest);
  const sendAsThirdBranch = await server.createRequester(server.sub.agent);
  expect(
    (await sendAsThirdBranch('GET', `/receipts/by-number/${number.toLowerCase()}`)).body,
  ).toEqual({
    number,
    status: 'created',
    originCity: 'Kota Administrasi Jakarta Pusat',
    destinationCity: 'Kota Bandung',
    events: [{ status: 'created', at: createdAt, branchName: 'Jakarta' }],
  });
});

test('the receipt list pages from newest to oldest', async ({ server, sendRequest }) => {
  const ids = [];
  for (let index = 0; index < 3; index++)
    ids.push((await upsertReceipt(sendRequest, { destinationCity: 'Kota Surabaya' })).id);
  const sendAsDestination = await server.createRequester(server.sub.agent);
  const { body: firstPage } = await sendAsDestination(
    'GET',
    `/receipts?branch=${server.sub.id}&limit=2`,
  );
  const { body: secondPage } = await sendAsDestination(
    'GET',
    `/receipts?limit=2&cursor=${firstPage.nextCursor}`,
  );
  expect(firstPage.items.map(({ id }) => id)).toEqual([ids[2], ids[1]]);
  expect(secondPage).toMatchObject({ items: [{ id: ids[0] }], nextCursor: null });
});

test("another branch's receipt list is refused", async ({ server, sendRequest }) => {
  expect(await sendRequest('GET', `/receipts?branch=${server.bdo.id}`)).toMatchObject({
    status: 403,
    body: { code: 'other_branch' },
  });
});

test('the OpenAPI document describes request bodies without sign-in', async ({ server }) => {
  const { body } = await server.sendRequest('GET', '/openapi.json');
  expect(
    body.paths['/receipts/upsert'].post.requestBody.content['application/json'].schema.required,
  ).toContain('senderPhone');
});
