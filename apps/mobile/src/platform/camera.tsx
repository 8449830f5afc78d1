import type { ObservableFlag } from '@courier/client/ports';
import type { BarcodeSettings, CameraPictureOptions, CameraViewProps } from 'expo-camera';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactNode,
  type Ref,
  type RefCallback,
} from 'react';

/** A full-size JPEG in the cache directory, which the system may purge. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface ViewfinderHandle {
  /** Rejects before `onReady` has been called. */
  takePicture: () => Promise<Picture>;
}

export interface ViewfinderProps {
  isTorchOn: boolean;
  isZoomed: boolean;
  /** Called for each barcode in each frame. Without it, frames are not decoded. */
  onBarcode?: (text: string) => void;
  onReady: () => void;
  onMountError: () => void;
  ref?: Ref<ViewfinderHandle>;
}

export interface Camera {
  /** Shows the system prompt unless the permission is granted or permanently denied. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  /** The permission can change in the system settings while this is false. */
  isForeground: ObservableFlag;
  /** The live view of the back camera. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface CameraViewHandle {
  takePictureAsync: (options: CameraPictureOptions) => Promise<Picture>;
}

/** The part of expo-camera that the adapter uses. */
export interface CameraLibrary {
  Camera: {
    getCameraPermissionsAsync: () => Promise<{ granted: boolean }>;
    requestCameraPermissionsAsync: () => Promise<{ granted: boolean }>;
  };
  CameraView: ComponentType<CameraViewProps & { ref?: RefCallback<CameraViewHandle> }>;
}

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['code128', 'qr', 'code39'] };
/** A fraction of the maximum zoom, which gives about 2× to 4× on common phones. */
const ZOOM_FRACTION = 0.3;
const PICTURE_OPTIONS: CameraPictureOptions = { quality: 0.8, exif: false };
const VIEW_STYLE = { flex: 1 };

export function createCamera(library: CameraLibrary, isForeground: ObservableFlag): Camera {
  const { Camera: permissions, CameraView } = library;

  async function hasPermission(): Promise<boolean> {
    return (await permissions.getCameraPermissionsAsync()).granted;
  }

  async function requestPermission(): Promise<boolean> {
    return (await hasPermission()) || (await permissions.requestCameraPermissionsAsync()).granted;
  }

  function Viewfinder({
    isTorchOn,
    isZoomed,
    onBarcode,
    onReady,
    onMountError,
    ref,
  }: ViewfinderProps): ReactNode {
    const viewRef = useRef<CameraViewHandle>(null);
    // expo-camera can keep calling the first `onBarcodeScanned` that it received.
    const onBarcodeRef = useRef(onBarcode);
    useEffect(() => {
      onBarcodeRef.current = onBarcode;
    }, [onBarcode]);

    useImperativeHandle(ref, () => ({
      async takePicture(): Promise<Picture> {
        if (!viewRef.current) throw new Error('The camera view is not mounted.');
        return viewRef.current.takePictureAsync(PICTURE_OPTIONS);
      },
    }));

    // `autofocus` keeps its default: the value "on" focuses once and then locks.
    return (
      <CameraView
        ref={(view) => {
          viewRef.current = view;
        }}
        style={VIEW_STYLE}
        facing="back"
        enableTorch={isTorchOn}
        zoom={isZoomed ? ZOOM_FRACTION : 0}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={onBarcode && (({ data }) => onBarcodeRef.current?.(data))}
        onCameraReady={onReady}
        onMountError={onMountError}
      />
    );
  }

  return { requestPermission, hasPermission, isForeground, Viewfinder };
}
