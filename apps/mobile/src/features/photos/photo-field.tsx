import type { PhotoDraft } from '@courier/client/photos/upload-queue';
import { useLingui } from '@lingui/react/macro';
import { use, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../ui/button';
import { useFormField } from '../../ui/form/use-form-field';
import { ScrollControlContext } from '../../ui/scroll-area';
import { PhotoCamera } from './photo-camera';
import { PhotoViewer } from './photo-viewer';
import { PhotoTile } from './proof-tile';

interface DraftTileProps {
  draft: PhotoDraft;
  photoNumber: number;
  onRemove: () => void;
}

function DraftTile({ draft, photoNumber, onRemove }: DraftTileProps): ReactNode {
  const { t } = useLingui();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const scrollControl = use(ScrollControlContext);
  const viewRef = useRef<View>(null);
  const label = t`Photo ${photoNumber}`;

  function revealTile(): void {
    if (viewRef.current) scrollControl?.scrollIntoView(viewRef.current);
  }

  return (
    <View ref={viewRef} collapsable={false} onLayout={revealTile}>
      <PhotoTile label={label} uri={draft.uri} onPress={() => setIsViewerOpen(true)} />
      {isViewerOpen && (
        <PhotoViewer
          title={label}
          uri={draft.uri}
          onDismiss={() => setIsViewerOpen(false)}
          footer={
            <Button
              label={t`Remove photo`}
              icon="delete-outline"
              variant="outlined"
              isDestructive
              onPress={onRemove}
            />
          }
        />
      )}
    </View>
  );
}

interface PhotoFieldProps {
  /** The form field, whose value is a list of photo drafts. */
  name: string;
}

export function PhotoField({ name }: PhotoFieldProps): ReactNode {
  const { value: drafts, setValue } = useFormField<PhotoDraft[]>(name);
  return drafts.map((draft, index) => (
    <DraftTile
      key={draft.path}
      draft={draft}
      photoNumber={index + 1}
      onRemove={() => setValue(drafts.filter(({ path }) => path !== draft.path))}
    />
  ));
}

export function AddPhotoButton({ name }: PhotoFieldProps): ReactNode {
  const { t } = useLingui();
  const { value: drafts, setValue } = useFormField<PhotoDraft[]>(name);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function addDraft(draft: PhotoDraft): void {
    setValue([...drafts, draft]);
    setIsCameraOpen(false);
  }

  return (
    <>
      <Button
        label={t`Photo`}
        accessibilityLabel={t`Add photo`}
        icon="camera-plus-outline"
        variant="outlined"
        onPress={openCamera}
      />
      {isCameraOpen && <PhotoCamera onPhoto={addDraft} onDismiss={() => setIsCameraOpen(false)} />}
    </>
  );
}
