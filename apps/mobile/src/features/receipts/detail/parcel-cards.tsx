import { getAmountToCollect } from '@courier/domain/receipts/amount-to-collect';
import { computeVolumetricKg } from '@courier/domain/receipts/pricing';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { isAwaitingReturn } from '@courier/domain/receipts/receipt-actions';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { SERVICE_LABELS, SHIPPING_PAYMENT_LABELS } from '../../../i18n/labels';
import { Card } from '../../../ui/card';
import { ValueRow } from '../../../ui/value-row';
import { CostLines } from '../cost-lines';

interface ReceiptCardProps {
  receipt: Receipt;
}

export function CollectCard({ receipt }: ReceiptCardProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const amount = getAmountToCollect(receipt);
  if (amount === 0 || receipt.closedAt !== null || isAwaitingReturn(receipt)) return null;
  return (
    <Card tone="waiting">
      <ValueRow label={t`Collect on delivery`} value={formatMoney(amount)} isTotal />
    </Card>
  );
}

export function PackageCard({ receipt }: ReceiptCardProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney, formatNumber, formatWeight } = useFormatters();
  const { lengthCm, widthCm, heightCm } = receipt;
  return (
    <Card title={t`Package`} icon="package-variant-closed">
      <ValueRow label={t`Contents`} value={receipt.description} />
      <ValueRow label={t`Pieces`} value={formatNumber(receipt.pieces)} />
      <ValueRow label={t`Actual weight`} value={formatWeight(receipt.weightKg)} />
      <ValueRow label={t`Size`} value={t`${lengthCm} × ${widthCm} × ${heightCm} cm`} />
      <ValueRow label={t`Volumetric weight`} value={formatWeight(computeVolumetricKg(receipt))} />
      <ValueRow label={t`Declared value`} value={formatMoney(receipt.declaredValue)} />
      <ValueRow label={t`Insured`} value={receipt.insured ? t`Yes` : t`No`} />
    </Card>
  );
}

export function CostCard({ receipt }: ReceiptCardProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const { etaDays, overrideReason, codAmount } = receipt;
  return (
    <Card title={t`Cost`} icon="calculator-variant-outline">
      <ValueRow label={t`Service`} value={t(SERVICE_LABELS[receipt.service])} />
      {etaDays ? (
        <ValueRow
          label={t`Expected in`}
          value={t`${plural(etaDays, { one: '# day', other: '# days' })}`}
        />
      ) : null}
      <CostLines cost={receipt} isOverridden={receipt.costOverridden} />
      {overrideReason ? (
        <ValueRow label={t`Reason for the override`} value={overrideReason} />
      ) : null}
      <ValueRow label={t`Payment`} value={t(SHIPPING_PAYMENT_LABELS[receipt.shippingPayment])} />
      {codAmount > 0 && <ValueRow label={t`COD amount`} value={formatMoney(codAmount)} />}
    </Card>
  );
}
