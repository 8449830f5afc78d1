import type { CommandInput } from '@courier/domain/commands/registry';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { BranchSession } from './branch-session';

/** Creates an empty manifest and returns its id. */
export async function createManifest(
  session: BranchSession,
  fields: CommandInput<'manifest.create'>['fields'],
): Promise<string> {
  const manifestId = session.context.createId();
  const code = session.takeNumber('manifest');
  await session.submit('agent', 'manifest.create', { manifestId, code, fields });
  return manifestId;
}

export async function addReceipts(
  session: BranchSession,
  manifestId: string,
  receipts: Receipt[],
): Promise<void> {
  for (const { id } of receipts) {
    await session.submit('agent', 'manifest.addReceipt', { ...session.createStep(id), manifestId });
  }
}

export async function departManifest(session: BranchSession, manifestId: string): Promise<void> {
  const items = await session.listRecords('manifestItem', { manifestId });
  const parcels = items.map(({ receiptId }) => session.createStep(receiptId));
  await session.submit('agent', 'manifest.depart', { manifestId, parcels });
}
