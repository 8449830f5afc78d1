import { expect } from 'vitest';
import { createHeldReceipt, openDeliveryPhones, recordOutcome } from '../support/delivery-actions';
import { injectFault, replyAsCaptivePortal } from '../support/network-faults';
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
