import { createRemarkTarget } from '@courier/domain/remarks/append-remark';
import { listExceptionActions } from '@courier/domain/remarks/exception-actions';
import { listVoidableOutcomes } from '@courier/domain/remarks/void-outcome';
import { AGENTS } from './roles';

function selectReceiptsOffering(actionName) {
  return (session) =>
    session.listRecords('receipt', (receipt) =>
      listExceptionActions(session.actor, receipt).includes(actionName),
    );
}

function submitRemark(session, name, receipt, input) {
  const target = createRemarkTarget(receipt, session.now);
  return session.submitCommand(name, { ...target, text: session.drawText(), ...input });
}

function defineRemarkAction(weight, actionName, commandName, input = {}) {
  return {
    weight,
    listTargets: selectReceiptsOffering(actionName),
    perform: (session, receipt) => submitRemark(session, commandName, receipt, input),
  };
}

function voidOutcome(session, receipt) {
  const voidedEventId = session.random.drawItem(listVoidableOutcomes(receipt)).id;
  return submitRemark(session, 'remark.voidOutcome', receipt, { voidedEventId });
}

function createReturnReceipt(session, original) {
  const charge = session.actor.role === 'supervisor' ? session.random.drawItem([0, 12_500]) : 0;
  return session.submitCommands(async ({ createId, takeNumber }) => ({
    name: 'receipt.createReturn',
    input: {
      receiptId: createId(),
      originalReceiptId: original.id,
      number: await takeNumber('receipt'),
      trackingKey: createId(),
      charge,
    },
  }));
}

export const EXCEPTION_ACTIONS = [
  defineRemarkAction(0.4, 'addNote', 'remark.addNote', { correctedPhone: '081300000001' }),
  {
    ...defineRemarkAction(0.5, 'addNote', 'remark.recordFollowUp'),
    roles: AGENTS,
  },
  defineRemarkAction(0.3, 'markDamaged', 'remark.markParcel', { kind: 'damaged' }),
  defineRemarkAction(0.8, 'markLost', 'remark.markParcel', { kind: 'lost' }),
  defineRemarkAction(0.8, 'handBack', 'remark.markParcel', { kind: 'handed_back' }),
  defineRemarkAction(2, 'reinstate', 'remark.reinstateParcel'),
  { weight: 5, listTargets: selectReceiptsOffering('voidOutcome'), perform: voidOutcome },
  { weight: 12, listTargets: selectReceiptsOffering('createReturn'), perform: createReturnReceipt },
];
