import { listTotalsTriggers, truncateToHour } from '../database/totals-triggers';

export const REPORT_TABLES = [
  "create index uncancelledReceipts on receipts (originBranchId) where status <> 'cancelled'",

  // The delivery attempts of each hour, by destination branch and courier.
  `create table attemptTotals (
    branchId text, hour text, userId text, attemptCount integer, deliveredCount integer,
    primary key (branchId, hour, userId)) without rowid`,
  ...listTotalsTriggers({
    table: 'receipts',
    column: 'deliveryAttempts',
    buildStatement: (row, sign) => `insert into attemptTotals
      select ${row}.destinationBranchId, ${truncateToHour("value ->> 'at'")}, value ->> 'userId',
        ${sign}, ${sign} * (value ->> 'isDelivered')
      from json_each(${row}.deliveryAttempts) where ${row}.destinationBranchId is not null
      on conflict do update set attemptCount = attemptCount + excluded.attemptCount,
        deliveredCount = deliveredCount + excluded.deliveredCount`,
  }),
];
