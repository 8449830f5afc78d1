import { PaymentSection } from '../../cash/payment-section';
import { queryDestinations } from '@courier/client/receipts/destinations';
import { canOverridePrice, createQuote } from '@courier/domain/receipts/form-pricing';
import type { QuotedReceipt } from '@courier/domain/receipts/quote';
import type { Receipt } from '@courier/domain/receipts/receipt';
import {
  EMPTY_FORM_VALUES,
  receiptFormSchema,
  type ReceiptFormValues,
} from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { DeferredContent } from '../../../ui/deferred-content';
import { LoadingScreen } from '../../../ui/loading-screen';
import { Form } from '../../../ui/form/form';
import { useForm } from '../../../ui/form/use-form';
import { Screen } from '../../../ui/screen';
import { useSnackbar } from '../../../ui/snackbar';
import { CostSection } from './cost-section';
import { FormFooter } from './form-footer';
import { PackageSection } from './package-section';
import { PartySection } from './party-section';
import { FormPricingContext, type FormPricing } from './pricing-context';
import { ServiceSection } from './service-section';

interface ReceiptFormProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Undefined while they load. */
  initialValues: ReceiptFormValues | undefined;
  /** Keeps this receipt's tariff version and override where they still apply. */
  editedReceipt?: Receipt;
  /** Pass false when `children` keep a draft. */
  confirmsLeaving?: boolean;
  /** Shown beside the Save button. */
  footerAction?: ReactNode;
  /** Resolves to true when the receipt was saved. */
  onSave: (receipt: QuotedReceipt) => Promise<boolean>;
}

interface LoadedFormProps extends Omit<ReceiptFormProps, 'editedReceipt'> {
  initialValues: ReceiptFormValues;
  pricing: FormPricing;
}

function LoadedForm({
  title,
  subtitle,
  initialValues,
  pricing,
  confirmsLeaving = true,
  footerAction,
  onSave,
  children,
}: LoadedFormProps): ReactNode {
  const { t } = useLingui();
  const showSnackbar = useSnackbar();
  const form = useForm({
    schema: receiptFormSchema,
    initialValues,
    onSubmit: async ({ override, ...fields }) => {
      const quote = createQuote(pricing, fields, override);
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

/** The whole screen of the receipt form. `children` are shown above its sections. */
export function ReceiptForm({
  initialValues,
  editedReceipt,
  ...formProps
}: ReceiptFormProps): ReactNode {
  const { actor } = useAccount();
  const destinations = useLiveQuery(queryDestinations(editedReceipt?.tariffId ?? null));
  if (!initialValues || !destinations) return <LoadingScreen title={formProps.title} />;
  const pricing = { ...destinations, actor, editedReceipt };
  // Without the permission the override's fields are hidden, where an error could not be corrected.
  const { override } = canOverridePrice(actor) ? initialValues : EMPTY_FORM_VALUES;
  return (
    <LoadedForm {...formProps} initialValues={{ ...initialValues, override }} pricing={pricing} />
  );
}
