import { randomUUID } from 'node:crypto';
import { createSession } from '@courier/server/auth/sessions';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createHeldReceipt, createImage, createJpeg } from '../support/delivery-actions';
import { test as deliveryTest } from '../support/delivery-fixtures';
import { DELIVERY_PROOF, submitStep } from '../support/parcel-actions';

const TAKEN_AT = '2027-01-07T03:00:00.000Z';
const FIVE_MEGABYTES = 5 * 1024 * 1024;

async function deliverWithPhotoId(phones, photoId = randomUUID()) {
  const receipt = await createHeldReceipt(phones);
  const input = { ...DELIVERY_PROOF, photoIds: [photoId] };
  await submitStep(phones.courier, 'delivery.deliver', receipt, input);
  return photoId;
}

const test = deliveryTest.extend('photoId', ({ phones }) => deliverWithPhotoId(phones));

async function sendRequest(server, user, request) {
  const { accessToken } = await createSession(server.context, user);
  const headers = { ...request.headers, authorization: `Bearer ${accessToken}` };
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

  test('wins or loses whole against a concurrent one', async ({ server, photoId }) => {
    const jpegs = [await createJpeg('red'), await createJpeg('blue')];
    const replies = await Promise.all(jpegs.map((jpeg) => uploadImage(server, photoId, jpeg)));
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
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

  test('may have 5 MB', async ({ server, photoId }) => {
    const paddedJpeg = Buffer.concat([await createJpeg()], FIVE_MEGABYTES);
    expect((await uploadImage(server, photoId, paddedJpeg)).statusCode).toBe(200);
  });

  test('is refused past 5 MB', async ({ server, photoId }) => {
    const reply = await uploadImage(server, photoId, Buffer.alloc(FIVE_MEGABYTES + 1));
    expect(reply.json().message).toBe('The request exceeds the limit of 5 MB.');
  });

  test('is refused when a small file holds too many pixels', async ({ server, photoId }) => {
    const jpeg = await createImage({ width: 5001, height: 5000 }).jpeg().toBuffer();
    const reply = await uploadImage(server, photoId, jpeg);
    expect(reply.json().message).toBe('The request exceeds the limit of 25 megapixels.');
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
