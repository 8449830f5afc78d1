import { matchCities, suggestCities } from '../../cities/city-matching';
import { addressField } from '../../validation/fields';
import type { Customer, Party } from '../customer';
import { findAddressCity, type AddressCity } from './address-city';
import { splitChatLines, trimValue } from './chat-text';
import { collectFields, joinLabelsWithValues } from './collect-fields';
import { findPostalCode } from './free-text';
import { listPartySegments, type Segment, type SegmentKind } from './labelled-segments';
import { splitAtPhones } from './phone-numbers';

/** Callers refuse a longer message. */
export const MAX_PASTE_LENGTH = 3000;

export interface PastedCustomer extends Customer {
  /** The cities to choose from when `city` is empty. */
  cityCandidates: string[];
}

function listValues(segments: Segment[], kind: SegmentKind): Segment[] {
  return segments
    .filter((segment) => segment.kind === kind)
    .map((segment) => ({
      ...segment,
      text: trimValue(splitAtPhones(segment.text).remainders[0] ?? ''),
    }))
    .filter(({ text }) => text !== '');
}

/** Order forms label the field `Kota` for regencies too, so only `Kabupaten` settles the type. */
function findLabelledCity({ label, text }: Segment): AddressCity {
  const regencies = /^kab\w*\.?$/i.test(label) ? matchCities(`${label} ${text}`) : [];
  const cities = regencies.length > 0 ? regencies : findAddressCity(text)?.cities;
  return {
    cities: cities ?? suggestCities(text),
    isCertain: cities !== undefined,
    suffixStart: undefined,
  };
}

function getSingleCity(match: AddressCity | undefined): string | undefined {
  return match?.isCertain && match.cities.length === 1 ? match.cities[0]?.name : undefined;
}

/** Removes the city and the postal code from the end of `address`, as they have their own fields. */
function removeRegionSuffix(address: string, city: string, postal: string): string {
  const match = findAddressCity(address);
  const repeatsCity = match?.isCertain && match.cities.some(({ name }) => name === city);
  const street = trimValue(address.slice(0, repeatsCity ? match.suffixStart : undefined));
  const shortened =
    postal && street.endsWith(postal) ? trimValue(street.slice(0, -postal.length)) : street;
  return addressField.safeParse(shortened).success ? shortened : address;
}

/** Reads the details of `party` from a chat message. A value that it cannot identify is `''`. */
export function parsePastedCustomer(message: string, party: Party = 'recipient'): PastedCustomer {
  const segments = joinLabelsWithValues(listPartySegments(splitChatLines(message), party));
  const fields = collectFields(segments);
  const localities = listValues(segments, 'locality').map(({ label, text }) => `${label} ${text}`);
  const address = [...fields.addressLines, ...localities].join(', ');
  const phone = fields.labelledPhones[0] ?? fields.unlabelledPhones[0] ?? '';
  // Any short line looks like a name, so one counts only beside a phone or an address.
  const unlabelledName = phone || address ? fields.unlabelledNames[0] : undefined;

  const [citySegment] = listValues(segments, 'city');
  const [postalSegment] = listValues(segments, 'postal');
  const [provinceSegment] = listValues(segments, 'province');
  const fullAddress = [address, citySegment?.text, provinceSegment?.text, postalSegment?.text]
    .filter(Boolean)
    .join(', ');
  const postal = findPostalCode(fullAddress) ?? '';
  const labelledCity = citySegment && findLabelledCity(citySegment);
  const addressCity = findAddressCity(address);
  const cityMatch = labelledCity?.isCertain ? labelledCity : (addressCity ?? labelledCity);
  const city = getSingleCity(cityMatch) ?? '';

  return {
    name: fields.labelledNames[0] ?? unlabelledName ?? '',
    phone,
    address: party === 'sender' ? fullAddress : removeRegionSuffix(address, city, postal),
    city,
    postal,
    cityCandidates: city || !cityMatch ? [] : cityMatch.cities.map(({ name }) => name),
  };
}
