import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { ValueRow } from '../../ui/value-row';
import { StyleSheet, View } from 'react-native';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;

interface DayChartProps {
  title: string;
  days: { date: string; value: number }[];
  formatValue: (value: number) => string;
}

/** A bar for each day, with the total and the highest value written out. */
export function DayChart({ title, days, formatValue }: DayChartProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatShortDate } = useFormatters();
  const maxValue = Math.max(0, ...days.map(({ value }) => value));
  const highest = formatValue(maxValue);
  const axisDays = days.filter((_day, index) => index === 0 || index === days.length - 1);
  return (
    <Card>
      <ValueRow
        label={title}
        value={formatValue(days.reduce((sum, { value }) => sum + value, 0))}
        isTotal
      />
      <Text variant="detail">{t`Best day: ${highest}`}</Text>
      <View style={styles.bars}>
        {days.map(({ date, value }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatShortDate(date)}: ${formatValue(value)}`}
            style={[
              styles.bar,
              value > 0
                ? { height: (value / maxValue) * CHART_HEIGHT, backgroundColor: colors.brand }
                : { backgroundColor: colors.border },
            ]}
          />
        ))}
      </View>
      <Row isSpread>
        {axisDays.map(({ date }) => (
          <Text key={date} variant="detail">
            {formatShortDate(date)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
