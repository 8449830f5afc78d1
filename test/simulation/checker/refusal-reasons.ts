// The only reasons for which the server may refuse a write that a user saw succeed. Each has a
// predicate that tells whether the reason is true.
import assert from 'node:assert/strict';

export const OUTCOME_COMMANDS = ['delivery.deliver', 'delivery.fail', 'delivery.return'];

/** No change of role refuses these. */
const AGENT_CASH_COMMANDS = ['cash.recordCollection', 'cash.countHandover'];

const FACTS_QUERY = `select
  (select to_json(users) from users where id = $1) as author,
  (select to_json(users) from users where id = $2) as "namedUser",
  (select to_json(receipts) from receipts where id = $3) as receipt,
  (select coalesce(json_agg(event), '[]') from "statusEvents" event where "receiptId" = $3) as events,
  (select coalesce(json_agg(item), '[]') from "manifestItems" item where "receiptId" = $3) as items,
  (select to_json(manifests) from manifests where id = $4) as manifest`;

/** `model` is the state just before the command. The rows are read after the command's whole batch. */
async function readFacts({ selectRows, history, model, timeMs }, command, receiptId) {
  const { input, user } = command;
  const namedUserId = input.courierId ?? input.holderId ?? input.fields?.courierId;
  const [rows] = await selectRows(FACTS_QUERY, [user.id, namedUserId, receiptId, input.manifestId]);
  return {
    ...rows,
    command,
    input,
    model,
    timeMs,
    isResent: history.resentCommands.has(command),
    expectedReceipt: model.findRow('receipts', receiptId),
    expectedManifest: model.findRow('manifests', input.manifestId),
    expectedPickup: model.findRow('pickups', input.pickupId),
    hasEvent: (status) => rows.events.some((event) => event.status === status),
    hasMark: (kind) =>
      history.listAppliedCommands('remark.markParcel', { receiptId, kind }).length > 0,
    isLoaded: (manifestId) => model.listLoadedReceiptIds(manifestId).includes(receiptId),
  };
}

function hasLostPermission({ author, command, input, receipt, expectedPickup, model, hasMark }) {
  if (AGENT_CASH_COMMANDS.includes(command.name)) return false;
  if (author.role !== command.roleOnPhone) return true;
  if (expectedPickup)
    return author.role === 'courier' && expectedPickup.assignedCourierId !== author.id;
  if (input.city) return model.findRow('coverage', input.city).branchId !== author.branchId;
  if (command.name === 'remark.reinstateParcel') return hasMark('handed_back');
  return receipt !== null && receipt.destinationBranchId !== author.branchId;
}

function hasEditConflict({ input, expectedReceipt, expectedPickup, events }) {
  if (expectedPickup)
    return Object.entries(input.baseFields).some(([name, value]) => expectedPickup[name] !== value);
  const { version, lastEditId } = expectedReceipt;
  return version !== input.baseVersion || lastEditId !== input.baseEditId || events.length > 1;
}

function isBoundElsewhere({ author, receipt, manifest }, { destinationCity }) {
  const requiredBranchId = manifest?.destinationBranchId ?? author.branchId;
  return (
    receipt.destinationBranchId !== requiredBranchId || receipt.destinationCity !== destinationCity
  );
}

function findSeenEvent({ input, receipt, events }) {
  const step = input.parcels?.find(({ receiptId }) => receiptId === receipt.id) ?? input;
  return events.find(({ id }) => id === step.afterEventId);
}

/** True when the server lacks the event that the user saw, or has one that it does not follow. */
function hasParcelMoved(facts) {
  const { events } = facts;
  let seenCount = 0;
  let event = findSeenEvent(facts);
  if (event?.status !== facts.receipt.status) return true;
  while (event) {
    seenCount++;
    const { afterEventId } = event;
    event = events.find(({ id }) => id === afterEventId);
  }
  return seenCount < events.length;
}

const REASONS = {
  // The user or a colleague changed.
  not_permitted: hasLostPermission,
  user_not_in_branch: ({ namedUser }) => !namedUser.active,
  not_a_courier: ({ namedUser }) => namedUser.role !== 'courier',

  // The user discarded the item that was to create the record.
  receipt_not_found: ({ expectedReceipt }) => !expectedReceipt,
  pickup_not_found: ({ expectedPickup }) => !expectedPickup,
  manifest_not_found: ({ expectedManifest, manifest }) =>
    !expectedManifest || manifest.deletedAt !== null,
  no_tariff: ({ input, model }) =>
    !model.findRow('tariffs', input.tariffId ?? input.quote.tariffId),

  // A delayed copy of a refused command arrived after its correction.
  id_in_use: ({ command }) => command.isWithdrawn === true,

  // The receipt changed first.
  edit_conflict: hasEditConflict,
  receipt_cancelled: ({ hasEvent }) => hasEvent('cancelled'),
  illegal_step: (facts, { status }) =>
    facts.hasEvent(status) && (['delivered', 'returned'].includes(status) || hasParcelMoved(facts)),
  parcel_moved: hasParcelMoved,
  parcel_handed_back: ({ hasMark }) => hasMark('handed_back'),
  attempts_exhausted: ({ events }) => events.some(({ attempts }) => attempts >= 3),
  not_voidable: ({ hasEvent, events, input }) =>
    hasEvent('returned') || !events.some(({ id }) => id === input.voidedEventId),
  not_returnable: ({ hasMark }) => hasMark('lost') || hasMark('handed_back'),
  return_exists: ({ expectedReceipt }) => Boolean(expectedReceipt.returnReceiptId),
  wrong_destination: isBoundElsewhere,
  no_destination_branch: isBoundElsewhere,
  other_branch: ({ author, receipt }) =>
    ![receipt.originBranchId, receipt.destinationBranchId].includes(author.branchId),

  // The manifest changed first.
  manifest_not_open: ({ expectedManifest }) => expectedManifest.status !== 'open',
  manifest_not_closed: ({ expectedManifest }) => expectedManifest.status === 'open',
  manifest_not_departed: ({ expectedManifest }) =>
    ['open', 'closed'].includes(expectedManifest.status),
  manifest_departed: ({ expectedManifest }) =>
    ['departed', 'arrived'].includes(expectedManifest.status),
  manifest_empty: ({ input, model }) =>
    model.listLoadedReceiptIds(input.manifestId).every((id) => model.markedReceiptIds.has(id)),
  manifest_not_empty: ({ input, model }) => model.listLoadedReceiptIds(input.manifestId).length > 0,
  in_other_manifest: ({ input, items, isLoaded }) =>
    items.some(({ manifestId }) => manifestId !== input.manifestId && isLoaded(manifestId)),
  not_in_manifest: ({ input, items, isLoaded, model, receipt, manifest, hasEvent }) =>
    // A failed attempt takes a parcel off its run, and the same batch may have loaded it again.
    (manifest.type === 'delivery_run' && hasEvent('failed_attempt')) ||
    model.markedReceiptIds.has(receipt?.id) ||
    !isLoaded(input.manifestId) ||
    items.some(({ manifestId, exit }) => manifestId === input.manifestId && exit !== null),
  unlisted_arrival: ({ input, model }) =>
    !input.acceptUnlisted && !model.requiredStatuses.has(`${input.receiptId} in_transit`),

  // The pickup changed first.
  pickup_cancelled: ({ expectedPickup }) => expectedPickup.status === 'cancelled',
  pickup_completed: ({ expectedPickup }) => expectedPickup.status === 'picked_up',
  pickup_unassigned: ({ expectedPickup }) => expectedPickup.status === 'requested',
  pickup_empty: ({ input, model }) =>
    model
      .listRows('receipts')
      .filter(({ pickupId }) => pickupId === input.pickupId)
      .every(({ id }) => model.requiredStatuses.has(`${id} cancelled`)),
  in_other_pickup: ({ input, expectedReceipt: { pickupId } }) =>
    pickupId !== null && pickupId !== input.pickupId,
  not_in_pickup: ({ input, expectedReceipt }) => expectedReceipt.pickupId !== input.pickupId,

  // Someone else did it first.
  city_covered_elsewhere: hasLostPermission,
  handover_counted: ({ input, model }) =>
    Boolean(model.findRow('handovers', input.handoverId).countedBy),
  day_closed: ({ input, model }) =>
    model
      .listRows('closings')
      .some(
        ({ branchId, userId, date }) =>
          branchId === input.branchId && userId === input.userId && date === input.date,
      ),

  // After a restore, newer work changed a payout's receipts before the payout came back.
  payout_not_due: ({ isResent }) => isResent,
  payout_senders_differ: ({ isResent }) => isResent,
  payout_amount_changed: ({ isResent }) => isResent,

  // The phone's clock was ahead, and the user closed a day that has not begun.
  invalid_input: ({ command, input, timeMs }) =>
    command.name === 'cash.closeDay' && Date.parse(`${input.date}T00:00+07:00`) > timeMs,
};

/** `skippedReceiptId` is set when `refusal` is for one parcel of an applied command. */
export async function checkRefusal(context, command, refusal, skippedReceiptId = undefined) {
  const { input, label, name } = command;
  const description = `${label} was refused with ${refusal.code}`;
  // A phone holds an outcome whose receipt was refused in the same batch. checkWrites demands it later.
  const isHeld = refusal.code === 'receipt_not_found';
  assert(
    isHeld || !OUTCOME_COMMANDS.includes(name),
    `${description}; a delivery outcome must be applied.`,
  );
  const isReasonTrue = REASONS[refusal.code];
  assert(isReasonTrue, `${description}, which is not an allowed reason.`);
  const receiptId = skippedReceiptId ?? input.originalReceiptId ?? input.receiptId;
  const facts = await readFacts(context, command, receiptId);
  assert(isReasonTrue(facts, refusal.details), `${description}, which is not true.`);
}
