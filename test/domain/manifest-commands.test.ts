import { getItemState } from '@courier/domain/manifests/item-state';
import { describe, expect, test } from 'vitest';
import { createInMemoryCompany } from './in-memory-company';

const {
  records,
  jkt,
  bdo,
  getReceipt,
  prepareStep,
  runCommand,
  applyCommand,
  applyStep,
  getRefusalCode,
  createReceipt,
  createManifest,
  createDepartedManifest,
} = createInMemoryCompany();

const listStatuses = (receiptId) => getReceipt(receiptId).events.map((event) => event.status);
const getItem = (manifestId, receiptId) =>
  records.find('manifestItem', `${manifestId}:${receiptId}`);
const getState = (manifestId, receiptId) =>
  getItemState(
    records.find('manifest', manifestId),
    getItem(manifestId, receiptId),
    getReceipt(receiptId),
  );

async function createMissingParcel() {
  const receiptId = await createReceipt();
  const manifestId = await createDepartedManifest([receiptId]);
  await applyCommand(bdo.agent, 'manifest.arrive', { manifestId });
  return { receiptId, manifestId };
}

describe('loading', () => {
  test('a created parcel writes at_origin and then in_manifest', async () => {
    const receiptId = await createReceipt();
    await createManifest([receiptId]);
    expect(listStatuses(receiptId)).toEqual(['created', 'at_origin', 'in_manifest']);
  });

  test('a parcel bound for another branch is refused', async () => {
    const receiptId = await createReceipt({ fields: { destinationCity: 'Kota Surabaya' } });
    const input = { ...prepareStep(receiptId), manifestId: await createManifest([]) };
    expect(await getRefusalCode(jkt.agent, 'manifest.addReceipt', input)).toBe('wrong_destination');
  });

  test('a parcel in another manifest is refused with the code of that manifest', async () => {
    const receiptId = await createReceipt();
    const { code } = records.find('manifest', await createManifest([receiptId]));
    const input = { ...prepareStep(receiptId), manifestId: await createManifest([]) };
    const { refusal } = await runCommand(jkt.agent, 'manifest.addReceipt', input);
    expect(refusal).toMatchObject({ code: 'in_other_manifest', details: { manifestCode: code } });
  });

  test('a parcel twice changes nothing', async () => {
    const receiptId = await createReceipt();
    const manifestId = await createManifest([receiptId]);
    const { changes } = await applyStep(jkt.agent, 'manifest.addReceipt', receiptId, {
      manifestId,
    });
    expect(changes).toEqual({});
  });

  test('piece by piece accumulates the counted pieces', async () => {
    const receiptId = await createReceipt({ fields: { pieces: 3 } });
    const manifestId = await createManifest([]);
    await applyStep(jkt.agent, 'manifest.addReceipt', receiptId, { manifestId, pieces: [3] });
    await applyStep(jkt.agent, 'manifest.addReceipt', receiptId, { manifestId, pieces: [1] });
    expect(getItem(manifestId, receiptId).loadedPieces).toEqual([1, 3]);
  });
});

test('a removal stamped before its add still returns the parcel to at_origin', async () => {
  const receiptId = await createReceipt();
  const manifestId = await createManifest([receiptId]);
  await applyStep(jkt.agent, 'manifest.removeReceipt', receiptId, {
    manifestId,
    at: '2020-01-01T00:00:00Z',
  });
  expect(getReceipt(receiptId).status).toBe('at_origin');
});

test('an empty manifest cannot close', async () => {
  expect(
    await getRefusalCode(jkt.agent, 'manifest.close', { manifestId: await createManifest([]) }),
  ).toBe('manifest_empty');
});

test('a departed manifest cannot reopen', async () => {
  const manifestId = await createDepartedManifest([await createReceipt()]);
  expect(await getRefusalCode(jkt.agent, 'manifest.reopen', { manifestId })).toBe(
    'manifest_departed',
  );
});

test('departure skips a listed parcel that is not in the manifest and moves the rest', async () => {
  const [loadedId, strayId] = [await createReceipt(), await createReceipt()];
  const manifestId = await createManifest([loadedId]);
  await applyCommand(jkt.agent, 'manifest.close', { manifestId });
  const parcels = [strayId, loadedId].map(prepareStep);
  expect(await applyCommand(jkt.agent, 'manifest.depart', { manifestId, parcels })).toMatchObject({
    changes: { receipt: [{ id: loadedId, status: 'in_transit' }] },
    skipped: [{ receiptId: strayId, refusal: { code: 'not_in_manifest' } }],
  });
});

describe('a parcel that was not scanned on arrival', () => {
  test('is missing', async () => {
    const { manifestId, receiptId } = await createMissingParcel();
    expect(getState(manifestId, receiptId)).toBe('missing');
  });

  test('is found by a later scan', async () => {
    const { manifestId, receiptId } = await createMissingParcel();
    await applyStep(bdo.agent, 'manifest.scanArrival', receiptId);
    expect(getState(manifestId, receiptId)).toBe('found');
  });

  test('rides the next manifest without new events', async () => {
    const { receiptId } = await createMissingParcel();
    await createDepartedManifest([receiptId]);
    expect(listStatuses(receiptId)).toEqual(['created', 'at_origin', 'in_manifest', 'in_transit']);
  });
});

describe('the arrival of a parcel on no departed manifest', () => {
  test('needs a confirmation', async () => {
    expect(
      await getRefusalCode(bdo.agent, 'manifest.scanArrival', prepareStep(await createReceipt())),
    ).toBe('unlisted_arrival');
  });

  test('writes only at_destination, marked as unlisted', async () => {
    const receiptId = await createReceipt();
    await applyStep(bdo.agent, 'manifest.scanArrival', receiptId, { acceptUnlisted: true });
    expect(getReceipt(receiptId).events).toMatchObject([
      { status: 'created' },
      { status: 'at_destination', cause: 'unlisted' },
    ]);
  });

  test('is refused when the receipt is cancelled', async () => {
    const receiptId = await createReceipt();
    await applyStep(jkt.agent, 'receipt.cancel', receiptId, { note: 'Batal' });
    const input = { ...prepareStep(receiptId), acceptUnlisted: true };
    expect(await getRefusalCode(bdo.agent, 'manifest.scanArrival', input)).toBe(
      'receipt_cancelled',
    );
  });
});
