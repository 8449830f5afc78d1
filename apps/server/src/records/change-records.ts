import pg from 'pg';
import { routeReceipts } from '../coverage/route-receipts';
import type { Database } from '../database/database';
import { publishChanges } from '../feed/publish-changes';
import type { Snapshot } from '../feed/snapshots';
import { UnitOfWork } from './unit-of-work';
import { isRevisionConflict, writeRecords, type RecordChange } from './write-records';

const MAX_ATTEMPTS = 4;

/** SQLSTATE deadlock_detected, unique_violation and exclusion_violation. */
const RACE_ERROR_CODES = ['40P01', '23505', '23P01'];

function isRaceError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (isRevisionConflict(error) || RACE_ERROR_CODES.includes(error.code ?? ''))
  );
}

/**
 * The only way to write synchronized records: runs `work` in a transaction, then writes what it
 * staged and publishes it to the change feed. `work` runs again after losing a race.
 */
export async function changeRecords<Result>(
  database: Database,
  work: (unit: UnitOfWork) => Promise<Result>,
): Promise<{ result: Result; changes: RecordChange[]; snapshots: Snapshot[] }> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await database.transaction().execute(async (transaction) => {
        const unit = new UnitOfWork(transaction);
        const result = await work(unit);
        await routeReceipts(unit);
        const changes = unit.listChanges();
        await writeRecords(transaction, changes);
        return { result, changes, snapshots: await publishChanges(transaction, changes) };
      });
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !isRaceError(error)) throw error;
    }
  }
}
