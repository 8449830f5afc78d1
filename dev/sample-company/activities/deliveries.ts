import { isLoadable } from '@courier/domain/manifests/loading-rules';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { FailReason, Relation } from '@courier/domain/status/status-event';
import { MAX_ATTEMPTS } from '@courier/domain/status/status-rule';
import type { BranchSession } from '../branch-session';
import { addReceipts, createManifest, departManifest } from '../sample-manifests';
import { uploadSamplePhoto } from '../sample-photo';
import type { Activity, SampleDay } from './activity';

const FAILURES_BY_RECIPIENT: Record<string, { failReason: FailReason; attemptCount: number }> = {
  'Dewi Lestari': { failReason: 'recipient_absent', attemptCount: 1 },
  'Toko Maju Jaya': { failReason: 'recipient_absent', attemptCount: 1 },
  'Agus Pratama': { failReason: 'recipient_absent', attemptCount: 2 },
  'Wulan Sari': { failReason: 'recipient_absent', attemptCount: 2 },
  'Maya Anggraini': { failReason: 'recipient_absent', attemptCount: 2 },
  'Eko Prasetyo': { failReason: 'recipient_absent', attemptCount: 1 },
  'Dadang Supriatna': { failReason: 'address_not_found', attemptCount: MAX_ATTEMPTS },
  'Fajar Ramadhan': { failReason: 'refused', attemptCount: MAX_ATTEMPTS },
};

const RECEIVERS_BY_RECIPIENT: Record<string, { recipientReceivedBy: string; relation: Relation }> =
  {
    'PT Cahaya Medika': { recipientReceivedBy: 'Pak Slamet', relation: 'security' },
    'CV Sinar Abadi': { recipientReceivedBy: 'Pak Wahyu', relation: 'security' },
    'Rudi Hartono': { recipientReceivedBy: 'Ibu Ratna', relation: 'family' },
    'Cecep Hidayat': { recipientReceivedBy: 'Teh Imas', relation: 'family' },
    'Kopi Bukit Utara': { recipientReceivedBy: 'Gilang', relation: 'other' },
  };

/** The number of today's arrivals that stay at the branch, for trying a new delivery run. */
const UNASSIGNED_PARCEL_COUNT = 2;

async function listInboundReceipts(
  session: BranchSession,
  filter: Partial<Receipt> = {},
): Promise<Receipt[]> {
  const destinationBranchId = session.branch.id;
  const receipts = await session.listRecords('receipt', {
    destinationBranchId,
    closedAt: null,
    ...filter,
  });
  return receipts.sort((left, right) => left.createdAt.localeCompare(right.createdAt));
}

async function startDeliveryRun(session: BranchSession, { daysAgo }: SampleDay): Promise<void> {
  const inboundReceipts = await listInboundReceipts(session);
  const waitingReceipts = inboundReceipts.filter((receipt) => isLoadable('delivery_run', receipt));
  const receipts =
    daysAgo > 0 ? waitingReceipts : waitingReceipts.slice(0, -UNASSIGNED_PARCEL_COUNT);
  if (receipts.length === 0) return;

  const courierId = session.branch.staff.courier.id;
  const manifestId = await createManifest(session, {
    type: 'delivery_run',
    courierId,
    vehicleNote: 'Motor',
  });
  await addReceipts(session, manifestId, receipts);
  await session.submit('agent', 'manifest.close', { manifestId });
  await departManifest(session, manifestId);
}

/** The courier takes a photo of every third delivery. */
async function deliverParcel(
  session: BranchSession,
  receipt: Receipt,
  stopIndex: number,
): Promise<void> {
  const photoIds = stopIndex % 3 === 0 ? [session.context.createId()] : [];
  await session.submit('courier', 'delivery.deliver', {
    ...session.createStep(receipt.id),
    recipientReceivedBy: receipt.recipientName,
    relation: 'self',
    ...RECEIVERS_BY_RECIPIENT[receipt.recipientName],
    photoIds,
  });
  for (const photoId of photoIds) await uploadSamplePhoto(session, photoId);
}

async function recordStopOutcomes(session: BranchSession, maxStopCount: number): Promise<void> {
  const receipts = await listInboundReceipts(session, { status: 'out_for_delivery' });
  for (const [stopIndex, receipt] of receipts.slice(0, maxStopCount).entries()) {
    const failure = FAILURES_BY_RECIPIENT[receipt.recipientName];
    if (failure && receipt.attempts < failure.attemptCount) {
      const input = { ...session.createStep(receipt.id), failReason: failure.failReason };
      await session.submit('courier', 'delivery.fail', input);
    } else {
      await deliverParcel(session, receipt, stopIndex);
    }
  }
}

async function finishDeliveryRun(session: BranchSession): Promise<void> {
  const courierId = session.branch.staff.courier.id;
  for (const { id } of await session.listRecords('manifest', { courierId, status: 'departed' })) {
    await session.submit('agent', 'manifest.arrive', { manifestId: id });
  }
  for (const { id } of await listInboundReceipts(session, { attempts: MAX_ATTEMPTS })) {
    await session.submit('agent', 'delivery.return', session.createStep(id));
  }
}

export const DELIVERY_ACTIVITIES: Activity[] = [
  { startTime: '07:45', run: startDeliveryRun },
  { startTime: '09:30', run: (session) => recordStopOutcomes(session, 3) },
  { startTime: '13:15', run: (session) => recordStopOutcomes(session, Infinity) },
  { startTime: '16:30', run: finishDeliveryRun },
];
