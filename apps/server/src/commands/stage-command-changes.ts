import { listCommandQueries, type ParsedCommand } from '@courier/domain/commands/execution';
import {
  listBaseRevisions,
  MAX_BASE_REVISION_COUNT,
  type BaseRevision,
} from '@courier/domain/commands/recovery';
import type { RecordBatch } from '@courier/domain/records/record-types';
import { isVisibleTo } from '@courier/domain/records/visibility';
import type { RecordReader } from '@courier/domain/records/working-set';
import type { Actor } from '@courier/domain/users/user';
import { routeReceipts } from '../coverage/route-receipts';
import type { UnitOfWork } from '../records/unit-of-work';

/**
 * Adds the receipts that a command is about and leaves unchanged, as a scan into a delivery run does.
 * Their new revisions keep later commands behind this one in a replay.
 */
function includeReceiptSubjects(
  { definition, envelope }: ParsedCommand,
  actor: Actor,
  records: RecordReader,
  changes: RecordBatch,
): RecordBatch {
  const changedReceipts = changes.receipt ?? [];
  const changedIds = new Set(changedReceipts.map(({ id }) => id));
  const unchangedReceipts = definition
    .listSubjects(envelope.input)
    .filter(({ type, id }) => type === 'receipt' && !changedIds.has(id))
    .flatMap(({ id }) => records.find('receipt', id) ?? [])
    .filter((receipt) => isVisibleTo(actor, 'receipt', receipt));
  return { ...changes, receipt: [...changedReceipts, ...unchangedReceipts] };
}

/** Stages a command's `changes`, and returns the revisions that it must wait for after a restore. */
export async function stageCommandChanges(
  unit: UnitOfWork,
  command: ParsedCommand,
  actor: Actor,
  changes: RecordBatch,
): Promise<BaseRevision[]> {
  const { records } = unit;
  const queries = listCommandQueries(command, actor, records);
  const baseRevisions = listBaseRevisions(queries, records, changes);
  unit.stageChanges(includeReceiptSubjects(command, actor, records, changes));
  // Routing at once makes the result independent of where the batch ends.
  const routedReceipts = changes.coverage ? await routeReceipts(unit) : [];
  for (const { id, revision } of routedReceipts)
    baseRevisions.push({ type: 'receipt', id, revision });
  return baseRevisions.slice(0, MAX_BASE_REVISION_COUNT);
}
