import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { ContinuousScanner } from './continuous-scanner';
import { DoneButton } from './done-button';

export function ReceiveScannerScreen(): ReactNode {
  const { t } = useLingui();
  const { branch } = useAccount();
  return (
    <ContinuousScanner
      title={t`Receive parcels`}
      target={{ kind: 'receive' }}
      describeAccepted={({ receipt }) =>
        receipt.originBranchId === branch.id ? t`Received` : t`Arrived`
      }
      footer={<DoneButton />}
    />
  );
}

export function TakeOutScannerScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ContinuousScanner
      title={t`Take parcels out`}
      target={{ kind: 'takeOut' }}
      describeAccepted={({ receipt }) =>
        receipt.status === 'out_for_delivery' && receipt.holderId
          ? t`Taken over`
          : t`Out for delivery`
      }
      footer={<DoneButton />}
    />
  );
}

/** Records arrivals without choosing a manifest, which may not have synced yet. */
export function ArrivalScannerScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ContinuousScanner
      title={t`Scan arrivals`}
      target={{ kind: 'arrival' }}
      describeAccepted={() => t`Arrived`}
      footer={<DoneButton />}
    />
  );
}
