import type { Position } from '@courier/domain/status/status-event';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { Icon } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Tells the user what saving an outcome records besides their entries. */
export function TimeAndPositionLine({ position }: { position: Position | null }): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const accuracy = position?.accuracyMeters ? formatNumber(position.accuracyMeters) : null;
  const positionText = accuracy
    ? t`Saved with the time and location (±${accuracy} m)`
    : t`Saved with the time and location`;
  return (
    <Row gap="xs">
      <Icon
        name={position ? 'map-marker-check-outline' : 'map-marker-off-outline'}
        tone={position ? 'success' : undefined}
        size={18}
      />
      <Fill>
        <Text variant="detail">
          {position ? positionText : t`Saved with the time, without a location`}
        </Text>
      </Fill>
    </Row>
  );
}
