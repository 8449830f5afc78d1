import type { Receipt } from '@courier/domain/receipts/receipt';
import { queryById } from '@courier/domain/records/record-query';
import { sql } from 'kysely';
import { selectRecords } from '../records/read-records';
import type { UnitOfWork } from '../records/unit-of-work';

const ROUTING_LOCK_KEY = 1;

/**
 * Gives a destination branch to each receipt that lacks one and whose city is now covered. Returns
 * those receipts as they were before.
 */
export async function routeReceipts(unit: UnitOfWork): Promise<Receipt[]> {
  const { transaction, records } = unit;
  const stagedCoverage = unit.listChangedRecords('coverage');
  const stagedReceipts = unit
    .listChangedRecords('receipt')
    .filter((receipt) => !receipt.destinationBranchId);
  if (stagedCoverage.length === 0 && stagedReceipts.length === 0) return [];

  // Without the lock, a new receipt and new coverage that commit concurrently would miss each other.
  await sql`select pg_advisory_xact_lock(${ROUTING_LOCK_KEY})`.execute(transaction);
  const receiptCities = stagedReceipts.map((receipt) => receipt.destinationCity);
  const storedCoverage = await selectRecords(
    transaction,
    'coverage',
    sql`id = any(${receiptCities})`,
  );
  const branchIdsByCity = new Map(
    [...storedCoverage, ...stagedCoverage].map(({ id, branchId }) => [id, branchId]),
  );

  const storedReceipts = await transaction
    .selectFrom('receipts')
    .select('id')
    .where('destinationBranchId', 'is', null)
    .where(sql<boolean>`"destinationCity" = any(${stagedCoverage.map(({ id }) => id)})`)
    .orderBy('id')
    .execute();
  await unit.loadRecords(storedReceipts.map(({ id }) => queryById('receipt', id)));

  const routedReceipts: Receipt[] = [];
  for (const { id } of [...stagedReceipts, ...storedReceipts]) {
    const receipt = records.find('receipt', id);
    const destinationBranchId = receipt && branchIdsByCity.get(receipt.destinationCity);
    if (destinationBranchId && !receipt.destinationBranchId) {
      unit.stageChanges({ receipt: [{ ...receipt, destinationBranchId }] });
      routedReceipts.push(receipt);
    }
  }
  return routedReceipts;
}
