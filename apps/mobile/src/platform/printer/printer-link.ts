import pTimeout from 'p-timeout';
import type { BleCentral } from './ble-central';
import { PRINTER_PROFILES, type PrinterProfile } from './printer-profiles';

const CONNECT_TIMEOUT_MS = 8000;
const OPERATION_TIMEOUT = { milliseconds: 10_000 };
const MTU_TIMEOUT = { milliseconds: 3000 };
const DEFAULT_MTU = 23;
const REQUESTED_MTU = 185;
const ATT_HEADER_BYTES = 3;
const MAX_CHUNK_BYTES = 100;

// A write without response has no flow control, so it is paced for a printer that feeds 50 mm/s.
const CHUNK_DELAY_MS = 20;
const LINE_DELAY_MS = 75;
const LINE_FEED = 0x0a;

interface WriteTarget extends PrinterProfile {
  hasResponse: boolean;
}

export interface PrinterLink extends WriteTarget {
  deviceId: string;
  chunkBytes: number;
}

async function negotiateMtu(central: BleCentral, deviceId: string): Promise<number> {
  try {
    const { mtu } = await pTimeout(
      central.requestMTUForDevice(deviceId, REQUESTED_MTU),
      MTU_TIMEOUT,
    );
    return Math.max(mtu, DEFAULT_MTU);
  } catch {
    // A printer that refuses the request still prints, in smaller chunks.
    return DEFAULT_MTU;
  }
}

async function findWriteTarget(central: BleCentral, deviceId: string): Promise<WriteTarget | null> {
  await central.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await central.servicesForDevice(deviceId);
  for (const profile of PRINTER_PROFILES) {
    if (!services.some(({ uuid }) => uuid === profile.serviceUuid)) continue;
    const characteristics = await central.characteristicsForDevice(deviceId, profile.serviceUuid);
    const characteristic = characteristics.find(({ uuid }) => uuid === profile.characteristicUuid);
    if (characteristic?.isWritableWithResponse) return { ...profile, hasResponse: true };
    if (characteristic?.isWritableWithoutResponse) return { ...profile, hasResponse: false };
  }
  return null;
}

/** Connects to the device. Returns null when it has no known print service. */
export async function openLink(central: BleCentral, deviceId: string): Promise<PrinterLink | null> {
  await pTimeout(
    central.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS }),
    OPERATION_TIMEOUT,
  );
  const target = await pTimeout(findWriteTarget(central, deviceId), OPERATION_TIMEOUT);
  if (!target) return null;
  const mtu = await negotiateMtu(central, deviceId);
  return { ...target, deviceId, chunkBytes: Math.min(mtu - ATT_HEADER_BYTES, MAX_CHUNK_BYTES) };
}

async function writeChunk(
  central: BleCentral,
  link: PrinterLink,
  chunk: Uint8Array,
): Promise<void> {
  const write = [
    link.deviceId,
    link.serviceUuid,
    link.characteristicUuid,
    btoa(String.fromCharCode(...chunk)),
  ] as const;
  if (link.hasResponse) {
    await central.writeCharacteristicWithResponseForDevice(...write);
    return;
  }
  await central.writeCharacteristicWithoutResponseForDevice(...write);
  const lineCount = chunk.filter((byte) => byte === LINE_FEED).length;
  await new Promise<void>((resolve) =>
    setTimeout(resolve, CHUNK_DELAY_MS + lineCount * LINE_DELAY_MS),
  );
}

/** Writes `bytes` one chunk at a time. Rejects when a write fails or times out. */
export async function writeBytes(
  central: BleCentral,
  link: PrinterLink,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += link.chunkBytes) {
    const chunk = bytes.subarray(offset, offset + link.chunkBytes);
    await pTimeout(writeChunk(central, link, chunk), OPERATION_TIMEOUT);
  }
}
