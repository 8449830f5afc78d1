import { expect, vi } from 'vitest';
import { injectFault } from '../support/network-faults';
import { createReceipt } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

test('a push needs no pull when nobody else has written', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  phone.goOffline();
  const { id } = await createReceipt(phone);
  const onPull = vi.fn((sendRequest) => sendRequest());
  injectFault(phone, '/sync/pull', onPull);

  await phone.goOnline();

  expect(await phone.findRecord('receipt', id)).toMatchObject({ revision: 1 });
  expect(onPull).not.toHaveBeenCalled();
});

test("a push skips no colleague's earlier change", async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  const { id } = await createReceipt(await openPhone(server.jkt.supervisor));

  await createReceipt(phone);

  expect(await phone.findRecord('receipt', id)).toMatchObject({ id });
});

test("a push skips no colleague's later change", async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  await createReceipt(phone);
  const { id } = await createReceipt(await openPhone(server.jkt.supervisor));

  await phone.sync();

  expect(await phone.findRecord('receipt', id)).toMatchObject({ id });
});
