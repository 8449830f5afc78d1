import { expect, test } from 'vitest';
import { createCsv, planImport } from './price-lists';

const createPriceList = (...lines) => createCsv('Kota,Harga,ETD', ...lines);
const listPrices = ({ rows }) => Object.fromEntries(rows.map(([city, , price]) => [city, price]));

const BY_DISTRICT = createPriceList(
  'Garut,12000,3',
  'Garut,9000,2',
  'Kab. Garut,12000,5',
  'Garut,15000,6',
);
const BY_ORIGIN = createCsv(
  'Asal,Tujuan,Tarif',
  'Jakarta,Medan,20000',
  'Surabaya,Medan,26000',
  ',Batam,28000',
);

test.each([
  ['a name of both a kota and a kabupaten', createPriceList('Bandung,9000')],
  ['a typo', createPriceList('Denpassar,9000')],
  ['a town', createPriceList('Lembang,9000')],
  ['a city with several prices', BY_DISTRICT],
])('%s is asked about and not imported', async (_, csv) => {
  expect(await planImport(csv)).toMatchObject({ rows: [], openQuestionCount: 1 });
});

test.each([
  ['kota', { 'Kota Bandung': 9000 }],
  ['kabupaten', { 'Kabupaten Bandung': 9000 }],
  ['both', { 'Kota Bandung': 9000, 'Kabupaten Bandung': 9000 }],
  ['skip', {}],
])('the rule %s answers an ambiguous name', async (ambiguousCityRule, expected) => {
  const plan = await planImport(createPriceList('Bandung,9000'), { ambiguousCityRule });

  expect(listPrices(plan)).toEqual(expected);
  expect(plan.openQuestionCount).toBe(0);
});

test('the rule both keeps the price of a city that has its own row', async () => {
  const csv = createPriceList('Bandung,9000', 'Kab. Bandung,11000');

  const plan = await planImport(csv, { ambiguousCityRule: 'both' });

  expect(listPrices(plan)).toEqual({ 'Kota Bandung': 9000, 'Kabupaten Bandung': 11_000 });
});

test('the rule kota prices all five kota of Jakarta', async () => {
  const { rows } = await planImport(createPriceList('Jakarta,9000'), { ambiguousCityRule: 'kota' });

  expect(rows).toHaveLength(5);
});

test('an answer for one name overrides the rule', async () => {
  const csv = createPriceList('Bandung,9000', 'Bogor,8000');
  const { key } = (await planImport(csv)).ambiguousCities[1].destination;

  const plan = await planImport(csv, {
    ambiguousCityRule: 'kota',
    cities: { [key]: ['Kabupaten Bogor'] },
  });

  expect(listPrices(plan)).toEqual({ 'Kota Bandung': 9000, 'Kabupaten Bogor': 8000 });
});

test('the province narrows the suggestions for a town', async () => {
  const csv = createCsv('Provinsi,Kota,Harga', 'DIY,Wonosari,9000');

  expect((await planImport(csv)).destinations[0].suggestions).toEqual(['Kabupaten Gunungkidul']);
});

test('the rule suggestion takes only sole suggestions', async () => {
  const csv = createPriceList('Denpassar,9000', 'Lombok,8000', 'Atlantis,7000');

  const plan = await planImport(csv, { unknownCityRule: 'suggestion' });

  expect(listPrices(plan)).toEqual({ 'Kota Denpasar': 9000 });
});

test.each([
  ['highest', 15_000, 6],
  ['most-common', 12_000, 5],
  ['lowest', 9000, 2],
])('the rule %s takes that price with its longest delivery time', async (rule, price, days) => {
  const { rows } = await planImport(BY_DISTRICT, { severalPricesRule: rule });

  expect(rows).toEqual([['Kabupaten Garut', 'regular', price, 0, days]]);
});

test('a price chosen for one city overrides the rule', async () => {
  const { key } = (await planImport(BY_DISTRICT)).severalPrices[0].route;

  const plan = await planImport(BY_DISTRICT, {
    severalPricesRule: 'highest',
    prices: { [key]: 3 },
  });

  expect(listPrices(plan)).toEqual({ 'Kabupaten Garut': 9000 });
});

test("only the rows from the branch's own city are taken", async () => {
  expect(listPrices(await planImport(BY_ORIGIN))).toEqual({
    'Kota Medan': 26_000,
    'Kota Batam': 28_000,
  });
});

test('another origin can be chosen', async () => {
  const plan = await planImport(BY_ORIGIN, { origin: 'jakarta' });

  expect(listPrices(plan)).toEqual({ 'Kota Medan': 20_000 });
});

test('a price list from another city is asked about', async () => {
  const csv = createCsv('Asal,Tujuan,Tarif', 'Jakarta,Medan,20000');

  expect(await planImport(csv)).toMatchObject({ isOriginOpen: true, openQuestionCount: 1 });
});

const CURRENT_TARIFFS = ['Kota Batam', 'Kota Medan'].map((destinationCity) => ({
  destinationCity,
  service: 'regular',
  pricePerKg: 20_000,
  minCharge: 30_000,
  etaDays: 3,
}));

test('each tariff is marked new, changed or unchanged', async () => {
  const csv = createPriceList('Ambon,60000', 'Batam,21000', 'Medan,20000');

  const { tariffs } = await planImport(csv, {}, { currentTariffs: CURRENT_TARIFFS });

  expect(tariffs.map(({ status }) => status)).toEqual(['new', 'changed', 'unchanged']);
});

test('a minimum and a delivery time that the file omits are kept', async () => {
  const csv = createPriceList('Batam,21000');

  const { rows } = await planImport(csv, {}, { currentTariffs: CURRENT_TARIFFS });

  expect(rows).toEqual([['Kota Batam', 'regular', 21_000, 30_000, 3]]);
});
