import type { SkippedParcel } from '@courier/domain/commands/command';
import type { CommandEnvelope, ParsedCommand } from '@courier/domain/commands/execution';
import { COMMANDS, type CommandName, type ParsedInput } from '@courier/domain/commands/registry';
import type { RecordType } from '@courier/domain/records/record-types';
import type { SqlReader, Transaction } from '../database/database';
import { JSON_LIST, selectCount } from '../database/statements';
import type { RequestFailure } from '../http/http-client';
import type { SqlValue } from '../ports';

/**
 * - `pending`: waiting to be sent, or being retried.
 * - `exhausted`: failed five times. It still applies locally.
 * - `refused`: the server refused it. It no longer applies locally.
 * - `partial`: applied without some of its parcels, and kept until the user has seen which.
 */
export type OutboxState = 'pending' | 'exhausted' | 'refused' | 'partial';

export type OutboxError =
  | RequestFailure
  | { kind: 'try_again' }
  /** After a restore of the server, the item needs work that another phone has not resent yet. */
  | { kind: 'waiting' }
  | { kind: 'skipped'; skipped: SkippedParcel[] };

export type OutboxPayload = {
  [Name in CommandName]: Omit<CommandEnvelope, 'name' | 'input'> & {
    name: Name;
    input: ParsedInput<Name>;
  };
}[CommandName];

export interface OutboxItem {
  sequence: number;
  /** The command's id. */
  id: string;
  /** The id of the first of the commands that were saved together. */
  submissionId: string;
  entity: RecordType;
  entityId: string;
  operation: 'create' | 'update';
  payload: OutboxPayload;
  state: OutboxState;
  attempts: number;
  /** In epoch milliseconds of the device's clock. */
  nextAttemptAt: number;
  lastError: OutboxError | null;
}

type OutboxRow = Omit<OutboxItem, 'payload' | 'lastError'> & {
  payload: string;
  lastError: string | null;
};

export async function selectOutboxItems(
  reader: SqlReader,
  condition = 'true',
  parameters: SqlValue[] = [],
): Promise<OutboxItem[]> {
  const rows = await reader.select<OutboxRow>(
    `select * from outbox where ${condition} order by sequence`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    payload: JSON.parse(row.payload) as OutboxPayload,
    lastError: row.lastError ? (JSON.parse(row.lastError) as OutboxError) : null,
  }));
}

export async function hasOutboxItems(reader: SqlReader): Promise<boolean> {
  return (await selectCount(reader, 'select exists (select 1 from outbox) as count')) > 0;
}

export function deleteOutboxItems(transaction: Transaction, ids: string[]): Promise<void> {
  return transaction.execute(`delete from outbox where id in ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Builds the row of a new item. A null `sequence` appends it to the outbox. */
export function createOutboxRow(
  { envelope, definition }: ParsedCommand,
  sequence: number | null = null,
  submissionId = envelope.id,
): Record<keyof OutboxRow, SqlValue | CommandEnvelope> {
  const [subject] = definition.listSubjects(envelope.input);
  return {
    sequence,
    id: envelope.id,
    submissionId,
    entity: subject.type,
    entityId: subject.id,
    operation: definition.operation,
    payload: envelope,
    state: 'pending',
    attempts: 0,
    nextAttemptAt: 0,
    lastError: null,
  };
}

/** The payload was validated when it was submitted, so it is not parsed again. */
export function getItemCommand({ payload }: Pick<OutboxItem, 'payload'>): ParsedCommand {
  return { ok: true, envelope: payload, definition: COMMANDS[payload.name] };
}
