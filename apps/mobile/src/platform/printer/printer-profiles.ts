export interface PrinterProfile {
  serviceUuid: string;
  characteristicUuid: string;
}

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/**
 * The known print services, in order of preference. No other characteristic is ever written: on
 * some printers the first writable one is the device name.
 */
export const PRINTER_PROFILES: readonly PrinterProfile[] = [
  { serviceUuid: expandUuid('18f0'), characteristicUuid: expandUuid('2af1') },
  {
    serviceUuid: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    characteristicUuid: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristicUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  { serviceUuid: expandUuid('ff00'), characteristicUuid: expandUuid('ff02') },
  { serviceUuid: expandUuid('ffe0'), characteristicUuid: expandUuid('ffe1') },
  { serviceUuid: expandUuid('fff0'), characteristicUuid: expandUuid('fff2') },
];
