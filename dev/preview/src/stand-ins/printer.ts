import type { BlePrinterDependencies } from '@courier/mobile/src/platform/printer/ble-printer';
import { createVirtualBluetooth, type RadioSettings } from '../../../printer/virtual-bluetooth';
import { VirtualPrinter } from '../../../printer/virtual-printer';

/** Faster than a real printer, and slow enough to watch. */
const FEED_DOTS_PER_SECOND = 2400;

export interface PrinterControls {
  /** The printer within this phone's range. */
  device: VirtualPrinter;
  bluetooth: RadioSettings & { isPermitted: boolean };
}

interface PrinterStandIn {
  dependencies: Omit<BlePrinterDependencies, 'isForeground'>;
  controls: PrinterControls;
}

/** An Android 14 phone beside a virtual printer. Settings pages are recorded through `openUrl`. */
export function createPrinterStandIn(openUrl: (url: string) => Promise<void>): PrinterStandIn {
  const device = new VirtualPrinter({ feedDotsPerSecond: FEED_DOTS_PER_SECOND });
  const bluetooth: PrinterControls['bluetooth'] = {
    state: 'PoweredOn',
    isLocationOn: true,
    isPermitted: true,
  };

  return {
    dependencies: {
      createCentral: () => createVirtualBluetooth(device, bluetooth),
      platform: { OS: 'android', Version: 34 },
      permissionsAndroid: {
        requestMultiple(permissions) {
          const status = bluetooth.isPermitted ? 'granted' : 'never_ask_again';
          return Promise.resolve(Object.fromEntries(permissions.map((name) => [name, status])));
        },
      },
      linking: { sendIntent: openUrl, openSettings: () => openUrl('app-settings:') },
      keepAwake: {
        activateKeepAwakeAsync: () => Promise.resolve(),
        deactivateKeepAwake: () => Promise.resolve(),
      },
    },
    controls: { device, bluetooth },
  };
}
