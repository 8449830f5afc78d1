import type { BranchSession } from '../branch-session';
import { createSampleReceipt, getReceiptFields, takeNextReceiptFields } from '../sample-receipts';
import type { Activity, SampleDay } from './activity';

/** The number that the documentation uses: 2.3 kg to Kota Bandung for Rp 27,000. */
const EXAMPLE_NUMBER = 'WBJKT000001237';

function writeReceipt(session: BranchSession): Promise<string> {
  return createSampleReceipt(session, 'agent', takeNextReceiptFields(session));
}

async function createReceivedReceipts(session: BranchSession, receiptCount: number): Promise<void> {
  for (let index = 0; index < receiptCount; index++) {
    const receiptId = await writeReceipt(session);
    await session.submit('agent', 'receipt.receive', session.createStep(receiptId));
  }
}

async function cancelReceipt(session: BranchSession, { daysAgo }: SampleDay): Promise<void> {
  if (daysAgo % 4 !== 0) return;
  await session.submit('agent', 'receipt.cancel', {
    ...session.createStep(await writeReceipt(session)),
    note: 'Pengirim membatalkan kiriman',
  });
}

async function createExampleReceipt(session: BranchSession, { daysAgo }: SampleDay): Promise<void> {
  if (daysAgo > 0 || session.branch.code !== 'JKT') return;
  const fields = getReceiptFields('JKT', 0);
  const receiptId = await createSampleReceipt(session, 'agent', fields, EXAMPLE_NUMBER);
  await session.submit('agent', 'receipt.receive', session.createStep(receiptId));
}

async function createUnreceivedReceipt(session: BranchSession): Promise<void> {
  await writeReceipt(session);
}

export const COUNTER_ACTIVITIES: Activity[] = [
  { startTime: '08:20', run: (session) => createReceivedReceipts(session, 3) },
  { startTime: '09:10', run: cancelReceipt },
  { startTime: '10:40', run: (session) => createReceivedReceipts(session, 2) },
  { startTime: '11:00', run: createExampleReceipt },
  { startTime: '11:30', run: createUnreceivedReceipt },
];
