// Every write that a user saw succeed is on the server exactly once, or in that user's sync log.
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { checkColumns } from './check-columns';
import { OUTCOME_COMMANDS } from './refusal-reasons';

/** The tables in which every row comes from one command that names its id. */
const FULLY_MODELED_TABLES = [
  'receipts',
  'manifests',
  'manifestItems',
  'pickups',
  'handovers',
  'payouts',
  'closings',
];

function checkModeledRows(state, model) {
  for (const table of model.rowsByTable.keys()) {
    for (const expected of model.listRows(table)) {
      const row = state[table].find(({ id }) => id === expected.id);
      checkColumns(`Server row ${table}/${expected.id}`, row, expected);
    }
  }
  for (const table of FULLY_MODELED_TABLES) {
    for (const { id } of state[table])
      assert(model.findRow(table, id), `Server row ${table}/${id} comes from no applied command.`);
  }
}

function checkEvents({ statusEvents }, model, history) {
  const storedStatuses = new Set(
    statusEvents.map(({ receiptId, status }) => `${receiptId} ${status}`),
  );
  // An outcome is kept when its arrival was refused. A later arrival scan is then a repeat.
  for (const { event } of history.outcomes) storedStatuses.add(`${event.receiptId} at_destination`);
  for (const required of model.requiredStatuses)
    assert(storedStatuses.has(required), `The server has no event for receipt ${required}.`);

  const steps = [...history.appliedCommands].flatMap(({ input }) => input.parcels ?? input);
  const appliedEventIds = new Set(steps.map(({ eventId }) => eventId));
  for (const { id, receiptId, status } of statusEvents) {
    // Loading a parcel that nobody has received also writes the `at_origin` before its own event.
    const isImplied =
      status === 'at_origin' && statusEvents.some((next) => next.afterEventId === id);
    assert(
      id === receiptId || appliedEventIds.has(id) || isImplied,
      `Event ${id} comes from no applied command.`,
    );
  }
}

function checkVoids({ remarks }, model) {
  assert.deepEqual(
    remarks.flatMap(({ voidedEventId }) => voidedEventId ?? []).sort(),
    [...model.voidedEventIds].sort(),
  );
}

/** The server may attach an outcome to another event than the phone did. Its proof is unchanged. */
function checkOutcomes({ statusEvents, photos }, { outcomes }, storedImages) {
  for (const { event, images } of outcomes) {
    const { at, receivedAt, afterEventId, holderId, ...proof } = event;
    const stored = statusEvents.find(({ id }) => id === event.id);
    checkColumns(`Outcome ${event.id} of receipt ${event.receiptId}`, stored, proof);
    for (const [index, image] of images.entries()) {
      const imageHash = hash('sha256', image);
      const photo = photos.find(({ id }) => id === event.photoIds[index]);
      checkColumns(`Photo ${event.photoIds[index]}`, photo, {
        imageHash,
        receiptId: event.receiptId,
      });
      assert(storedImages.has(imageHash), `The photo store lacks the image of photo ${photo.id}.`);
    }
  }
}

/** An item may stay pending only behind a refused item that was to create a record which it names. */
function checkOutbox(items, history) {
  const missingRecordIds = [];
  for (const { id, state, operation, entityId, lastError } of items) {
    const { input, label, refusalCodes } = history.commandsById.get(id);
    if (state === 'partial') continue;
    if (state === 'refused') {
      const { code } = JSON.parse(lastError).refusal;
      assert(
        refusalCodes.has(code),
        `The sync log shows ${label} with ${code}, which no verdict gave.`,
      );
    } else {
      const isHeld = missingRecordIds.some((recordId) => JSON.stringify(input).includes(recordId));
      assert(isHeld, `${label} is stuck in state ${state} with lastError ${lastError}.`);
    }
    if (operation === 'create') missingRecordIds.push(entityId);
  }
}

function checkSyncLog({ phoneName, user, sqlite }, history) {
  const items = sqlite.prepare('select * from outbox order by sequence').all();
  checkOutbox(items, history);
  for (const command of history.commands) {
    if (command.phoneName !== phoneName || command.user !== user) continue;
    const { id, name, label, isWithdrawn, isRedundant, skippedReceiptIds } = command;
    const isApplied = history.appliedCommands.has(command);
    assert(isApplied || !OUTCOME_COMMANDS.includes(name), `${label} never reached the server.`);
    // A payout succeeds for its user only when the server confirms it.
    if (name === 'cash.payOut' || isWithdrawn) continue;
    // A command that changed nothing before a restore is not resent.
    if (isRedundant) continue;
    const isComplete = isApplied && skippedReceiptIds.length === 0;
    assert(
      isComplete || items.some((item) => item.id === id),
      `${label} is neither complete on the server nor in the sync log.`,
    );
  }
}

export function checkWrites(state, { history, model, replicas, storedImages }) {
  for (const replica of replicas) checkSyncLog(replica, history);
  checkModeledRows(state, model);
  checkEvents(state, model, history);
  checkVoids(state, model);
  checkOutcomes(state, history, storedImages);
}
