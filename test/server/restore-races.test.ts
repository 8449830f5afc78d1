import { DAY_MS } from '@courier/domain/time/branch-time';
import { expect } from 'vitest';
import { createHeldReceipt, openDeliveryPhones, recordOutcome } from '../support/delivery-actions';
import { injectFault, replyAsCaptivePortal } from '../support/network-faults';
import { createManifest, createReceipt, submitStep } from '../support/parcel-actions';
import { recoverPhones, test } from './restore-fixtures';

test('an outcome saved during the resend waits for its receipt', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { origin, agent, courier } = await openDeliveryPhones(server, openPhone);
  const receipt = await createHeldReceipt({ origin, agent, courier });

  await restoreBackup();
  const endFault = injectFault(courier, '/sync/push', replyAsCaptivePortal);
  await courier.signIn(server.bdo.courier);
  await recordOutcome(courier, [receipt]);
  endFault();
  await courier.account.syncNow();
  await recoverPhones([courier, agent, origin]);

  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'delivered' });
});

test('a resent collection waits for its delivery', async ({ server, openPhone, restoreBackup }) => {
  const { origin, agent, courier } = await openDeliveryPhones(server, openPhone);
  const receipt = await createHeldReceipt({ origin, agent, courier }, { codAmount: 185_000 });
  const collection = { collectorId: server.bdo.courier.id, method: 'cash' };
  await recordOutcome(courier, [receipt], { fields: { collection } });

  await restoreBackup();
  await recoverPhones([origin, courier]);
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ paidAtDoor: 0 });
  await recoverPhones([agent, courier]);
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ paidAtDoor: 185_000 });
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
  await agent.submit(() => ({ name: 'manifest.close', input: { manifestId } }));
  return { agent, supervisor, manifestId };
}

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
