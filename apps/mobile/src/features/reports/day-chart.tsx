import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { Card } from '../../ui/card';
import { Figure } from '../../ui/figure';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';

import { StyleSheet, View } from 'react-native';

const CHART_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
const MAX_LABELLED_DAY_COUNT = 7;
// Seven weekday names must fit a 320 dp screen.
const MAX_AXIS_FONT_SCALE = 1.3;

interface DayChartProps {
  title: string;
  days: { date: string; value: number }[];
  formatValue: (value: number) => string;
}

/** Names each weekday of a week, and the first and last date of a longer period. */
function DayAxis({ days }: Pick<DayChartProps, 'days'>): ReactNode {
  const { formatShortDate, formatWeekday } = useFormatters();
  const labelsEachDay = days.length <= MAX_LABELLED_DAY_COUNT;
  const labelledDays = days.filter(
    (_day, index) => labelsEachDay || index === 0 || index === days.length - 1,
  );
  return (
    <Row aria-hidden gap="xs" isSpread>
      {labelledDays.map(({ date }) => (
        <Text
          key={date}
          variant="caption"
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          style={labelsEachDay && styles.weekday}
        >
          {labelsEachDay ? formatWeekday(date) : formatShortDate(date)}
        </Text>
      ))}
    </Row>
  );
}

/** A bar for each day, with the total and the highest value written out. */
export function DayChart({ title, days, formatValue }: DayChartProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatShortDate } = useFormatters();
  const maxValue = Math.max(0, ...days.map(({ value }) => value));
  const highest = formatValue(maxValue);
  const total = days.reduce((sum, { value }) => sum + value, 0);
  return (
    <Card>
      <Figure label={title} value={formatValue(total)} />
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
      <DayAxis days={days} />
      {maxValue > 0 && <Text variant="detail">{t`Best day: ${highest}`}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    gap: SPACING.xs,
  },
  bar: { flex: 1, maxWidth: 24, minHeight: MIN_BAR_HEIGHT, borderRadius: 6 },
  weekday: { flex: 1, textAlign: 'center' },
});
