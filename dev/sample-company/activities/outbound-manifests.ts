import type { Manifest } from '@courier/domain/manifests/manifest';
import type { ReceiptStatus } from '@courier/domain/status/status-event';
import { addDays, getLocalDate } from '@courier/domain/time/branch-time';
import type { BranchSession } from '../branch-session';
import { SAMPLE_BRANCHES, type BranchCode } from '../sample-accounts';
import { addReceipts, createManifest, departManifest } from '../sample-manifests';
import type { Activity, SampleDay } from './activity';

const WAITING_STATUSES: ReceiptStatus[] = ['created', 'picked_up', 'at_origin'];

const VEHICLE_NOTES: Partial<Record<BranchCode, string>> = {
  JKT: 'Truk boks B 9127 KXT',
  BDO: 'Blind van D 8342 FA',
  SUB: 'Truk boks L 9561 UH',
};

function listOpenManifests(
  session: BranchSession,
  filter: Partial<Manifest> = {},
): Promise<Manifest[]> {
  const originBranchId = session.branch.id;
  return session.listRecords('manifest', {
    originBranchId,
    type: 'outbound',
    status: 'open',
    ...filter,
  });
}

async function loadManifest(session: BranchSession, destinationBranchId: string): Promise<void> {
  const { id: originBranchId, code } = session.branch;
  const receipts = await session.listRecords('receipt', { originBranchId, destinationBranchId });
  const waitingReceipts = receipts.filter(({ status }) => WAITING_STATUSES.includes(status));
  if (waitingReceipts.length === 0) return;

  const [openManifest] = await listOpenManifests(session, { destinationBranchId });
  const vehicleNote = VEHICLE_NOTES[code];
  const manifestId =
    openManifest?.id ??
    (await createManifest(session, { type: 'outbound', destinationBranchId, vehicleNote }));
  await addReceipts(session, manifestId, waitingReceipts);
}

async function loadManifests(session: BranchSession): Promise<void> {
  for (const { code } of SAMPLE_BRANCHES) {
    const [destination] = await session.listRecords('branch', { code });
    if (destination) await loadManifest(session, destination.id);
  }
}

async function closeManifests(session: BranchSession): Promise<void> {
  for (const { id } of await listOpenManifests(session)) {
    await session.submit('agent', 'manifest.close', { manifestId: id });
  }
}

async function closeEarlyManifests(session: BranchSession, { daysAgo }: SampleDay): Promise<void> {
  if (daysAgo === 0 && session.branch.code === 'SUB') await closeManifests(session);
}

async function departManifests(session: BranchSession): Promise<void> {
  const originBranchId = session.branch.id;
  const manifests = await session.listRecords('manifest', { originBranchId, status: 'closed' });
  for (const { id } of manifests) await departManifest(session, id);
}

/** A trip takes one night, or two from Surabaya. */
async function isDue(session: BranchSession, manifest: Manifest, date: string): Promise<boolean> {
  const [origin] = await session.listRecords('branch', { id: manifest.originBranchId });
  const departureDate = getLocalDate(manifest.createdAt, session.branch.timeZone);
  return addDays(departureDate, origin?.code === 'SUB' ? 2 : 1) <= date;
}

async function unloadManifests(session: BranchSession, day: SampleDay): Promise<void> {
  const { id: destinationBranchId, code } = session.branch;
  const missingCount = code === 'JKT' && day.daysAgo === 1 ? 1 : 0;
  for (const manifest of await session.listRecords('manifest', {
    destinationBranchId,
    status: 'departed',
  })) {
    if (!(await isDue(session, manifest, day.date))) continue;
    const items = await session.listRecords('manifestItem', { manifestId: manifest.id });
    items.sort((left, right) => left.addedAt.localeCompare(right.addedAt));
    for (const { receiptId } of items.slice(missingCount)) {
      await session.submit('agent', 'manifest.scanArrival', session.createStep(receiptId));
    }
    await session.submit('agent', 'manifest.arrive', { manifestId: manifest.id });
  }
}

export const OUTBOUND_MANIFEST_ACTIVITIES: Activity[] = [
  { startTime: '06:30', run: unloadManifests },
  { startTime: '10:00', run: loadManifests },
  { startTime: '11:40', run: closeEarlyManifests },
  { startTime: '17:00', run: loadManifests },
  { startTime: '18:30', run: closeManifests },
  { startTime: '19:00', run: departManifests },
];
