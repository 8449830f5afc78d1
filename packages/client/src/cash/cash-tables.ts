import { RECORD_COLUMNS } from '../records/record-tables';

export const CASH_TABLES = [
  `create table cashBalances (id text primary key, userId text, ${RECORD_COLUMNS})`,

  `create table handovers (id text primary key, fromUserId text, declaredAt text, ${RECORD_COLUMNS})`,
  'create index handoversByClosing on handovers (closedAt, declaredAt)',
  'create index handoversByTime on handovers (declaredAt, id)',

  `create table payouts (id text primary key, ${RECORD_COLUMNS})`,
  'create index payoutsByTime on payouts (closedAt)',

  `create table ledgerEntries (
    id text primary key, userId text, receiptId text, originBranchId text, method text,
    amount integer, at text, ${RECORD_COLUMNS})`,
  'create index entriesByReceipt on ledgerEntries (receiptId)',
  'create index entriesByTime on ledgerEntries (at, method, userId, amount)',
  `create index unmatchedEntries on ledgerEntries (receiptId, amount)
    where originBranchId is null and receiptId is not null`,

  `create table closings (id text primary key, userId text, date text, ${RECORD_COLUMNS})`,

  'create index receiptsDifferingAtOrigin on receipts (originBranchId) where differsAtOrigin',
  'create index receiptsDifferingAtDoor on receipts (destinationBranchId) where differsAtDoor',
  'create index receiptsAwaitingPayout on receipts (originBranchId) where awaitsPayout',
  "create index overriddenReceipts on receipts (originBranchId) where data ->> 'costOverridden'",
  `create index cancelledReceipts on receipts (originBranchId, data ->> 'updatedAt')
    where status = 'cancelled'`,
];
