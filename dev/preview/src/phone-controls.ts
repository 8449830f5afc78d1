import type { AppStateControls } from './stand-ins/app-state';
import type { CameraControls } from './stand-ins/camera';
import type { LinkControls } from './stand-ins/links';
import type { LocationControls } from './stand-ins/location';
import type { NetworkControls } from './stand-ins/network';
import type { PrinterControls } from './stand-ins/printer';
import type { SharingControls } from './stand-ins/sharing';
import type { ScanFeedbackControls } from './stand-ins/scan-feedback';
import type { StorageControls } from './stand-ins/sqlite';
import type { SessionControls } from './session-controls';

/** What the workbench and the browser tests can do to a phone from outside the app. */
export interface PhoneControls {
  appState: AppStateControls;
  camera: CameraControls;
  links: LinkControls;
  location: LocationControls;
  /** Opens a route, as a deep link does while the app is running. */
  navigate: (path: string) => void;
  network: NetworkControls;
  printer: PrinterControls;
  scanFeedback: ScanFeedbackControls;
  session: SessionControls;
  sharing: SharingControls;
  storage: StorageControls;
}

declare global {
  interface Window {
    /** Undefined until the phone's script has run. */
    phone?: PhoneControls;
  }
}
