import {
  executeCommand,
  loadCommandRecords,
  type ParsedCommand,
} from '@courier/domain/commands/execution';
import { listRecordKeys } from '@courier/domain/records/record-types';
import { refuse } from '@courier/domain/refusals/refusal';
import { createRefusedVerdict } from '@courier/domain/sync/protocol';
import type { Actor } from '@courier/domain/users/user';
import { readLastReservedSequence } from '../numbers/number-blocks';
import type { UnitOfWork } from '../records/unit-of-work';
import { readTimeSinceRestoreMs } from '../restore/epoch';
import { createActorResolver } from '../users/former-assignments';
import {
  claimCommands,
  createAppliedOutcome,
  settleClaims,
  type CommandOutcome,
} from './command-claims';
import { stageCommandChanges } from './stage-command-changes';

export interface CommandRun {
  outcomesById: Map<string, CommandOutcome>;
  /** The commands that an earlier request had already applied. */
  repeatedCommands: ParsedCommand[];
}

/** Runs each of `commands` at most once, in order, as `actor`, and stages their changes in `unit`. */
export async function runCommands(
  unit: UnitOfWork,
  actor: Actor,
  commands: ParsedCommand[],
  receivedAt: string,
): Promise<CommandRun> {
  const { transaction, records, loadRecords } = unit;
  const commandIds = commands.map(({ envelope }) => envelope.id);
  const earlierOutcomes = await claimCommands(transaction, actor.id, commandIds, receivedAt);
  const newCommands = commands.filter(({ envelope }) => !earlierOutcomes.has(envelope.id));

  const resolveActor = await createActorResolver(transaction, actor, newCommands, receivedAt);
  await loadCommandRecords(newCommands, actor, records, loadRecords);
  const isRecovering =
    newCommands.some(({ envelope }) => envelope.recovery) &&
    (await readTimeSinceRestoreMs(transaction, receivedAt)) !== undefined;

  const sequencesByBranchId = new Map<string, number>();
  async function getLastReservedSequence(branchId: string): Promise<number> {
    const sequence =
      sequencesByBranchId.get(branchId) ?? (await readLastReservedSequence(transaction, branchId));
    sequencesByBranchId.set(branchId, sequence);
    return sequence;
  }

  async function evaluateCommand(command: ParsedCommand): Promise<CommandOutcome> {
    const author = resolveActor(command);
    if (!author) return { verdict: createRefusedVerdict(refuse('not_permitted').refusal) };
    // Only a new record takes a number.
    const lastReservedSequence =
      command.definition.operation === 'create'
        ? await getLastReservedSequence(author.branchId)
        : 0;
    const precedesRestore = isRecovering && command.envelope.recovery !== undefined;
    const environment = { actor: author, receivedAt, lastReservedSequence, precedesRestore };
    const result = await executeCommand(command, environment, records, loadRecords);
    if (!result.ok) return { verdict: createRefusedVerdict(result.refusal) };
    const { changes, skipped } = result;
    const baseRevisions =
      listRecordKeys(changes).length > 0
        ? await stageCommandChanges(unit, command, author, changes)
        : null;
    return createAppliedOutcome(receivedAt, skipped, baseRevisions);
  }

  const newOutcomes = new Map<string, CommandOutcome>();
  for (const command of newCommands) {
    const { id } = command.envelope;
    if (!newOutcomes.has(id)) newOutcomes.set(id, await evaluateCommand(command));
  }
  await settleClaims(transaction, actor.id, newOutcomes, receivedAt);

  return {
    outcomesById: new Map([...earlierOutcomes, ...newOutcomes]),
    repeatedCommands: commands.filter(({ envelope }) => earlierOutcomes.has(envelope.id)),
  };
}
