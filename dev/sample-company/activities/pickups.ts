import type { Pickup, PickupWindow } from '@courier/domain/pickups/pickup';
import { addDays } from '@courier/domain/time/branch-time';
import type { BranchSession } from '../branch-session';
import { getCustomer } from '../sample-customers';
import { createSampleReceipt, takeNextReceiptFields } from '../sample-receipts';
import type { Activity, SampleDay } from './activity';

const NOTES: Record<PickupWindow, string> = {
  '08-12': 'Telepon dulu sebelum datang',
  '12-16': '',
  '16-20': 'Paket dititipkan di pos satpam',
};

function listPickups(session: BranchSession, filter: Partial<Pickup>): Promise<Pickup[]> {
  return session.listRecords('pickup', { branchId: session.branch.id, ...filter });
}

async function requestPickup(
  session: BranchSession,
  date: string,
  window: PickupWindow,
): Promise<void> {
  const sender = getCustomer(session.branch.code, session.receiptCount);
  const estPieces = 1 + (session.receiptCount % 2);
  await session.submit('agent', 'pickup.request', {
    pickupId: session.context.createId(),
    fields: {
      senderName: sender.name,
      senderPhone: sender.phone,
      senderAddress: sender.address,
      estPieces,
      estWeightKg: estPieces * 2.5,
      date,
      window,
      notes: NOTES[window],
    },
  });
}

async function assignPickups(session: BranchSession, { date }: SampleDay): Promise<void> {
  const courierId = session.branch.staff.courier.id;
  for (const { id } of await listPickups(session, { date, status: 'requested' })) {
    await session.submit('agent', 'pickup.assign', { pickupId: id, courierId });
  }
}

async function startPickups(session: BranchSession, window: PickupWindow): Promise<void> {
  for (const { id } of await listPickups(session, { window, status: 'assigned' })) {
    await session.submit('courier', 'pickup.start', { pickupId: id });
  }
}

async function completePickup(session: BranchSession, pickup: Pickup): Promise<void> {
  const { id: pickupId, senderName, senderPhone, senderAddress } = pickup;
  const parcels = [];
  for (let index = 0; index < pickup.estPieces; index++) {
    const fields = { ...takeNextReceiptFields(session), senderName, senderPhone, senderAddress };
    const receiptId = await createSampleReceipt(session, 'courier', fields);
    await session.submit('courier', 'pickup.attachReceipt', { pickupId, receiptId });
    parcels.push(session.createStep(receiptId));
  }
  await session.submit('courier', 'pickup.complete', { pickupId, parcels });
}

async function completePickups(session: BranchSession): Promise<void> {
  for (const pickup of await listPickups(session, { status: 'on_the_way' })) {
    await completePickup(session, pickup);
  }
}

async function requestEveningPickup(session: BranchSession, day: SampleDay): Promise<void> {
  if (day.daysAgo % 3 === 0) await requestPickup(session, day.date, '16-20');
}

async function cancelRemainingPickups(session: BranchSession): Promise<void> {
  const cancelReason = 'Barang belum siap, pengirim akan antar sendiri';
  for (const { id } of await listPickups(session, { status: 'assigned' })) {
    await session.submit('agent', 'pickup.cancel', { pickupId: id, cancelReason });
  }
}

export const PICKUP_ACTIVITIES: Activity[] = [
  { startTime: '08:05', run: (session, { date }) => requestPickup(session, date, '12-16') },
  { startTime: '08:40', run: requestEveningPickup },
  { startTime: '08:45', run: assignPickups },
  { startTime: '10:05', run: (session) => startPickups(session, '08-12') },
  { startTime: '10:25', run: completePickups },
  {
    startTime: '11:15',
    run: (session, { date }) => requestPickup(session, addDays(date, 1), '08-12'),
  },
  { startTime: '11:45', run: (session) => startPickups(session, '12-16') },
  { startTime: '12:20', run: completePickups },
  { startTime: '15:10', run: cancelRemainingPickups },
];
