import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ViewfinderProps } from '../../platform/camera';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { IconButton, type IconButtonProps } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { DARK_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { useCameraPermission } from './use-camera-permission';

interface LiveCameraProps extends Pick<ViewfinderProps, 'onBarcode' | 'ref'> {
  /** Reports whether `takePicture` can be called. */
  onReadyChange?: (isReady: boolean) => void;
}

interface CameraPanelProps extends LiveCameraProps {
  /** Explains what the camera is for when the permission is denied. */
  deniedMessage: string;
  /** Sizes the live view. */
  style: StyleProp<ViewStyle>;
}

function CameraToggle({ isOn, ...buttonProps }: IconButtonProps & { isOn: boolean }): ReactNode {
  return (
    <View style={[styles.toggle, isOn && styles.activeToggle]}>
      <IconButton color={isOn ? DARK_COLORS.background : DARK_COLORS.text} {...buttonProps} />
    </View>
  );
}

function LiveCamera({
  onReadyChange,
  ...viewfinderProps
}: LiveCameraProps & Pick<ViewfinderProps, 'onMountError'>): ReactNode {
  const { t } = useLingui();
  const { Viewfinder } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const reportStopped = useEffectEvent(() => onReadyChange?.(false));
  useEffect(() => () => reportStopped(), []);

  return (
    <>
      <Viewfinder
        isTorchOn={isTorchOn}
        isZoomed={isZoomed}
        onReady={() => onReadyChange?.(true)}
        {...viewfinderProps}
      />
      {viewfinderProps.onBarcode && <View style={styles.reticle} />}
      <Column gap="sm" style={styles.toggles}>
        <CameraToggle
          isOn={isZoomed}
          label={isZoomed ? t`Zoom out` : t`Zoom in`}
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
        <CameraToggle
          isOn={isTorchOn}
          label={isTorchOn ? t`Turn torch off` : t`Turn torch on`}
          icon="flashlight"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Column>
    </>
  );
}

/** The camera with its permission, torch and zoom. With `onBarcode` it shows where to hold a label. */
export function CameraPanel({
  deniedMessage,
  style,
  ...liveCameraProps
}: CameraPanelProps): ReactNode {
  const { t } = useLingui();
  const { camera, links } = useServices();
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    (onChange) => camera.isForeground.subscribe(onChange),
    () => camera.isForeground.get(),
  );
  const [hasMountError, setHasMountError] = useState(false);

  if (isGranted === false) {
    return (
      <View style={styles.message}>
        <Banner
          tone="brand"
          icon="camera-off-outline"
          title={t`Camera access is off`}
          message={deniedMessage}
          action={{ label: t`Open settings`, icon: 'cog-outline', onPress: links.openSettings }}
        />
      </View>
    );
  }
  if (hasMountError) {
    return (
      <View style={styles.message}>
        <Banner
          tone="problem"
          title={t`The camera did not start`}
          message={t`Close other apps that use the camera, then try again.`}
          action={{ label: t`Try again`, onPress: () => setHasMountError(false) }}
        />
      </View>
    );
  }
  return (
    <View style={[styles.panel, style]}>
      {isGranted && isFocused && isForeground && (
        <LiveCamera {...liveCameraProps} onMountError={() => setHasMountError(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: DARK_COLORS.card, overflow: 'hidden' },
  message: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  reticle: {
    position: 'absolute',
    top: '18%',
    bottom: '18%',
    left: TOUCH_TARGET_SIZE + SPACING.lg,
    right: TOUCH_TARGET_SIZE + SPACING.lg,
    borderWidth: 2,
    borderColor: DARK_COLORS.text,
    borderRadius: RADIUS.button,
    pointerEvents: 'none',
  },
  toggles: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
  toggle: { borderRadius: RADIUS.round, backgroundColor: DARK_COLORS.backdrop },
  activeToggle: { backgroundColor: DARK_COLORS.text },
});
