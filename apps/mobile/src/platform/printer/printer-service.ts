/** A problem that the user resolves in the phone's settings. */
export type SettingsProblem = 'bluetooth_off' | 'permission_missing' | 'location_off';

/** `interrupted` means that the printer may have received part of the document. */
export type PrinterProblem =
  | SettingsProblem
  | 'bluetooth_unsupported'
  | 'scan_failed'
  | 'unreachable'
  | 'not_a_printer'
  | 'interrupted';

export interface PrinterFailure {
  ok: false;
  problem: PrinterProblem;
  /** The error of the Bluetooth library, if it threw one. */
  cause?: unknown;
}

export type PrinterResult = { ok: true } | PrinterFailure;

export interface NearbyDevice {
  deviceId: string;
  name: string;
  isLikelyPrinter: boolean;
}

export interface PrinterService {
  /** Reports all devices found so far after each new one. Ends after a timeout or on `signal`. */
  scanDevices(
    onDevices: (devices: NearbyDevice[]) => void,
    signal: AbortSignal,
  ): Promise<PrinterResult>;
  /** Connects, which verifies that the device has a print service. */
  connectPrinter(deviceId: string): Promise<PrinterResult>;
  /** Sends one document after all earlier ones. It never resends after a failure. */
  sendDocument(deviceId: string, bytes: Uint8Array): Promise<PrinterResult>;
  openSettings(problem: SettingsProblem): Promise<void>;
}

export function createFailure(problem: PrinterProblem, cause?: unknown): PrinterFailure {
  return { ok: false, problem, cause };
}
