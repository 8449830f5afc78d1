// The phone and the server run a command through the same three steps: parse, load, run.
import * as z from 'zod';
import { checkTotalLimit } from '../cash/total-limit';
import { queryById, type RecordQuery } from '../records/record-query';
import type { RecordBatch } from '../records/record-types';
import type { WorkingSet } from '../records/working-set';
import { refuse, refuseFields, type Refused } from '../refusals/refusal';
import { assignmentSchema } from '../users/assignment';
import type { Actor } from '../users/user';
import { getFieldErrors } from '../validation/field-errors';
import { idField, timestampField } from '../validation/fields';
import type { CommandDefinition, CommandEnvironment, CommandResult } from './command';
import { recoverySchema } from './recovery';
import { findCommandDefinition, COMMANDS, type CommandInput, type CommandName } from './registry';

/** A command as it is stored in the outbox and sent to the server. */
const commandEnvelopeSchema = z.object({
  id: idField,
  name: z.string(),
  version: z.int(),
  at: timestampField,
  input: z.unknown(),
  /** Marks a command from before a restore. */
  recovery: recoverySchema.optional(),
  /** The role and branch under which the command was made, when they have since changed. */
  assignment: assignmentSchema.optional(),
});

export type CommandEnvelope = z.output<typeof commandEnvelopeSchema>;

export interface ParsedCommand {
  ok: true;
  /** Its `input` is validated and normalized. */
  envelope: CommandEnvelope;
  definition: CommandDefinition;
}

export type RecordLoader = (queries: RecordQuery[]) => Promise<RecordBatch>;

export function createEnvelope<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
  { id, at }: { id: string; at: string },
): CommandEnvelope {
  return { id, name, version: COMMANDS[name].version, at, input };
}

export function parseCommand(rawEnvelope: unknown): ParsedCommand | Refused {
  const envelope = commandEnvelopeSchema.safeParse(rawEnvelope);
  if (!envelope.success) return refuseFields(getFieldErrors(envelope.error));
  const definition = findCommandDefinition(envelope.data.name);
  if (definition?.version !== envelope.data.version) return refuse('unknown_command');
  const input = definition.schema.safeParse(envelope.data.input);
  if (!input.success) return refuseFields(getFieldErrors(input.error));
  return { ok: true, envelope: { ...envelope.data, input: input.data }, definition };
}

/** Lists what `command` reads, as far as the loaded `records` tell. */
export function listCommandQueries(
  { definition, envelope: { input } }: ParsedCommand,
  actor: Actor,
  records: WorkingSet,
): RecordQuery[] {
  return [
    ...definition.listSubjects(input).map(({ type, id }) => queryById(type, id)),
    ...(definition.listReads?.({ actor, records }, input) ?? []),
  ];
}

/** Loads into `records` all that `commands` read, with one `loadRecords` call per dependency level. */
export async function loadCommandRecords(
  commands: readonly ParsedCommand[],
  actor: Actor,
  records: WorkingSet,
  loadRecords: RecordLoader,
): Promise<void> {
  for (;;) {
    const queries = records.takeUnloadedQueries(
      commands.flatMap((command) => listCommandQueries(command, actor, records)),
    );
    if (queries.length === 0) return;
    records.addLoadedRecords(await loadRecords(queries));
  }
}

/** Loads what `command` still lacks and runs it. The caller applies its changes to `records`. */
export async function executeCommand(
  command: ParsedCommand,
  environment: CommandEnvironment,
  records: WorkingSet,
  loadRecords: RecordLoader,
): Promise<CommandResult> {
  await loadCommandRecords([command], environment.actor, records, loadRecords);
  const { id: commandId, at, input } = command.envelope;
  const result = command.definition.run({ commandId, at, records, ...environment }, input);
  return result.ok ? (checkTotalLimit(result.changes) ?? result) : result;
}
