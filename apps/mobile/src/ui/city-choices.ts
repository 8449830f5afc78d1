import { searchCities } from '@courier/domain/cities/cities';
import type { Choice } from './choice-group';

/** Returns the cities that match `query` as picker choices, with `preferredCities` first. */
export function searchCityChoices(
  query: string,
  preferredCities: readonly string[] = [],
): Choice[] {
  const preferredNames = new Set(preferredCities);
  const cities = searchCities(query);
  return [
    ...cities.filter(({ name }) => preferredNames.has(name)),
    ...cities.filter(({ name }) => !preferredNames.has(name)),
  ].map(({ name, province }) => ({ value: name, label: name, detail: province }));
}
