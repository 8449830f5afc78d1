import type { PhotoDraft } from '@courier/client/photos/upload-queue';
import { LIMITS } from '@courier/domain/validation/limits';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/button';
import { useFormField } from '../../ui/form/use-form-field';
import { PhotoCamera } from './photo-camera';
import { PhotoViewer } from './photo-viewer';
import { IconTile, PhotoTile } from './proof-tile';

interface DraftTileProps {
  draft: PhotoDraft;
  photoNumber: number;
  onRemove: () => void;
}

function DraftTile({ draft, photoNumber, onRemove }: DraftTileProps): ReactNode {
  const { t } = useLingui();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const label = t`Photo ${photoNumber}`;
  return (
    <>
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
    </>
  );
}

/** The tiles of the form field `name`, whose value is a list of photo drafts. */
export function PhotoField({ name }: { name: string }): ReactNode {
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
      {drafts.map((draft, index) => (
        <DraftTile
          key={draft.path}
          draft={draft}
          photoNumber={index + 1}
          onRemove={() => setValue(drafts.filter(({ path }) => path !== draft.path))}
        />
      ))}
      {drafts.length < LIMITS.photosPerOutcome && (
        <IconTile label={t`Add photo`} icon="camera-plus-outline" onPress={openCamera} />
      )}
      {isCameraOpen && <PhotoCamera onPhoto={addDraft} onDismiss={() => setIsCameraOpen(false)} />}
    </>
  );
}
