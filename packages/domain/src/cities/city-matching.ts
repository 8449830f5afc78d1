import { distance as getEditDistance } from 'fastest-levenshtein';
import { CITIES, type City } from './cities';
import { splitWords } from './name-words';
import { findProvince, type Province } from './provinces';

export type CityType = 'kota' | 'kabupaten';

const CITY_TYPE_WORDS: ReadonlyMap<string, CityType> = new Map([
  ['kota', 'kota'],
  ['kotamadya', 'kota'],
  ['kodya', 'kota'],
  ['city', 'kota'],
  ['kabupaten', 'kabupaten'],
  ['kab', 'kabupaten'],
  ['regency', 'kabupaten'],
]);

/** Abbreviations and colloquial names, each of which has one meaning. */
const WORD_EXPANSIONS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    adm: '',
    administrasi: '',
    dki: '',
    kep: 'kepulauan',
    peg: 'pegunungan',
    tj: 'tanjung',
    tg: 'tanjung',
    jkt: 'jakarta',
    jakbar: 'jakarta barat',
    jakpus: 'jakarta pusat',
    jaksel: 'jakarta selatan',
    jaktim: 'jakarta timur',
    jakut: 'jakarta utara',
    tangsel: 'tangerang selatan',
    bdg: 'bandung',
    kbb: 'bandung barat',
    sby: 'surabaya',
    jogja: 'yogyakarta',
    jogjakarta: 'yogyakarta',
    yogya: 'yogyakarta',
    solo: 'surakarta',
    oki: 'ogan komering ilir',
    oku: 'ogan komering ulu',
    kukar: 'kutai kartanegara',
    pangkep: 'pangkajene dan kepulauan',
    polman: 'polewali mandar',
    sidrap: 'sidenreng rappang',
  }),
);

/** Renamed kabupaten, whose former names now resemble those of other cities. */
const FORMER_NAMES: ReadonlyMap<string, string> = new Map([
  ['maluku tenggara barat', 'Kepulauan Tanimbar'],
  ['mamuju utara', 'Pasangkayu'],
  ['pangkajene kepulauan', 'Pangkajene dan Kepulauan'],
  ['pontianak', 'Mempawah'],
  ['toba samosir', 'Toba'],
  ['yapen waropen', 'Kepulauan Yapen'],
]);

export const MAX_SUGGESTION_COUNT = 4;

function expandWords(text: string): string[] {
  return splitWords(text)
    .flatMap((word) => (WORD_EXPANSIONS.get(word) ?? word).split(' '))
    .filter(Boolean);
}

// A key has no spaces, because `Tulung Agung` and `Tulungagung` are both in use.
const CITY_ENTRIES = CITIES.map((city) => {
  const words = splitWords(city.shortName);
  return { city, key: words.join(''), phrase: ` ${words.join(' ')} ` };
});

function indexCitiesByKey(): ReadonlyMap<string, City[]> {
  const jakartaCities = CITIES.filter((city) => city.shortName.startsWith('Jakarta '));
  const citiesByKey = new Map([['jakarta', jakartaCities]]);
  for (const { city, key } of CITY_ENTRIES) {
    citiesByKey.set(key, [city, ...(citiesByKey.get(key) ?? [])]);
  }
  return citiesByKey;
}

const CITIES_BY_KEY = indexCitiesByKey();

export function getCityType(cityName: string): CityType {
  return cityName.startsWith('Kota ') ? 'kota' : 'kabupaten';
}

function splitCityType(words: string[]): { cityType?: CityType; nameWords: string[] } {
  const prefixType = CITY_TYPE_WORDS.get(words[0] ?? '');
  if (prefixType) return { cityType: prefixType, nameWords: words.slice(1) };
  const suffixType = CITY_TYPE_WORDS.get(words.at(-1) ?? '');
  return { cityType: suffixType, nameWords: suffixType ? words.slice(0, -1) : words };
}

function findCitiesByWords(words: string[]): City[] {
  // `Lima Puluh Kota` and `Kota Mobagu` contain a type word, so the whole text is tried first.
  const wholeTextMatches = CITIES_BY_KEY.get(words.join(''));
  if (wholeTextMatches) return [...wholeTextMatches];
  const { cityType, nameWords } = splitCityType(words);
  const namesakes = CITIES_BY_KEY.get(nameWords.join('')) ?? [];
  return namesakes.filter((city) => getCityType(city.name) === cityType);
}

/** The test is by island group, because provinces get split and sales areas cross their borders. */
export function isNearProvince(city: City, province: Province | undefined): boolean {
  return !province || findProvince(city.province)?.islandGroup === province.islandGroup;
}

/**
 * Returns the cities near `province` that the whole of `text` names: one for `KAB.SERANG`, several
 * for the ambiguous `Bandung` and `Jakarta`, and none for a town or a typo.
 */
export function matchCities(text: string, province?: Province): City[] {
  return findCitiesByWords(expandWords(text)).filter((city) => isNearProvince(city, province));
}

/** Keeps the cities in `province`, or all of `cities` when none is in it. */
export function preferProvince(cities: City[], province?: Province): City[] {
  const citiesInProvince = cities.filter((city) => city.province === province?.name);
  return citiesInProvince.length > 0 ? citiesInProvince : cities;
}

function findClosestSpellings(key: string): City[] {
  const candidates = CITY_ENTRIES.flatMap((entry) => {
    const maxDistance = Math.min(entry.key.length, key.length) < 8 ? 1 : 2;
    if (Math.abs(entry.key.length - key.length) > maxDistance) return [];
    const distance = getEditDistance(entry.key, key);
    return distance <= maxDistance ? [{ city: entry.city, distance }] : [];
  });
  const minDistance = Math.min(...candidates.map(({ distance }) => distance));
  return candidates.filter(({ distance }) => distance === minDistance).map(({ city }) => city);
}

function findOverlappingNames(words: string[]): City[] {
  const phrase = ` ${words.join(' ')} `;
  return CITY_ENTRIES.filter(
    (entry) => entry.phrase.includes(phrase) || phrase.includes(entry.phrase),
  ).map(({ city }) => city);
}

/** Returns the cities that an unmatched `text` may be a misspelling, a part or a former name of, for a user to confirm. */
export function suggestCities(text: string, province?: Province): City[] {
  const { nameWords } = splitCityType(expandWords(text));
  const currentName = FORMER_NAMES.get(nameWords.join(' '));
  if (currentName) return matchCities(currentName);
  const cities = new Set([
    ...findClosestSpellings(nameWords.join('')),
    ...findOverlappingNames(nameWords),
  ]);
  return preferProvince([...cities], province).slice(0, MAX_SUGGESTION_COUNT);
}
