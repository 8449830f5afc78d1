// Distinguishes names from addresses in text that has no labels.
import { findProvince } from '../../cities/provinces';
import { nameField } from '../../validation/fields';
import { findAddressCity, LANDMARK_WORD } from './address-city';
import { isConversation, trimValue } from './chat-text';

const MAX_NAME_WORD_COUNT = 6;
const NAME_CHARACTERS = /^\p{L}[\p{L}\p{M} .,'’&()/-]*$/u;
const BUSINESS_NAME = /^(?:toko|warung|apotek|bengkel|pt|cv|ud)\b/i;

/** A word with which an address can begin. */
const ADDRESS_START =
  /\b(?:jl|jln|jalan|gg|gang|perum|perumahan|komp|kompleks?|dusun|dsn|desa|ds|dukuh|kp|kampung|apartemen|apartment|ruko|gedung|cluster|asrama|kost?|ponpes|btn)\b(?=[. ]+\w)/i;
const ADDRESS_DETAIL =
  /\b(?:(?:rt|rw|no|km|kav|lt|lantai)\.? ?\d|(?:blok|tower|kel|kelurahan|kec|kecamatan|kab|kabupaten|kota)\b)/i;
const LANDMARK_START = new RegExp(String.raw`^\(?${LANDMARK_WORD}`, 'i');
const FIELD_SEPARATOR = /[,;|#]| [/-] /;
const POSTAL_PATTERN =
  /(?<!\b(?:no|rp|box|unit|kav)\.? ?|[\d/]|\d[.-])[1-9]\d{4}(?![\d/]|[.-]\d)/gi;

export function findPostalCode(text: string): string | undefined {
  return text.match(POSTAL_PATTERN)?.at(-1);
}

export function namesStreet(text: string): boolean {
  return ADDRESS_START.test(text);
}

function hasAddressWords(text: string): boolean {
  return namesStreet(text) || ADDRESS_DETAIL.test(text);
}

/** Whether `address` has reached its city or its postal code. */
function isAddressComplete(address: string): boolean {
  return findPostalCode(address) !== undefined || findAddressCity(address)?.isCertain === true;
}

export function isAddress(text: string): boolean {
  const hasNumber = /\d/.test(text);
  if (isConversation(text)) return hasNumber && ADDRESS_START.test(text);
  return (
    hasAddressWords(text) || (/[\d,]/.test(text) && /\p{L}/u.test(text) && isAddressComplete(text))
  );
}

/** Whether `text` has the shape of a street with a house number, such as `Dago Pojok 12`. */
export function resemblesAddress(text: string): boolean {
  return (
    /^\p{L}{2}[\p{L} .]{7,} \d{1,3}[a-z]?\b/iu.test(text) && !isConversation(text) && !isName(text)
  );
}

export function isName(text: string): boolean {
  return (
    (NAME_CHARACTERS.test(text) || BUSINESS_NAME.test(text)) &&
    nameField.safeParse(text).success &&
    text.split(' ').length <= MAX_NAME_WORD_COUNT &&
    !isConversation(text) &&
    !hasAddressWords(text) &&
    !findProvince(text)
  );
}

export function endsWithRegion(text: string): boolean {
  return isAddressComplete(text) || findProvince(text) !== undefined || /indonesia$/i.test(text);
}

/** Whether the line `text` belongs to the address whose last line is `previousLine`. */
export function continuesAddress(previousLine: string, text: string): boolean {
  if (hasAddressWords(text) || LANDMARK_START.test(text)) return true;
  if (isConversation(text)) return false;
  return endsWithRegion(text) || !endsWithRegion(previousLine);
}

/** Splits off what precedes the address in `Budi, Jl. Mawar 5` or `Halo kak Jl. Mawar 5`. */
export function splitAddressLead(text: string): { lead: string; address: string } {
  const indexes = [text.search(ADDRESS_START), text.search(FIELD_SEPARATOR)];
  const [streetIndex = -1] = indexes;
  const isChatLead = streetIndex > 0 && isConversation(text.slice(0, streetIndex));
  const splitIndex = isChatLead ? streetIndex : Math.min(...indexes.filter((index) => index >= 0));
  const lead = trimValue(text.slice(0, splitIndex));
  const address = trimValue(text.slice(splitIndex));
  const isWholeAddress = isAddress(address) && address.search(ADDRESS_DETAIL) !== 0;
  return isWholeAddress && (isChatLead || isName(lead))
    ? { lead, address }
    : { lead: '', address: text };
}
