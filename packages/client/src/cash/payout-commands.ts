import type { Payout } from '@courier/domain/cash/payout';
import { COMMANDS } from '@courier/domain/commands/registry';
import type { SqlReader } from '../database/database';
import type { OutboxPayload } from '../outbox/outbox-item';
import { selectRecords } from '../records/read-records';

function rebuildCommand({ id, lines, method, note, amount, paidAt }: Payout): OutboxPayload {
  const baseRevisions = lines.map(({ receiptId, receiptRevision }) => ({
    type: 'receipt' as const,
    id: receiptId,
    revision: receiptRevision,
  }));
  return {
    id,
    name: 'cash.payOut',
    version: COMMANDS['cash.payOut'].version,
    at: paidAt,
    input: { payoutId: id, receiptIds: lines.map((line) => line.receiptId), method, note, amount },
    recovery: { appliedAt: paidAt, baseRevisions },
  };
}

/**
 * Rebuilds the commands of a user's payouts, which bypass the outbox. Without them, a restore would
 * leave those senders owed again. It omits those that the phone still holds from an earlier restore.
 */
export async function listPayoutCommands(
  reader: SqlReader,
  userId: string,
  since: string,
): Promise<OutboxPayload[]> {
  const payouts = await selectRecords(
    reader,
    'payout',
    `where closedAt >= ? and id not in (
      select id from outbox union all select payload ->> '$.id' from acknowledgedCommands)`,
    [since],
  );
  return payouts.filter(({ paidBy }) => paidBy === userId).map(rebuildCommand);
}
