import { DAY_MS } from '@courier/domain/time/branch-time';
import { moveUser } from '@courier/server/users/update-user';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createHeldReceipt, openDeliveryPhones, recordOutcome } from '../support/delivery-actions';
import { injectFault, loseReply, replyAsCaptivePortal } from '../support/network-faults';
import {
  closeManifest,
  createManifest,
  createReceipt,
  submitStep,
} from '../support/parcel-actions';
import { readWork, recoverPhones, test } from './restore-fixtures';

/** Delivers a new receipt and collects its Rp 185,000 in cash. */
async function collectCod(phones) {
  const receipt = await createHeldReceipt(phones, { codAmount: 185_000 });
  const collection = { collectorId: phones.courier.account.actor.id, method: 'cash' };
  await recordOutcome(phones.courier, [receipt], { fields: { collection } });
  return receipt;
}

test('an outcome saved during the resend waits for its receipt', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { origin, agent, courier } = await openDeliveryPhones(server, openPhone);
  const receipt = await createHeldReceipt({ origin, agent, courier });

  await restoreBackup();
  const removeFault = injectFault(courier, '/sync/push', replyAsCaptivePortal);
  await courier.signIn(server.bdo.courier);
  await recordOutcome(courier, [receipt]);
  removeFault();
  await courier.account.syncNow();
  await recoverPhones([courier, agent, origin]);

  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'delivered' });
});

test('a resent collection waits for its delivery', async ({ server, openPhone, restoreBackup }) => {
  const { origin, agent, courier } = await openDeliveryPhones(server, openPhone);
  const receipt = await collectCod({ origin, agent, courier });

  await restoreBackup();
  await recoverPhones([origin, courier]);
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ paidAtDoor: 0 });
  await recoverPhones([agent, courier]);
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ paidAtDoor: 185_000 });
});

test('a resent collection waits for its receipt for longer than a day', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { origin, agent, courier } = await openDeliveryPhones(server, openPhone);
  const receipt = await collectCod({ origin, agent, courier });
  await restoreBackup();

  server.advanceTime(DAY_MS);
  await recoverPhones([courier, agent, origin]);

  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ paidAtDoor: 185_000 });
});

test('phones that resend concurrently each need to come back only once', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const phones = await openDeliveryPhones(server, openPhone);
  await recordOutcome(phones.courier, [await createHeldReceipt(phones)]);
  const expectedWork = await readWork(server);
  await restoreBackup();

  await Promise.all(Object.values(phones).map((phone) => phone.signIn(phone.account.profile)));

  expect(await readWork(server)).toEqual(expectedWork);
});

/** The supervisor scans one parcel into the agent's manifest, which the agent then closes. */
async function closeSharedManifest(server, openPhone) {
  const agent = await openPhone(server.jkt.agent);
  const supervisor = await openPhone(server.jkt.supervisor);
  const target = { destinationBranchId: server.bdo.id };
  const { id: manifestId } = await createManifest(agent, target, [await createReceipt(agent)]);
  await submitStep(supervisor, 'manifest.addReceipt', await createReceipt(supervisor), {
    manifestId,
  });
  await closeManifest(agent, manifestId);
  return { agent, supervisor, manifestId };
}

test("a scan comes back after another phone's close of its manifest", async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { agent, supervisor, manifestId } = await closeSharedManifest(server, openPhone);
  await restoreBackup();
  await recoverPhones([agent, supervisor]);
  expect(await server.findRecord('manifest', manifestId)).toMatchObject({
    status: 'closed',
    receiptCount: 2,
  });
});

test('a waiting command is applied while its phone is offline', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { agent, supervisor, manifestId } = await closeSharedManifest(server, openPhone);
  await restoreBackup();
  await recoverPhones([agent]);
  expect(await server.findRecord('manifest', manifestId)).toMatchObject({ status: 'open' });

  agent.goOffline();
  await recoverPhones([supervisor]);

  expect(await server.findRecord('manifest', manifestId)).toMatchObject({ status: 'closed' });
});

test('a command whose replay was interrupted is applied while its phone is offline', async ({
  server,
  openPhone,
  restoreBackup,
  onTestFinished,
}) => {
  const { database } = server.context;
  onTestFinished(server.muteLog());
  const { agent, supervisor, manifestId } = await closeSharedManifest(server, openPhone);
  await restoreBackup();
  await recoverPhones([agent]);
  agent.goOffline();
  await sql`alter table "appliedCommands" add constraint fault
    check ("userId" <> ${sql.lit(server.jkt.agent.id)}) not valid`.execute(database);
  const removeFault = injectFault(supervisor, '/sync/push', loseReply);
  await supervisor.signIn(server.jkt.supervisor);

  removeFault();
  await sql`alter table "appliedCommands" drop constraint fault`.execute(database);
  await supervisor.account.syncNow();

  expect(await server.findRecord('manifest', manifestId)).toMatchObject({ status: 'closed' });
});

test('a waiting command runs at its own branch after its user has moved', async ({
  server,
  openPhone,
  restoreBackup,
  onTestFinished,
}) => {
  const { supervisor, agent, manifestId } = await closeSharedManifest(server, openPhone);
  await restoreBackup();
  await recoverPhones([agent]);

  const movedUser = await moveUser(server.context, server.jkt.agent, server.sub.id);
  onTestFinished(() => moveUser(server.context, movedUser, server.jkt.id));
  await recoverPhones([supervisor]);

  expect(await server.findRecord('manifest', manifestId)).toMatchObject({ status: 'closed' });
});

test('after a day, a command is applied without the phone that has not come back', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { agent, manifestId } = await closeSharedManifest(server, openPhone);
  await restoreBackup();
  await recoverPhones([agent]);

  server.advanceTime(DAY_MS);
  await agent.account.syncNow();

  expect(await server.findRecord('manifest', manifestId)).toMatchObject({
    status: 'closed',
    receiptCount: 1,
  });
});

test('a new command that needs a waiting one waits with it', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { agent, supervisor, manifestId } = await closeSharedManifest(server, openPhone);
  await restoreBackup();
  await recoverPhones([agent]);

  await agent.account.submit(() => ({
    name: 'manifest.depart',
    input: { manifestId, parcels: [] },
  }));
  await agent.sync();
  await recoverPhones([supervisor, agent]);

  expect(await server.findRecord('manifest', manifestId)).toMatchObject({ status: 'departed' });
});
