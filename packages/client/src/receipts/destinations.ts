import type { Tariff } from '@courier/domain/tariffs/tariff';
import type { LiveQuery } from '../database/database';
import { selectRecords } from '../records/read-records';

export interface Destinations {
  tariffs: Tariff[];
  /** The cities that have a delivering branch. */
  coveredCities: string[];
}

/**
 * Yields the current tariffs, plus the version `retainedTariffId` even when it is retired. There
 * are at most two a city, so the form holds them all and prices without waiting for a query.
 */
export function queryDestinations(retainedTariffId: string | null): LiveQuery<Destinations> {
  return {
    tables: ['tariffs', 'coverage'],
    async run(reader): Promise<Destinations> {
      const [tariffs, coverageRows] = await Promise.all([
        selectRecords(reader, 'tariff', 'where closedAt is null or id = ?', [retainedTariffId]),
        reader.select<{ id: string }>('select id from coverage where branchId is not null'),
      ]);
      return { tariffs, coveredCities: coverageRows.map(({ id }) => id) };
    },
  };
}
