import {
  parseCommand,
  type CommandEnvelope,
  type ParsedCommand,
} from '@courier/domain/commands/execution';
import type { BaseRevision } from '@courier/domain/commands/recovery';
import { queryById, type RecordQuery } from '@courier/domain/records/record-query';
import { WorkingSet, type RecordReader } from '@courier/domain/records/working-set';
import { DAY_MS, toTimestamp } from '@courier/domain/time/branch-time';
import { readCommandOutcomes } from '../commands/command-claims';
import { runCommands } from '../commands/run-commands';
import type { Database } from '../database/database';
import { changeRecords } from '../records/change-records';
import { findRecord, readRecords } from '../records/read-records';
import type { ServerContext } from '../server-context';
import { readTimeSinceRestoreMs } from './epoch';
import {
  deleteWaitingCommand,
  filterWaitingIds,
  resumeCommands,
  saveWaitingCommands,
  takeRunnableCommand,
} from './waiting-commands';

/** After this long, commands run without the work that has not come back. */
const BASE_REVISION_TIMEOUT_MS = DAY_MS;

function queryBaseRecords({ recovery }: CommandEnvelope): RecordQuery[] {
  return recovery?.baseRevisions.map(({ type, id }) => queryById(type, id)) ?? [];
}

function findAwaitedRevision(
  { recovery }: CommandEnvelope,
  records: RecordReader,
): BaseRevision | undefined {
  return recovery?.baseRevisions.find(
    ({ type, id, revision }) => (records.find(type, id)?.revision ?? 0) < revision,
  );
}

/** Queues those of `envelopes` that the backup does not hold. */
async function queueLostCommands(
  database: Database,
  userId: string,
  envelopes: CommandEnvelope[],
): Promise<void> {
  const envelopesById = new Map(envelopes.map((envelope) => [envelope.id, envelope]));
  const outcomesById = await readCommandOutcomes(database, userId, [...envelopesById.keys()]);
  const lostEnvelopes = [...envelopesById.values()].filter(({ id }) => !outcomesById.has(id));
  const records = new WorkingSet();
  records.addLoadedRecords(await readRecords(database, lostEnvelopes.flatMap(queryBaseRecords)));
  await saveWaitingCommands(
    database,
    lostEnvelopes.map((envelope) => ({
      userId,
      envelope,
      awaitedRevision: findAwaitedRevision(envelope, records),
      isSuspended: false,
    })),
  );
}

/** Runs a suspended command as its user. It leaves the queue unless a later run could still apply it. */
async function replayCommand(
  { database, getTime }: ServerContext,
  userId: string,
  envelope: CommandEnvelope,
  { requiresBaseRevisions }: { requiresBaseRevisions: boolean },
): Promise<void> {
  const command = parseCommand(envelope);
  const user = await findRecord(database, 'user', 'id', userId);
  if (!command.ok || !user?.active || !user.branchId) return;
  const actor = { id: userId, role: user.role, branchId: user.branchId };

  const { changes } = await changeRecords(database, async (unit) => {
    const { transaction } = unit;
    await unit.loadRecords(queryBaseRecords(envelope));
    const awaitedRevision = findAwaitedRevision(envelope, unit.records);
    const waitingCommand = { userId, envelope, awaitedRevision };
    if (awaitedRevision && requiresBaseRevisions)
      return saveWaitingCommands(transaction, [{ ...waitingCommand, isSuspended: false }]);

    const { outcomesById } = await runCommands(unit, actor, [command], toTimestamp(getTime()));
    const isRefused = outcomesById.get(envelope.id)?.verdict.outcome === 'refused';
    // A command that was applied once may also lack an account change that the operator has yet to redo.
    const wasApplied = envelope.recovery?.appliedAt !== undefined;
    return isRefused && (awaitedRevision || (wasApplied && requiresBaseRevisions))
      ? saveWaitingCommands(transaction, [{ ...waitingCommand, isSuspended: true }])
      : deleteWaitingCommand(transaction, userId, envelope.id);
  });
  await resumeCommands(database, changes);
}

/**
 * Queues those of `commands` that were made before a recent restore, and runs every user's queued
 * commands that can run. Returns the ids of those of `commands` that still wait.
 */
export async function replayCommands(
  context: ServerContext,
  userId: string,
  commands: ParsedCommand[],
  logError: (error: unknown) => void,
): Promise<string[]> {
  const { database, getTime } = context;
  const envelopes = commands.map(({ envelope }) => envelope).filter(({ recovery }) => recovery);
  if (envelopes.length === 0) return [];
  const timeSinceRestoreMs = await readTimeSinceRestoreMs(database, toTimestamp(getTime()));
  if (timeSinceRestoreMs === undefined) return [];

  await queueLostCommands(database, userId, envelopes);
  const options = { requiresBaseRevisions: timeSinceRestoreMs < BASE_REVISION_TIMEOUT_MS };
  for (;;) {
    const runnable = await takeRunnableCommand(database, options);
    if (!runnable) break;
    await replayCommand(context, runnable.userId, runnable.envelope, options).catch(logError);
  }
  return filterWaitingIds(
    database,
    userId,
    envelopes.map(({ id }) => id),
  );
}
