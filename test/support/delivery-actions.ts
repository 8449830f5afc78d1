// Real delivery commands and photos on a headless phone.
import { buildOutcomeRequests } from '@courier/client/delivery/outcome-requests';
import { outcomeFieldsSchema } from '@courier/domain/delivery/outcome-fields';
import sharp from 'sharp';
import { createArrivedReceipt, DELIVERY_PROOF, submitStep } from './parcel-actions';

export function createImage({ color = 'teal', width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } });
}

export function createJpeg(color = 'teal') {
  return createImage({ color }).jpeg().toBuffer();
}

/** Opens a phone each for the Jakarta agent, the Bandung agent and the Bandung courier. */
export async function openDeliveryPhones(server, openPhone, courierPorts = {}) {
  const origin = await openPhone(server.jkt.agent);
  const agent = await openPhone(server.bdo.agent);
  const courier = await openPhone(server.bdo.courier, courierPorts);
  return { origin, agent, courier };
}

/** Creates a receipt that is out for delivery with `courier`. */
export async function createHeldReceipt({ origin, agent, courier }, fields = {}) {
  const receipt = await createArrivedReceipt(origin, agent, fields);
  await submitStep(courier, 'delivery.start', receipt);
  return receipt;
}

/** Fails the current attempt of a held receipt, and as many further ones as make `attemptCount`. */
export async function failAttempts(courier, receipt, attemptCount) {
  for (let attempt = 1; attempt <= attemptCount; attempt++) {
    if (attempt > 1) await submitStep(courier, 'delivery.start', receipt);
    await submitStep(courier, 'delivery.fail', receipt, { failReason: 'recipient_absent' });
  }
}

/** Saves one outcome for `receipts` as the form does, and returns each one's last event. */
export async function recordOutcome(phone, receipts, { jpegs = [], fields = {} } = {}) {
  const outcome = {
    receipts: await Promise.all(receipts.map(({ id }) => phone.findRecord('receipt', id))),
    fields: outcomeFieldsSchema.parse({ kind: 'delivered', ...DELIVERY_PROOF, ...fields }),
    photos: await Promise.all(jpegs.map((jpeg) => phone.account.photoFiles.saveDraft(jpeg))),
    position: null,
  };
  const changes = await phone.submit((scope) => buildOutcomeRequests(scope, outcome));
  return receipts.map(({ id }) => changes.receipt.find((saved) => saved.id === id).events.at(-1));
}

export function uploadPhotos(phone) {
  return phone.account.photoUploader.run();
}

/** Delivers held `receipts` with one photo, tries its upload, and returns the first one's photo id. */
export async function recordPhotoOutcome(courier, receipts, fields = {}) {
  const [event] = await recordOutcome(courier, receipts, { jpegs: [await createJpeg()], fields });
  await uploadPhotos(courier);
  return event.photoIds[0];
}

/** Delivers an arrived receipt with one uploaded 64×48 photo, and returns the photo's id. */
export async function deliverWithPhoto(courier, receipt, fields = {}) {
  await submitStep(courier, 'delivery.start', receipt);
  return recordPhotoOutcome(courier, [receipt], fields);
}

export async function voidOutcome(phone, { id: voidedEventId, receiptId }) {
  await phone.sync();
  await phone.submit(() => ({
    name: 'remark.voidOutcome',
    input: { receiptId, voidedEventId, text: 'Wrong parcel' },
  }));
}
