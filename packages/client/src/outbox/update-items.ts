import { dependsOnAny, getDependencies } from '@courier/domain/commands/command-order';
import type { Verdict } from '@courier/domain/sync/protocol';
import type { Transaction } from '../database/database';
import {
  deleteOutboxItems,
  getItemCommand,
  selectOutboxItems,
  type OutboxError,
  type OutboxItem,
} from './outbox-item';
import { getRetryDelayMs, RECOVERY_RETRY_DELAY_MS } from './retry-policy';
import { listHeldItems } from './select-batch';

/** Matches the id too, because the user may have replaced or discarded the item while it was in flight. */
function saveItemState(transaction: Transaction, item: OutboxItem): Promise<void> {
  return transaction.execute(
    'update outbox set state = ?, attempts = ?, nextAttemptAt = ?, lastError = ? where sequence = ? and id = ?',
    [
      item.state,
      item.attempts,
      item.nextAttemptAt,
      JSON.stringify(item.lastError),
      item.sequence,
      item.id,
    ],
  );
}

export function recordFailedAttempt(
  transaction: Transaction,
  item: OutboxItem,
  lastError: OutboxError,
  deviceTimeMs: number,
): Promise<void> {
  const attempts = item.attempts + 1;
  const delayMs = getRetryDelayMs(attempts);
  const state = delayMs === undefined ? 'exhausted' : 'pending';
  return saveItemState(transaction, {
    ...item,
    state,
    attempts,
    lastError,
    nextAttemptAt: deviceTimeMs + (delayMs ?? 0),
  });
}

/** An item refused in the same batch as the creation that it needs waits for that creation instead. */
async function holdDependentItems(transaction: Transaction): Promise<void> {
  const refusedItems = await selectOutboxItems(transaction, "state = 'refused'");
  for (const item of listHeldItems(refusedItems)) {
    await saveItemState(transaction, { ...item, state: 'pending', lastError: null });
  }
}

/** After a restore, a new item may be refused only because an earlier one on its records still waits. */
async function followsWaitingItem(transaction: Transaction, item: OutboxItem): Promise<boolean> {
  const waitingItems = await selectOutboxItems(
    transaction,
    "lastError ->> 'kind' = 'waiting' and sequence < ?",
    [item.sequence],
  );
  const waitingKeys = waitingItems.flatMap(
    (waitingItem) => getDependencies(getItemCommand(waitingItem)).subjectKeys,
  );
  return dependsOnAny(getDependencies(getItemCommand(item)), new Set(waitingKeys));
}

/** `verdicts` holds one verdict per item, in order. */
export async function recordVerdicts(
  transaction: Transaction,
  items: OutboxItem[],
  verdicts: Verdict[],
  deviceTimeMs: number,
): Promise<void> {
  const appliedIds: string[] = [];
  for (const [index, item] of items.entries()) {
    const verdict = verdicts[index];
    if (!verdict || verdict.outcome === 'try_again') {
      await recordFailedAttempt(transaction, item, { kind: 'try_again' }, deviceTimeMs);
    } else if (
      verdict.outcome === 'waiting' ||
      (verdict.outcome === 'refused' && (await followsWaitingItem(transaction, item)))
    ) {
      const nextAttemptAt = deviceTimeMs + RECOVERY_RETRY_DELAY_MS;
      await saveItemState(transaction, {
        ...item,
        attempts: 0,
        nextAttemptAt,
        lastError: { kind: 'waiting' },
      });
    } else if (verdict.outcome === 'refused') {
      await saveItemState(transaction, {
        ...item,
        state: 'refused',
        lastError: { kind: 'refused', refusal: verdict.refusal },
      });
    } else if (verdict.skipped) {
      await saveItemState(transaction, {
        ...item,
        state: 'partial',
        lastError: { kind: 'skipped', skipped: verdict.skipped },
      });
    } else {
      appliedIds.push(item.id);
    }
  }
  await deleteOutboxItems(transaction, appliedIds);
  await holdDependentItems(transaction);
}

/** Makes every item that is waiting or has run out of attempts due now, with all its attempts. */
export function restartRetries(transaction: Transaction): Promise<void> {
  return transaction.execute(
    `update outbox set state = 'pending', attempts = 0, nextAttemptAt = 0
      where nextAttemptAt > 0 and state in ('pending', 'exhausted')`,
  );
}
