// What a user can do with a failed outbox item.
import { COMMANDS_WITH_ORIGIN_PAYMENT } from '@courier/domain/cash/origin-payments';
import { applyChanges, type Applied } from '@courier/domain/commands/command';
import { WorkingSet } from '@courier/domain/records/working-set';
import { RefusalError, refuse, type Refused } from '@courier/domain/refusals/refusal';
import { withCorrectedPayments } from '../cash/with-origin-payments';
import type { LiveQuery, Transaction } from '../database/database';
import { insertRows } from '../database/statements';
import type { AccountContext } from '../session/account-context';
import { findCorrection } from './corrections';
import {
  createOutboxRow,
  deleteOutboxItems,
  getItemCommand,
  selectOutboxItems,
  type OutboxItem,
} from './outbox-item';
import { rebaseOutbox } from './rebase';
import { buildCommands, writeOrRefuse, type CommandBuilder } from './submit-commands';

export type Resolution =
  { action: 'retry' } | { action: 'discard' } | { action: 'correct'; build: CommandBuilder };

export function isDiscardable(item: OutboxItem): boolean {
  return item.state === 'partial' || !getItemCommand(item).definition.isEvidence;
}

/** True when proof in the outbox needs the record that `item` creates. */
async function isNeededByEvidence(transaction: Transaction, item: OutboxItem): Promise<boolean> {
  if (item.operation !== 'create') return false;
  const items = await selectOutboxItems(transaction, 'entityId = ?', [item.entityId]);
  return !items.every(isDiscardable);
}

/** The first replacement takes the item's position, so the items that waited for it still follow it. */
async function correctItem(
  context: AccountContext,
  transaction: Transaction,
  item: OutboxItem,
  build: CommandBuilder,
): Promise<Applied> {
  const commands = await buildCommands(
    context,
    transaction,
    withCorrectedPayments(item.payload, build),
  );
  const rows = commands.map((command, index) =>
    createOutboxRow(command, index === 0 ? item.sequence : null),
  );
  await insertRows(transaction, 'outbox', rows);
  const resultsById = await rebaseOutbox(transaction, context.actor);
  const changedRecords = new WorkingSet();
  for (const { envelope } of commands) {
    const result = resultsById.get(envelope.id);
    if (result?.ok === false) throw new RefusalError(result);
    changedRecords.applyChanges(result?.changes ?? {});
  }
  return applyChanges(changedRecords.toBatch());
}

/** The result's `changes` are those of a correction, and are otherwise empty. */
export function resolveItem(
  context: AccountContext,
  itemId: string,
  resolution: Resolution,
): Promise<Applied | Refused> {
  return writeOrRefuse(context, async (transaction) => {
    const [item] = await selectOutboxItems(transaction, "id = ? and state <> 'pending'", [itemId]);
    if (!item) return refuse('not_found');
    if (resolution.action === 'discard') {
      if (!isDiscardable(item)) return refuse('not_permitted');
      if (await isNeededByEvidence(transaction, item)) return refuse('needed_by_proof');
    }

    await transaction.execute('delete from outbox where sequence = ?', [item.sequence]);
    if (resolution.action === 'retry') {
      await insertRows(transaction, 'outbox', [
        createOutboxRow(getItemCommand(item), item.sequence),
      ]);
    }
    if (resolution.action === 'correct')
      return correctItem(context, transaction, item, resolution.build);
    await rebaseOutbox(transaction, context.actor);
    return applyChanges({});
  });
}

export function retryRefusedItems({ database, actor }: AccountContext): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.execute(
      `update outbox set state = 'pending', attempts = 0, nextAttemptAt = 0, lastError = null
        where state = 'refused'`,
    );
    await rebaseOutbox(transaction, actor);
  });
}

/** A step, such as a scan, creates nothing, moves no money and has no correction. */
function isPlainStep(item: OutboxItem): boolean {
  return (
    item.operation === 'update' &&
    !getItemCommand(item).definition.isEvidence &&
    !COMMANDS_WITH_ORIGIN_PAYMENT.includes(item.payload.name) &&
    !findCorrection(item)
  );
}

export const REFUSED_STEP_IDS: LiveQuery<string[]> = {
  tables: ['outbox'],
  async run(reader) {
    const items = await selectOutboxItems(reader, "state = 'refused'");
    return items.filter(isPlainStep).map(({ id }) => id);
  },
};

/** A refused item no longer applies locally, so discarding it changes no record. */
export function discardRefusedSteps({ database }: AccountContext): Promise<void> {
  return database.write(async (transaction) => {
    await deleteOutboxItems(transaction, await REFUSED_STEP_IDS.run(transaction));
  });
}
