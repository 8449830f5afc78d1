import citiesByProvince from './cities-by-province.json' with { type: 'json' };

export interface City {
  /** The full official name, which is the stored form: `Kota Bandung`. */
  name: string;
  /** The name without its administrative prefix. It is not unique: `Bandung`. */
  shortName: string;
  province: string;
}

export function getShortCityName(name: string): string {
  return name.replace(/^(Kota|Kabupaten) (Administrasi )?/, '');
}

export const CITIES: readonly City[] = Object.entries(citiesByProvince).flatMap(
  ([province, names]) =>
    names.map((name) => ({ name, shortName: getShortCityName(name), province })),
);

const CITY_NAMES: ReadonlySet<string> = new Set(CITIES.map((city) => city.name));

export function isCityName(name: string): boolean {
  return CITY_NAMES.has(name);
}

/** Returns the cities whose name contains every word of `query`, closest match first. */
export function searchCities(query: string): City[] {
  const words = query
    .toLowerCase()
    .split(/[\s.]+/)
    .filter(Boolean);
  const phrase = words.join(' ');
  const getRank = (city: City): number => {
    const shortName = city.shortName.toLowerCase();
    if (shortName === phrase) return 0;
    return shortName.startsWith(phrase) ? 1 : 2;
  };
  return CITIES.filter((city) =>
    words.every((word) => city.name.toLowerCase().includes(word)),
  ).sort((left, right) => getRank(left) - getRank(right) || left.name.length - right.name.length);
}
