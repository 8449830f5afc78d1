import { dependsOnAny, getDependencies } from '@courier/domain/commands/command-order';
import {
  loadCommandRecords,
  parseCommand,
  type ParsedCommand,
} from '@courier/domain/commands/execution';
import { packRecord } from '@courier/domain/records/record-codec';
import { formatRecordKey, RECORD_TYPES } from '@courier/domain/records/record-types';
import { WorkingSet } from '@courier/domain/records/working-set';
import {
  createRefusedVerdict,
  type PushReply,
  type PushRequest,
} from '@courier/domain/sync/protocol';
import { toTimestamp } from '@courier/domain/time/branch-time';
import { isSameAssignment } from '@courier/domain/users/assignment';
import type { Actor } from '@courier/domain/users/user';
import type { Database } from '../database/database';
import type { FeedView } from '../feed/cursors';
import { skipOwnChanges } from '../feed/skip-own-changes';
import { encodeVisibleSnapshots, type Snapshot } from '../feed/snapshots';
import { changeRecords } from '../records/change-records';
import { readRecords } from '../records/read-records';
import { replayCommands } from '../restore/replay-commands';
import type { ServerContext } from '../server-context';
import type { CommandOutcome } from './command-claims';
import { runCommands } from './run-commands';

type ErrorLogger = (error: unknown) => void;

/** Commits each command alone. One that fails is left without a verdict, and so are its dependents. */
async function commitSeparately(
  commands: ParsedCommand[],
  commitBatch: (commands: ParsedCommand[]) => Promise<void>,
  logError: ErrorLogger,
): Promise<void> {
  const blockedKeys = new Set<string>();
  for (const command of commands) {
    const dependencies = getDependencies(command);
    if (!dependsOnAny(dependencies, blockedKeys)) {
      try {
        await commitBatch([command]);
        continue;
      } catch (error) {
        logError(error);
      }
    }
    for (const key of dependencies.subjectKeys) blockedKeys.add(key);
  }
}

/** Reads the current state of the records that `commands` load. */
async function readCommandSnapshots(
  database: Database,
  actor: Actor,
  commands: ParsedCommand[],
): Promise<Snapshot[]> {
  const records = new WorkingSet();
  await loadCommandRecords(commands, actor, records, (queries) => readRecords(database, queries));
  const batch = records.toBatch();
  return RECORD_TYPES.flatMap(
    (type) => batch[type]?.map((record) => ({ type, record: packRecord(type, record) })) ?? [],
  );
}

/** Executes a phone's batch in one transaction. An error yields `try_again`, never a refusal. */
export async function pushCommands(
  context: ServerContext,
  view: FeedView,
  { commands: envelopes, assignment, cursor }: PushRequest,
  logError: ErrorLogger,
): Promise<PushReply> {
  const { database, getTime } = context;
  const { actor } = view;
  const parseResults = envelopes.map(parseCommand);
  const validCommands = parseResults.filter((result) => result.ok);
  if (assignment && !isSameAssignment(assignment, actor)) {
    for (const { envelope } of validCommands) envelope.assignment ??= assignment;
  }
  const waitingIds = await replayCommands(context, actor, validCommands, logError);
  const outcomesById = new Map<string, CommandOutcome>(
    waitingIds.map((id) => [id, { verdict: { outcome: 'waiting' } }]),
  );
  const commands = validCommands.filter(({ envelope }) => !outcomesById.has(envelope.id));
  const snapshotsByKey = new Map<string, Snapshot>();
  let publishedSnapshots: Snapshot[] = [];

  async function commitBatch(batch: ParsedCommand[]): Promise<void> {
    const { result, snapshots } = await changeRecords(database, (unit) =>
      runCommands(unit, actor, batch, toTimestamp(getTime())),
    );
    const repeatedSnapshots = await readCommandSnapshots(database, actor, result.repeatedCommands);
    for (const snapshot of [...snapshots, ...repeatedSnapshots])
      snapshotsByKey.set(
        formatRecordKey({ type: snapshot.type, id: snapshot.record.id }),
        snapshot,
      );
    publishedSnapshots = publishedSnapshots.concat(snapshots);
    for (const [id, outcome] of result.outcomesById) outcomesById.set(id, outcome);
  }

  try {
    await commitBatch(commands);
  } catch (error) {
    logError(error);
    if (commands.length > 1) await commitSeparately(commands, commitBatch, logError);
  }

  const outcomes = parseResults.map((result): CommandOutcome =>
    result.ok
      ? (outcomesById.get(result.envelope.id) ?? { verdict: { outcome: 'try_again' } })
      : { verdict: createRefusedVerdict(result.refusal) },
  );
  return {
    verdicts: outcomes.map(({ verdict }) => verdict),
    recoveries: outcomes.map(({ recovery }) => recovery ?? null),
    records: encodeVisibleSnapshots(actor, snapshotsByKey.values()),
    cursor: await skipOwnChanges(database, view, cursor, publishedSnapshots),
  };
}
