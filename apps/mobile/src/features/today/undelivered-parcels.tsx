import { queryHeldReceipts } from '@courier/client/delivery/delivery-queries';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { ListCard, Section } from '../../ui/card';
import { ReceiptRow } from '../receipts/list/receipt-row';

/** The parcels whose last attempt was the user's and failed. */
export function UndeliveredParcels(): ReactNode {
  const { t } = useLingui();
  const receipts = useLiveQuery(queryHeldReceipts(useAccount().actor, 'failed_attempt'));
  if (!receipts?.length) return null;
  return (
    <Section title={t`Not delivered`}>
      <ListCard>
        {receipts.map((receipt) => (
          <ReceiptRow key={receipt.id} receipt={receipt} />
        ))}
      </ListCard>
    </Section>
  );
}
