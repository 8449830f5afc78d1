import { applyScan } from '@courier/client/scanning/apply-scan';
import { queryWaitingScanPage, removeWaitingScan } from '@courier/client/scanning/waiting-scans';
import { expect } from 'vitest';
import { createDepartedManifest, createManifest, createReceipt } from '../support/parcel-actions';
import { listParcels, openScanner } from '../support/scanner';
import { test } from '../support/server-fixtures';

const RECEIVE = { kind: 'receive' };
const ARRIVAL = { kind: 'arrival' };

function listWaitingScans(phone) {
  return phone.account.database.read(queryWaitingScanPage(undefined, 100));
}

function expectWaitingScans(phone) {
  return expect.poll(() => listWaitingScans(phone));
}

function scanNumber(phone, target, number, pieces = [], scannedAt = new Date().toISOString()) {
  return applyScan(phone.account, target, { number, pieces, scannedAt });
}

/** Creates a receipt that stays in the outbox of `creator` until it goes online. */
function createUnsyncedReceipt(creator, fields) {
  creator.goOffline();
  return createReceipt(creator, fields);
}

test('a waiting scan survives a restart and is applied with the time of the scan', async ({
  server,
  openPhone,
}) => {
  const courier = await openPhone(server.jkt.courier);
  const agent = await openPhone(server.jkt.agent);
  const { id, number, createdAt } = await createUnsyncedReceipt(courier);
  const scannedAt = new Date(Date.parse(createdAt) + 2).toISOString();
  expect(await scanNumber(agent, RECEIVE, number, [], scannedAt)).toEqual({
    kind: 'waiting',
    number,
  });

  await agent.restart();
  await courier.goOnline();
  await agent.sync();

  await expectWaitingScans(agent).toEqual([]);
  expect((await agent.findRecord('receipt', id)).events.at(-1)).toMatchObject({
    status: 'at_origin',
    at: scannedAt,
  });
});

test('the pieces of several waiting scans are all counted', async ({ server, openPhone }) => {
  const courier = await openPhone(server.jkt.courier);
  const agent = await openPhone(server.jkt.agent);
  const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id });
  const { number } = await createUnsyncedReceipt(courier, { pieces: 3 });
  await scanNumber(agent, { kind: 'load', manifestId: manifest.id }, number, [3]);
  await scanNumber(agent, { kind: 'load', manifestId: manifest.id }, number, [1]);

  await courier.goOnline();
  await agent.sync();

  await expectWaitingScans(agent).toEqual([]);
  expect(await listParcels(agent, manifest)).toMatchObject([{ item: { loadedPieces: [1, 3] } }]);
});

test('a waiting scan that is then refused stays with the reason', async ({ server, openPhone }) => {
  const courier = await openPhone(server.jkt.courier);
  const agent = await openPhone(server.jkt.agent);
  const manifest = await createManifest(agent, { destinationBranchId: server.sub.id });
  const { number } = await createUnsyncedReceipt(courier);
  await scanNumber(agent, { kind: 'load', manifestId: manifest.id }, number);

  await courier.goOnline();
  await agent.sync();

  await expectWaitingScans(agent).toMatchObject([
    { number, refusal: { code: 'wrong_destination' } },
  ]);
});

test('a removed waiting scan is not applied', async ({ server, openPhone }) => {
  const courier = await openPhone(server.jkt.courier);
  const agent = await openPhone(server.jkt.agent);
  const removedReceipt = await createUnsyncedReceipt(courier);
  const keptReceipt = await createUnsyncedReceipt(courier);
  await scanNumber(agent, RECEIVE, removedReceipt.number);
  await scanNumber(agent, RECEIVE, keptReceipt.number);
  await agent.account.database.write((transaction) =>
    removeWaitingScan(transaction, RECEIVE, removedReceipt.number),
  );

  await courier.goOnline();
  await agent.sync();

  await expectWaitingScans(agent).toEqual([]);
  expect((await agent.findRecord('receipt', removedReceipt.id)).status).toBe('created');
  expect((await agent.findRecord('receipt', keptReceipt.id)).status).toBe('at_origin');
});

test('a waiting arrival whose receipt syncs before the departure is applied at the departure', async ({
  server,
  openPhone,
}) => {
  const origin = await openPhone(server.jkt.agent);
  const destination = await openPhone(server.bdo.agent);
  const receipt = await createUnsyncedReceipt(origin);
  await scanNumber(destination, ARRIVAL, receipt.number);
  await origin.goOnline();
  await destination.sync();
  await expectWaitingScans(destination).toMatchObject([{ refusal: { code: 'unlisted_arrival' } }]);

  await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, [receipt]);
  await destination.sync();

  await expectWaitingScans(destination).toEqual([]);
  expect((await destination.findRecord('receipt', receipt.id)).status).toBe('at_destination');
});

test('an arrival that is bound for another branch is refused with its destination', async ({
  server,
  openPhone,
}) => {
  const { number } = await createReceipt(await openPhone(server.jkt.agent), {
    destinationCity: 'Kota Surabaya',
  });
  const { session, signals, getState } = openScanner(await openPhone(server.bdo.agent), ARRIVAL);
  await session.readBarcode(number);

  await expect.poll(() => signals).toEqual(['notice', 'refused']);
  expect(getState().lastOutcome.refusal).toMatchObject({
    code: 'wrong_destination',
    details: { destinationCity: 'Kota Surabaya' },
  });
});

test("an offline scan of another branch's parcel is refused after reconnecting", async ({
  server,
  openPhone,
}) => {
  const { number } = await createReceipt(await openPhone(server.jkt.agent), {
    destinationCity: 'Kota Surabaya',
  });
  const agent = await openPhone(server.bdo.agent);
  agent.goOffline();
  await scanNumber(agent, RECEIVE, number);
  await agent.sync();

  await agent.goOnline();

  await expectWaitingScans(agent).toMatchObject([{ number, refusal: { code: 'other_branch' } }]);
});

test('taking out an unknown parcel keeps no waiting scan', async ({ server, openPhone }) => {
  const courier = await openPhone(server.bdo.courier);
  expect((await scanNumber(courier, { kind: 'takeOut' }, 'WBDPS000001237')).kind).toBe(
    'not_on_phone',
  );
  expect(await listWaitingScans(courier)).toEqual([]);
});
