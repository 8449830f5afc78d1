import { ATTENTION_INDEXES } from '../attention/attention-schema';
import { CASH_TABLES } from '../cash/cash-tables';
import { ACKNOWLEDGED_COMMAND_TABLES } from '../outbox/acknowledged-commands';
import { SEARCH_TABLES } from '../records/receipt-index';
import { RECORD_COLUMNS } from '../records/record-tables';
import { DELIVERY_INDEX } from '../delivery/delivery-schema';
import { SHORT_ITEMS_INDEX } from '../manifests/manifest-parcels';
import { LOCAL_PHOTO_TABLES } from '../photos/local-photo-schema';
import { REPORT_TABLES } from '../reports/report-schema';
import { WAITING_SCANS_TABLE } from '../scanning/waiting-scans';
import type { Migrations } from './open-database';
import { SETTINGS_TABLE } from './settings';

const CORE_TABLES = [
  `create table branches (id text primary key, ${RECORD_COLUMNS})`,
  `create table users (id text primary key, branchId text, ${RECORD_COLUMNS})`,
  `create table coverage (id text primary key, branchId text, ${RECORD_COLUMNS})`,

  `create table tariffs (id text primary key, originBranchId text, destinationCity text, ${RECORD_COLUMNS})`,
  'create index tariffsByCity on tariffs (destinationCity)',

  `create table pickups (id text primary key, assignedCourierId text, date text, ${RECORD_COLUMNS})`,
  'create index pickupsByClosing on pickups (closedAt, date)',

  `create table manifests (id text primary key, code text, createdAt text, ${RECORD_COLUMNS})`,
  'create index manifestsByCode on manifests (code)',
  'create index manifestsByClosing on manifests (closedAt, createdAt)',

  `create table receipts (
    sortKey integer primary key, id text not null unique, number text, status text,
    originBranchId text, destinationBranchId text, holderId text, searchText text,
    isOpen integer, isBranchWork integer, costOverridden integer,
    differsAtOrigin integer, differsAtDoor integer, awaitsPayout integer, attentionAt text,
    deliveryAttempts text, ${RECORD_COLUMNS})`,
  'create index receiptsByNumber on receipts (number)',
  'create index receiptsByStatus on receipts (status)',
  ...SEARCH_TABLES,

  `create table manifestItems (
    id text primary key, manifestId text, receiptId text, exit text, addedAt text,
    ${RECORD_COLUMNS})`,
  'create index itemsByManifest on manifestItems (manifestId, addedAt, receiptId, exit)',
  SHORT_ITEMS_INDEX,
  'create index itemsByReceipt on manifestItems (receiptId)',

  `create table photos (id text primary key, receiptId text, ${RECORD_COLUMNS})`,
  'create index photosByReceipt on photos (receiptId)',
];

const SYNC_TABLES = [
  // The server's version of each pending record. `data` is null for a record created locally.
  'create table serverCopies (type text, id text, data text, primary key (type, id)) without rowid',
  `create table outbox (
    sequence integer primary key, id text not null, entity text not null, entityId text not null,
    operation text not null, state text not null, attempts integer not null,
    submissionId text not null, nextAttemptAt integer not null, lastError text,
    payload text not null)`,
  "create index pendingSubmissions on outbox (submissionId) where state = 'pending'",
  "create index failedItemsByEntity on outbox (entityId) where state <> 'pending'",
  WAITING_SCANS_TABLE,
  `create table numberBlocks (
    branchId text not null, installId text not null, next integer not null, last integer not null)`,
];

/** The schema of the database that each user has on a phone. */
export const ACCOUNT_MIGRATIONS: Migrations = [
  [
    SETTINGS_TABLE,
    ...CORE_TABLES,
    ...SYNC_TABLES,
    ...ACKNOWLEDGED_COMMAND_TABLES,
    ...CASH_TABLES,
    ...REPORT_TABLES,
    ...LOCAL_PHOTO_TABLES,
    ...ATTENTION_INDEXES,
    DELIVERY_INDEX,
  ],
];
