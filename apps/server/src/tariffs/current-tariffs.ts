import type { Tariff } from '@courier/domain/tariffs/tariff';
import type { Database } from '../database/database';

export function listCurrentTariffs(database: Database, branchId: string): Promise<Tariff[]> {
  return database
    .selectFrom('tariffs')
    .selectAll()
    .where('originBranchId', '=', branchId)
    .where('retiredAt', 'is', null)
    .orderBy('destinationCity')
    .orderBy('service', 'desc')
    .execute();
}
