import { canOverridePrice } from '@courier/domain/receipts/form-pricing';
import { computeVolumetricKg } from '@courier/domain/receipts/pricing';
import type { ReceiptFormValues } from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { SwitchField } from '../../../ui/form/switch-field';
import { TextField } from '../../../ui/form/text-field';
import { Text } from '../../../ui/text';
import { ValueRow } from '../../../ui/value-row';
import { CostLines } from '../cost-lines';
import { useFormPricing, useLiveEstimate } from './pricing-context';

function LiveCostLines(): ReactNode {
  const { t } = useLingui();
  const { formatWeight } = useFormatters();
  const { actor, editedReceipt } = useFormPricing();
  const { estimate } = useLiveEstimate();
  if (!estimate) {
    return <Text variant="detail">{t`The cost needs a weight and a city that has a tariff.`}</Text>;
  }

  const volumetricKg = computeVolumetricKg(estimate.parcel);
  const isOverridden = estimate.override !== undefined;
  const losesOverride = editedReceipt?.costOverridden && !isOverridden && !canOverridePrice(actor);
  return (
    <>
      {volumetricKg > 0 && (
        <ValueRow label={t`Volumetric weight`} value={formatWeight(volumetricKg)} />
      )}
      <CostLines cost={estimate} isOverridden={isOverridden} />
      {losesOverride && (
        <Banner
          tone="waiting"
          message={t`The supervisor's price no longer applies after this change.`}
        />
      )}
    </>
  );
}

function OverrideFields(): ReactNode {
  const { t } = useLingui();
  const { isEnabled } = useFormikContext<ReceiptFormValues>().values.override;
  return (
    <>
      <SwitchField name="override.isEnabled" label={t`Override the shipping cost`} />
      {isEnabled && (
        <>
          <TextField name="override.shippingCost" label={t`Shipping cost (Rp)`} kind="money" />
          <TextField name="override.reason" label={t`Reason for the override`} />
        </>
      )}
    </>
  );
}

export function CostSection(): ReactNode {
  const { t } = useLingui();
  const { actor } = useFormPricing();
  return (
    <Card title={t`Cost`} icon="calculator-variant-outline">
      <LiveCostLines />
      {canOverridePrice(actor) && <OverrideFields />}
    </Card>
  );
}
