import type { Applied } from '@courier/domain/commands/command';
import {
  createEnvelope,
  parseCommand,
  type ParsedCommand,
} from '@courier/domain/commands/execution';
import type { CommandRequest } from '@courier/domain/commands/registry';
import type { DocumentKind } from '@courier/domain/numbers/document-number';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { listRecordKeys } from '@courier/domain/records/record-types';
import { RefusalError, type Refused } from '@courier/domain/refusals/refusal';
import { createStep, type Step } from '@courier/domain/status/step';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { Transaction } from '../database/database';
import { insertRows } from '../database/statements';
import { takeNumber } from '../numbers/number-blocks';
import { readRecords } from '../records/read-records';
import type { AccountContext } from '../session/account-context';
import { applyLocally } from './apply-locally';
import { createOutboxRow } from './outbox-item';

/** What a screen needs to build commands. All of it belongs to the transaction that saves them. */
export interface CommandScope {
  /** For reads, and for local writes that must commit with the commands. */
  transaction: Transaction;
  now: string;
  createId: () => string;
  createStep: (receipt: Receipt) => Step;
  takeNumber: (kind: DocumentKind) => Promise<string>;
}

type Requests = CommandRequest | CommandRequest[];
export type CommandBuilder = (scope: CommandScope) => Requests | Promise<Requests>;

/** Builds and validates commands, and throws the first refusal. */
export async function buildCommands(
  context: AccountContext,
  transaction: Transaction,
  build: CommandBuilder,
): Promise<ParsedCommand[]> {
  const { createId } = context.ports;
  const now = toTimestamp(context.serverClock.getTime());
  const requests = await build({
    transaction,
    now,
    createId,
    createStep: (receipt) => createStep(receipt, createId(), now),
    takeNumber: (kind) => takeNumber(context, transaction, kind),
  });
  return [requests].flat().map(({ name, input }) => {
    const command = parseCommand(createEnvelope(name, input, { id: createId(), at: now }));
    if (!command.ok) throw new RefusalError(command);
    return command;
  });
}

/** Runs `work` in a transaction. A thrown refusal rolls it back and becomes the result. */
export async function writeOrRefuse<Result>(
  { database }: AccountContext,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result | Refused> {
  try {
    return await database.write(work);
  } catch (error) {
    if (error instanceof RefusalError) return { ok: false, refusal: error.refusal };
    throw error;
  }
}

/**
 * Commits the changed records and the outbox items of all the commands, or nothing when one is
 * refused. A command that changes nothing, such as a repeated scan, is not queued.
 */
export function submitCommands(
  context: AccountContext,
  build: CommandBuilder,
): Promise<Applied | Refused> {
  return writeOrRefuse(context, async (transaction): Promise<Applied> => {
    const commands = await buildCommands(context, transaction, build);
    const { results, changes } = await applyLocally(
      transaction,
      context.actor,
      commands,
      (queries) => readRecords(transaction, queries),
    );
    const appliedResults = results.map((result) => {
      if (!result.ok) throw new RefusalError(result);
      return result;
    });
    const effectiveCommands = commands.filter(
      (_command, index) => listRecordKeys(appliedResults[index]?.changes ?? {}).length > 0,
    );
    await insertRows(
      transaction,
      'outbox',
      effectiveCommands.map((command) => createOutboxRow(command, null, commands[0]?.envelope.id)),
    );
    return { ok: true, changes, skipped: appliedResults.flatMap(({ skipped }) => skipped) };
  });
}
