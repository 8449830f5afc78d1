import { defineSetting } from '../database/settings';

/** How far the phone has read. It is stored in the transaction that stores the records. */
export interface SyncPosition {
  epoch: string;
  cursor: string;
  /** Null once all open work and history has been read. */
  backfillCursor: string | null;
  isOpenWorkComplete: boolean;
  lastSyncedAt: string;
  /** True from a new epoch until its reset, while the phone still shows records from before the restore. */
  isResending?: boolean;
}

export const SYNC_POSITION = defineSetting<SyncPosition>('syncPosition');

export function withCursor(path: string, cursor: string | undefined): string {
  return cursor ? `${path}?cursor=${encodeURIComponent(cursor)}` : path;
}
