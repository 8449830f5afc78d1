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
import { useLiveEstimate } from './pricing-context';

/** Says how the total comes about, such as `3 kg × Rp 9,000`. */
function Calculation({ estimate }: { estimate: Estimate }): string {
  const { t } = useLingui();
  const { formatMoney, formatWeight } = useFormatters();
  const { chargeableKg, tariff, override, insuranceCost } = estimate;
  let shipping = `${formatWeight(chargeableKg)} × ${formatMoney(tariff.pricePerKg)}`;
  if (chargeableKg * tariff.pricePerKg < tariff.minCharge) shipping = t`Minimum charge`;
  if (override) shipping = t`Supervisor's price`;
  return insuranceCost > 0 ? t`${shipping} + insurance` : shipping;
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
        <View accessible style={styles.growing}>
          <Text variant="detail">{estimate ? <Calculation estimate={estimate} /> : t`Total`}</Text>
          <Text variant="amount">{estimate ? formatMoney(estimate.totalCost) : '–'}</Text>
        </View>
        <Row style={styles.growing}>
          {action}
          <SubmitButton label={t`Save`} style={styles.growing} />
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1, minWidth: 104, maxWidth: '100%' } });
