import {
  executeCommand,
  loadCommandRecords,
  type ParsedCommand,
  type RecordLoader,
} from '@courier/domain/commands/execution';
import type { CommandEnvironment, CommandResult } from '@courier/domain/commands/command';
import { MAX_SEQUENCE } from '@courier/domain/numbers/document-number';
import { listRecordKeys, type RecordBatch } from '@courier/domain/records/record-types';
import { WorkingSet } from '@courier/domain/records/working-set';
import type { Actor } from '@courier/domain/users/user';
import type { Transaction } from '../database/database';
import { keepServerCopies } from '../records/server-copies';
import { writeRecords } from '../records/write-records';

export interface LocalRun {
  /** One per command, in order. */
  results: CommandResult[];
  changes: RecordBatch;
}

export function createPhoneEnvironment(
  actor: Actor,
  { envelope }: ParsedCommand,
): CommandEnvironment {
  const precedesRestore = envelope.recovery !== undefined;
  return { actor, receivedAt: null, lastReservedSequence: MAX_SEQUENCE, precedesRestore };
}

/**
 * Runs `commands` on `baseRecords` and on what `loadBaseRecords` returns, stores the changed records
 * as pending, and keeps the version that each had before.
 */
export async function applyLocally(
  transaction: Transaction,
  actor: Actor,
  commands: ParsedCommand[],
  loadBaseRecords: RecordLoader,
  baseRecords = new WorkingSet(),
): Promise<LocalRun> {
  const records = new WorkingSet();
  records.addLoadedRecords(baseRecords.toBatch());
  const loadRecords: RecordLoader = async (queries) => {
    const batch = await loadBaseRecords(queries);
    baseRecords.addLoadedRecords(batch);
    return batch;
  };

  await loadCommandRecords(commands, actor, records, loadRecords);
  const results: CommandResult[] = [];
  const changedRecords = new WorkingSet();
  for (const command of commands) {
    const environment = createPhoneEnvironment(actor, command);
    const result = await executeCommand(command, environment, records, loadRecords);
    if (result.ok) {
      records.applyChanges(result.changes);
      changedRecords.applyChanges(result.changes);
    }
    results.push(result);
  }

  const changes = changedRecords.toBatch();
  await keepServerCopies(transaction, listRecordKeys(changes), baseRecords);
  await writeRecords(transaction, changes, { isPending: true });
  return { results, changes };
}
