import { queryParcelPage } from '@courier/client/manifests/manifest-parcels';
import { queryManifestPage } from '@courier/client/manifests/manifest-queries';
import { buildSameCityRequests } from '@courier/client/manifests/manifest-requests';
import { expect } from 'vitest';
import {
  arriveManifest,
  createDepartedManifest,
  createManifest,
  createReceipt,
  createReceipts,
  DELIVERY_PROOF,
  submitStep,
} from '../support/parcel-actions';
import { listParcels } from '../support/scanner';
import { test } from '../support/server-fixtures';

async function getParcelStates(phone, manifest, filter) {
  const parcels = await listParcels(phone, manifest, filter);
  return Object.fromEntries(parcels.map(({ receipt, state }) => [receipt.id, state]));
}

test('the server accepts a same-city manifest that was completed offline', async ({
  server,
  openPhone,
}) => {
  const agent = await openPhone(server.bdo.agent);
  agent.goOffline();
  const receipt = await createReceipt(agent, { pieces: 2 });
  const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id }, [receipt]);
  await agent.submit((scope) => buildSameCityRequests(scope, manifest.id));
  await agent.goOnline();

  const { events } = await server.findRecord('receipt', receipt.id);
  expect(events.map(({ status }) => status)).toEqual([
    'created',
    'at_origin',
    'in_manifest',
    'in_transit',
    'at_destination',
  ]);
  expect((await server.findRecord('manifest', manifest.id)).status).toBe('arrived');
  expect(await listParcels(agent, manifest, 'short')).toEqual([]);
});

test('a finished run lists its failed and untried parcels as having come back', async ({
  server,
  openPhone,
}) => {
  const agent = await openPhone(server.bdo.agent);
  const receipts = await createReceipts(agent, 4);
  const [delivered, failed, untried, takenOver] = receipts;
  const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id }, receipts);
  await agent.submit((scope) => buildSameCityRequests(scope, manifest.id));
  const run = await createDepartedManifest(agent, { courierId: server.bdo.courier.id }, receipts);
  await submitStep(agent, 'delivery.deliver', delivered, DELIVERY_PROOF);
  await submitStep(agent, 'delivery.fail', failed, { failReason: 'recipient_absent' });
  await submitStep(agent, 'delivery.start', takenOver, { holderId: server.bdo.secondCourier.id });
  await arriveManifest(agent, run.id);

  expect(await getParcelStates(agent, run, 'undelivered')).toEqual({
    [failed.id]: 'failed',
    [untried.id]: 'brought_back',
  });
  expect(await getParcelStates(agent, run, 'all')).toMatchObject({
    [delivered.id]: 'delivered',
    [takenOver.id]: 'taken_over',
  });
});

test('the history counts a missing parcel until it is found', async ({ server, openPhone }) => {
  const origin = await openPhone(server.jkt.agent);
  const receipt = await createReceipt(origin);
  const manifest = await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, [
    receipt,
  ]);
  const destination = await openPhone(server.bdo.agent);
  const readLatestManifest = async () =>
    (await destination.account.database.read(queryManifestPage('history', undefined, 1)))[0];
  await arriveManifest(destination, manifest.id);
  expect(await readLatestManifest()).toMatchObject({ id: manifest.id, missingCount: 1 });

  await submitStep(destination, 'manifest.scanArrival', receipt);
  expect(await readLatestManifest()).toMatchObject({ id: manifest.id, missingCount: 0 });
});

test('pages of parcels that were added in the same millisecond hold each parcel once', async ({
  server,
  openPhone,
}) => {
  const agent = await openPhone(server.jkt.agent);
  const receipts = await createReceipts(agent, 3);
  const { id: manifestId } = await createManifest(agent, { destinationBranchId: server.bdo.id });
  await agent.submit(({ createStep }) =>
    receipts.map((receipt) => ({
      name: 'manifest.addReceipt',
      input: { manifestId, ...createStep(receipt) },
    })),
  );

  const firstPage = await agent.account.database.read(
    queryParcelPage(manifestId, 'all', undefined, 2),
  );
  const secondPage = await agent.account.database.read(
    queryParcelPage(manifestId, 'all', firstPage.at(-1), 2),
  );
  expect([...firstPage, ...secondPage].map(({ receipt }) => receipt.id).sort()).toEqual(
    receipts.map(({ id }) => id).sort(),
  );
});
