import assert from 'node:assert/strict';

/** From the earliest stage to the furthest. */
const STAGES = [
  ['created'],
  ['cancelled'],
  ['picked_up'],
  ['at_origin', 'in_manifest'],
  ['in_transit'],
  ['at_destination'],
  ['out_for_delivery', 'failed_attempt'],
  ['returned'],
  ['delivered'],
];

function getStageIndex({ status }) {
  return STAGES.findIndex((statuses) => statuses.includes(status));
}

function checkUnique(description, values) {
  const duplicate = values.find((value, index) => values.indexOf(value) !== index);
  assert(duplicate === undefined, `${description} ${duplicate} occurs twice.`);
}

function sumAmounts(entries) {
  return entries.reduce((sum, { amount }) => sum + amount, 0);
}

function checkEqual(description, actual, expected) {
  assert(actual === expected, `${description} is ${actual}, expected ${expected}.`);
}

/** Only a void takes a receipt back from a stage, so no delivery is undone. */
export function checkStatus(receipt) {
  const furtherEvent = receipt.events
    .filter((event) => getStageIndex(event) > getStageIndex(receipt))
    .find(({ id }) => !receipt.remarks.some(({ voidedEventId }) => voidedEventId === id));
  assert(
    !furtherEvent,
    `${receipt.number} has status ${receipt.status}, which undoes its ${furtherEvent?.status} event.`,
  );
}

/** Includes the numbers of refused commands, because their labels may have been printed. */
function checkNumbers(state, { commands }) {
  const numbersByRecordId = new Map(
    commands
      .filter(({ input }) => input.number ?? input.code)
      .map(({ input }) => [input.receiptId ?? input.manifestId, input.number ?? input.code]),
  );
  checkUnique('Issued number', [...numbersByRecordId.values()]);
  checkUnique(
    'Receipt number',
    state.receipts.map(({ number }) => number),
  );
  checkUnique(
    'Manifest code',
    state.manifests.map(({ code }) => code),
  );
}

function checkManifests({ manifests, manifestItems }) {
  const liveItems = manifestItems.filter(({ exit }) => exit === null);
  checkUnique(
    'In live manifests, receipt',
    liveItems.map(({ receiptId }) => receiptId),
  );
  for (const { id, code, receiptCount, status, deletedAt } of manifests) {
    const items = manifestItems.filter((item) => item.manifestId === id && item.exit !== 'removed');
    checkEqual(`receiptCount of ${code}`, receiptCount, items.length);
    const isFinished = status === 'arrived' || deletedAt !== null;
    assert(
      !isFinished || items.every(({ exit }) => exit),
      `Finished manifest ${code} has a live item.`,
    );
  }
}

function checkPickups({ pickups, receipts }) {
  for (const { id, receiptIds } of pickups) {
    const attachedIds = receipts
      .filter(({ pickupId }) => pickupId === id)
      .map((receipt) => receipt.id);
    checkEqual(`receiptIds of pickup ${id}`, receiptIds.toSorted().join(), attachedIds.join());
  }
}

function checkLedger({ ledgerEntries, cashBalances, receipts }) {
  for (const { userId, cashInHand } of cashBalances) {
    const entries = ledgerEntries.filter(
      (entry) => entry.userId === userId && entry.method === 'cash',
    );
    checkEqual(`cashInHand of user ${userId}`, cashInHand, sumAmounts(entries));
  }
  for (const { id, number, paidAtOrigin, paidAtDoor, destinationBranchId, events } of receipts) {
    const entries = ledgerEntries.filter(({ receiptId, purpose }) => receiptId === id && purpose);
    const originEntries = entries.filter(({ purpose }) => purpose === 'origin_shipping');
    const precedesReceipt = (entry) =>
      entry.branchId === destinationBranchId &&
      entry.receivedAt < events.find((event) => event.id === id).receivedAt;
    // Money that a former destination collected has no `originBranchId`, and is listed as unmatched.
    const doorEntries = entries.filter(
      (entry) =>
        entry.purpose !== 'origin_shipping' && (entry.originBranchId || precedesReceipt(entry)),
    );
    checkEqual(`paidAtOrigin of ${number}`, paidAtOrigin, sumAmounts(originEntries));
    checkEqual(`paidAtDoor of ${number}`, paidAtDoor, sumAmounts(doorEntries));
  }
  // A day's closing would never include an entry that is dated years ahead.
  for (const { id, at, receivedAt } of ledgerEntries)
    assert(
      at <= receivedAt,
      `Ledger entry ${id} is dated ${at}, after its receivedAt ${receivedAt}.`,
    );
}

export function checkWallets({ users, ledgerEntries }, model, wallets) {
  for (const { id, authSubject } of users) {
    for (const method of ['cash', 'transfer', 'qris']) {
      const entries = ledgerEntries.filter(
        (entry) => entry.userId === id && entry.method === method,
      );
      const walletAmount = wallets.getBalance(model, id, method);
      checkEqual(`Ledger ${method} of ${authSubject}`, sumAmounts(entries), walletAmount);
    }
  }
}

export function checkInvariants(state, history) {
  for (const receipt of state.receipts) checkStatus(receipt);
  checkNumbers(state, history);
  checkManifests(state);
  checkPickups(state);
  checkLedger(state);
}
