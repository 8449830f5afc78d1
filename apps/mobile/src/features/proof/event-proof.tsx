import type { Position, StatusEvent } from '@courier/domain/status/status-event';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters-context';
import { Button } from '../../ui/button';
import { buildMapUrl } from '../../ui/contact-urls';
import { Row } from '../../ui/layout';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useOpenUrl } from '../../ui/use-open-url';
import { EventPhoto } from '../photos/event-photo';
import { SignatureThumbnail } from './signature-image';

function PositionButton({ position }: { position: Position }): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const openUrl = useOpenUrl();
  const { latitude, longitude, accuracyMeters } = position;
  const accuracy = accuracyMeters ? formatNumber(Math.ceil(accuracyMeters)) : null;
  return (
    <Button
      label={accuracy ? t`Location (±${accuracy} m)` : t`Location`}
      icon="map-marker-outline"
      variant="text"
      size="compact"
      onPress={() => openUrl(buildMapUrl(`${latitude},${longitude}`))}
      style={styles.positionButton}
    />
  );
}

/** The photos, signature and position of a timeline event. It renders nothing without them. */
export function EventProof({ event }: { event: StatusEvent }): ReactNode {
  const { t } = useLingui();
  const { tones } = useColors();
  const { photoIds, signature, position } = event;
  return (
    <>
      {(photoIds.length > 0 || signature !== null) && (
        <Row wraps style={styles.tiles}>
          {photoIds.map((photoId, index) => (
            <EventPhoto key={photoId} photoId={photoId} photoNumber={index + 1} />
          ))}
          {signature !== null && (
            <View
              accessible
              role="img"
              aria-label={t`Signature`}
              style={[styles.signature, { backgroundColor: tones.neutral.background }]}
            >
              <SignatureThumbnail signature={signature} />
            </View>
          )}
        </Row>
      )}
      {position && <PositionButton position={position} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { rowGap: SPACING.sm, paddingTop: SPACING.sm },
  signature: { borderRadius: RADIUS.field },
  positionButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
