import { listTotalsTriggers, truncateToHour } from '../database/totals-triggers';
import { extractReceiptField } from '../records/receipt-columns';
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
    purpose text, amount integer, at text, ${RECORD_COLUMNS})`,
  'create index entriesByReceipt on ledgerEntries (receiptId)',
  'create index entriesByTime on ledgerEntries (at, userId)',
  `create index unmatchedEntries on ledgerEntries (receiptId, amount)
    where originBranchId is null and receiptId is not null`,

  // The sums of the entries of each hour. `shipping` includes every method.
  `create table ledgerTotals (
    hour text, userId text, cash integer, shipping integer, primary key (hour, userId)) without rowid`,
  ...listTotalsTriggers({
    table: 'ledgerEntries',
    column: 'amount',
    buildStatement: (row, sign) => `insert into ledgerTotals values (
        ${truncateToHour(`${row}.at`)}, ${row}.userId,
        iif(${row}.method = 'cash', ${sign} * ${row}.amount, 0),
        iif(${row}.method <> 'waived' and ${row}.purpose <> 'cod', ${sign} * ${row}.amount, 0))
      on conflict do update set cash = cash + excluded.cash, shipping = shipping + excluded.shipping`,
  }),

  `create table closings (id text primary key, userId text, date text, ${RECORD_COLUMNS})`,

  'create index receiptsDifferingAtOrigin on receipts (originBranchId) where differsAtOrigin',
  'create index receiptsDifferingAtDoor on receipts (destinationBranchId) where differsAtDoor',
  `create index receiptsAwaitingPayout on receipts (originBranchId, ${extractReceiptField('senderPhone')})
    where awaitsPayout`,
  'create index overriddenReceipts on receipts (originBranchId) where costOverridden',
  `create index cancelledReceipts on receipts (originBranchId, ${extractReceiptField('updatedAt')})
    where status = 'cancelled'`,
];
