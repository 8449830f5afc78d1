import {
  executeCommand,
  loadCommandRecords,
  type ParsedCommand,
} from '@courier/domain/commands/execution';
import { mustWaitForRecovery } from '@courier/domain/commands/recovery';
import { createRefusedVerdict, type Verdict } from '@courier/domain/sync/protocol';
import type { Actor } from '@courier/domain/users/user';
import { readLastReservedSequence } from '../numbers/number-blocks';
import type { UnitOfWork } from '../records/unit-of-work';
import { readTimeSinceRestoreMs } from '../restore/epoch';
import { claimCommands, createAppliedVerdict, settleClaims } from './command-claims';

export interface CommandVerdicts {
  verdictsById: Map<string, Verdict>;
  /** The commands that an earlier request had already applied. */
  repeatedCommands: ParsedCommand[];
}

/** Runs each of `commands` at most once, in order, as `actor`, and stages their changes in `unit`. */
export async function runCommands(
  unit: UnitOfWork,
  actor: Actor,
  commands: ParsedCommand[],
  receivedAt: string,
): Promise<CommandVerdicts> {
  const { transaction, records, loadRecords } = unit;
  const commandIds = commands.map(({ envelope }) => envelope.id);
  const earlierVerdicts = await claimCommands(transaction, actor.id, commandIds, receivedAt);
  const newCommands = commands.filter(({ envelope }) => !earlierVerdicts.has(envelope.id));

  const lastReservedSequence = await readLastReservedSequence(transaction, actor.branchId);
  const environment = { actor, receivedAt, lastReservedSequence };
  await loadCommandRecords(newCommands, actor, records, loadRecords);

  const hasRecoveredCommand = newCommands.some(({ envelope }) => envelope.recovery);
  const timeSinceRestoreMs = hasRecoveredCommand
    ? await readTimeSinceRestoreMs(transaction, receivedAt)
    : undefined;

  async function evaluateCommand(command: ParsedCommand): Promise<Verdict> {
    const isRecovering =
      timeSinceRestoreMs !== undefined && command.envelope.recovery !== undefined;
    const recovery = isRecovering ? command.envelope.recovery : undefined;
    const result = await executeCommand(
      command,
      { ...environment, recovery },
      records,
      loadRecords,
    );
    if (isRecovering && mustWaitForRecovery(command, records, result, timeSinceRestoreMs))
      return { outcome: 'waiting' };
    if (!result.ok) return createRefusedVerdict(result.refusal);
    unit.stageChanges(result.changes);
    return createAppliedVerdict(result.skipped);
  }

  const verdicts = new Map<string, Verdict>();
  for (const command of newCommands) {
    const { id } = command.envelope;
    if (!verdicts.has(id)) verdicts.set(id, await evaluateCommand(command));
  }
  await settleClaims(transaction, actor.id, verdicts);

  return {
    verdictsById: new Map([...earlierVerdicts, ...verdicts]),
    repeatedCommands: commands.filter(({ envelope }) => earlierVerdicts.has(envelope.id)),
  };
}
