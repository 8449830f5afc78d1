// A waiting scan is a scan of a receipt that has not synced to this phone yet.
import type { Refusal } from '@courier/domain/refusals/refusal';
import type { LiveQuery, SqlReader, Transaction } from '../database/database';
import type { SqlValue } from '../ports';
import { mergeScans, type Scan } from './scan';
import { serializeTarget, type ScanTarget } from './scan-target';

export const WAITING_SCANS_TABLE = `create table waitingScans (
  id integer primary key, target text not null, number text not null, pieces text not null,
  scannedAt text not null, lookedUpAt text, refusal text, unique (target, number))`;

export interface WaitingScan extends Scan {
  id: number;
  target: ScanTarget;
  /** Set when the scan was refused later. It then stays until the user removes it. */
  refusal: Refusal | null;
}

export async function selectWaitingScans(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<WaitingScan[]> {
  const rows = await reader.select<{ scan: string }>(
    `select json_object('id', id, 'target', json(target), 'number', number, 'pieces', json(pieces),
      'scannedAt', scannedAt, 'refusal', json(refusal)) as scan from waitingScans ${clauses}`,
    parameters,
  );
  return rows.map(({ scan }) => JSON.parse(scan) as WaitingScan);
}

export async function findWaitingScan(
  reader: SqlReader,
  target: ScanTarget,
  number: string,
): Promise<WaitingScan | undefined> {
  const scans = await selectWaitingScans(reader, 'where target = ? and number = ?', [
    serializeTarget(target),
    number,
  ]);
  return scans[0];
}

export async function saveWaitingScan(
  transaction: Transaction,
  target: ScanTarget,
  scan: Scan,
): Promise<void> {
  const { number, pieces, scannedAt } = mergeScans(
    await findWaitingScan(transaction, target, scan.number),
    scan,
  );
  await transaction.execute(
    'insert or replace into waitingScans (target, number, pieces, scannedAt) values (?, ?, ?, ?)',
    [serializeTarget(target), number, JSON.stringify(pieces), scannedAt],
  );
}

export function removeWaitingScan(
  transaction: Transaction,
  target: ScanTarget,
  number: string,
): Promise<void> {
  return transaction.execute('delete from waitingScans where target = ? and number = ?', [
    serializeTarget(target),
    number,
  ]);
}

export function updateWaitingScan(
  transaction: Transaction,
  { target, number }: WaitingScan,
  { lookedUpAt, refusal }: { lookedUpAt?: string; refusal?: Refusal },
): Promise<void> {
  return transaction.execute(
    'update waitingScans set lookedUpAt = ?, refusal = ? where target = ? and number = ?',
    [lookedUpAt ?? null, refusal ? JSON.stringify(refusal) : null, serializeTarget(target), number],
  );
}

export function queryWaitingScanPage(
  lastScan: WaitingScan | undefined,
  limit: number,
): LiveQuery<WaitingScan[]> {
  return {
    tables: ['waitingScans'],
    run: (reader) =>
      selectWaitingScans(reader, 'where id > ? order by id limit ?', [lastScan?.id ?? 0, limit]),
  };
}

export interface WaitingScanCounts {
  waitingCount: number;
  refusedCount: number;
}

/** Counts the waiting scans of `target`, or of every target. */
export function queryWaitingScanCounts(
  target?: ScanTarget,
): LiveQuery<WaitingScanCounts | undefined> {
  return {
    tables: ['waitingScans'],
    async run(reader) {
      const [counts] = await reader.select<WaitingScanCounts>(
        `select count(*) - count(refusal) as waitingCount, count(refusal) as refusedCount
          from waitingScans ${target ? 'where target = ?' : ''}`,
        target ? [serializeTarget(target)] : [],
      );
      return counts;
    },
  };
}
