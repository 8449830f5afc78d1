import { queryCustomerSuggestions } from '@courier/client/customers/customer-suggestions';
import { expect, test } from 'vitest';
import { openReceiptDatabase } from './receipt-database';

async function listNames(database, typedText) {
  const customers = await database.read(queryCustomerSuggestions(typedText));
  return customers.map(({ name }) => name);
}

test.each(['sit', 'RAHAYU', 'siti r', '0813', '+62 813', '0002'])(
  '%j offers the past recipient once, with the city',
  async (typedText) => {
    const database = await openReceiptDatabase([{}, {}]);

    expect(await database.read(queryCustomerSuggestions(typedText))).toEqual([
      {
        name: 'Siti Rahayu',
        phone: '081300000002',
        address: 'Jl. Dago No. 112, Coblong',
        city: 'Kota Bandung',
        postal: '40135',
      },
    ]);
  },
);

test('the three most recent matching customers are offered', async () => {
  const database = await openReceiptDatabase(
    ['Toko A', 'Toko B', 'Toko C', 'Toko D'].map((senderName, index) => ({
      senderName,
      senderPhone: `08570000000${index}`,
    })),
  );

  expect(await listNames(database, 'tok')).toEqual(['Toko D', 'Toko C', 'Toko B']);
});

test('a frequent sender does not hide an older customer', async () => {
  const database = await openReceiptDatabase([
    { senderName: 'Budiman', senderPhone: '085700000009' },
    ...Array.from({ length: 200 }, () => ({})),
  ]);

  expect(await listNames(database, 'budi')).toEqual(['Budi Santoso', 'Budiman']);
});

test('digits that recent receipt numbers contain do not hide an older customer', async () => {
  const database = await openReceiptDatabase([
    { senderName: 'Wulan', senderPhone: '085712344567', createdAt: '2027-01-01T00:00:00.000Z' },
    ...Array.from({ length: 200 }, (_value, index) => ({ number: `WBJKT04567${100 + index}0` })),
  ]);

  expect(await listNames(database, '4567')).toEqual(['Wulan']);
});

test('a cancelled receipt offers nobody', async () => {
  const database = await openReceiptDatabase([{ status: 'cancelled' }]);

  expect(await listNames(database, 'siti')).toEqual([]);
});

test('two characters offer nobody', async () => {
  const database = await openReceiptDatabase([{}]);

  expect(await listNames(database, '08')).toEqual([]);
});

test('a recipient is offered with their corrected phone and address', async () => {
  const note = { kind: 'note', correctedPhone: '081300000009', correctedAddress: 'Jl. Riau No. 5' };
  const database = await openReceiptDatabase([
    { events: [{ id: 'created', photoIds: [] }], remarks: [note] },
  ]);

  expect(await database.read(queryCustomerSuggestions('siti'))).toMatchObject([
    { phone: '081300000009', address: 'Jl. Riau No. 5' },
  ]);
});
