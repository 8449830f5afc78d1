import type { PickupDetail } from '@courier/client/pickups/pickup-queries';
import { listPickupActions } from '@courier/domain/pickups/pickup-actions';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { IconButton } from '../../ui/icon-button';
import { PagedList } from '../../ui/paged-list';
import { Text } from '../../ui/text';
import { ReceiptRow } from '../receipts/list/receipt-row';
import { usePickupCommands } from './use-pickup-commands';

interface PickupReceiptListProps {
  detail: PickupDetail;
  header: ReactNode;
}

export function PickupReceiptList({ detail, header }: PickupReceiptListProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { detachReceipt } = usePickupCommands(detail);
  const canDetach = listPickupActions(actor, detail.pickup).includes('attach');

  function renderDetachButton({ id, number }: Receipt): ReactNode {
    return (
      <IconButton label={t`Remove ${number}`} icon="close" onPress={() => detachReceipt(id)} />
    );
  }

  return (
    <PagedList
      items={detail.receipts}
      getKey={({ id }) => id}
      renderItem={(receipt) => (
        <ReceiptRow receipt={receipt} actions={canDetach && renderDetachButton(receipt)} />
      )}
      header={header}
      emptyState={<Text variant="detail">{t`No receipts are attached to this pickup.`}</Text>}
    />
  );
}
