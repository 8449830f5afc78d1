import { dependsOnAny, getDependencies } from '@courier/domain/commands/command-order';
import {
  loadCommandRecords,
  parseCommand,
  type ParsedCommand,
} from '@courier/domain/commands/execution';
import { WorkingSet } from '@courier/domain/records/working-set';
import { createRefusedVerdict, type PushReply, type Verdict } from '@courier/domain/sync/protocol';
import { encodeBatch } from '@courier/domain/sync/record-columns';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { Actor } from '@courier/domain/users/user';
import { changeRecords } from '../records/change-records';
import { filterVisibleRecords, readRecords } from '../records/read-records';
import type { ServerContext } from '../server-context';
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

/** Executes a phone's batch in one transaction. An error yields `try_again`, never a refusal. */
export async function pushCommands(
  { database, getTime }: ServerContext,
  actor: Actor,
  envelopes: unknown[],
  logError: ErrorLogger,
): Promise<PushReply> {
  const parseResults = envelopes.map(parseCommand);
  const commands = parseResults.filter((result) => result.ok);
  const verdictsById = new Map<string, Verdict>();
  const replyRecords = new WorkingSet();

  async function commitBatch(batch: ParsedCommand[]): Promise<void> {
    const { result, written } = await changeRecords(database, (unit) =>
      runCommands(unit, actor, batch, toTimestamp(getTime())),
    );
    replyRecords.applyChanges(written);
    await loadCommandRecords(result.repeatedCommands, actor, replyRecords, (queries) =>
      readRecords(database, queries),
    );
    for (const [id, verdict] of result.verdictsById) verdictsById.set(id, verdict);
  }

  try {
    await commitBatch(commands);
  } catch (error) {
    logError(error);
    if (commands.length > 1) await commitSeparately(commands, commitBatch, logError);
  }

  return {
    verdicts: parseResults.map((result) =>
      result.ok
        ? (verdictsById.get(result.envelope.id) ?? { outcome: 'try_again' })
        : createRefusedVerdict(result.refusal),
    ),
    records: encodeBatch(filterVisibleRecords(actor, replyRecords.toBatch())),
  };
}
