import type { Estimate } from '@courier/domain/receipts/form-pricing';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/formatters-context';
import { useDescribeRefusal } from '../../../i18n/use-describe-refusal';
import { Banner } from '../../../ui/banner';
import { SubmitButton } from '../../../ui/form/form';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useLiveEstimate } from './pricing-context';

/** Says how the shipping cost is computed, such as `3 kg × Rp 9,000`. */
function ShippingFormula({ chargeableKg, tariff, override }: Estimate): string {
  const { t } = useLingui();
  const { formatMoney, formatWeight } = useFormatters();
  if (override) return t`Supervisor's price`;
  if (chargeableKg * tariff.pricePerKg < tariff.minCharge) return t`Minimum charge`;
  return `${formatWeight(chargeableKg)} × ${formatMoney(tariff.pricePerKg)}`;
}

export function FormFooter({ action }: { action?: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const describeRefusal = useDescribeRefusal();
  const { estimate, isTariffMissing } = useLiveEstimate();
  return (
    <>
      {isTariffMissing && (
        <Banner tone="problem" message={describeRefusal({ code: 'no_tariff' })} />
      )}
      <Row wraps>
        <View accessible style={styles.total}>
          <Text variant="caption">{estimate ? <ShippingFormula {...estimate} /> : t`Total`}</Text>
          {estimate?.parcel.insured && <Text variant="caption">{t`+ insurance`}</Text>}
          <Text variant="amount">{estimate ? formatMoney(estimate.totalCost) : '–'}</Text>
        </View>
        <Row style={styles.buttons}>
          {action}
          <SubmitButton label={t`Save`} style={styles.saveButton} />
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: 100, maxWidth: '100%' },
  buttons: { flexGrow: 1, alignItems: 'stretch', maxWidth: '100%' },
  saveButton: { flexGrow: 1, minWidth: 80, paddingHorizontal: SPACING.sm },
});
