import type { SkippedParcel } from '@courier/domain/commands/command';
import type { CommandEnvelope } from '@courier/domain/commands/execution';
import type { BaseRevision } from '@courier/domain/commands/recovery';
import type { Remark } from '@courier/domain/receipts/remark';
import {
  RECORD_SCHEMAS,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import type { StatusEvent } from '@courier/domain/status/status-event';
import type { Assignment } from '@courier/domain/users/assignment';
import type { ColumnType, Generated } from 'kysely';

export const RECORD_TABLES = {
  branch: 'branches',
  user: 'users',
  coverage: 'coverage',
  tariff: 'tariffs',
  pickup: 'pickups',
  manifest: 'manifests',
  receipt: 'receipts',
  manifestItem: 'manifestItems',
  photo: 'photos',
  handover: 'handovers',
  payout: 'payouts',
  cashBalance: 'cashBalances',
  ledgerEntry: 'ledgerEntries',
  closing: 'closings',
} as const satisfies Record<RecordType, string>;

/** The fields of a receipt that have a table of their own. */
export const TIMELINE_TABLES = { events: 'statusEvents', remarks: 'remarks' } as const;

const COLUMN_LISTS = Object.fromEntries(
  Object.entries(RECORD_SCHEMAS).map(([type, { shape }]) => {
    const columns = Object.keys(shape).filter((field) => !(field in TIMELINE_TABLES));
    return [type, columns.map((column) => `"${column}"`).join()];
  }),
) as Record<RecordType, string>;

/** Returns the quoted column names of the table of `type`, separated by commas. */
export function formatColumnList(type: RecordType): string {
  return COLUMN_LISTS[type];
}

type RecordTables = {
  [Type in RecordType as (typeof RECORD_TABLES)[Type]]: Omit<RecordMap[Type], 'events' | 'remarks'>;
};

export interface FeedRow {
  branchId: string;
  type: RecordType;
  recordId: string;
  position: number;
  closedAt: string;
  isRemoval: boolean;
}

export interface Tables extends RecordTables {
  statusEvents: StatusEvent;
  remarks: Remark;
  syncEpoch: { epoch: string; restoredAt: string | null };
  feedCounters: { branchId: string; position: number };
  feed: FeedRow;
  appliedCommands: {
    id: string;
    userId: string;
    receivedAt: string;
    skipped: SkippedParcel[] | null;
    baseRevisions: BaseRevision[] | null;
  };
  waitingCommands: {
    sequence: Generated<number>;
    id: string;
    userId: string;
    envelope: ColumnType<CommandEnvelope, string, never>;
    appliedAt: string | null;
    awaitedKey: string | null;
    awaitedRevision: number | null;
    isSuspended: boolean;
  };
  numberSequences: { branchId: string; lastReserved: number };
  numberBlocks: {
    id: string;
    branchId: string;
    userId: string;
    deviceId: string;
    first: number;
    last: number;
    reservedAt: string;
  };
  accounts: { userId: string; passwordHash: string; lastSyncedAt: string | null };
  formerAssignments: Assignment & { userId: string; endedAt: string };
  sessions: {
    keyHash: string;
    userId: string;
    usedRefreshHash: string | null;
    expiresAt: string;
    isRevoked: boolean;
  };
  tokenPairs: {
    accessHash: string;
    accessExpiresAt: string;
    refreshHash: string;
    parentRefreshHash: string | null;
    sessionKeyHash: string;
  };
  signInAttempts: { keyHash: string; attemptCount: number; expiresAt: string };
}
