import { SyncFailureError } from '@courier/client/sync/failure-reports';
import { createClientLoader } from '@courier/mobile/src/client/client-loader';
import { createCamera } from '@courier/mobile/src/platform/camera';
import { createClipboard } from '@courier/mobile/src/platform/clipboard';
import { getDeviceLanguage } from '@courier/mobile/src/platform/device-language';
import { createDocumentPicker } from '@courier/mobile/src/platform/document-picker';
import { createLinks } from '@courier/mobile/src/platform/links';
import { createPhotoCompressor } from '@courier/mobile/src/platform/photo-compressor';
import { createPositionWatcher } from '@courier/mobile/src/platform/position';
import { createBlePrinter } from '@courier/mobile/src/platform/printer/ble-printer';
import { createSecretStore } from '@courier/mobile/src/platform/secret-store';
import { createSharing } from '@courier/mobile/src/platform/sharing';
import { SYSTEM_CLOCK } from '@courier/mobile/src/platform/system-clock';
import type { Services } from '@courier/mobile/src/services';
import * as Clipboard from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import * as Manipulator from 'expo-image-manipulator';
import { router } from 'expo-router';
import { BleError } from '../../printer/virtual-bluetooth';
import type { PhoneControls } from './phone-controls';
import { openPhoneStorage, resolveApiUrl } from './phone-storage';
import { createSessionControls } from './session-controls';
import { createAppStateStandIn } from './stand-ins/app-state';
import { BROWSER_CACHE_FILES, createFileStoreStandIn } from './stand-ins/files';
import { createCameraStandIn } from './stand-ins/camera';
import { createLinkingStandIn } from './stand-ins/links';
import { BROWSER_LOCALIZATION } from './stand-ins/localization';
import { createLocationStandIn } from './stand-ins/location';
import { createNetworkStandIn } from './stand-ins/network';
import { createPrinterStandIn } from './stand-ins/printer';
import { createScanFeedbackStandIn } from './stand-ins/scan-feedback';
import { createSecureStoreStandIn } from './stand-ins/secure-store';
import { createSharingStandIn } from './stand-ins/sharing';
import type { SqliteStandIn } from './stand-ins/sqlite';

/**
 * Raises a page error, which shows in the console and fails a browser test. The errors that
 * a switched-off printer or a refused command are expected to cause are only logged.
 */
function reportError(error: unknown): void {
  if (error instanceof BleError || error instanceof SyncFailureError)
    console.warn('Reported error:', error.message);
  else window.reportError(error);
}

/** Builds the app's services from stand-ins, with the controls that operate them. */
export function createPreviewPhone(
  sqlite: SqliteStandIn,
  isPersistent: boolean,
): {
  services: Services;
  controls: PhoneControls;
} {
  const storage = openPhoneStorage();
  const appState = createAppStateStandIn();
  const camera = createCameraStandIn(storage, appState.controls);
  const links = createLinkingStandIn();
  const location = createLocationStandIn();
  const network = createNetworkStandIn(storage);
  const printer = createPrinterStandIn(links.linking.openURL);
  const sharing = createSharingStandIn();
  const scanFeedback = createScanFeedbackStandIn();
  const loadClient = createClientLoader({
    apiUrl: resolveApiUrl(storage),
    openDatabase: (databaseName) => sqlite.openDatabase(databaseName, isPersistent),
    fetch: network.fetch,
    clock: SYSTEM_CLOCK,
    createId: () => crypto.randomUUID(),
    secrets: createSecretStore(createSecureStoreStandIn(storage)),
    files: createFileStoreStandIn(storage.phoneName),
    isConnected: network.isConnected,
    isForeground: appState.isForeground,
    reportError,
  });

  return {
    services: {
      reportError,
      setReportedRole: () => undefined,
      loadClient,
      clipboard: createClipboard(Clipboard),
      compressPhoto: createPhotoCompressor(Manipulator, BROWSER_CACHE_FILES),
      watchPosition: createPositionWatcher(location.module),
      getDeviceLanguage: () => getDeviceLanguage(BROWSER_LOCALIZATION),
      camera: createCamera(camera.library, appState.isForeground),
      links: createLinks(links.linking),
      scanFeedback: scanFeedback.service,
      pickDocument: createDocumentPicker({ getDocumentAsync }, BROWSER_CACHE_FILES),
      printer: createBlePrinter({ ...printer.dependencies, isForeground: appState.isForeground }),
      sharing: createSharing(sharing.libraries),
    },
    controls: {
      appState: appState.controls,
      camera: camera.controls,
      links: links.controls,
      location: location.controls,
      navigate: (path) => router.navigate(path),
      network: network.controls,
      printer: printer.controls,
      scanFeedback: scanFeedback.controls,
      session: createSessionControls(loadClient),
      sharing: sharing.controls,
      storage: sqlite.controls,
    },
  };
}
