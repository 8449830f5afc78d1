import { isCityName } from '@courier/domain/cities/cities';
import { parsePastedCustomer } from '@courier/domain/customers/paste/pasted-customer';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PASTED_MESSAGES } from './pasted-messages';

const NOTHING = { name: '', phone: '', address: '', city: '', postal: '', cityCandidates: [] };

test.each(PASTED_MESSAGES)('reads a message with %s', (_layout, message, name, city, postal) => {
  expect(parsePastedCustomer(message)).toMatchObject({ name, phone: '081299990001', city, postal });
});

test.each([
  '',
  'Siang kak, sepatunya masih ada?',
  'Oke siap',
  'Sepatu Hitam',
  'Ongkir ke Surabaya berapa ya?',
  'Total Rp 85000 ya kak',
  'Nama dan alamatnya apa kak?',
  'Paketnya masih di jalan',
  'Nama:\nNo HP:\nAlamat:\nKode pos:',
])('reads nothing from %j', (message) => {
  expect(parsePastedCustomer(message)).toEqual(NOTHING);
});

test.each([
  ['Jl. Surabaya No. 4, Menteng, Jakarta Pusat', 'Kota Administrasi Jakarta Pusat'],
  ['Jl. Kenanga 4, Depok, Sleman, Yogyakarta', 'Kabupaten Sleman'],
  ['Jl. Kenanga 4 Sewon Bantul Jogja', 'Kabupaten Bantul'],
  ['Jl. Kenanga 4, Kec. Bandung Kab. Tulungagung', 'Kabupaten Tulungagung'],
  ['Jl. Kenanga 4, Lembang, Bandung Barat', 'Kabupaten Bandung Barat'],
  ['Jl. Kenanga 4, Denpasar Selatan', 'Kota Denpasar'],
  ['Jl. Kenanga 4, Pangkal Pinang, Bangka Belitung', 'Kota Pangkal Pinang'],
  ['Jl. Kenanga 4, Bandar Lampung, Lampung', 'Kota Bandar Lampung'],
  ['Jl. Kenanga 4, Jakarta Barat, DKI Jakarta, Indonesia', 'Kota Administrasi Jakarta Barat'],
  ['Jl. Kenanga 4, Gresik (depan masjid)', 'Kabupaten Gresik'],
  ['Jl. Kenanga 4, Gresik, depan warung Padang', 'Kabupaten Gresik'],
  ['Jl. Kenanga 4, sebelah Soto Lamongan', ''],
  ['Jl. Raya Sukabumi KM 4, Ciawi', ''],
  ['Jl. Surabaya', ''],
  ['Jl. Kenanga 4, Kec. Depok', ''],
  ['Jl. Kenanga 4, Buah Batu', ''],
  ['Jl. Kenanga 4, Karang Anyar, Sawah Besar', ''],
  ['Jl. Kenanga 4, Depok, DIY', ''],
])('the city of %j is %j', (address, city) => {
  expect(parsePastedCustomer(`Alamat: ${address}`).city).toBe(city);
});

test.each([
  ['Alamat: Jl. Kenanga 4, Malang', ['Kota Malang', 'Kabupaten Malang']],
  ['Kota: Semarang', ['Kota Semarang', 'Kabupaten Semarang']],
  ['Kota: Surabya', ['Kota Surabaya']],
])('%j leaves the city empty and offers %j', (message, cityCandidates) => {
  expect(parsePastedCustomer(message)).toMatchObject({ city: '', cityCandidates });
});

test.each([
  ['Alamat: Jl. Kenanga 4, Klojen, Kota Malang, Jawa Timur 65111', 'Jl. Kenanga 4, Klojen'],
  ['Alamat: Jl. Kenanga 4, Malang 65111', 'Jl. Kenanga 4, Malang'],
  [
    'Alamat: Toko Jaya\nJl. Kenanga 4\nRT 1 RW 2\nPesanan: 2 gamis',
    'Toko Jaya, Jl. Kenanga 4, RT 1 RW 2',
  ],
  [
    'Alamat: Jl. Kenanga 4\nKec: Klojen\nPatokan: pagar biru',
    'Jl. Kenanga 4, Kec Klojen, Patokan pagar biru',
  ],
  ['Wulan\nSMP Harapan, Jl. Kenanga 4', 'SMP Harapan, Jl. Kenanga 4'],
  ['Wulan\nPT Sinar Jaya\nJl. Kenanga 4', 'PT Sinar Jaya, Jl. Kenanga 4'],
  ['Wulan\nPesantren Al Hikmah, Jl. Kenanga 4', 'Pesantren Al Hikmah, Jl. Kenanga 4'],
  ['Alamat: Jl. Kenanga 4\nPesanggrahan', 'Jl. Kenanga 4, Pesanggrahan'],
  ['alamatnya di Jl. Kenanga 4 ya kak', 'Jl. Kenanga 4'],
])('the address of %j is %j', (message, address) => {
  expect(parsePastedCustomer(message).address).toBe(address);
});

test('a house number of five digits is not a postal code', () => {
  expect(parsePastedCustomer('Alamat: Jl. Kenanga No. 12345').postal).toBe('');
});

test("the sender's address keeps its city, because the form has no other field for it", () => {
  const message =
    'Penerima: Wulan 081299990001\nPengirim: Toko Jaya 085799990002\nJl. Melati 1, Medan 20111';

  expect(parsePastedCustomer(message, 'sender')).toMatchObject({
    name: 'Toko Jaya',
    phone: '085799990002',
    address: 'Jl. Melati 1, Medan 20111',
  });
});

test('any mix of lines yields only valid phones, postal codes and cities', () => {
  const knownLines = PASTED_MESSAGES.flatMap(([, message]) => message.split('\n'));
  const line = fc.oneof(fc.constantFrom(...knownLines), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const { phone, postal, city } = parsePastedCustomer(lines.join('\n'));
      expect(phone).toMatch(/^(08\d{8,12})?$/);
      expect(postal).toMatch(/^(\d{5})?$/);
      expect(city === '' || isCityName(city)).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});
