import type { Cost } from '@courier/domain/receipts/pricing';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { Divider } from '../../ui/card';
import { ValueRow } from '../../ui/value-row';

export function CostLines({
  cost,
  isOverridden,
}: {
  cost: Cost;
  isOverridden: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { formatMoney, formatWeight } = useFormatters();
  return (
    <>
      <ValueRow label={t`Chargeable weight`} value={formatWeight(cost.chargeableKg)} />
      {isOverridden && (
        <ValueRow
          label={t`Shipping by tariff`}
          value={formatMoney(cost.computedShippingCost)}
          tone="neutral"
        />
      )}
      <ValueRow
        label={isOverridden ? t`Shipping, overridden` : t`Shipping`}
        value={formatMoney(cost.shippingCost)}
      />
      {cost.insuranceCost > 0 && (
        <ValueRow label={t`Insurance`} value={formatMoney(cost.insuranceCost)} />
      )}
      <Divider />
      <ValueRow label={t`Total`} value={formatMoney(cost.totalCost)} isTotal />
    </>
  );
}
