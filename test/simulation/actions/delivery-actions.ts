import { queryOutcomeCandidates } from '@courier/client/delivery/outcome-candidates';
import { buildOutcomeRequests } from '@courier/client/delivery/outcome-requests';
import { outcomeFieldsSchema } from '@courier/domain/delivery/outcome-fields';
import { createJpeg } from '../../support/delivery-actions';
import { selectReceiptsOffering } from './receipt-actions';

const JPEG = await createJpeg();
const POSITION = { latitude: -6.9, longitude: 107.6, accuracyMeters: 12 };

function getDueAmount({ codAmount, shippingPayment, totalCost }) {
  return codAmount + (shippingPayment === 'recipient' ? totalCost : 0);
}

/** Decoders ignore the appended bytes, which give each image its own hash. */
function drawImages({ random }) {
  const length = random.drawItem([0, 0, 0, 0, 0, 0, 1, 2]);
  return Array.from({ length }, () => Buffer.concat([JPEG, random.drawBytes(8)]));
}

/** Draws who takes the money and how. A recipient who has paid that person does not pay again. */
function drawCollection({ world, actor, random }, receipts) {
  const collectorId = random.drawItem([receipts[0].holderId ?? actor.id, actor.id]);
  const findPayment = ({ id }) => world.wallets.findDoorPayment(id, collectorId);
  const paidReceipt = receipts.find(findPayment);
  if (paidReceipt) {
    const { method, amount } = findPayment(paidReceipt);
    return { receipts: [paidReceipt], collection: { collectorId, method, amount } };
  }
  const method = random.drawItem(['cash', 'cash', 'cash', 'transfer', 'qris']);
  const isInexact = receipts.length === 1 && random.drawBoolean(0.15);
  const amount = isInexact ? random.drawInteger(1, 900_000) : null;
  return { receipts, collection: { collectorId, method, amount } };
}

function drawOutcomeFields(session, kind, collection) {
  return outcomeFieldsSchema.parse({
    kind,
    collection,
    note: session.drawText(),
    recipientReceivedBy: session.drawText(),
    relation: 'family',
    signature: session.random.drawItem([null, 'M10 10l0 0 20 5']),
    failReason: 'recipient_absent',
  });
}

async function recordOutcome(session, receipt, kind) {
  const { account, actor, random, world } = session;
  const candidates = await session.readQuery(queryOutcomeCandidates(actor, kind, [receipt.id]));
  const selectedReceipts = random.drawBoolean(0.5) ? candidates : [receipt];
  const { receipts, collection } = ['delivered', 'counter'].includes(kind)
    ? drawCollection(session, selectedReceipts)
    : { receipts: selectedReceipts, collection: null };
  const fields = drawOutcomeFields(session, kind, collection);
  const images = drawImages(session);
  const photos = await Promise.all(images.map((image) => account.photoFiles.saveDraft(image)));
  const position = random.drawItem([null, POSITION]);

  const result = await session.submitCommands((scope) =>
    buildOutcomeRequests(scope, { receipts, fields, photos, position }),
  );
  if (!result.ok) return;

  for (const saved of result.changes.receipt) {
    const event = saved.events.find(({ note }) => note === fields.note);
    world.history.outcomes.push({ event, images });
    if (collection && getDueAmount(saved) > 0) {
      const amount = collection.amount ?? getDueAmount(saved);
      world.wallets.recordDoorPayment(event, { ...collection, amount });
    }
  }
}

async function startDelivery(session, receipt) {
  const namesHolder = session.actor.role !== 'courier' && session.random.drawBoolean(0.7);
  const holder = namesHolder ? await session.drawCourier() : session.actor;
  await session.submitStep('delivery.start', receipt, { holderId: holder.id });
}

function defineOutcomeAction(weight, actionName, kind) {
  return {
    weight,
    listTargets: selectReceiptsOffering(actionName),
    perform: (session, receipt) => recordOutcome(session, receipt, kind),
  };
}

export const DELIVERY_ACTIONS = [
  { weight: 14, listTargets: selectReceiptsOffering('takeOut'), perform: startDelivery },
  { weight: 2, listTargets: selectReceiptsOffering('takeOver'), perform: startDelivery },
  defineOutcomeAction(12, 'deliver', 'delivered'),
  defineOutcomeAction(2, 'collectAtCounter', 'counter'),
  defineOutcomeAction(18, 'fail', 'failed'),
  defineOutcomeAction(18, 'return', 'returned'),
];
