import type { PickupView } from '@courier/client/pickups/pickup-queries';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ContactButtons } from '../../ui/contact-buttons';
import { Column, Row } from '../../ui/layout';
import { SyncMark } from '../../ui/sync-mark';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import { useDescribeLoad } from '../scanning/use-describe-load';
import { PickupStatusBadge } from './pickup-status-badge';
import { PickupTime } from './pickup-time';

export function PickupCards({ pickup }: { pickup: PickupView }): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const describeLoad = useDescribeLoad();
  const estimate = describeLoad(pickup.estPieces, pickup.estWeightKg);
  const { senderName, senderPhone, senderAddress, notes, cancelReason, courierName } = pickup;
  return (
    <>
      <Card>
        <Row isSpread wraps>
          <Row gap="xs">
            <PickupStatusBadge status={pickup.status} />
            <SyncMark syncState={pickup.syncState} />
          </Row>
          <PickupTime pickup={pickup} />
        </Row>
        <Column gap="xs">
          <Text variant="amount">{senderName}</Text>
          <Text>{senderAddress}</Text>
          <Text variant="detail">{senderPhone}</Text>
        </Column>
        {notes !== '' && <Banner tone="neutral" icon="note-text-outline" message={notes} />}
        <ContactButtons name={senderName} phone={senderPhone} address={senderAddress} />
      </Card>
      {cancelReason !== null && (
        <Banner
          tone="waiting"
          icon="cancel"
          title={t`Reason for cancelling`}
          message={cancelReason}
        />
      )}
      <Card>
        {courierName !== null && <ValueRow label={t`Courier`} value={courierName} />}
        <ValueRow label={t`Estimated load`} value={estimate} />
        <ValueRow label={t`Request made`} value={formatDateTime(pickup.createdAt)} />
      </Card>
    </>
  );
}
