import { expect } from 'vitest';
import { createReceipt } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

const addCity = (city) => () => ({ name: 'coverage.add', input: { city } });
const removeCity = (city) => () => ({ name: 'coverage.remove', input: { city } });

test('a receipt keeps its branch when that branch gives the city up', async ({
  server,
  openPhone,
}) => {
  const receipt = await createReceipt(await openPhone(server.jkt.agent));

  await (await openPhone(server.bdo.supervisor)).submit(removeCity('Kota Bandung'));
  await (await openPhone(server.sub.supervisor)).submit(addCity('Kota Bandung'));

  expect((await server.findRecord('receipt', receipt.id)).destinationBranchId).toBe(server.bdo.id);
});

test("a supervisor cannot remove another branch's city", async ({ server, openPhone }) => {
  const { account } = await openPhone(server.jkt.supervisor);

  expect((await account.submit(removeCity('Kota Surabaya'))).refusal.code).toBe('not_permitted');
});

test('of two branches that add one city, the first to sync gets it', async ({
  server,
  openPhone,
}) => {
  const latePhone = await openPhone(server.jkt.supervisor);
  latePhone.goOffline();
  await latePhone.submit(addCity('Kota Bogor'));
  await (await openPhone(server.bdo.supervisor)).submit(addCity('Kota Bogor'));

  await latePhone.goOnline();

  expect((await latePhone.findRecord('coverage', 'Kota Bogor')).branchId).toBe(server.bdo.id);
  expect(latePhone.syncStatus.failedCount).toBe(1);
});
