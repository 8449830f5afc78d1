import pTimeout from 'p-timeout';
import type { Characteristic, Device, State, Subscription } from 'react-native-ble-plx';
import {
  createFailure,
  type PrinterFailure,
  type PrinterProblem,
  type PrinterResult,
} from './printer-service';

export type BleDevice = Pick<Device, 'id' | 'name' | 'localName' | 'serviceUUIDs'>;
export type BleCharacteristic = Pick<
  Characteristic,
  'uuid' | 'isWritableWithResponse' | 'isWritableWithoutResponse'
>;
type BleState = `${State}`;
type WriteCharacteristic = (
  deviceId: string,
  serviceUuid: string,
  characteristicUuid: string,
  base64: string,
) => Promise<unknown>;

/** The methods of react-native-ble-plx's `BleManager` that printing uses. */
export interface BleCentral {
  onStateChange(listener: (state: BleState) => void, emitCurrentState: true): Subscription;
  startDeviceScan(
    serviceUuids: string[] | null,
    options: null,
    listener: (error: Error | null, device: BleDevice | null) => void,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(deviceId: string, options: { timeout: number }): Promise<unknown>;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
  onDeviceDisconnected(deviceId: string, listener: () => void): Subscription;
  requestMTUForDevice(deviceId: string, mtu: number): Promise<{ mtu: number }>;
  discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<unknown>;
  servicesForDevice(deviceId: string): Promise<{ uuid: string }[]>;
  characteristicsForDevice(deviceId: string, serviceUuid: string): Promise<BleCharacteristic[]>;
  writeCharacteristicWithResponseForDevice: WriteCharacteristic;
  writeCharacteristicWithoutResponseForDevice: WriteCharacteristic;
}

/** On iOS the state stays Unknown while the user reads the permission prompt. */
const STATE_TIMEOUT_MS = 30_000;

/** Unknown and Resetting are absent because another state follows them. */
const STATE_RESULTS: Partial<Record<BleState, PrinterResult>> = {
  PoweredOn: { ok: true },
  PoweredOff: createFailure('bluetooth_off'),
  Unauthorized: createFailure('permission_missing'),
  Unsupported: createFailure('bluetooth_unsupported'),
};

/** Keyed by `BleErrorCode`. Importing that enum would load the native module. */
const ERROR_CODE_PROBLEMS: ReadonlyMap<unknown, PrinterProblem> = new Map([
  [100, 'bluetooth_unsupported'],
  [101, 'permission_missing'],
  [102, 'bluetooth_off'],
  [601, 'location_off'],
]);

export function classifyBleError(error: unknown, defaultProblem: PrinterProblem): PrinterFailure {
  const errorCode = error instanceof Error && 'errorCode' in error ? error.errorCode : undefined;
  return createFailure(ERROR_CODE_PROBLEMS.get(errorCode) ?? defaultProblem, error);
}

export async function waitForRadio(central: BleCentral): Promise<PrinterResult> {
  let subscription: Subscription | undefined;
  const settledResult = new Promise<PrinterResult>((resolve) => {
    subscription = central.onStateChange((state) => {
      const result = STATE_RESULTS[state];
      if (result) resolve(result);
    }, true);
  });
  const result = await pTimeout(settledResult, {
    milliseconds: STATE_TIMEOUT_MS,
    fallback: () => createFailure('bluetooth_off'),
  });
  subscription?.remove();
  return result;
}
