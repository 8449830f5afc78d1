import { dependsOnAny, getDependencies } from '@courier/domain/commands/command-order';
import { formatRecordKey } from '@courier/domain/records/record-types';
import { LIMITS } from '@courier/domain/validation/limits';
import { getItemCommand, type OutboxItem } from './outbox-item';
import { getRemainingDelayMs } from './retry-policy';

/** A character takes up to three bytes, so this stays within the server's body limit. */
const MAX_BATCH_LENGTH = LIMITS.jsonBodyBytes / 4;

/** Lists the items that need a record which a refused item was to create. */
export function listHeldItems(items: OutboxItem[]): OutboxItem[] {
  const missingKeys = new Set<string>();
  const heldItems: OutboxItem[] = [];
  for (const item of items) {
    const isHeld =
      item.state !== 'partial' &&
      missingKeys.size > 0 &&
      getDependencies(getItemCommand(item)).requiredKeys.some((key) => missingKeys.has(key));
    if (isHeld) heldItems.push(item);
    if (item.operation === 'create' && (isHeld || item.state === 'refused')) {
      missingKeys.add(formatRecordKey({ type: item.entity, id: item.entityId }));
    }
  }
  return heldItems;
}

/** Lists the items that are due and that follow no waiting item on the same records. */
function listSendableItems(items: OutboxItem[], deviceTimeMs: number): OutboxItem[] {
  const heldItems = new Set(listHeldItems(items));
  const blockedKeys = new Set<string>();
  const sendableItems: OutboxItem[] = [];
  for (const item of items) {
    if (item.state === 'refused' || item.state === 'partial' || heldItems.has(item)) continue;
    const command = getItemCommand(item);
    const dependencies = getDependencies(command);
    const awaitsVerdict =
      command.definition.waitsForPreviousVerdict === true &&
      sendableItems.some(
        ({ entityId, payload }) => entityId === item.entityId && payload.name === item.payload.name,
      );
    const isDue = item.state === 'pending' && getRemainingDelayMs(item, deviceTimeMs) === 0;
    // The server orders recovered items, and one may wait for days, so it holds nothing back.
    if (!isDue && item.lastError?.kind === 'waiting') continue;

    if (isDue && !awaitsVerdict && !dependsOnAny(dependencies, blockedKeys))
      sendableItems.push(item);
    else for (const key of dependencies.subjectKeys) blockedKeys.add(key);
    if (sendableItems.length === LIMITS.commandsPerPush) break;
  }
  return sendableItems;
}

/** Selects the next push from the whole outbox, in order. */
export function selectBatch(items: OutboxItem[], deviceTimeMs: number): OutboxItem[] {
  const sendableItems = listSendableItems(items, deviceTimeMs);
  // Each failure quarters the batch, so that a weak signal eventually carries one.
  const maxLength = MAX_BATCH_LENGTH / 4 ** (sendableItems[0]?.attempts ?? 0);
  const batch: OutboxItem[] = [];
  let length = 0;
  for (const item of sendableItems) {
    length += JSON.stringify(item.payload).length;
    if (length > maxLength && batch.length > 0) break;
    batch.push(item);
  }
  return batch;
}
