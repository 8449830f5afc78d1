import { CITIES } from '@courier/domain/cities/cities';
import { matchCities, suggestCities } from '@courier/domain/cities/city-matching';
import { findProvince } from '@courier/domain/cities/provinces';
import { expect, test } from 'vitest';

const matchNames = (text, province = '') =>
  matchCities(text, findProvince(province)).map((city) => city.name);
const suggestNames = (text) => suggestCities(text).map((city) => city.name);

test('every official name matches only its own city', () => {
  for (const city of CITIES) expect(matchNames(city.name, city.province)).toEqual([city.name]);
});

test('every province in the city list is known', () => {
  for (const city of CITIES) expect(findProvince(city.province)?.name).toBe(city.province);
});

test.each([
  ['KAB.SERANG', 'Kabupaten Serang'],
  ['Bandung (Kab.)', 'Kabupaten Bandung'],
  ['kodya  bogor', 'Kota Bogor'],
  ['Malang City', 'Kota Malang'],
  ['TULUNG AGUNG', 'Kabupaten Tulungagung'],
  ['Pare-pare', 'Kota Parepare'],
  ['Kota Mobagu', 'Kota Kotamobagu'],
  ['Limapuluh Kota', 'Kabupaten Lima Puluh Kota'],
  ['Kep. Seribu', 'Kabupaten Administrasi Kepulauan Seribu'],
  ['Jaksel', 'Kota Administrasi Jakarta Selatan'],
  ['Kab. OKU Timur', 'Kabupaten Ogan Komering Ulu Timur'],
  ['Solo', 'Kota Surakarta'],
])('%s matches %s', (text, expected) => {
  expect(matchNames(text)).toEqual([expected]);
});

test('a name shared by a kota and a kabupaten matches both', () => {
  expect(matchNames('Bandung')).toEqual(['Kota Bandung', 'Kabupaten Bandung']);
});

test('Jakarta matches its five kota', () => {
  expect(matchNames('DKI Jakarta')).toHaveLength(5);
});

test('the province selects between namesakes on different islands', () => {
  expect(matchNames('Banjar', 'Jabar')).toEqual(['Kota Banjar']);
});

test('a town does not match its namesake on another island', () => {
  expect(matchNames('Puncak', 'Jawa Barat')).toEqual([]);
});

test.each(['Surabya', 'Kab. Pontianak', 'Ciputat', 'Kota', 'constructor', ''])(
  '"%s" matches no city',
  (text) => {
    expect(matchNames(text)).toEqual([]);
  },
);

test.each([
  ['Surabya', ['Kota Surabaya']],
  ['Kab. Gayo Luwes', ['Kabupaten Gayo Lues']],
  ['Tidore', ['Kota Tidore Kepulauan']],
  ['Kota Garut', ['Kabupaten Garut']],
  ['Kab. Pontianak', ['Kabupaten Mempawah']],
  ['Sinabang', []],
  ['Atlantis', []],
  ['', []],
])('the suggestions for "%s" are %j', (text, expected) => {
  expect(suggestNames(text)).toEqual(expected);
});
