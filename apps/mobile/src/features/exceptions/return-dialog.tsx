import { isPermitted } from '@courier/domain/permissions/permissions';
import { returnChargeSchema } from '@courier/domain/receipts/create-return-receipt';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useSubmit } from '../../client/use-submit';
import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/dialog';
import { Form } from '../../ui/form/form';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import type { ReceiptDialogProps } from './remark-dialog';

export function ReturnDialog({ receipt, onClose }: ReceiptDialogProps): ReactNode {
  const { t } = useLingui();
  const { actor, ports } = useAccount();
  const submit = useSubmit();
  const { senderName, senderAddress } = receipt;
  const amount = useFormatters().formatMoney(receipt.totalCost);

  async function createReturn({ charge }: { charge: number }): Promise<boolean> {
    const receiptId = ports.createId();
    const result = await submit(async ({ createId, takeNumber }) => ({
      name: 'receipt.createReturn',
      input: {
        receiptId,
        originalReceiptId: receipt.id,
        number: await takeNumber('receipt'),
        trackingKey: createId(),
        charge,
      },
    }));
    if (!result) return false;
    onClose();
    router.navigate(`/receipts/${receiptId}`);
    return true;
  }

  const form = useForm({
    schema: returnChargeSchema,
    initialValues: { charge: '' },
    onSubmit: createReturn,
  });
  return (
    <Form form={form}>
      <ConfirmDialog
        title={t`Send this parcel back?`}
        message={t`A new receipt without COD takes it to ${senderName}, ${senderAddress}.`}
        confirmLabel={t`Create return receipt`}
        onConfirm={form.submitForm}
        onDismiss={onClose}
      >
        {receipt.shippingPayment === 'recipient' && (
          <Banner
            tone="waiting"
            message={t`The recipient never paid the shipping of ${amount}. A supervisor can charge it on the return.`}
          />
        )}
        {isPermitted(actor, 'chargeReturn', receipt) && (
          <TextField
            name="charge"
            label={t`Charge to collect`}
            kind="money"
            hint={t`Leave it empty for a free return`}
          />
        )}
      </ConfirmDialog>
    </Form>
  );
}
