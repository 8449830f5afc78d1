import type { CameraLibrary, Picture } from '@courier/mobile/src/platform/camera';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { drawCameraFrame, SAMPLE_SCENE_URL } from './camera-frame';

/** What is held in front of the camera. */
export interface Scene {
  codes: string[];
  imageUrl: string | null;
}

export type LibraryViewProps = ComponentProps<CameraLibrary['CameraView']>;

const FRAME_INTERVAL_MS = 100;
const EMPTY_BOUNDS = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };

/** Like a real camera view, it reports every code in `scene` on every frame. */
export function CameraViewStandIn({
  scene,
  zoom,
  style,
  onBarcodeScanned,
  onCameraReady,
  ref,
}: LibraryViewProps & { scene: Scene }): ReactNode {
  const reportReady = useEffectEvent(() => onCameraReady?.());
  const reportFrame = useEffectEvent((codes: string[]) => {
    for (const data of codes) {
      onBarcodeScanned?.({ type: 'unknown', data, bounds: EMPTY_BOUNDS, cornerPoints: [] });
    }
  });

  useEffect(() => reportReady(), []);
  useEffect(() => {
    reportFrame(scene.codes);
    const interval = setInterval(() => reportFrame(scene.codes), FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [scene]);

  useImperativeHandle(ref, () => ({
    async takePictureAsync({ quality }): Promise<Picture> {
      const frame = await drawCameraFrame(scene.imageUrl ?? SAMPLE_SCENE_URL);
      return {
        uri: frame.toDataURL('image/jpeg', quality),
        width: frame.width,
        height: frame.height,
      };
    },
  }));

  const imageUrl = scene.imageUrl ?? (onBarcodeScanned ? null : SAMPLE_SCENE_URL);
  return (
    <View
      aria-hidden
      testID="camera-view"
      style={[style, styles.view, zoom ? styles.zoomed : null]}
    >
      {imageUrl && (
        <Image source={{ uri: imageUrl }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      )}
      {!imageUrl && scene.codes.length > 0 && (
        <Text style={styles.label}>▌▍▌▎ {scene.codes[0]}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', justifyContent: 'center' },
  zoomed: { transform: [{ scale: 2 }] },
  label: { padding: 8, fontSize: 12, backgroundColor: 'white' },
});
