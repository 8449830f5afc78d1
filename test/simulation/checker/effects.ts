// What each applied command must leave on the server, as (model, input, command) => void.
import { CASH_EFFECTS } from './cash-effects';
import { NOT_NULL } from './check-columns';

function expectEvent(status) {
  return (model, { eventId, receiptId, note }, { user }) => {
    model.updateRow('statusEvents', eventId, { receiptId, status, note, byUserId: user.id });
    model.requiredStatuses.add(`${receiptId} ${status}`);
  };
}

function expectParcelStatus(model, { input, skippedReceiptIds }, status) {
  for (const { receiptId } of input.parcels) {
    if (!skippedReceiptIds.includes(receiptId))
      model.requiredStatuses.add(`${receiptId} ${status}`);
  }
}

function expectNewReceipt(model, { receiptId, number, fields, quote }, { user }) {
  model.updateRow('receipts', receiptId, {
    ...fields,
    number,
    totalCost: quote?.totalCost,
    createdBy: user.id,
    version: 1,
    lastEditId: null,
    pickupId: null,
    printedPieces: [],
  });
}

function expectRemark(model, { receiptId, text }, { id, user }) {
  model.updateRow('remarks', id, { receiptId, text, byUserId: user.id });
}

function expectManifestColumns(columns) {
  return (model, { manifestId }) => model.updateRow('manifests', manifestId, columns);
}

const RECEIPT_EFFECTS = {
  'receipt.create': expectNewReceipt,
  'receipt.createReturn'(model, input, command) {
    const { receiptId, originalReceiptId, charge } = input;
    expectNewReceipt(model, input, command);
    model.updateRow('receipts', receiptId, {
      returnOfReceiptId: originalReceiptId,
      totalCost: charge,
    });
    model.updateRow('receipts', originalReceiptId, { returnReceiptId: receiptId });
  },
  'receipt.edit'(model, { receiptId, fields, quote: { totalCost } }, { id }) {
    const version = model.findRow('receipts', receiptId).version + 1;
    model.updateRow('receipts', receiptId, { ...fields, totalCost, version, lastEditId: id });
  },
  'receipt.cancel'(model, input, command) {
    expectEvent('cancelled')(model, input, command);
    const { returnOfReceiptId } = model.findRow('receipts', input.receiptId);
    if (model.findRow('receipts', returnOfReceiptId)?.returnReceiptId === input.receiptId)
      model.updateRow('receipts', returnOfReceiptId, { returnReceiptId: null });
  },
  'receipt.pickUp': expectEvent('picked_up'),
  'receipt.receive': expectEvent('at_origin'),
  'delivery.start': expectEvent('out_for_delivery'),
  'delivery.deliver': expectEvent('delivered'),
  'delivery.fail': expectEvent('failed_attempt'),
  'delivery.return': expectEvent('returned'),
  'remark.addNote': expectRemark,
  'remark.recordFollowUp': expectRemark,
  'remark.markParcel'(model, input, command) {
    expectRemark(model, input, command);
    if (input.kind !== 'damaged') model.markedReceiptIds.add(input.receiptId);
  },
  // It writes nothing when another phone has lifted the mark.
  'remark.reinstateParcel': () => undefined,
  // Two voids of one event write one remark.
  'remark.voidOutcome': (model, { voidedEventId }) => model.voidedEventIds.add(voidedEventId),
  'print.recordLabel'(model, { receiptId, piece }) {
    const pieces = new Set([...model.findRow('receipts', receiptId).printedPieces, piece]);
    model.updateRow('receipts', receiptId, { printedPieces: [...pieces].sort() });
  },
  'print.recordReceipt': (model, { receiptId }) =>
    model.updateRow('receipts', receiptId, { receiptPrinted: true }),
};

const MANIFEST_EFFECTS = {
  'manifest.create': (model, { manifestId, code, fields }) =>
    model.updateRow('manifests', manifestId, { ...fields, code, status: 'open', deletedAt: null }),
  'manifest.addReceipt': (model, { manifestId, receiptId }) =>
    model.updateRow('manifestItems', `${manifestId}:${receiptId}`, {
      manifestId,
      receiptId,
      exit: undefined,
    }),
  'manifest.removeReceipt': (model, { manifestId, receiptId }) =>
    model.updateRow('manifestItems', `${manifestId}:${receiptId}`, { exit: 'removed' }),
  'manifest.close'(model, { manifestId }) {
    if (model.findRow('manifests', manifestId).status === 'open')
      model.updateRow('manifests', manifestId, { status: 'closed' });
  },
  'manifest.reopen': expectManifestColumns({ status: 'open' }),
  'manifest.delete': expectManifestColumns({ deletedAt: NOT_NULL }),
  'manifest.arrive': expectManifestColumns({ status: 'arrived' }),
  'print.recordSheet': expectManifestColumns({ sheetPrinted: true }),
  'manifest.depart'(model, { manifestId }, command) {
    const { status, type } = model.findRow('manifests', manifestId);
    // A second departure leaves alone the parcels that have left the manifest.
    if (status !== 'closed') return;
    model.updateRow('manifests', manifestId, { status: 'departed' });
    expectParcelStatus(model, command, type === 'outbound' ? 'in_transit' : 'out_for_delivery');
  },
  'manifest.scanArrival': (model, { receiptId }) =>
    model.requiredStatuses.add(`${receiptId} at_destination`),
};

const PICKUP_EFFECTS = {
  'pickup.request'(model, { pickupId, fields }, { user, roleOnServer }) {
    const assignedCourierId = roleOnServer === 'courier' ? user.id : null;
    const status = assignedCourierId ? 'assigned' : 'requested';
    model.updateRow('pickups', pickupId, { ...fields, assignedCourierId, status });
  },
  'pickup.edit'(model, { pickupId, baseFields, fields }) {
    const changes = Object.entries(fields).filter(([name, value]) => value !== baseFields[name]);
    model.updateRow('pickups', pickupId, Object.fromEntries(changes));
  },
  'pickup.assign'(model, { pickupId, courierId }) {
    if (model.findRow('pickups', pickupId).assignedCourierId !== courierId)
      model.updateRow('pickups', pickupId, { assignedCourierId: courierId, status: 'assigned' });
  },
  'pickup.start'(model, { pickupId }, { user, roleOnServer }) {
    const { status, assignedCourierId } = model.findRow('pickups', pickupId);
    if (status === 'assigned' && (roleOnServer !== 'courier' || assignedCourierId === user.id))
      model.updateRow('pickups', pickupId, { status: 'on_the_way' });
  },
  'pickup.attachReceipt': (model, { pickupId, receiptId }) =>
    model.updateRow('receipts', receiptId, { pickupId }),
  'pickup.detachReceipt'(model, { pickupId, receiptId }) {
    if (model.findRow('receipts', receiptId)?.pickupId === pickupId)
      model.updateRow('receipts', receiptId, { pickupId: null });
  },
  'pickup.complete'(model, { pickupId }, command) {
    const isFirstCompletion = model.findRow('pickups', pickupId).status !== 'picked_up';
    if (isFirstCompletion && command.roleOnServer === 'courier')
      model.updateRow('pickups', pickupId, { assignedCourierId: command.user.id });
    model.updateRow('pickups', pickupId, { status: 'picked_up', cancelReason: null });
    expectParcelStatus(model, command, 'picked_up');
  },
  'pickup.cancel'(model, { pickupId, cancelReason }) {
    if (model.findRow('pickups', pickupId).status !== 'cancelled')
      model.updateRow('pickups', pickupId, { status: 'cancelled', cancelReason });
  },
};

const SETTINGS_EFFECTS = {
  'tariff.set': (model, { tariffId, fields }) => model.updateRow('tariffs', tariffId, fields),
  'tariff.retire': (model, { tariffId }) =>
    model.updateRow('tariffs', tariffId, { retiredAt: NOT_NULL }),
  'coverage.add': (model, { city }, { user }) =>
    model.updateRow('coverage', city, { branchId: user.branchId }),
  'coverage.remove'(model, { city }) {
    if (model.findRow('coverage', city)) model.updateRow('coverage', city, { branchId: null });
  },
  'user.setLanguage': (model, { userId, language }) =>
    model.updateRow('users', userId, { language }),
};

export const EFFECTS = {
  ...RECEIPT_EFFECTS,
  ...MANIFEST_EFFECTS,
  ...PICKUP_EFFECTS,
  ...CASH_EFFECTS,
  ...SETTINGS_EFFECTS,
};
