// A user's role or branch changes while their phone holds unsent work.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@courier/domain/time/branch-time';
import { createUser } from '@courier/server/users/create-user';
import { moveUser, updateUser } from '@courier/server/users/update-user';
import { describe, expect } from 'vitest';
import { createCommand } from '../support/api-requests';
import { countHandover, declareHandover, getBalance, submitEntry } from '../support/cash-actions';
import { createHeldReceipt, recordOutcome } from '../support/delivery-actions';
import { test as deliveryTest } from '../support/delivery-fixtures';
import { createReceipt } from '../support/parcel-actions';
import { createUserFields } from '../support/test-company';

const NOT_PERMITTED = { state: 'refused', lastError: { refusal: { code: 'not_permitted' } } };

const test = deliveryTest.extend('addUser', ({ server, openPhone }) => async (role) => {
  const user = await createUser(server.context, server.bdo.id, createUserFields(role));
  return { user, phone: await openPhone(user) };
});

/** `recorder` delivers a parcel with Rp 50,000 of COD that `courier` holds. */
async function deliverOffline(phones, courier, recorder = courier) {
  const receipt = await createHeldReceipt({ ...phones, courier }, { codAmount: 50_000 });
  await recorder.sync();
  recorder.goOffline();
  const collection = { collectorId: courier.account.actor.id, method: 'cash' };
  await recordOutcome(recorder, [receipt], { fields: { collection } });
  return receipt;
}

describe('after a move to another branch', () => {
  test('an unsent delivery is accepted', async ({ server, phones, addUser }) => {
    const { user, phone } = await addUser('courier');
    const { id } = await deliverOffline(phones, phone);
    await moveUser(server.context, user, server.sub.id);
    await phone.goOnline();
    expect(await server.findRecord('receipt', id)).toMatchObject({ status: 'delivered' });
  });

  test('unsent cash is booked at the former branch, also after a new sign-in', async ({
    server,
    phones,
    addUser,
  }) => {
    const { user, phone } = await addUser('courier');
    await deliverOffline(phones, phone);
    await phone.client.signOut();
    await moveUser(server.context, user, server.sub.id);
    phone.ports.isConnected.set(true);
    await phone.signIn(user);
    await phones.agent.sync();
    expect(await getBalance(phones.agent, user)).toMatchObject({ cashInHand: 50_000 });
    expect(await getBalance(phone)).toMatchObject({ cashInHand: 0 });
  });

  test("a colleague's unsent record of the user's first collection is accepted", async ({
    server,
    phones,
    addUser,
  }) => {
    const { user, phone } = await addUser('courier');
    await deliverOffline(phones, phone, phones.agent);
    await moveUser(server.context, user, server.sub.id);
    await phones.agent.goOnline();
    expect(await phones.agent.listOutboxItems()).toEqual([]);
  });

  test('an unsent receipt keeps its origin', async ({ server, addUser }) => {
    const { user, phone } = await addUser('agent');
    phone.goOffline();
    const { id } = await createReceipt(phone);
    await moveUser(server.context, user, server.sub.id);
    await phone.goOnline();
    expect(await server.findRecord('receipt', id)).toMatchObject({ originBranchId: server.bdo.id });
  });

  test('work that is sent 14 days later is refused', async ({ server, addUser }) => {
    const { user, phone } = await addUser('courier');
    phone.goOffline();
    await declareHandover(phone, 10_000);
    await moveUser(server.context, user, server.sub.id);
    server.advanceTime(14 * DAY_MS);
    await phone.goOnline();
    await expect.poll(() => phone.listOutboxItems()).toMatchObject([NOT_PERMITTED]);
  });
});

describe('after a demotion', () => {
  test("an agent's unsent count is accepted", async ({ server, phones, addUser }) => {
    const handover = await declareHandover(phones.courier, 10_000);
    const { user, phone } = await addUser('agent');
    phone.goOffline();
    await countHandover(phone, handover, 10_000);
    await updateUser(server.context, user, { role: 'courier' });
    await phone.goOnline();
    expect(await server.findRecord('handover', handover.id)).toMatchObject({ countedBy: user.id });
  });

  test("a supervisor's unsent deposit is refused", async ({ server, addUser }) => {
    const { user, phone } = await addUser('supervisor');
    phone.goOffline();
    await submitEntry(phone, 'cash.recordDeposit', { userId: user.id, amount: 10_000 });
    await updateUser(server.context, user, { role: 'agent' });
    await phone.goOnline();
    await expect.poll(() => phone.listOutboxItems()).toMatchObject([NOT_PERMITTED]);
  });
});

test.for(['bdo', 'sub'])(
  'a BDO courier who claims to have been an agent at %s cannot count cash',
  async (branchKey, { server }) => {
    const { id: branchId, secondCourier } = server[branchKey];
    const sendRequest = await server.createRequester(server.bdo.courier);
    const input = {
      handoverId: randomUUID(),
      fromUserId: secondCourier.id,
      countedAmount: 10_000,
      isUndeclared: true,
    };
    const { body } = await sendRequest('POST', '/sync/push', {
      assignment: { role: 'agent', branchId },
      commands: [createCommand('cash.countHandover', input)],
    });
    expect(body.verdicts).toMatchObject([{ refusal: { code: 'not_permitted' } }]);
  },
);
