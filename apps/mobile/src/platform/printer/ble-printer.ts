import { TaskQueue } from '@courier/client/database/task-queue';
import type { ObservableFlag } from '@courier/client/ports';
import { createRecoveryBytes } from '@courier/printing/render/escpos';
import type * as KeepAwake from 'expo-keep-awake';
import pTimeout from 'p-timeout';
import type { Subscription } from 'react-native-ble-plx';
import { classifyBleError, waitForRadio, type BleCentral } from './ble-central';
import {
  requestBluetoothPermissions,
  type BluetoothPurpose,
  type PermissionSystem,
} from './bluetooth-permissions';
import { scanNearbyDevices } from './device-scan';
import { openLink, writeBytes, type PrinterLink } from './printer-link';
import {
  createFailure,
  type PrinterFailure,
  type PrinterResult,
  type PrinterService,
} from './printer-service';
import { openSystemSettings, type SettingsSystem } from './system-settings';

/**
 * The link stays open this long after a job, so that the printer drains its buffer and the next
 * label starts at once. It then closes, because a printer accepts only one phone at a time.
 */
const IDLE_TIMEOUT_MS = 20_000;
const DISCONNECT_TIMEOUT = { milliseconds: 2000 };
const KEEP_AWAKE_TAG = 'printer';

export interface BlePrinterDependencies extends PermissionSystem {
  /** Called on first use, because creating a `BleManager` shows the iOS permission prompt. */
  createCentral: () => BleCentral;
  linking: SettingsSystem['linking'];
  /** Keeps the screen on while a link is open, because a screen timeout would suspend a long job. */
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
  isForeground: ObservableFlag;
}

export function createBlePrinter(dependencies: BlePrinterDependencies): PrinterService {
  const { keepAwake, isForeground } = dependencies;
  const jobQueue = new TaskQueue();
  const scanQueue = new TaskQueue();
  /** The printers whose last document was interrupted. */
  const interruptedDeviceIds = new Set<string>();
  let central: BleCentral | undefined;
  let connection: { link: PrinterLink; subscription: Subscription } | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const getCentral = (): BleCentral => (central ??= dependencies.createCentral());

  async function prepareRadio(purpose: BluetoothPurpose): Promise<PrinterResult> {
    const isPermitted = await requestBluetoothPermissions(dependencies, purpose);
    return isPermitted ? waitForRadio(getCentral()) : createFailure('permission_missing');
  }

  function setKeepAwake(isActive: boolean): void {
    // Android rejects both calls once the activity is destroyed, when there is no screen to keep on.
    void Promise.allSettled([
      isActive
        ? keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG)
        : keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG),
    ]);
  }

  function clearConnection(): void {
    connection?.subscription.remove();
    connection = null;
    setKeepAwake(false);
  }

  async function disconnectDevice(deviceId: string): Promise<void> {
    clearConnection();
    // The library rejects when the link is already closed, which is the intended state.
    await Promise.allSettled([
      pTimeout(getCentral().cancelDeviceConnection(deviceId), DISCONNECT_TIMEOUT),
    ]);
  }

  async function closeLink(): Promise<void> {
    if (connection) await disconnectDevice(connection.link.deviceId);
  }

  async function acquireLink(
    deviceId: string,
  ): Promise<{ ok: true; link: PrinterLink } | PrinterFailure> {
    const radio = await prepareRadio('connect');
    if (radio.ok && connection?.link.deviceId === deviceId)
      return { ok: true, link: connection.link };
    await closeLink();
    if (!radio.ok) return radio;
    try {
      const link = await openLink(getCentral(), deviceId);
      if (!link) {
        await disconnectDevice(deviceId);
        return createFailure('not_a_printer');
      }
      connection = {
        link,
        subscription: getCentral().onDeviceDisconnected(deviceId, clearConnection),
      };
      setKeepAwake(true);
      return { ok: true, link };
    } catch (error) {
      await disconnectDevice(deviceId);
      return classifyBleError(error, 'unreachable');
    }
  }

  async function sendDocument(deviceId: string, bytes: Uint8Array): Promise<PrinterResult> {
    const acquired = await acquireLink(deviceId);
    if (!acquired.ok) return acquired;
    try {
      if (interruptedDeviceIds.delete(deviceId)) {
        await writeBytes(getCentral(), acquired.link, createRecoveryBytes());
      }
      await writeBytes(getCentral(), acquired.link, bytes);
      // A write without response succeeds even when the link drops before it is delivered.
      if (!connection) throw new Error('The printer disconnected during the last write.');
      return { ok: true };
    } catch (error) {
      interruptedDeviceIds.add(deviceId);
      await closeLink();
      return classifyBleError(error, 'interrupted');
    }
  }

  function cancelIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = undefined;
  }

  function closeIdleLink(): void {
    cancelIdleTimer();
    void jobQueue.run(closeLink);
  }

  function runJob(job: () => Promise<PrinterResult>): Promise<PrinterResult> {
    return jobQueue.run(async () => {
      cancelIdleTimer();
      const result = await job();
      if (connection) idleTimer = setTimeout(closeIdleLink, IDLE_TIMEOUT_MS);
      return result;
    });
  }

  // Timers do not fire in the background, so `idleTimer` would leave the link open there.
  isForeground.subscribe((isVisible) => {
    if (!isVisible && idleTimer !== undefined) closeIdleLink();
  });

  return {
    scanDevices: (onDevices, signal) =>
      scanQueue.run(async () => {
        try {
          const radio = await prepareRadio('scan');
          if (radio.ok) await scanNearbyDevices(getCentral(), onDevices, signal);
          return radio;
        } catch (error) {
          return classifyBleError(error, 'scan_failed');
        }
      }),
    connectPrinter: (deviceId) => runJob(() => acquireLink(deviceId)),
    sendDocument: (deviceId, bytes) => runJob(() => sendDocument(deviceId, bytes)),
    openSettings: (problem) => openSystemSettings(dependencies, problem),
  };
}
