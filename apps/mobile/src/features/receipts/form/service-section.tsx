import { estimateCost, findApplicableTariff } from '@courier/domain/receipts/form-pricing';
import { MIN_INSURANCE_COST } from '@courier/domain/receipts/pricing';
import type { ReceiptFormValues } from '@courier/domain/receipts/receipt-form-values';
import { SERVICES, type Service } from '@courier/domain/tariffs/tariff';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { SERVICE_LABELS } from '../../../i18n/labels';
import { Card } from '../../../ui/card';
import { ChoiceField } from '../../../ui/form/choice-field';
import { SwitchField } from '../../../ui/form/switch-field';
import { TextField } from '../../../ui/form/text-field';
import { useFormPricing } from './pricing-context';

/** Returns the days and the shipping cost of `service`, or its rate until the weight is known. */
function useServiceOffer(service: Service): string | undefined {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const pricing = useFormPricing();
  const values = { ...useFormikContext<ReceiptFormValues>().values, service };
  if (values.destinationCity === '') return undefined;
  const tariff = findApplicableTariff(pricing, values);
  if (!tariff) return t`No tariff`;

  const { etaDays, pricePerKg } = tariff;
  const estimate = estimateCost(pricing, values);
  const price = estimate
    ? formatMoney(estimate.computedShippingCost)
    : `${formatMoney(pricePerKg)}/kg`;
  const leadTime = t`${plural(etaDays, { one: '# day', other: '# days' })}`;
  return etaDays > 0 ? `${leadTime} · ${price}` : price;
}

function ServiceField(): ReactNode {
  const { t } = useLingui();
  const offers = { regular: useServiceOffer('regular'), express: useServiceOffer('express') };
  const choices = SERVICES.map((service) => ({
    value: service,
    label: t(SERVICE_LABELS[service]),
    detail: offers[service],
  }));
  return <ChoiceField name="service" label={t`Service`} hidesLabel choices={choices} />;
}

export function ServiceSection(): ReactNode {
  const { t } = useLingui();
  const minInsuranceCost = useFormatters().formatMoney(MIN_INSURANCE_COST);
  return (
    <Card title={t`Service`} icon="truck-fast-outline">
      <ServiceField />
      <TextField name="declaredValue" label={t`Declared value (Rp)`} kind="money" />
      <SwitchField
        name="insured"
        label={t`Insurance`}
        detail={t`0.2% of the declared value, at least ${minInsuranceCost}`}
      />
    </Card>
  );
}
