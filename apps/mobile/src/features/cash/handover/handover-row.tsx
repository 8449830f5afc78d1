import type { WithSyncState } from '@courier/client/records/read-records';
import type { Handover } from '@courier/domain/cash/handover';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { Badge } from '../../../ui/badge';
import { Row } from '../../../ui/layout';
import { SyncMark } from '../../../ui/sync-mark';
import { Text } from '../../../ui/text';
import { AmountRow } from '../amount-row';

export function HandoverBadge({ handover }: { handover: Handover }): ReactNode {
  const { t } = useLingui();
  switch (handover.status) {
    case 'declared':
      return <Badge label={t`To be counted`} icon="clock-outline" tone="waiting" />;
    case 'withdrawn':
      return <Badge label={t`Withdrawn`} icon="undo-variant" tone="neutral" />;
    case 'disputed':
      return <Badge label={t`Disputed`} icon="alert-circle-outline" tone="problem" />;
    case 'counted':
      return handover.countedAmount === handover.declaredAmount ? (
        <Badge label={t`Counted`} icon="check-circle" tone="success" />
      ) : (
        <Badge label={t`Counted with a difference`} icon="scale-unbalanced" tone="problem" />
      );
  }
}

export function HandoverRow({ handover }: { handover: WithSyncState<Handover> }): ReactNode {
  const { formatDateTime } = useFormatters();
  return (
    <AmountRow
      title={handover.fromUserName}
      mark={<SyncMark syncState={handover.syncState} />}
      amount={handover.countedAmount ?? handover.declaredAmount}
      onPress={() => router.navigate(`/cash/handovers/${handover.id}`)}
    >
      <Row isSpread wraps>
        <HandoverBadge handover={handover} />
        <Text variant="detail">{formatDateTime(handover.declaredAt)}</Text>
      </Row>
    </AmountRow>
  );
}
