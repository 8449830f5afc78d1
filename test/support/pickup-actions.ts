// Real pickup commands on a headless phone.
import { createFieldWork } from '@courier/domain/pickups/pickup-lookup';
import { getLocalDate } from '@courier/domain/time/branch-time';

export const PICKUP_FIELDS = {
  senderName: 'Toko Maju Jaya',
  senderPhone: '081298765432',
  senderAddress: 'Jl. Kebon Sirih No. 40, Menteng',
  estPieces: 2,
  estWeightKg: 4.5,
  date: getLocalDate(new Date().toISOString(), 'WIB'),
  window: '16-20',
  notes: 'Ring the side bell',
};

export async function requestPickup(phone, fields = {}) {
  const changes = await phone.submit(({ createId }) => ({
    name: 'pickup.request',
    input: { pickupId: createId(), fields: { ...PICKUP_FIELDS, ...fields } },
  }));
  return changes.pickup[0];
}

/** Submits the command `name` on the phone's copy of the pickup. */
export async function submitPickupCommand(phone, name, { id }, input = {}) {
  await phone.sync();
  const pickup = await phone.findRecord('pickup', id);
  return phone.submit(() => ({ name, input: { ...createFieldWork(pickup), ...input } }));
}

export async function createAssignedPickup(agentPhone, courier, fields = {}) {
  const pickup = await requestPickup(agentPhone, fields);
  await submitPickupCommand(agentPhone, 'pickup.assign', pickup, { courierId: courier.id });
  return pickup;
}
