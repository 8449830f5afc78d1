import type { Transaction } from '../database/database';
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

/** Does nothing before the first pull. */
export async function updateSyncPosition(
  transaction: Transaction,
  fields: Partial<SyncPosition>,
): Promise<void> {
  const position = await SYNC_POSITION.run(transaction);
  if (position) await SYNC_POSITION.write(transaction, { ...position, ...fields });
}

export function withCursor(path: string, cursor: string | undefined): string {
  return cursor ? `${path}?cursor=${encodeURIComponent(cursor)}` : path;
}
