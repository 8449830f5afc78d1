import {
  parseCommand,
  type CommandEnvelope,
  type ParsedCommand,
} from '@courier/domain/commands/execution';
import type { BaseRevision } from '@courier/domain/commands/recovery';
import { queryById, type RecordQuery } from '@courier/domain/records/record-query';
import { WorkingSet, type RecordReader } from '@courier/domain/records/working-set';
import { DAY_MS, toTimestamp } from '@courier/domain/time/branch-time';
import type { Actor } from '@courier/domain/users/user';
import { readCommandOutcomes } from '../commands/command-claims';
import { runCommands } from '../commands/run-commands';
import type { Database } from '../database/database';
import { changeRecords } from '../records/change-records';
import { findRecord, readRecords } from '../records/read-records';
import type { UnitOfWork } from '../records/unit-of-work';
import type { ServerContext } from '../server-context';
import { readTimeSinceRestoreMs } from './epoch';
import {
  deleteWaitingCommand,
  filterWaitingIds,
  findRunnableCommand,
  lockQueue,
  resumeCommands,
  saveWaitingCommands,
  tryLockQueue,
  type RunnableCommand,
} from './waiting-commands';

/** After this long, commands run without the work that has not come back. */
const BASE_REVISION_TIMEOUT_MS = DAY_MS;

interface ReplayOptions {
  requiresBaseRevisions: boolean;
}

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

/** True for money whose receipt has not come back. Booked now, its entries would lack that receipt's details. */
function lacksPaidReceipt({ definition, envelope }: ParsedCommand, records: RecordReader): boolean {
  if (!definition.isKeptWithoutSubjects || !envelope.recovery) return false;
  return envelope.recovery.baseRevisions.some(
    ({ type, id }) => type === 'receipt' && !records.find(type, id),
  );
}

/**
 * Shows a receipt's command the coverage that it first ran on. A later change of coverage does not
 * wait for the receipts that only read it, so it may have come back first.
 */
function applyFormerCoverage({ definition, envelope }: ParsedCommand, records: WorkingSet): void {
  if (definition.listSubjects(envelope.input)[0].type !== 'receipt') return;
  const coverage = envelope.recovery?.baseRevisions.flatMap((base) =>
    base.type === 'coverage' && base.branchId
      ? { id: base.id, revision: base.revision, branchId: base.branchId }
      : [],
  );
  records.applyChanges({ coverage });
}

/** Queues those of `envelopes` that the backup does not hold. */
async function queueLostCommands(
  transaction: Database,
  { id: userId, role, branchId }: Actor,
  envelopes: CommandEnvelope[],
): Promise<void> {
  await lockQueue(transaction);
  const envelopesById = new Map(envelopes.map((envelope) => [envelope.id, envelope]));
  const outcomesById = await readCommandOutcomes(transaction, userId, [...envelopesById.keys()]);
  const lostEnvelopes = [...envelopesById.values()].filter(({ id }) => !outcomesById.has(id));
  const records = new WorkingSet();
  records.addLoadedRecords(await readRecords(transaction, lostEnvelopes.flatMap(queryBaseRecords)));
  await saveWaitingCommands(
    transaction,
    lostEnvelopes.map((envelope) => ({
      userId,
      // The user can be moved to another branch while the command waits.
      envelope: { ...envelope, assignment: envelope.assignment ?? { role, branchId } },
      awaitedRevision: findAwaitedRevision(envelope, records),
      isSuspended: false,
    })),
  );
}

/** Runs a queued command as its user. It leaves the queue unless a later run could still apply it. */
async function replayCommand(
  unit: UnitOfWork,
  { userId, envelope }: RunnableCommand,
  receivedAt: string,
  { requiresBaseRevisions }: ReplayOptions,
): Promise<void> {
  const { transaction, records } = unit;
  await unit.loadRecords(queryBaseRecords(envelope));
  const awaitedRevision = findAwaitedRevision(envelope, records);
  const keepWaiting = ({ isSuspended }: { isSuspended: boolean }): Promise<void> =>
    saveWaitingCommands(transaction, [{ userId, envelope, awaitedRevision, isSuspended }]);
  if (awaitedRevision && requiresBaseRevisions) return keepWaiting({ isSuspended: false });

  const command = parseCommand(envelope);
  const user = await findRecord(transaction, 'user', 'id', userId);
  if (!command.ok || !user?.active || !user.branchId || lacksPaidReceipt(command, records))
    return keepWaiting({ isSuspended: true });

  const actor = { id: userId, role: user.role, branchId: user.branchId };
  applyFormerCoverage(command, records);
  const { outcomesById } = await runCommands(unit, actor, [command], receivedAt);
  const isRefused = outcomesById.get(envelope.id)?.verdict.outcome === 'refused';
  // A command that was applied once may also lack an account change that the operator has yet to redo.
  const wasApplied = envelope.recovery?.appliedAt !== undefined;
  if (isRefused && (awaitedRevision || (wasApplied && requiresBaseRevisions)))
    return keepWaiting({ isSuspended: true });
  await deleteWaitingCommand(transaction, userId, envelope.id);
  await resumeCommands(transaction, unit.listChanges());
}

/**
 * Runs the runnable commands, each in one transaction with its changes to the queue. It stops early
 * when another request holds the queue's lock, because that request goes on to run the rest.
 */
async function drainQueue(
  { database, getTime }: ServerContext,
  options: ReplayOptions,
  logError: (error: unknown) => void,
): Promise<void> {
  const failedIds: string[] = [];
  for (;;) {
    let commandId: string | undefined;
    try {
      await changeRecords(database, async (unit) => {
        const command = (await tryLockQueue(unit.transaction))
          ? await findRunnableCommand(unit.transaction, failedIds, options)
          : undefined;
        commandId = command?.envelope.id;
        if (command) await replayCommand(unit, command, toTimestamp(getTime()), options);
      });
    } catch (error) {
      logError(error);
      if (commandId) failedIds.push(commandId);
    }
    if (!commandId) return;
  }
}

/**
 * Queues those of `commands` that were made before a recent restore, and runs every user's queued
 * commands that can run. Returns the ids of those of `commands` that still wait.
 */
export async function replayCommands(
  context: ServerContext,
  actor: Actor,
  commands: ParsedCommand[],
  logError: (error: unknown) => void,
): Promise<string[]> {
  const { database, getTime } = context;
  const envelopes = commands.map(({ envelope }) => envelope).filter(({ recovery }) => recovery);
  if (envelopes.length === 0) return [];
  const timeSinceRestoreMs = await readTimeSinceRestoreMs(database, toTimestamp(getTime()));
  if (timeSinceRestoreMs === undefined) return [];

  await database
    .transaction()
    .execute((transaction) => queueLostCommands(transaction, actor, envelopes));
  const requiresBaseRevisions = timeSinceRestoreMs < BASE_REVISION_TIMEOUT_MS;
  await drainQueue(context, { requiresBaseRevisions }, logError);
  return filterWaitingIds(
    database,
    actor.id,
    envelopes.map(({ id }) => id),
  );
}
