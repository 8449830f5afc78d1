import type { Destinations } from '@courier/client/receipts/destinations';
import {
  estimateCost,
  findApplicableTariff,
  type Estimate,
  type PricingContext,
} from '@courier/domain/receipts/form-pricing';
import type { ReceiptFormValues } from '@courier/domain/receipts/receipt-form-values';
import { useFormikContext } from 'formik';
import { createContext } from 'react';
import { useRequiredContext } from '../../../ui/use-required-context';

export type FormPricing = PricingContext & Destinations;

export const FormPricingContext = createContext<FormPricing | null>(null);

export function useFormPricing(): FormPricing {
  return useRequiredContext(FormPricingContext, 'ReceiptForm');
}

interface LiveEstimate {
  estimate: Estimate | undefined;
  /** A city is chosen, and has no tariff for the chosen service. */
  isTariffMissing: boolean;
}

/** The caller renders on every keystroke, so keep it a small component. */
export function useLiveEstimate(): LiveEstimate {
  const pricing = useFormPricing();
  const { values } = useFormikContext<ReceiptFormValues>();
  return {
    estimate: estimateCost(pricing, values),
    isTariffMissing: values.destinationCity !== '' && !findApplicableTariff(pricing, values),
  };
}
