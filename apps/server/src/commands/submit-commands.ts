import { parseCommand } from '@courier/domain/commands/execution';
import { COMMANDS, type CommandName } from '@courier/domain/commands/registry';
import { RefusalError } from '@courier/domain/refusals/refusal';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { Actor } from '@courier/domain/users/user';
import { changeRecords } from '../records/change-records';
import type { UnitOfWork } from '../records/unit-of-work';
import type { ServerContext } from '../server-context';
import { runCommands } from './run-commands';

export interface Submission {
  id: string;
  name: CommandName;
  input: unknown;
}

/** Stages the changes of `submissions` in `unit`, or throws the first refusal. */
export async function applySubmissions(
  { getTime }: ServerContext,
  unit: UnitOfWork,
  actor: Actor,
  submissions: Submission[],
): Promise<void> {
  const at = toTimestamp(getTime());
  const commands = submissions.map((submission) => {
    const command = parseCommand({ ...submission, version: COMMANDS[submission.name].version, at });
    if (!command.ok) throw new RefusalError(command);
    return command;
  });
  const { outcomesById } = await runCommands(unit, actor, commands, at);
  for (const { verdict } of outcomesById.values()) {
    if (verdict.outcome === 'refused') throw new RefusalError(verdict);
  }
}

/** Applies all of `submissions` in one transaction, or none of them and throws the first refusal. */
export async function submitCommands(
  context: ServerContext,
  actor: Actor,
  submissions: Submission[],
): Promise<void> {
  await changeRecords(context.database, (unit) =>
    applySubmissions(context, unit, actor, submissions),
  );
}
