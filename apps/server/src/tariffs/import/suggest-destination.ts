import { CITIES, type City } from '@courier/domain/cities/cities';
import {
  isNearProvince,
  MAX_SUGGESTION_COUNT,
  preferProvince,
  suggestCities,
} from '@courier/domain/cities/city-matching';
import { splitWords } from '@courier/domain/cities/name-words';
import type { Province } from '@courier/domain/cities/provinces';
import districtsByCity from './districts-by-city.json' with { type: 'json' };

/** A town is often split into districts that are named after it: `Cikarang Barat`, `Kota Soe`. */
const DISTRICT_QUALIFIER = /^Kota | (Utara|Selatan|Barat|Timur|Tengah|Pusat|Kota)$/;

const getNameKey = (name: string): string => splitWords(name).join('');

function indexCitiesByTown(): ReadonlyMap<string, ReadonlySet<City>> {
  const districtLists: Record<string, string> = districtsByCity;
  const citiesByTown = new Map<string, Set<City>>();
  for (const city of CITIES) {
    for (const district of districtLists[city.name]?.split('; ') ?? []) {
      for (const key of [district, district.replace(DISTRICT_QUALIFIER, '')].map(getNameKey)) {
        citiesByTown.set(key, (citiesByTown.get(key) ?? new Set<City>()).add(city));
      }
    }
  }
  return citiesByTown;
}

const CITIES_BY_TOWN = indexCitiesByTown();

/** Lists the cities that contain a town called `text`, then those with a similar name. */
export function suggestDestination(text: string, province: Province | undefined): string[] {
  const cities = new Set([
    ...(CITIES_BY_TOWN.get(getNameKey(text)) ?? []),
    ...suggestCities(text, province),
  ]);
  const nearbyCities = [...cities].filter((city) => isNearProvince(city, province));
  return preferProvince(nearbyCities, province)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((city) => city.name);
}
