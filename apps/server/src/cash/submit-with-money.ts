import { listCollections } from '@courier/domain/cash/collection-fields';
import type { PaymentMethod } from '@courier/domain/cash/ledger-entry';
import {
  COMMANDS_WITH_ORIGIN_PAYMENT,
  listOriginPayments,
} from '@courier/domain/cash/origin-payments';
import type { CommandRequest } from '@courier/domain/commands/registry';
import type { Actor } from '@courier/domain/users/user';
import { applySubmissions, type Submission } from '../commands/submit-commands';
import { changeRecords } from '../records/change-records';
import type { RecordChange } from '../records/write-records';
import type { ServerContext } from '../server-context';

/** What was taken at the door. It defaults to the amount due, in cash. */
export interface Collection {
  collectedAmount?: number | null;
  collectionMethod?: PaymentMethod;
}

/** Applies a command on one receipt together with the money that it implies, as a phone's screens do. */
export async function submitWithMoney(
  context: ServerContext,
  actor: Actor,
  submission: Submission,
  { collectionMethod: method = 'cash', collectedAmount: amount = null }: Collection = {},
): Promise<void> {
  const { createId } = context;
  const listMoneyRequests = ({ previous, next }: RecordChange<'receipt'>): CommandRequest[] => {
    if (submission.name === 'delivery.deliver') {
      return listCollections(
        [next],
        { collectorId: next.holderId ?? actor.id, method, amount },
        createId,
      );
    }
    return COMMANDS_WITH_ORIGIN_PAYMENT.includes(submission.name)
      ? listOriginPayments(previous, next, createId)
      : [];
  };

  await changeRecords(context.database, async (unit) => {
    await applySubmissions(context, unit, actor, [submission]);
    // A repeated command changes no receipt, so it implies no money.
    const receiptChanges = unit
      .listChanges()
      .filter((change) => change.type === 'receipt') as RecordChange<'receipt'>[];
    const moneySubmissions = receiptChanges
      .flatMap(listMoneyRequests)
      .map((request) => ({ id: createId(), ...request }));
    if (moneySubmissions.length > 0) await applySubmissions(context, unit, actor, moneySubmissions);
  });
}
