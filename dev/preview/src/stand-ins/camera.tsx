import type { CameraLibrary } from '@courier/mobile/src/platform/camera';
import * as ExpoCamera from 'expo-camera';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import type { PhoneStorage } from '../phone-storage';
import type { AppStateControls } from './app-state';
import { decodeBarcodes, loadBarcodeDecoder } from './barcode-decoder';
import { drawCameraFrame } from './camera-frame';
import { CameraViewStandIn, type LibraryViewProps, type Scene } from './camera-view';

export interface CameraControls {
  /** Keeps barcodes with these contents in view until the next call or `clear`. */
  holdCodes: (codes: string[]) => void;
  /** Keeps an image in view, instead of the browser's camera. The camera reads its barcodes, and a photo shows it. */
  holdImage: (imageUrl: string) => Promise<void>;
  clear: () => void;
  isHolding: () => boolean;
  /** Changes the permission as the system settings do, with the app in the background. */
  setPermitted: (isPermitted: boolean) => void;
  isPermitted: () => boolean;
  /** Replaces the stand-in view with expo-camera's own view on the browser's camera. */
  setBrowserCameraUsed: (isUsed: boolean) => Promise<void>;
  isBrowserCameraUsed: () => boolean;
}

const EMPTY_SCENE: Scene = { codes: [], imageUrl: null };
const PERMISSION_KEY = 'isCameraPermitted';

export function createCameraStandIn(
  storage: PhoneStorage,
  appState: AppStateControls,
): { library: CameraLibrary; controls: CameraControls } {
  const store = createStore(() => ({ scene: EMPTY_SCENE, isBrowserCameraUsed: false }));
  const isPermitted = (): boolean => storage.getItem(PERMISSION_KEY) !== 'false';
  const getPermission = (): Promise<{ granted: boolean }> =>
    Promise.resolve({ granted: isPermitted() });

  function CameraView(props: LibraryViewProps): ReactNode {
    const { scene, isBrowserCameraUsed } = useStore(store);
    return isBrowserCameraUsed ? (
      <ExpoCamera.CameraView {...props} />
    ) : (
      <CameraViewStandIn scene={scene} {...props} />
    );
  }

  return {
    library: {
      Camera: {
        getCameraPermissionsAsync: getPermission,
        requestCameraPermissionsAsync: getPermission,
      },
      CameraView,
    },
    controls: {
      holdCodes: (codes) => store.setState({ scene: { codes, imageUrl: null } }),
      async holdImage(imageUrl): Promise<void> {
        const codes = await decodeBarcodes(await drawCameraFrame(imageUrl));
        store.setState({ scene: { codes, imageUrl }, isBrowserCameraUsed: false });
      },
      clear: () => store.setState({ scene: EMPTY_SCENE }),
      isHolding: () => store.getState().scene !== EMPTY_SCENE,
      setPermitted(isGranted): void {
        appState.setForeground(false);
        storage.setItem(PERMISSION_KEY, String(isGranted));
        appState.setForeground(true);
      },
      isPermitted,
      isBrowserCameraUsed: () => store.getState().isBrowserCameraUsed,
      async setBrowserCameraUsed(isBrowserCameraUsed): Promise<void> {
        await loadBarcodeDecoder();
        store.setState({ isBrowserCameraUsed });
      },
    },
  };
}
