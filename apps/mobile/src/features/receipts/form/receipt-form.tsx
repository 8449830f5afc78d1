import { PaymentSection } from '../../cash/payment-section';
import { queryDestinations } from '@courier/client/receipts/destinations';
import { createQuote } from '@courier/domain/receipts/form-pricing';
import type { QuotedReceipt } from '@courier/domain/receipts/quote';
import type { Receipt } from '@courier/domain/receipts/receipt';
import {
  receiptFormSchema,
  type ReceiptFormValues,
} from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { DeferredContent } from '../../../ui/deferred-content';
import { LoadingState } from '../../../ui/empty-state';
import { Form } from '../../../ui/form/form';
import { useForm } from '../../../ui/form/use-form';
import { Screen } from '../../../ui/screen';
import { useSnackbar } from '../../../ui/snackbar';
import { CostSection } from './cost-section';
import { FormFooter } from './form-footer';
import { PackageSection } from './package-section';
import { PartySection } from './party-section';
import { FormPricingContext } from './pricing-context';
import { ServiceSection } from './service-section';

interface ReceiptFormProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  initialValues: ReceiptFormValues;
  /** Keeps this receipt's tariff version and override where they still apply. */
  editedReceipt?: Receipt;
  /** Pass false when `children` keep a draft. */
  confirmsLeaving?: boolean;
  /** Shown beside the Save button. */
  footerAction?: ReactNode;
  /** Resolves to true when the receipt was saved. */
  onSave: (receipt: QuotedReceipt) => Promise<boolean>;
}

/** The whole screen of the receipt form. `children` are shown above its sections. */
export function ReceiptForm({
  title,
  subtitle,
  initialValues,
  editedReceipt,
  confirmsLeaving = true,
  footerAction,
  onSave,
  children,
}: ReceiptFormProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const showSnackbar = useSnackbar();
  const destinations = useLiveQuery(queryDestinations(editedReceipt?.tariffId ?? null));
  const pricing = destinations && { ...destinations, actor, editedReceipt };
  const form = useForm({
    schema: receiptFormSchema,
    initialValues,
    onSubmit: async ({ override, ...fields }) => {
      const quote = pricing && createQuote(pricing, fields, override);
      if (quote) return onSave({ fields, quote });
      showSnackbar(
        t`Not saved. Choose another service or city, or ask a supervisor for a tariff.`,
        {
          tone: 'problem',
        },
      );
      return false;
    },
  });

  if (!pricing) {
    return (
      <Screen title={title} subtitle={subtitle}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Form form={form} confirmsLeaving={confirmsLeaving}>
      <FormPricingContext value={pricing}>
        <Screen title={title} subtitle={subtitle} footer={<FormFooter action={footerAction} />}>
          {children}
          <PartySection party="sender" />
          <PartySection party="recipient" />
          <DeferredContent>
            <PackageSection />
            <ServiceSection />
            <CostSection />
            <PaymentSection />
          </DeferredContent>
        </Screen>
      </FormPricingContext>
    </Form>
  );
}
