// Finds the city in a written address. Streets and districts are often named after cities, so a
// name counts only with its type (`Kab. Bogor`) or at the end of the address.
import type { City } from '../../cities/cities';
import { matchCities } from '../../cities/city-matching';
import { findProvince, type Province } from '../../cities/provinces';

const MAX_NAME_WORD_COUNT = 6;
const CITY_TYPE = /^(?:kota|kotamadya|kodya|kab|kabupaten)\b|\b(?:kota|city|regency)$/i;
const DISTRICT_PREFIX = /\b(?:kec|kecamatan|kel|kelurahan|desa|ds|dusun|dsn|kp|kampung)[.: ]*$/i;
const PROVINCE_PREFIX = /^(?:pro[vp]|d\.? ?i\b|daerah)/i;
const STREET_WORD = String.raw`\b(?:jl|jln|jalan|gg|gang|perum|perumahan|komp|komplek|taman)\b`;
const STREET_PREFIX = new RegExp(String.raw`${STREET_WORD}[. ]*(?:raya )?$`, 'i');
/** A comma, a bracket, a number or a district ends a street name or a landmark. */
const REST_OF_PHRASE = String.raw`(?:(?!\bke[cl])[^,)\d])*$`;
const UNFINISHED_STREET = new RegExp(`${STREET_WORD}${REST_OF_PHRASE}`, 'i');
/** City names that also end many place names, such as `Buah Batu`. */
const COMMON_WORD_NAME = /^(?:batu|metro|banjar|batang|lebak|kota baru)$/i;
const DIRECTION = /^ (?:utara|selatan|timur|barat|tengah)\b/i;
const POSTAL_OR_COUNTRY = /\b(?:\d{5}|indonesia|id)\b/gi;
export const LANDMARK_WORD = String.raw`\b(?:dekat|depan|belakang|samping|sebelah|seberang|patokan|rumah|pagar)\b`;
const LANDMARK = new RegExp(String.raw`\(.*?\)|${LANDMARK_WORD}.*`, 'gi');
const UNFINISHED_LANDMARK = new RegExp(`${LANDMARK_WORD}${REST_OF_PHRASE}`, 'i');

interface Mention {
  start: number;
  end: number;
  text: string;
  cities: City[];
  province: Province | undefined;
}

export interface AddressCity {
  cities: City[];
  /** False when the address may use the name for something other than its city. */
  isCertain: boolean;
  /** The index from which the address holds only its city, province, postal code and country. */
  suffixStart: number | undefined;
}

function findMention(address: string, starts: number[], end: number): Mention | undefined {
  for (const start of starts) {
    const text = address.slice(start, end);
    if (/[,()]/.test(text)) continue;
    const mention = { start, end, text, cities: matchCities(text), province: findProvince(text) };
    if (mention.cities.length > 0 || mention.province) return mention;
  }
  return undefined;
}

/** Lists the longest city and province names in `address`, from the last to the first. */
function listMentions(address: string): Mention[] {
  const words = [...address.matchAll(/[\p{L}\d]+/gu)];
  const mentions: Mention[] = [];
  for (const [wordIndex, word] of [...words.entries()].reverse()) {
    if (word.index >= (mentions.at(-1)?.start ?? Infinity)) continue;
    const starts = words
      .slice(0, wordIndex + 1)
      .slice(-MAX_NAME_WORD_COUNT)
      .map(({ index }) => index);
    const mention = findMention(address, starts, word.index + word[0].length);
    if (mention) mentions.push(mention);
  }
  return mentions;
}

function hasCityType({ text }: Mention): boolean {
  return CITY_TYPE.test(text) && matchCities(text.replace(CITY_TYPE, '')).length > 0;
}

/** `Jakarta`, `Jogja` and `Jambi` name a province as well as a city. */
function getProvinceName({ province, cities }: Mention): string | undefined {
  return (province ?? findProvince(cities[0]?.shortName ?? ''))?.name;
}

function hasWords(text: string): boolean {
  return /[\p{L}\d]/u.test(text);
}

/** Returns the text after `mention` without provinces, the postal code and the country. */
function getTextAfter(address: string, mention: Mention, mentions: Mention[]): string {
  let text = address.slice(mention.end);
  for (const province of mentions.filter(getProvinceName)) text = text.replace(province.text, '');
  return text.replace(POSTAL_OR_COUNTRY, '');
}

function isLocalPlaceName(address: string, mention: Mention): boolean {
  const { start, end } = mention;
  const textBefore = address.slice(0, start);
  const precedesHouseNumber = /^[a-z. ]*\b\d{1,4}[a-z]?\b/i.test(address.slice(end));
  const precedesPostalCode = /^\W*\d{5}\b/.test(address.slice(end));
  return (
    (UNFINISHED_LANDMARK.test(textBefore) && !precedesPostalCode && !hasCityType(mention)) ||
    DISTRICT_PREFIX.test(textBefore) ||
    STREET_PREFIX.test(textBefore) ||
    (UNFINISHED_STREET.test(textBefore) && precedesHouseNumber)
  );
}

function chooseMention(cityMentions: Mention[]): Mention | undefined {
  const [last, previous] = cityMentions;
  const isLastAProvince = last && previous?.cities[0]?.province === getProvinceName(last);
  return cityMentions.find(hasCityType) ?? (previous && isLastAProvince ? previous : last);
}

/** Whether a name without `Kota` or `Kabupaten` stands where an address has its city. */
function isInCityPosition(textBefore: string, name: string, textAfter: string): boolean {
  if (PROVINCE_PREFIX.test(name) || UNFINISHED_STREET.test(textBefore)) return false;
  if (COMMON_WORD_NAME.test(name) && /\p{L} $/u.test(textBefore)) return false;
  return !hasWords(textAfter.replace(DIRECTION, '').replace(LANDMARK, ''));
}

export function findAddressCity(address: string): AddressCity | undefined {
  const mentions = listMentions(address);
  const mention = chooseMention(
    mentions.filter(
      (candidate) => candidate.cities.length > 0 && !isLocalPlaceName(address, candidate),
    ),
  );
  if (!mention) return undefined;

  const { cities, start, text } = mention;
  const textAfter = getTextAfter(address, mention, mentions);
  const statedProvince = mentions.find((other) => other.start > start && other.province)?.province;
  const isInProvince = !statedProvince || cities[0]?.province === statedProvince.name;
  return {
    cities,
    isCertain:
      hasCityType(mention) ||
      (isInProvince && isInCityPosition(address.slice(0, start), text, textAfter)),
    suffixStart: hasWords(textAfter) ? undefined : start,
  };
}
