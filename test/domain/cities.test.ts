import { CITIES, searchCities } from '@courier/domain/cities/cities';
import { expect, test } from 'vitest';

const searchNames = (query) => searchCities(query).map((city) => city.name);

test('the list has all 514 kabupaten and kota', () => {
  expect(new Set(CITIES.map((city) => city.name)).size).toBe(514);
});

test('exact short names come first', () => {
  expect(searchNames('bandung')).toEqual([
    'Kota Bandung',
    'Kabupaten Bandung',
    'Kabupaten Bandung Barat',
  ]);
});

test('each typed word may be a fragment', () => {
  expect(searchNames('jak sel')).toEqual(['Kota Administrasi Jakarta Selatan']);
});
