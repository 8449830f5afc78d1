import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Text } from '../../ui/text';
import { useDescribeLoad } from './use-describe-load';

export function RunningCount({ label, detail }: { label: string; detail: string }): ReactNode {
  return (
    <Row isSpread wraps>
      <Text role="heading" aria-level={2} variant="amount">
        {label}
      </Text>
      <Text variant="detail">{detail}</Text>
    </Row>
  );
}

export function NoScansMessage(): ReactNode {
  const { t } = useLingui();
  return (
    <Text variant="detail">{t`Scanned parcels appear here. There is no need to tap between them.`}</Text>
  );
}

/** The running count and the parcels that a scanner has accepted since it opened. */
export function AcceptedList({ receipts }: { receipts: Receipt[] }): ReactNode {
  const { t } = useLingui();
  const describeLoad = useDescribeLoad();
  const scannedCount = receipts.length;
  const pieceCount = receipts.reduce((sum, receipt) => sum + receipt.pieces, 0);
  const weightKg = receipts.reduce((sum, receipt) => sum + receipt.chargeableKg, 0);

  return (
    <PagedList
      items={receipts}
      getKey={({ id }) => id}
      header={
        <RunningCount
          label={t`${scannedCount} scanned`}
          detail={describeLoad(pieceCount, weightKg)}
        />
      }
      emptyState={<NoScansMessage />}
      renderItem={(receipt) => (
        <ListRow
          leading={<Icon name="check-circle" tone="success" />}
          title={receipt.number}
          detail={[receipt.recipientName, describeLoad(receipt.pieces, receipt.chargeableKg)].join(
            ' · ',
          )}
          onPress={() => router.navigate(`/receipts/${receipt.id}`)}
        />
      )}
    />
  );
}
