import { canRecordOutcome, type OutcomeKind } from '@courier/domain/delivery/outcome-fields';
import { getDeliveryContact } from '@courier/domain/receipts/delivery-contact';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Actor } from '@courier/domain/users/user';
import type { LiveQuery } from '../database/database';
import { JSON_LIST } from '../database/statements';
import { selectRecords } from '../records/read-records';
import { IS_IN_DELIVERY } from './delivery-schema';

/**
 * Selects the requested receipts and then the recipient's other parcels, where `actor` may record
 * the outcome. It watches no table: a form keeps the receipts with which it was opened.
 */
export function queryOutcomeCandidates(
  actor: Actor,
  kind: OutcomeKind,
  receiptIds: readonly string[],
): LiveQuery<Receipt[]> {
  const isEligible = (receipt: Receipt): boolean => canRecordOutcome(actor, receipt, kind);
  return {
    tables: [],
    async run(reader) {
      const idList = JSON.stringify(receiptIds);
      const requestedReceipts = (
        await selectRecords(reader, 'receipt', `where id in ${JSON_LIST} order by sortKey`, [
          idList,
        ])
      ).filter(isEligible);
      if (!requestedReceipts[0]) return [];

      const { phone } = getDeliveryContact(requestedReceipts[0]);
      // The phone number may be in a correction, so SQL only narrows the rows by their text.
      const otherReceipts = await selectRecords(
        reader,
        'receipt',
        `where ${IS_IN_DELIVERY} and destinationBranchId = ? and id not in ${JSON_LIST}
          and (? <> 'courier' or holderId = ?) and instr(data, ?)`,
        [actor.branchId, idList, actor.role, actor.id, phone],
      );
      return [...requestedReceipts, ...otherReceipts.filter(isEligible)].filter(
        (receipt) => getDeliveryContact(receipt).phone === phone,
      );
    },
  };
}
