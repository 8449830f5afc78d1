import { renderEscPos } from '@courier/printing/render/escpos';
import { expect, vi } from 'vitest';
import { createWritableFlag } from '@courier/mobile/src/platform/observable-flag';
import { createBlePrinter } from '@courier/mobile/src/platform/printer/ble-printer';
import { drawSheetPixels } from '../../dev/printer/paper-roll';
import { createVirtualBluetooth } from '../../dev/printer/virtual-bluetooth';
import { VirtualPrinter } from '../../dev/printer/virtual-printer';
import { decodeSymbols } from './decoder';

/** The real BLE adapter on a phone that has one virtual printer in range. */
export function createPrinterSetup(model = {}, platform = { OS: 'android', Version: 34 }) {
  const printer = new VirtualPrinter({ feedDotsPerSecond: Infinity, ...model });
  const radio = { state: 'PoweredOn', isLocationOn: true };
  const central = createVirtualBluetooth(printer, radio);
  const permissions = { status: 'granted', requested: [] };
  const requestMultiple = async (names) => {
    permissions.requested.push(...names);
    return Object.fromEntries(names.map((name) => [name, permissions.status]));
  };
  const isForeground = createWritableFlag(true);
  const keepAwakeTags = new Set();
  const linking = { sendIntent: vi.fn(), openSettings: vi.fn() };
  const service = createBlePrinter({
    platform,
    permissionsAndroid: { requestMultiple },
    createCentral: () => central,
    linking,
    keepAwake: {
      activateKeepAwakeAsync: async (tag) => keepAwakeTags.add(tag),
      deactivateKeepAwake: async (tag) => keepAwakeTags.delete(tag),
    },
    isForeground,
  });
  const sendDocument = (document) =>
    service.sendDocument(printer.model.deviceId, renderEscPos(document, printer.model.paperMm));
  return {
    printer,
    radio,
    central,
    permissions,
    linking,
    keepAwakeTags,
    isForeground,
    service,
    sendDocument,
  };
}

/** Sends `document` through the BLE adapter and returns its sheet, which must have no fault. */
export async function printSheet(document, paperMm = 58) {
  const { printer, sendDocument } = createPrinterSetup({ paperMm });
  expect(await sendDocument(document)).toEqual({ ok: true });
  expect(printer.faults).toEqual([]);
  expect(printer.sheets.length).toBe(1);
  return printer.sheets[0];
}

export function decodeSheet(sheet) {
  return decodeSymbols({
    data: drawSheetPixels(sheet),
    width: sheet.widthDots,
    height: sheet.rows.length,
  });
}
