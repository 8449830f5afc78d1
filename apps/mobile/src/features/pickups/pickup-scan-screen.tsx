import type { PickupDetail } from '@courier/client/pickups/pickup-queries';
import { createFieldWork } from '@courier/domain/pickups/pickup-lookup';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { ContinuousScanner } from '../scanning/continuous-scanner';
import { DoneButton } from '../scanning/done-button';
import { PickupLoader } from './pickup-loader';
import { PickupReceiptList } from './pickup-receipt-list';

function PickupScanner({ detail }: { detail: PickupDetail }): ReactNode {
  const { t } = useLingui();
  const receiptCount = detail.receipts.length;
  return (
    <ContinuousScanner
      title={t`Scan receipts`}
      subtitle={detail.pickup.senderName}
      target={{ kind: 'pickup', ...createFieldWork(detail.pickup) }}
      describeAccepted={() => t`Attached`}
      footer={<DoneButton />}
    >
      <PickupReceiptList
        detail={detail}
        header={
          <Text
            role="heading"
            aria-level={2}
            variant="amount"
          >{t`Receipts (${receiptCount})`}</Text>
        }
      />
    </ContinuousScanner>
  );
}

export function PickupScanScreen(): ReactNode {
  return <PickupLoader renderPickup={(detail) => <PickupScanner detail={detail} />} />;
}
