import { queryIsPhotoUnsent } from '@courier/client/photos/upload-queue';
import { queryRecord } from '@courier/client/records/record-queries';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAccount, useSyncStatus } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { SyncMark } from '../../ui/sync-mark';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useFailureHandler } from '../../ui/use-failure-handler';
import { PhotoViewer } from './photo-viewer';
import { IconTile, PhotoTile, ProofTile } from './proof-tile';

interface EventPhotoProps {
  photoId: string;
  photoNumber: number;
}

/** A photo of a saved outcome. It downloads by itself once the server has it and the phone is online. */
export function EventPhoto({ photoId, photoNumber }: EventPhotoProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { photoFiles } = useAccount();
  const { isOnline } = useSyncStatus();
  const { formatDateTime } = useFormatters();
  const handleFailure = useFailureHandler();
  const record = useLiveQuery(queryRecord('photo', photoId));
  const isUnsent = useLiveQuery(queryIsPhotoUnsent(photoId));
  // Undefined while loading, and null when the image is unavailable.
  const [uri, setUri] = useState<string | null>();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isUploaded = Boolean(record);

  function loadImage(): Promise<void> {
    return photoFiles
      .loadUri(photoId)
      .catch(handleFailure)
      .then((loadedUri) => setUri((currentUri) => currentUri ?? loadedUri ?? null));
  }

  const loadMissingImage = useEffectEvent(() => (uri ? undefined : loadImage()));
  useEffect(() => void loadMissingImage(), [isUploaded, isOnline]);

  const label = t`Photo ${photoNumber}`;
  if (uri === undefined) {
    return (
      <ProofTile label={t`Loading`} onPress={loadImage}>
        <ActivityIndicator aria-hidden color={colors.brand} />
      </ProofTile>
    );
  }
  if (uri === null) {
    return isUploaded ? (
      <IconTile
        label={isOnline ? t`Load photo` : t`Connect to view`}
        icon="cloud-download-outline"
        tone="neutral"
        onPress={loadImage}
      />
    ) : (
      <IconTile
        label={t`Not uploaded yet`}
        icon="image-outline"
        tone="neutral"
        onPress={loadImage}
      />
    );
  }
  return (
    <View>
      <PhotoTile label={label} uri={uri} onPress={() => setIsViewerOpen(true)} />
      {isUnsent && (
        <View style={[styles.mark, { backgroundColor: colors.card }]}>
          <SyncMark syncState="pending" />
        </View>
      )}
      {isViewerOpen && (
        <PhotoViewer
          title={record ? `${label} · ${formatDateTime(record.takenAt)}` : label}
          uri={uri}
          onDismiss={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: 3,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
