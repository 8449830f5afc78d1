import { SHIPPING_PAYMENTS } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { SHIPPING_PAYMENT_LABELS } from '../../i18n/labels';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { TextField } from '../../ui/form/text-field';

/** The receipt form's fields for how shipping is paid and for cash on delivery. */
export function PaymentSection(): ReactNode {
  const { t } = useLingui();
  const choices = SHIPPING_PAYMENTS.map((value) => ({
    value,
    label: t(SHIPPING_PAYMENT_LABELS[value]),
  }));
  return (
    <Card title={t`Payment`} icon="cash">
      <ChoiceField
        name="shippingPayment"
        label={t`Shipping is paid by`}
        layout="chips"
        choices={choices}
      />
      <TextField
        name="codAmount"
        label={t`COD amount (optional)`}
        kind="money"
        hint={t`The price of the goods, collected from the recipient for the sender`}
      />
    </Card>
  );
}
