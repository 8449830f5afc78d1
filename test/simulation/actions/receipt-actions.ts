import { withOriginPayments } from '@courier/client/cash/with-origin-payments';
import { buildAttachRequests } from '@courier/client/pickups/attach-new-receipt';
import { listReceiptActions } from '@courier/domain/receipts/receipt-actions';
import { drawQuote, drawReceiptFields, settleWithSender } from './receipt-form';

/** Returns a function that lists the receipts whose screen offers `actionName`. */
export function selectReceiptsOffering(actionName) {
  return async (session) => {
    const liveItems = await session.listRecords('manifestItem', ({ exit }) => exit === null);
    return session.listRecords('receipt', (receipt) => {
      const isInManifest = liveItems.some(({ receiptId }) => receiptId === receipt.id);
      return listReceiptActions(session.actor, receipt, { isInManifest }).includes(actionName);
    });
  };
}

export async function createReceipt(session, pickup = undefined) {
  const fields = drawReceiptFields(session);
  const quote = await drawQuote(session, fields);
  if (!quote) return;
  const result = await session.submitCommands(async (scope) => {
    const receiptId = scope.createId();
    const number = await scope.takeNumber('receipt');
    const input = { receiptId, number, fields, quote, trackingKey: scope.createId() };
    return [
      ...(await withOriginPayments(scope, { name: 'receipt.create', input })),
      ...(await buildAttachRequests(scope.transaction, session.actor, pickup?.id, receiptId)),
    ];
  });
  if (!result.ok) return;
  settleWithSender(session, undefined, { fields, quote });
  session.world.labels.push(result.changes.receipt[0]);
}

async function editReceipt(session, receipt) {
  const fields = drawReceiptFields(session);
  if (session.random.drawBoolean(0.5)) fields.destinationCity = receipt.destinationCity;
  const quote = await drawQuote(session, fields, receipt);
  if (!quote) return;
  const { id: receiptId, version: baseVersion, lastEditId: baseEditId } = receipt;
  const input = { receiptId, baseVersion, baseEditId, fields, quote };
  const result = await session.submitCommands((scope) =>
    withOriginPayments(scope, { name: 'receipt.edit', input }),
  );
  if (result.ok) settleWithSender(session, receipt, input);
}

async function cancelReceipt(session, receipt) {
  const result = await session.submitCommands((scope) =>
    withOriginPayments(scope, {
      name: 'receipt.cancel',
      input: { ...scope.createStep(receipt), note: session.drawText() },
    }),
  );
  if (result.ok) settleWithSender(session, receipt, undefined);
}

export const RECEIPT_ACTIONS = [
  { weight: 3, perform: createReceipt },
  { weight: 2, listTargets: selectReceiptsOffering('edit'), perform: editReceipt },
  { weight: 0.7, listTargets: selectReceiptsOffering('cancel'), perform: cancelReceipt },
  {
    weight: 1,
    listTargets: selectReceiptsOffering('pickUp'),
    perform: (session, receipt) => session.submitStep('receipt.pickUp', receipt),
  },
  {
    weight: 2,
    listTargets: selectReceiptsOffering('receive'),
    perform: (session, { number }) => session.scanLabel({ kind: 'receive' }, number),
  },
  {
    weight: 0.3,
    listTargets: (session) => session.listRecords('receipt'),
    perform: (session, { id, pieces }) =>
      session.submitCommand('print.recordLabel', {
        receiptId: id,
        piece: session.random.drawInteger(1, pieces),
      }),
  },
  {
    weight: 0.3,
    listTargets: (session) => session.listRecords('receipt'),
    perform: (session, { id }) => session.submitCommand('print.recordReceipt', { receiptId: id }),
  },
];
