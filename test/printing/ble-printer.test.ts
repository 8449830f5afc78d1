import { layOutHandoverSheet } from '@courier/printing/documents/handover-sheet';
import { layOutLabel } from '@courier/printing/documents/label';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getTextByFormat } from './decoder';
import { createPrinterSetup, decodeSheet } from './printer-setup';
import { createHandover, createShipment, ORIGINAL } from './shipments';

const createLabel = (piece = 1) => layOutLabel(createShipment({ pieces: 3 }), piece, ORIGINAL);
const readQrCode = async (sheet) => getTextByFormat(await decodeSheet(sheet)).QRCode;
const createPendingPromise = () => new Promise(() => undefined);

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** Advances the clock until `promise` settles. */
async function runUntilSettled(promise) {
  let isSettled = false;
  const result = promise.finally(() => (isSettled = true));
  while (!isSettled) await vi.advanceTimersByTimeAsync(100);
  return result;
}

async function scanDevices({ service }) {
  let devices = [];
  const result = await runUntilSettled(
    service.scanDevices((found) => (devices = found), new AbortController().signal),
  );
  return { ...result, names: devices.map(({ name }) => name) };
}

test('a scan lists each named device once, likely printers first', async () => {
  expect(await scanDevices(createPrinterSetup())).toEqual({
    ok: true,
    names: ['MPT-II', 'Smart Band 8'],
  });
});

test.each([
  ['android', 31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['ios', '18.1', []],
])('a scan on %s %s requests %j', async (OS, Version, expected) => {
  const setup = createPrinterSetup({}, { OS, Version });
  await scanDevices(setup);
  expect(setup.permissions.requested).toEqual(expected);
});

test('printing on Android 11 needs no location permission', async () => {
  const { permissions, sendDocument } = createPrinterSetup({}, { OS: 'android', Version: 30 });
  permissions.status = 'denied';
  expect(await runUntilSettled(sendDocument(createLabel()))).toEqual({ ok: true });
});

test('a denied Android permission is reported', async () => {
  const setup = createPrinterSetup();
  setup.permissions.status = 'never_ask_again';
  expect((await scanDevices(setup)).problem).toBe('permission_missing');
});

test.each([
  [{ state: 'PoweredOff' }, 'bluetooth_off'],
  [{ state: 'Unauthorized' }, 'permission_missing'],
  [{ state: 'Unsupported' }, 'bluetooth_unsupported'],
  [{ isLocationOn: false }, 'location_off'],
])('a scan with radio settings %j reports %s', async (settings, expected) => {
  const setup = createPrinterSetup();
  Object.assign(setup.radio, settings);
  expect((await scanDevices(setup)).problem).toBe(expected);
});

test.each([
  ['bluetooth_off', 'android.settings.BLUETOOTH_SETTINGS'],
  ['location_off', 'android.settings.LOCATION_SOURCE_SETTINGS'],
])('%s opens %s on Android', async (problem, expected) => {
  const { service, linking } = createPrinterSetup();
  await service.openSettings(problem);
  expect(linking.sendIntent).toHaveBeenCalledWith(expected);
});

test("bluetooth_off opens the app's settings on iOS", async () => {
  const { service, linking } = createPrinterSetup({}, { OS: 'ios', Version: '18.1' });
  await service.openSettings('bluetooth_off');
  expect(linking.openSettings).toHaveBeenCalledOnce();
});

test('a printer that is switched off is unreachable', async () => {
  const { printer, sendDocument } = createPrinterSetup();
  printer.setPower(false);
  expect((await runUntilSettled(sendDocument(createLabel()))).problem).toBe('unreachable');
});

test.each([
  ['connectToDevice', 'unreachable'],
  ['discoverAllServicesAndCharacteristicsForDevice', 'unreachable'],
  ['writeCharacteristicWithResponseForDevice', 'interrupted'],
])('%s times out as %s and leaves no link open', async (method, expected) => {
  const { printer, central, sendDocument } = createPrinterSetup();
  central[method] = createPendingPromise;
  expect((await runUntilSettled(sendDocument(createLabel()))).problem).toBe(expected);
  expect(printer.isConnected).toBe(false);
});

test('a device without a known print service is not written to', async () => {
  const { printer, sendDocument } = createPrinterSetup({
    serviceUuid: '0000ae30-0000-1000-8000-00805f9b34fb',
  });
  expect((await runUntilSettled(sendDocument(createLabel()))).problem).toBe('not_a_printer');
  expect(printer.sheets).toEqual([]);
});

test.each([
  ['refuses a larger MTU', { maxMtu: null }],
  [
    'has another print service',
    {
      serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
      characteristicUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    },
  ],
  ['is slow', { feedDotsPerSecond: 400 }],
  [
    'is slow and acknowledges no write',
    { feedDotsPerSecond: 400, acknowledgesWrites: false, maxMtu: 185 },
  ],
])(
  'simultaneous jobs print in order over one link on a printer that %s',
  async (_description, model) => {
    const { printer, sendDocument } = createPrinterSetup(model);
    await runUntilSettled(Promise.all([1, 2, 3].map((piece) => sendDocument(createLabel(piece)))));
    expect(printer.faults).toEqual([]);
    expect(printer.connectionCount).toBe(1);
    expect(await Promise.all(printer.sheets.map(readQrCode))).toEqual([
      'WBJKT000001237P01',
      'WBJKT000001237P02',
      'WBJKT000001237P03',
    ]);
  },
);

test('500 lines of text do not overflow a printer that acknowledges no write', async () => {
  const { printer, sendDocument } = createPrinterSetup({
    feedDotsPerSecond: 400,
    acknowledgesWrites: false,
    maxMtu: 185,
  });
  const handover = createHandover();
  const parcels = Array(500).fill(handover.parcels[0]);
  await runUntilSettled(sendDocument(layOutHandoverSheet({ ...handover, parcels }, ORIGINAL)));
  expect(printer.faults).toEqual([]);
  expect(printer.sheets[0].lines.filter((line) => line.startsWith('WBJKT')).length).toBe(500);
});

test('the link closes after 20 idle seconds', async () => {
  const { printer, sendDocument } = createPrinterSetup();
  await runUntilSettled(sendDocument(createLabel()));
  await vi.advanceTimersByTimeAsync(19_000);
  expect(printer.isConnected).toBe(true);
  await vi.advanceTimersByTimeAsync(1000);
  expect(printer.isConnected).toBe(false);
});

test('an idle link closes when the app enters the background', async () => {
  const { printer, isForeground, sendDocument } = createPrinterSetup();
  await runUntilSettled(sendDocument(createLabel()));
  isForeground.set(false);
  await vi.advanceTimersByTimeAsync(0);
  expect(printer.isConnected).toBe(false);
});

test('entering the background during a job keeps its link open', async () => {
  const { printer, isForeground, sendDocument } = createPrinterSetup({ acknowledgesWrites: false });
  await runUntilSettled(sendDocument(createLabel(1)));
  const job = sendDocument(createLabel(2));
  await vi.advanceTimersByTimeAsync(100);
  isForeground.set(false);
  expect(await runUntilSettled(job)).toEqual({ ok: true });
  expect(printer.isConnected).toBe(true);
});

test('the screen stays on until the link closes', async () => {
  const { keepAwakeTags, sendDocument } = createPrinterSetup();
  await runUntilSettled(sendDocument(createLabel()));
  expect(keepAwakeTags.size).toBe(1);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(keepAwakeTags.size).toBe(0);
});

test('a printer that restarted between jobs is connected again', async () => {
  const { printer, sendDocument } = createPrinterSetup();
  await runUntilSettled(sendDocument(createLabel()));
  printer.setPower(false);
  printer.setPower(true);
  expect(await runUntilSettled(sendDocument(createLabel()))).toEqual({ ok: true });
});

test('an interrupted document is reported and not resent', async () => {
  const { printer, sendDocument } = createPrinterSetup();
  printer.scheduleLinkDrop(1000);
  expect((await runUntilSettled(sendDocument(createLabel()))).problem).toBe('interrupted');
  await vi.runAllTimersAsync();
  expect(printer.connectionCount).toBe(1);
});

test('a retry prints a whole label wherever the link dropped', async () => {
  for (let byteCount = 0; byteCount < 4500; byteCount += 100) {
    const { printer, sendDocument } = createPrinterSetup({ maxMtu: 185 });
    await runUntilSettled(sendDocument(createLabel()));
    const expectedDots = Buffer.concat(printer.sheets[0].rows);
    printer.scheduleLinkDrop(byteCount);
    await runUntilSettled(sendDocument(createLabel()));
    await runUntilSettled(sendDocument(createLabel()));
    const retriedDots = Buffer.concat(printer.sheets.at(-1).rows);
    expect(printer.sheets.length).toBeGreaterThan(1);
    expect(retriedDots.equals(expectedDots), `link dropped after ${byteCount} bytes`).toBe(true);
  }
});
