import { getEarliestAttentionTime } from '@courier/domain/attention/attention-reasons';
import { getSettlement } from '@courier/domain/cash/settlement';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { LISTED_FIELDS, type ListedField } from '@courier/domain/records/receipt-codec';
import { isVoided, listOvertakenEventIds } from '@courier/domain/status/status-rule';
import type { Row } from '../database/statements';
import { isBranchWork } from '../delivery/delivery-schema';
import { getSearchText, getSortKey } from './receipt-index';

interface DeliveryAttempt {
  at: string;
  userId: string;
  isDelivered: boolean;
}

/** Leaves out voided and overtaken outcomes, so that two reports of one attempt count once. */
function listDeliveryAttempts(receipt: Receipt): DeliveryAttempt[] {
  const outcomes = receipt.events.filter(
    ({ status }) => status === 'delivered' || status === 'failed_attempt',
  );
  if (outcomes.length === 0) return [];
  const overtakenIds = listOvertakenEventIds(receipt);
  return outcomes
    .filter((event) => !isVoided(receipt, event) && !overtakenIds.includes(event.id))
    .map(({ at, holderId, byUserId, status }) => ({
      at,
      userId: holderId ?? byUserId,
      isDelivered: status === 'delivered',
    }));
}

/** Returns SQL that reads a field which has no column from a receipt's packed JSON. */
export function extractReceiptField(field: ListedField): string {
  return `data ->> '$.values[${LISTED_FIELDS.indexOf(field)}]'`;
}

export function getReceiptColumns(receipt: Receipt): Row {
  const { differsAtOrigin, differsAtDoor, awaitsPayout } = getSettlement(receipt);
  const attempts = listDeliveryAttempts(receipt);
  return {
    sortKey: getSortKey(receipt),
    searchText: getSearchText(receipt),
    number: receipt.number,
    status: receipt.status,
    originBranchId: receipt.originBranchId,
    destinationBranchId: receipt.destinationBranchId,
    holderId: receipt.holderId,
    isOpen: receipt.closedAt === null,
    isBranchWork: isBranchWork(receipt),
    costOverridden: receipt.costOverridden,
    differsAtOrigin,
    differsAtDoor,
    awaitsPayout,
    attentionAt: getEarliestAttentionTime(receipt),
    deliveryAttempts: attempts.length > 0 ? attempts : null,
  };
}
