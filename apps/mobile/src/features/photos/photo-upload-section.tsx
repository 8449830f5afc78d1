import {
  dismissMissingUpload,
  PHOTO_UPLOADS,
  type PhotoUpload,
  type UploadError,
} from '@courier/client/photos/upload-queue';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListCard, Section } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { STATE_APPEARANCES } from '../sync/sync-log-row';
import { useDescribeOutboxError } from '../sync/use-describe-outbox-error';

/** The section is not virtualized, and days offline can queue hundreds of photos. */
const MAX_ROW_COUNT = 20;

function ErrorText({ error, hasFailed }: { error: UploadError; hasFailed: boolean }): ReactNode {
  const { t } = useLingui();
  const describeOutboxError = useDescribeOutboxError();

  function describeError(): string {
    if (error.kind === 'file_missing') return t`This photo is no longer on this phone.`;
    if (error.kind === 'file_unreadable') return t`This phone could not read the photo.`;
    if (error.kind === 'refused' && error.refusal.code === 'invalid_input')
      return t`The photo arrived damaged.`;
    return describeOutboxError(error);
  }

  const reason = describeError();
  return hasFailed ? (
    <Text variant="label" tone="problem">
      {reason}
    </Text>
  ) : (
    <Text variant="detail">{t`${reason} It will be tried again.`}</Text>
  );
}

function FailedUploadButtons({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useLingui();
  const { database, photoUploader } = useAccount();
  return (
    <Row wraps style={styles.buttons}>
      <Button
        label={t`Retry`}
        variant="tonal"
        size="compact"
        onPress={() => photoUploader.retry(upload)}
        style={styles.button}
      />
      {upload.lastError?.kind === 'file_missing' && (
        <Button
          label={t`Got it`}
          variant="text"
          size="compact"
          onPress={() => database.write((transaction) => dismissMissingUpload(transaction, upload))}
          style={styles.button}
        />
      )}
    </Row>
  );
}

function PhotoUploadRow({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const { label, icon, tone } = STATE_APPEARANCES[upload.state];
  const hasFailed = upload.state !== 'pending';
  return (
    <ListRow
      title={t`Proof photo`}
      badge={<Badge label={t(label)} icon={icon} tone={tone} />}
      subtitle={upload.receiptNumbers.join(' · ')}
      detail={formatDateTime(upload.takenAt)}
    >
      {upload.isHeld && <Text variant="detail">{t`It is sent after its delivery outcome.`}</Text>}
      {upload.lastError && <ErrorText error={upload.lastError} hasFailed={hasFailed} />}
      {hasFailed && <FailedUploadButtons upload={upload} />}
    </ListRow>
  );
}

/** The sync log's list of unsent photos, with the failed ones first. */
export function PhotoUploadSection(): ReactNode {
  const { t } = useLingui();
  const uploads = useLiveQuery(PHOTO_UPLOADS);
  if (!uploads?.length) return null;
  const photoCount = uploads.length;
  const visibleUploads = [
    ...uploads.filter(({ state }) => state !== 'pending'),
    ...uploads.filter(({ state }) => state === 'pending'),
  ].slice(0, MAX_ROW_COUNT);
  const hiddenCount = photoCount - visibleUploads.length;

  return (
    <Section title={t`Photos (${photoCount})`}>
      <ListCard>
        {visibleUploads.map((upload) => (
          <PhotoUploadRow key={upload.photoIds[0]} upload={upload} />
        ))}
      </ListCard>
      {hiddenCount > 0 && <Text variant="detail">{t`${hiddenCount} more after these`}</Text>}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingTop: SPACING.sm },
  button: { flexGrow: 1 },
});
