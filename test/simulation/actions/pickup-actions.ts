import { listPickupActions } from '@courier/domain/pickups/pickup-actions';
import { createFieldWork } from '@courier/domain/pickups/pickup-lookup';
import { PICKUP_FIELDS } from '../../support/pickup-actions';
import { createReceipt } from './receipt-actions';

function definePickupAction(weight, actionName, perform) {
  const listTargets = (session) =>
    session.listRecords('pickup', (pickup) =>
      listPickupActions(session.actor, pickup).includes(actionName),
    );
  return { weight, listTargets, perform };
}

function requestPickup(session) {
  const fields = { ...PICKUP_FIELDS, date: session.now.slice(0, 10), notes: session.drawText() };
  return session.submitCommand('pickup.request', { pickupId: session.random.drawId(), fields });
}

function editPickup(session, pickup) {
  const fieldName = session.random.drawItem(['notes', 'senderName']);
  const fields = { ...pickup, [fieldName]: session.drawText() };
  return session.submitCommand('pickup.edit', { pickupId: pickup.id, baseFields: pickup, fields });
}

async function assignPickup(session, { id: pickupId }) {
  const courier = await session.drawCourier();
  await session.submitCommand('pickup.assign', { pickupId, courierId: courier.id });
}

function startPickup(session, pickup) {
  return session.submitCommand('pickup.start', createFieldWork(pickup));
}

async function attachReceipt(session, pickup) {
  const receipts = await session.listRecords(
    'receipt',
    ({ status, originBranchId }) => status === 'created' && originBranchId === pickup.branchId,
  );
  const receipt = session.random.drawItem(receipts);
  if (receipt)
    await session.scanLabel({ kind: 'pickup', ...createFieldWork(pickup) }, receipt.number);
}

async function detachReceipt(session, pickup) {
  const receipts = await session.listRecords('receipt', ({ pickupId }) => pickupId === pickup.id);
  const receiptId = session.random.drawItem(receipts)?.id;
  if (receiptId)
    await session.submitCommand('pickup.detachReceipt', { ...createFieldWork(pickup), receiptId });
}

async function completePickup(session, pickup) {
  const receipts = await session.listRecords(
    'receipt',
    ({ pickupId, status }) => pickupId === pickup.id && status === 'created',
  );
  await session.submitCommands(({ createStep }) => ({
    name: 'pickup.complete',
    input: { ...createFieldWork(pickup), parcels: receipts.map(createStep) },
  }));
}

function cancelPickup(session, { id: pickupId }) {
  return session.submitCommand('pickup.cancel', { pickupId, cancelReason: session.drawText() });
}

export const PICKUP_ACTIONS = [
  { weight: 0.5, perform: requestPickup },
  definePickupAction(0.8, 'edit', editPickup),
  definePickupAction(2, 'assign', assignPickup),
  definePickupAction(1.5, 'start', startPickup),
  definePickupAction(1.5, 'attach', createReceipt),
  definePickupAction(1, 'attach', attachReceipt),
  definePickupAction(0.6, 'attach', detachReceipt),
  definePickupAction(2, 'complete', completePickup),
  definePickupAction(0.4, 'cancel', cancelPickup),
];
