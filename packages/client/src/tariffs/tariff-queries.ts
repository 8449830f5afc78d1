import { CITIES, searchCities, type City } from '@courier/domain/cities/cities';
import type { Tariff } from '@courier/domain/tariffs/tariff';
import type { WithSyncState } from '../records/read-records';
import { queryRecords } from '../records/record-queries';

/** There are at most two a city, so the list is not paged. */
export const CURRENT_TARIFFS = queryRecords('tariff', 'where closedAt is null');

/** Every city that has a delivering branch, by name. */
export const COVERED_CITIES = queryRecords('coverage', 'where branchId is not null order by id');

export interface CityTariffs {
  city: City;
  tariffs: WithSyncState<Tariff>[];
}

const CITIES_BY_SHORT_NAME = [...CITIES].sort((left, right) =>
  `${left.shortName}\t${left.name}` < `${right.shortName}\t${right.name}` ? -1 : 1,
);

/** Groups `tariffs` by city: alphabetically, or closest match first when there is a `searchText`. */
export function groupTariffsByCity(
  tariffs: readonly WithSyncState<Tariff>[],
  searchText: string,
): CityTariffs[] {
  const tariffsByCity = new Map<string, WithSyncState<Tariff>[]>();
  for (const tariff of tariffs) {
    const { destinationCity } = tariff;
    tariffsByCity.set(destinationCity, [...(tariffsByCity.get(destinationCity) ?? []), tariff]);
  }
  const cities = searchText.trim() === '' ? CITIES_BY_SHORT_NAME : searchCities(searchText);
  return cities
    .map((city) => ({ city, tariffs: tariffsByCity.get(city.name) ?? [] }))
    .filter((group) => group.tariffs.length > 0);
}
