// States who may hold a record without using the product's visibility rules.

import { decodeBatch } from '@courier/domain/sync/record-columns';

const CASH_OWNER_FIELDS = {
  handover: 'fromUserId',
  cashBalance: 'userId',
  ledgerEntry: 'userId',
  closing: 'userId',
};

export function mayHoldRecord(user, type, record) {
  if (type === 'branch' || type === 'coverage') return true;
  const branchIds =
    'branchId' in record ? [record.branchId] : [record.originBranchId, record.destinationBranchId];
  if (!branchIds.includes(user.branchId)) return false;
  if (user.role !== 'courier') return true;
  if (type === 'payout') return false;
  return !(type in CASH_OWNER_FIELDS) || record[CASH_OWNER_FIELDS[type]] === user.id;
}

export function listLeakedRecords(user, replyRecords) {
  return Object.entries(decodeBatch(replyRecords)).flatMap(([type, records]) =>
    records.filter((record) => !mayHoldRecord(user, type, record)),
  );
}
