import type { Client } from '@courier/client/client';
import type { Language } from '@courier/domain/users/user';
import { createContext } from 'react';
import type { Camera } from './platform/camera';
import type { Clipboard } from './platform/clipboard';
import type { CrashReporter } from './platform/crash-reporter';
import type { DocumentPicker } from './platform/document-picker';
import type { Links } from './platform/links';
import type { PhotoCompressor } from './platform/photo-compressor';
import type { PositionWatcher } from './platform/position';
import type { PrinterService } from './platform/printer/printer-service';
import type { Sharing } from './platform/sharing';
import type { ScanFeedback } from './platform/scan-feedback';
import { useRequiredContext } from './ui/use-required-context';

/** Everything that the app needs from the device. Each entry point provides all of it. */
export interface Services extends CrashReporter {
  /** Resolves to the one client of this process. Screens use `useClient` instead. */
  loadClient: () => Promise<Client>;
  compressPhoto: PhotoCompressor;
  watchPosition: PositionWatcher;
  getDeviceLanguage: () => Language;
  camera: Camera;
  clipboard: Clipboard;
  links: Links;
  scanFeedback: ScanFeedback;
  pickDocument: DocumentPicker;
  printer: PrinterService;
  sharing: Sharing;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'Root');
}
