import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DELIVERY_PROOF, submitStep } from './parcel-actions';

/** Delivers an arrived receipt, uploads a 320×240 photo for it, and returns the photo's id. */
export async function deliverWithPhoto(courier, receipt, proof = {}) {
  const photoId = randomUUID();
  await submitStep(courier, 'delivery.start', receipt);
  await submitStep(courier, 'delivery.deliver', receipt, {
    ...DELIVERY_PROOF,
    ...proof,
    photoIds: [photoId],
  });
  const image = sharp({ create: { width: 320, height: 240, channels: 3, background: 'teal' } });
  await courier.account.api.request({
    method: 'PUT',
    path: `/photos?ids=${photoId}&takenAt=${new Date().toISOString()}`,
    body: await image.jpeg().toBuffer(),
  });
  return photoId;
}
