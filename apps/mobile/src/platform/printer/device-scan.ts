import pTimeout from 'p-timeout';
import type { BleCentral, BleDevice } from './ble-central';
import { PRINTER_PROFILES } from './printer-profiles';
import type { NearbyDevice } from './printer-service';

const SCAN_DURATION_MS = 8000;
const PRINTER_NAME_PATTERN = /print|thermal|peripage|^(mpt|mtp|rpp|pos|zj|xp|pt|tm)([-_ \d]|$)/i;

function isLikelyPrinter(name: string, { serviceUUIDs }: BleDevice): boolean {
  return (
    PRINTER_NAME_PATTERN.test(name) ||
    PRINTER_PROFILES.some(({ serviceUuid }) => serviceUUIDs?.includes(serviceUuid))
  );
}

/** Reports named devices in the order found, likely printers first. Rejects on a scan error. */
export async function scanNearbyDevices(
  central: BleCentral,
  onDevices: (devices: NearbyDevice[]) => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  const devicesById = new Map<string, NearbyDevice>();

  function addDevice(device: BleDevice): void {
    const name = (device.localName ?? device.name)?.trim();
    if (!name || devicesById.has(device.id)) return;
    devicesById.set(device.id, {
      deviceId: device.id,
      name,
      isLikelyPrinter: isLikelyPrinter(name, device),
    });
    onDevices(
      [...devicesById.values()].sort(
        (left, right) => Number(right.isLikelyPrinter) - Number(left.isLikelyPrinter),
      ),
    );
  }

  const scan = new Promise<void>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve());
    // The scan has no service filter because printers advertise other services than they have.
    central
      .startDeviceScan(null, null, (error, device) => {
        if (error) reject(error);
        if (device) addDevice(device);
      })
      .catch(reject);
  });
  try {
    await pTimeout(scan, { milliseconds: SCAN_DURATION_MS, fallback: () => undefined });
  } finally {
    await central.stopDeviceScan();
  }
}
