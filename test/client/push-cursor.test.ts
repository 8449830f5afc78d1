import { updateUser } from '@courier/server/users/update-user';
import { expect, vi } from 'vitest';
import { injectFault, loseReply } from '../support/network-faults';
import { createReceipt, editReceipt } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

/** An edit waits for the verdict of the previous edit, so the outbox takes two pushes. */
async function queueTwoBatches(phone) {
  phone.goOffline();
  const receipt = await createReceipt(phone);
  await editReceipt(phone, receipt, { description: 'First edit' });
  await editReceipt(phone, receipt, { description: 'Second edit' });
  return receipt;
}

function injectSecondPushFault(phone, fault) {
  let pushCount = 0;
  injectFault(phone, '/sync/push', (sendRequest) =>
    ++pushCount === 2 ? fault(sendRequest) : sendRequest(),
  );
}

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

test("a push skips no colleague's change between its batches", async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  const colleaguePhone = await openPhone(server.jkt.supervisor);
  await queueTwoBatches(phone);
  let id;
  injectSecondPushFault(phone, async (sendRequest) => {
    ({ id } = await createReceipt(colleaguePhone));
    return sendRequest();
  });

  await phone.goOnline();

  expect(await phone.findRecord('receipt', id)).toMatchObject({ id });
});

test('a lost last reply leaves only its own batch in the outbox', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  const { id } = await queueTwoBatches(phone);
  injectSecondPushFault(phone, loseReply);

  await phone.goOnline();

  expect(await phone.listOutboxItems()).toHaveLength(1);
  expect(await phone.findRecord('receipt', id)).toMatchObject({
    description: 'Second edit',
    version: 3,
  });
});

test('a storage failure during the last batch loses and repeats no command', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  const { id } = await queueTwoBatches(phone);
  const error = new Error('database or disk is full');
  const endFault = injectFault(phone, '/sync/push', (sendRequest) => {
    endFault();
    vi.spyOn(phone.account.database, 'write').mockRejectedValueOnce(error);
    return sendRequest();
  });
  await phone.goOnline();
  expect(phone.reportedErrors.splice(0)).toEqual([error]);

  await phone.sync();

  expect(await phone.listOutboxItems()).toEqual([]);
  expect(await phone.findRecord('receipt', id)).toMatchObject({
    description: 'Second edit',
    version: 3,
    revision: 3,
  });
});

test('a push after a change of role is followed by a resync', async ({ server, openPhone }) => {
  const phone = await openPhone(server.sub.agent);
  phone.goOffline();
  const { id } = await createReceipt(phone);
  await updateUser(server.context, server.sub.agent, { role: 'supervisor' });

  await phone.goOnline();

  await expect.poll(() => phone.account?.actor.role).toBe('supervisor');
  await phone.sync();
  expect(await phone.findRecord('receipt', id)).toMatchObject({ revision: 1 });
});
