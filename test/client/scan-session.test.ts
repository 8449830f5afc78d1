import { describe, expect, vi } from 'vitest';
import { createManualClock } from '../support/clocks';
import {
  createArrivedReceipt,
  createDepartedManifest,
  createManifest,
  createReceipt,
  submitStep,
} from '../support/parcel-actions';
import { listParcels, openScanner } from '../support/scanner';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest.extend('loading', async ({ server, openPhone }) => {
  const clock = createManualClock();
  const phone = await openPhone(server.jkt.agent, { clock });
  const manifest = await createManifest(phone, { destinationBranchId: server.bdo.id });
  return {
    clock,
    phone,
    manifest,
    ...openScanner(phone, { kind: 'load', manifestId: manifest.id }),
  };
});

describe('loading', () => {
  test('both codes of one label add the parcel with one beep', async ({ loading }) => {
    const { phone, session, signals, getState } = loading;
    const { id, number } = await createReceipt(phone);
    await Promise.all([session.readBarcode(number), session.readBarcode(`${number}P01`)]);
    expect((await phone.findRecord('receipt', id)).status).toBe('in_manifest');
    expect(getState().lastOutcome.kind).toBe('accepted');
    expect(signals).toEqual(['accepted']);
  });

  test('both codes of a refused label give one refusal', async ({ loading }) => {
    const { phone, session, signals, getState } = loading;
    const { number } = await createReceipt(phone, { destinationCity: 'Kota Surabaya' });
    await Promise.all([session.readBarcode(number), session.readBarcode(`${number}P01`)]);
    expect(getState().lastOutcome.refusal.code).toBe('wrong_destination');
    expect(signals).toEqual(['refused']);
  });

  test('a repeat after 2 seconds queues nothing', async ({ loading }) => {
    const { clock, phone, session, signals } = loading;
    const { number } = await createReceipt(phone);
    phone.goOffline();
    await session.readBarcode(number);
    clock.advance(2000);
    await session.readBarcode(number);
    expect(signals).toEqual(['accepted', 'notice']);
    expect(await phone.listOutboxItems()).toHaveLength(1);
  });

  test('a foreign barcode is ignored', async ({ loading: { session, signals, getState } }) => {
    await session.readBarcode('8991002101630');
    expect(getState().lastOutcome).toBeNull();
    expect(signals).toEqual([]);
  });

  test('every number in the text of a keyboard-style scanner is added', async ({ loading }) => {
    const { phone, manifest, session } = loading;
    const receipts = [await createReceipt(phone), await createReceipt(phone)];
    await session.submitText(receipts[0].number + receipts[1].number.toLowerCase());
    expect(await listParcels(phone, manifest)).toHaveLength(2);
  });

  test.for([
    ['WBJKT000001238', 'mistyped'],
    ['WBJKT123', 'unrecognized'],
    ['MFJKT000001237', 'manifest_code'],
  ])('the typed text %s is refused as %s', async ([text, kind], { loading }) => {
    await loading.session.submitText(text);
    expect(loading.getState().lastOutcome).toEqual({ kind, number: text });
    expect(loading.signals).toEqual(['refused']);
  });

  test('a scan that cannot be stored sounds as a refusal', async ({ loading }) => {
    const { phone, session, signals, getState } = loading;
    const { number } = await createReceipt(phone);
    vi.spyOn(phone.account.database, 'write').mockRejectedValueOnce(
      new Error('database or disk is full'),
    );
    await expect(session.readBarcode(number)).rejects.toThrow('disk is full');
    expect(getState().lastOutcome).toEqual({ kind: 'not_saved', number });
    expect(signals).toEqual(['refused']);
  });
});

describe('piece counts', () => {
  test('reading the Code128 again counts no further piece', async ({ loading }) => {
    const { clock, phone, session, getState } = loading;
    const { number } = await createReceipt(phone, { pieces: 3 });
    await session.readBarcode(number);
    clock.advance(2000);
    await session.readBarcode(number);
    expect(getState().lastOutcome.pieceCount).toMatchObject({
      identifiedPieces: [],
      countedCount: 1,
      expectedCount: 3,
    });
  });

  test('each label counts its own piece with one beep', async ({ loading }) => {
    const { clock, phone, session, signals, getState } = loading;
    const { number } = await createReceipt(phone, { pieces: 3 });
    await Promise.all([session.readBarcode(number), session.readBarcode(`${number}P03`)]);
    clock.advance(2000);
    await Promise.all([session.readBarcode(number), session.readBarcode(`${number}P01`)]);
    expect(getState().lastOutcome.pieceCount).toMatchObject({
      identifiedPieces: [1, 3],
      countedCount: 2,
    });
    expect(signals).toEqual(['accepted', 'accepted']);
  });

  test('a piece number that the receipt does not have is not counted', async ({ loading }) => {
    const { phone, session, getState } = loading;
    const { number } = await createReceipt(phone, { pieces: 2 });
    await session.readBarcode(`${number}P01`);
    await session.readBarcode(`${number}P99`);
    expect(getState().lastOutcome.pieceCount.identifiedPieces).toEqual([1]);
  });

  test('a count by hand completes a typed number', async ({ loading }) => {
    const { phone, manifest, session } = loading;
    const { number } = await createReceipt(phone, { pieces: 3 });
    await session.submitText(number);
    expect(await listParcels(phone, manifest, 'short')).toHaveLength(1);
    await session.countPieces(number, { pieces: [1, 2, 3] });
    expect(await listParcels(phone, manifest, 'short')).toEqual([]);
  });

  test('a count by hand lowers a wrong loading count', async ({ loading }) => {
    const { phone, manifest, session } = loading;
    const { number } = await createReceipt(phone, { pieces: 3 });
    await session.countPieces(number, { pieces: [1, 2, 3] });
    await session.countPieces(number, { pieces: [1, 3], removedPieces: [2] });
    expect(await listParcels(phone, manifest, 'short')).toMatchObject([
      { item: { loadedPieces: [1, 3] } },
    ]);
  });

  test('a count by hand lowers a wrong arrival count on the server', async ({
    server,
    openPhone,
  }) => {
    const destination = await openPhone(server.bdo.agent);
    const receipt = await createArrivedReceipt(await openPhone(server.jkt.agent), destination, {
      pieces: 3,
    });
    const { session, getState } = openScanner(destination, { kind: 'arrival' });
    await session.countPieces(receipt.number, { pieces: [1, 3], removedPieces: [2] });
    await destination.sync();
    const itemId = getState().lastOutcome.item.id;
    expect(await server.findRecord('manifestItem', itemId)).toMatchObject({
      arrivedPieces: [1, 3],
    });
  });

  test('a short count at arrival is listed at the origin', async ({ server, openPhone }) => {
    const origin = await openPhone(server.jkt.agent);
    const receipt = await createReceipt(origin, { pieces: 3 });
    const manifest = await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, [
      receipt,
    ]);
    const destination = await openPhone(server.bdo.agent);
    await openScanner(destination, { kind: 'arrival' }).session.submitText(
      `${receipt.number}P01 ${receipt.number}P03`,
    );
    await destination.sync();
    await origin.sync();
    expect(await listParcels(origin, manifest, 'short')).toMatchObject([
      { pieceCount: { stage: 'arrival', countedCount: 2, expectedCount: 3 } },
    ]);
  });
});

describe('other targets', () => {
  test('an unlisted arrival is recorded only after its confirmation', async ({
    server,
    openPhone,
  }) => {
    const { id, number } = await createReceipt(await openPhone(server.jkt.agent));
    const phone = await openPhone(server.bdo.agent);
    const { session, getState } = openScanner(phone, { kind: 'arrival' });
    await session.readBarcode(number);
    expect((await phone.findRecord('receipt', id)).status).toBe('created');

    await session.acceptUnlisted(getState().unlistedScans[0]);
    expect((await phone.findRecord('receipt', id)).events).toMatchObject([
      { status: 'created' },
      { status: 'at_destination', cause: 'unlisted' },
    ]);
    expect(getState().unlistedScans).toEqual([]);
  });

  test('a parcel that is already received is a repeat at the counter', async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone(server.jkt.agent);
    const receipt = await createReceipt(phone);
    await submitStep(phone, 'receipt.receive', receipt);
    const { session, getState } = openScanner(phone, { kind: 'receive' });
    await session.readBarcode(receipt.number);
    expect(getState()).toMatchObject({ lastOutcome: { kind: 'repeat' }, acceptedReceipts: [] });
  });

  test("receiving another branch's parcel records its arrival", async ({ server, openPhone }) => {
    const origin = await openPhone(server.jkt.agent);
    const receipt = await createReceipt(origin);
    await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, [receipt]);
    const destination = await openPhone(server.bdo.agent);
    await openScanner(destination, { kind: 'receive' }).session.readBarcode(receipt.number);
    expect((await destination.findRecord('receipt', receipt.id)).status).toBe('at_destination');
  });

  test('taking out a parcel for another branch is refused with its city', async ({
    server,
    openPhone,
  }) => {
    const courier = await openPhone(server.jkt.courier);
    const { number } = await createReceipt(courier);
    const { session, getState } = openScanner(courier, { kind: 'takeOut' });
    await session.readBarcode(number);
    expect(getState().lastOutcome.refusal).toMatchObject({
      code: 'wrong_destination',
      details: { destinationCity: 'Kota Bandung' },
    });
  });

  test('a courier who scans a parcel of their own writes no event', async ({
    server,
    openPhone,
  }) => {
    const receipt = await createArrivedReceipt(
      await openPhone(server.jkt.agent),
      await openPhone(server.bdo.agent),
    );
    const courier = await openPhone(server.bdo.courier);
    await submitStep(courier, 'delivery.start', receipt);
    courier.goOffline();
    const { session, getState } = openScanner(courier, { kind: 'takeOut' });
    await session.readBarcode(receipt.number);

    expect(getState().lastOutcome.kind).toBe('repeat');
    expect(await courier.listOutboxItems()).toEqual([]);
  });
});
