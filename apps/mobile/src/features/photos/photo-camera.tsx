import type { PhotoDraft } from '@courier/client/photos/upload-queue';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import type { ViewfinderHandle } from '../../platform/camera';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { CameraPanel } from '../scanning/camera-panel';
import { FullScreenModal } from './full-screen-modal';

interface PhotoCameraProps {
  /** Receives the photo once it is compressed and in permanent storage. */
  onPhoto: (draft: PhotoDraft) => void;
  onDismiss: () => void;
}

export function PhotoCamera({ onPhoto, onDismiss }: PhotoCameraProps): ReactNode {
  const { t } = useLingui();
  const { photoFiles } = useAccount();
  const { compressPhoto } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto(): Promise<void> {
    const picture = await viewfinderRef.current?.takePicture();
    if (picture) onPhoto(await photoFiles.saveDraft(await compressPhoto(picture)));
  }

  function handleShutterPress(): Promise<void> {
    setIsCapturing(true);
    return capturePhoto().finally(() => setIsCapturing(false));
  }

  /** Closing during a capture would let the outcome be saved without its photo. */
  function handleDismiss(): void {
    if (!isCapturing) onDismiss();
  }

  return (
    <FullScreenModal
      title={t`Proof photo`}
      onDismiss={handleDismiss}
      footer={
        <Button
          label={t`Take photo`}
          icon="camera"
          isDisabled={!isReady}
          onPress={handleShutterPress}
        />
      }
    >
      <CameraPanel
        ref={viewfinderRef}
        deniedMessage={t`Allow the camera in the phone's settings to take a photo. You can also save without one.`}
        onReadyChange={setIsReady}
        style={styles.camera}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
});
