import type {
  BleCentral,
  BleCharacteristic,
  BleDevice,
} from '@courier/mobile/src/platform/printer/ble-central';
import type { VirtualPrinter } from './virtual-printer';

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
const BUFFER_POLL_INTERVAL_MS = 10;
const GENERIC_ACCESS_UUID = '00001800-0000-1000-8000-00805f9b34fb';
/** Writable on some printers, where sending a document to it renames the printer. */
const DEVICE_NAME_CHARACTERISTIC: BleCharacteristic = {
  uuid: '00002a00-0000-1000-8000-00805f9b34fb',
  isWritableWithResponse: true,
  isWritableWithoutResponse: false,
};
const OTHER_DEVICES: BleDevice[] = [
  { id: 'C4:7C:8D:10:00:01', name: 'Smart Band 8', localName: null, serviceUUIDs: null },
  { id: '5A:11:E0:42:00:02', name: null, localName: null, serviceUUIDs: null },
];
/** The values of react-native-ble-plx's `BleErrorCode`. */
const ERROR_CODES = {
  DeviceConnectionFailed: 200,
  DeviceAlreadyConnected: 203,
  DeviceNotConnected: 205,
  ServicesNotDiscovered: 303,
  CharacteristicWriteFailed: 401,
  LocationServicesDisabled: 601,
};

type RadioState = 'PoweredOn' | 'PoweredOff' | 'Unauthorized' | 'Unsupported';
type WriteArguments = [
  deviceId: string,
  serviceUuid: string,
  characteristicUuid: string,
  base64: string,
];

/** The phone's Bluetooth settings. */
export interface RadioSettings {
  state: RadioState;
  isLocationOn: boolean;
}

export class BleError extends Error {
  readonly errorCode: number;

  constructor(codeName: keyof typeof ERROR_CODES) {
    super(codeName);
    this.errorCode = ERROR_CODES[codeName];
  }
}

/** Stands in for react-native-ble-plx's `BleManager`, with `printer` and two other devices in range. */
export function createVirtualBluetooth(printer: VirtualPrinter, radio: RadioSettings): BleCentral {
  const { model } = printer;
  let mtu = DEFAULT_MTU;
  let isDiscovered = false;

  function requireLink(): Promise<void> {
    if (radio.state !== 'PoweredOn') printer.disconnect();
    return printer.isConnected
      ? Promise.resolve()
      : Promise.reject(new BleError('DeviceNotConnected'));
  }

  async function requireDiscovery(): Promise<void> {
    await requireLink();
    if (!isDiscovered) throw new BleError('ServicesNotDiscovered');
  }

  async function writeChunk(
    hasResponse: boolean,
    [, serviceUuid, characteristicUuid, base64]: WriteArguments,
  ): Promise<void> {
    await requireDiscovery();
    const isPrintTarget =
      serviceUuid === model.serviceUuid && characteristicUuid === model.characteristicUuid;
    if (!isPrintTarget || (hasResponse && !model.acknowledgesWrites)) {
      throw new BleError('CharacteristicWriteFailed');
    }
    const chunk = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    if (chunk.length > mtu - ATT_HEADER_BYTES) {
      printer.faults.push(`A write of ${chunk.length} bytes exceeded MTU ${mtu} and was lost`);
      return;
    }
    while (hasResponse && printer.getFreeBufferBytes() < chunk.length) {
      await new Promise((resolve) => setTimeout(resolve, BUFFER_POLL_INTERVAL_MS));
      await requireLink();
    }
    printer.receive(chunk);
    if (hasResponse) await requireLink();
  }

  return {
    onStateChange(listener) {
      // Like iOS, it reports Unknown before the real state.
      queueMicrotask(() => listener('Unknown'));
      const timer = setTimeout(() => listener(radio.state));
      return { remove: () => clearTimeout(timer) };
    },
    startDeviceScan(serviceUuids, _options, listener) {
      // Like many real printers, this one does not advertise its print service.
      const advertisement = {
        id: model.deviceId,
        name: null,
        localName: model.name,
        serviceUUIDs: null,
      };
      const isAdvertising = printer.isOn && !printer.isConnected;
      const devices = isAdvertising ? [...OTHER_DEVICES, advertisement] : OTHER_DEVICES;
      if (!radio.isLocationOn) listener(new BleError('LocationServicesDisabled'), null);
      else if (!serviceUuids) [...devices, ...devices].forEach((device) => listener(null, device));
      return Promise.resolve();
    },
    stopDeviceScan: () => Promise.resolve(),
    connectToDevice(deviceId) {
      if (printer.isConnected) {
        printer.disconnect();
        return Promise.reject(new BleError('DeviceAlreadyConnected'));
      }
      if (deviceId !== model.deviceId || !printer.isOn) {
        return Promise.reject(new BleError('DeviceConnectionFailed'));
      }
      mtu = DEFAULT_MTU;
      isDiscovered = false;
      printer.connect();
      return Promise.resolve();
    },
    async cancelDeviceConnection() {
      await requireLink();
      printer.disconnect();
    },
    onDeviceDisconnected(_deviceId, listener) {
      printer.addEventListener('disconnect', listener);
      return { remove: () => printer.removeEventListener('disconnect', listener) };
    },
    async requestMTUForDevice(_deviceId, requestedMtu) {
      await requireLink();
      if (model.maxMtu === null) throw new Error('DeviceMTUChangeFailed');
      mtu = Math.min(requestedMtu, model.maxMtu);
      return { mtu };
    },
    async discoverAllServicesAndCharacteristicsForDevice() {
      await requireLink();
      isDiscovered = true;
    },
    async servicesForDevice() {
      await requireDiscovery();
      return [{ uuid: GENERIC_ACCESS_UUID }, { uuid: model.serviceUuid }];
    },
    async characteristicsForDevice(_deviceId, serviceUuid) {
      await requireDiscovery();
      if (serviceUuid === GENERIC_ACCESS_UUID) return [DEVICE_NAME_CHARACTERISTIC];
      return [
        {
          uuid: model.characteristicUuid,
          isWritableWithResponse: model.acknowledgesWrites,
          isWritableWithoutResponse: true,
        },
      ];
    },
    writeCharacteristicWithResponseForDevice: (...write) => writeChunk(true, write),
    writeCharacteristicWithoutResponseForDevice: (...write) => writeChunk(false, write),
  };
}
