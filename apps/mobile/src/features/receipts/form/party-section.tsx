import { fillParty, type Customer, type Party } from '@courier/domain/customers/customer';
import type { ReceiptFormValues } from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { CustomerFields } from '../../customers/customer-fields';
import { PARTY_LABELS } from '../../customers/party-labels';

const PARTY_ICONS = { sender: 'account', recipient: 'map-marker' } as const;

export function PartySection({ party, children }: PropsWithChildren<{ party: Party }>): ReactNode {
  const { t } = useLingui();
  const { setValues } = useFormikContext<ReceiptFormValues>();

  function fillSection(customer: Customer): void {
    void setValues((values) => fillParty(values, party, customer));
  }

  return (
    <Card title={t(PARTY_LABELS[party].title)} icon={PARTY_ICONS[party]}>
      <CustomerFields party={party} onSelectCustomer={fillSection} />
      {children}
    </Card>
  );
}
