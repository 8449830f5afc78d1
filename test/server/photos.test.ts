import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createHeldReceipt, createImage, createJpeg } from '../support/delivery-actions';
import { test as deliveryTest } from '../support/delivery-fixtures';
import { DELIVERY_PROOF, submitStep } from '../support/parcel-actions';

const TAKEN_AT = '2027-01-07T03:00:00.000Z';

async function deliverWithPhotoId(phones, photoId = randomUUID()) {
  const receipt = await createHeldReceipt(phones);
  const input = { ...DELIVERY_PROOF, photoIds: [photoId] };
  await submitStep(phones.courier, 'delivery.deliver', receipt, input);
  return photoId;
}

const test = deliveryTest.extend('photoId', ({ phones }) => deliverWithPhotoId(phones));

async function sendRequest(server, user, request) {
  const headers = { ...request.headers, ...(await server.createAuthorizationHeaders(user)) };
  return server.api.inject({ ...request, headers });
}

function uploadImage(server, ids, body, user = server.bdo.courier) {
  return sendRequest(server, user, {
    method: 'PUT',
    url: `/photos?ids=${ids}&takenAt=${TAKEN_AT}`,
    headers: { 'content-type': 'application/octet-stream' },
    body,
  });
}

function downloadImage(server, photoId, user = server.bdo.agent) {
  return sendRequest(server, user, { method: 'GET', url: `/photos/${photoId}` });
}

async function readMetadata(server, photoId) {
  return sharp((await downloadImage(server, photoId)).rawPayload).metadata();
}

describe('an upload', () => {
  test('sent twice has the effect of once', async ({ server, photoId }) => {
    const firstReply = await uploadImage(server, photoId, await createJpeg());
    const secondReply = await uploadImage(server, photoId, await createJpeg());
    expect(firstReply.json()).toMatchObject([{ id: photoId, revision: 1, takenAt: TAKEN_AT }]);
    expect(secondReply.json()).toEqual(firstReply.json());
  });

  test('cannot replace the image of a stored photo', async ({ server, photoId }) => {
    await uploadImage(server, photoId, await createJpeg());
    const otherJpeg = await createImage({ width: 10 }).jpeg().toBuffer();
    expect((await uploadImage(server, photoId, otherJpeg)).json().code).toBe('id_in_use');
    expect((await readMetadata(server, photoId)).width).toBe(64);
  });

  test('is stored or refused as a whole beside a concurrent one', async ({ server, photoId }) => {
    const widths = [10, 20];
    const jpegs = await Promise.all(
      widths.map((width) => createImage({ width }).jpeg().toBuffer()),
    );
    const replies = await Promise.all(jpegs.map((jpeg) => uploadImage(server, photoId, jpeg)));
    const statusCodes = replies.map(({ statusCode }) => statusCode);

    expect(statusCodes.toSorted()).toEqual([200, 409]);
    expect((await readMetadata(server, photoId)).width).toBe(widths[statusCodes.indexOf(200)]);
  });

  test('is refused for an id that no outcome lists', async ({ server }) => {
    const reply = await uploadImage(server, randomUUID(), await createJpeg());
    expect(reply.json().code).toBe('not_found');
  });

  test("is refused from anyone but the outcome's author", async ({ server, photoId }) => {
    const reply = await uploadImage(server, photoId, await createJpeg(), server.bdo.supervisor);
    expect(reply.json().code).toBe('not_permitted');
  });

  test('is refused for an id that an earlier outcome lists', async ({
    server,
    phones,
    photoId,
  }) => {
    await deliverWithPhotoId({ ...phones, courier: phones.agent }, photoId);
    const reply = await uploadImage(server, photoId, await createJpeg(), server.bdo.agent);
    expect(reply.json().code).toBe('not_permitted');
  });
});

// The limits of an image are tested in access/limits.test.ts.
describe('the image', () => {
  test.for([
    ['empty', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('<html>Not an image</html>')],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
      'a truncated JPEG',
      async () =>
        (await createImage({ width: 900, height: 900 }).jpeg().toBuffer()).subarray(0, 2000),
    ],
  ] as const)('is refused when it is %s', async ([, createBody], { server, photoId }) => {
    const reply = await uploadImage(server, photoId, await createBody());
    expect(reply.json().code).toBe('invalid_input');
  });

  test('is served as a JPEG when it was a PNG', async ({ server, photoId }) => {
    await uploadImage(server, photoId, await createImage().png().toBuffer());
    expect((await readMetadata(server, photoId)).format).toBe('jpeg');
  });

  test('is served upright and without metadata', async ({ server, photoId }) => {
    const rotatedJpeg = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    await uploadImage(server, photoId, rotatedJpeg);
    const { width, height, exif } = await readMetadata(server, photoId);
    expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
  });
});

describe('a download', () => {
  test('needs a signed-in user', async ({ server, photoId }) => {
    await uploadImage(server, photoId, await createJpeg());
    expect((await server.sendRequest('GET', `/photos/${photoId}`)).status).toBe(401);
  });

  test("of a shared image is open to each parcel's own branches", async ({
    server,
    phones,
    openPhone,
    photoId,
  }) => {
    const localId = await deliverWithPhotoId({
      ...phones,
      origin: await openPhone(server.bdo.agent),
    });
    await uploadImage(server, `${photoId},${localId}`, await createJpeg());
    const listStatuses = async (user) => [
      (await downloadImage(server, photoId, user)).statusCode,
      (await downloadImage(server, localId, user)).statusCode,
    ];

    expect(await listStatuses(server.bdo.agent)).toEqual([200, 200]);
    expect(await listStatuses(server.jkt.agent)).toEqual([200, 404]);
    expect(await listStatuses(server.sub.agent)).toEqual([404, 404]);
  });
});
