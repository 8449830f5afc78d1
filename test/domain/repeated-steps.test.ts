// Two phones take the same manifest step apart. The second is applied and leaves nothing to resolve.
import { expect, test } from 'vitest';
import { createInMemoryCompany } from './in-memory-company';

const {
  records,
  jkt,
  bdo,
  getReceipt,
  prepareStep,
  applyCommand,
  applyStep,
  createReceipt,
  createManifest,
  createDepartedManifest,
  createArrivedReceipt,
} = createInMemoryCompany();

const getManifest = (manifestId) => records.find('manifest', manifestId);

test('closing leaves a departed manifest departed', async () => {
  const manifestId = await createDepartedManifest([await createReceipt()]);
  await applyCommand(jkt.supervisor, 'manifest.close', { manifestId });
  expect(getManifest(manifestId).status).toBe('departed');
});

test('a second departure keeps the time of the first', async () => {
  const receiptId = await createReceipt();
  const manifestId = await createDepartedManifest([receiptId]);
  const { departedAt } = getManifest(manifestId);
  await applyCommand(jkt.supervisor, 'manifest.depart', {
    manifestId,
    parcels: [prepareStep(receiptId)],
  });
  expect(getManifest(manifestId).departedAt).toBe(departedAt);
});

test('a second departure moves a parcel that the first did not list', async () => {
  const [listedId, unlistedId] = [await createReceipt(), await createReceipt()];
  const manifestId = await createManifest([listedId, unlistedId]);
  const parcels = [listedId, unlistedId].map(prepareStep);
  await applyCommand(jkt.agent, 'manifest.close', { manifestId });
  await applyCommand(jkt.agent, 'manifest.depart', {
    manifestId,
    parcels: [prepareStep(listedId)],
  });
  await applyCommand(jkt.supervisor, 'manifest.depart', { manifestId, parcels });
  expect(getReceipt(unlistedId).status).toBe('in_transit');
});

test("a courier's late departure does not take out a parcel that came back", async () => {
  const receiptId = await createArrivedReceipt();
  const parcels = [prepareStep(receiptId)];
  const run = { type: 'delivery_run', courierId: bdo.courier.id };
  const manifestId = await createDepartedManifest([receiptId], bdo.agent, run);
  await applyCommand(bdo.agent, 'manifest.arrive', { manifestId });
  expect(await applyCommand(bdo.courier, 'manifest.depart', { manifestId, parcels })).toEqual({
    ok: true,
    changes: { receipt: [] },
    skipped: [],
  });
});

test('a late scan of a parcel that rode the manifest changes nothing', async () => {
  const receiptId = await createReceipt();
  const manifestId = await createDepartedManifest([receiptId]);
  await applyStep(bdo.agent, 'manifest.scanArrival', receiptId);
  const { changes } = await applyStep(jkt.supervisor, 'manifest.addReceipt', receiptId, {
    manifestId,
  });
  expect(changes).toEqual({});
});

test('an arrival that follows a repeated departure changes nothing', async () => {
  const receiptId = await createArrivedReceipt();
  const { eventId: afterEventId } = prepareStep(receiptId);
  await applyStep(bdo.courier, 'delivery.start', receiptId);
  const { changes } = await applyStep(bdo.supervisor, 'manifest.scanArrival', receiptId, {
    afterEventId,
  });
  expect(changes).toEqual({});
});

test('a second removal subtracts nothing from the totals', async () => {
  const receiptId = await createReceipt();
  const manifestId = await createManifest([receiptId]);
  await applyStep(jkt.agent, 'manifest.removeReceipt', receiptId, { manifestId });
  await applyStep(jkt.supervisor, 'manifest.removeReceipt', receiptId, { manifestId });
  expect(getManifest(manifestId).receiptCount).toBe(0);
});

test('a second deletion changes nothing', async () => {
  const manifestId = await createManifest([]);
  await applyCommand(jkt.agent, 'manifest.delete', { manifestId });
  const { changes } = await applyCommand(jkt.supervisor, 'manifest.delete', { manifestId });
  expect(changes).toEqual({});
});
