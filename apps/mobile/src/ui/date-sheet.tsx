import { addDays } from '@courier/domain/time/branch-time';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/formatters-context';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];
// Seven columns must fit a 320 dp screen.
const MAX_FONT_SCALE = 1.4;

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

function getWeekStart(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** All dates are calendar dates (`YYYY-MM-DD`), and both limits are inclusive. */
export interface DateSheetProps {
  title: string;
  value: string | null;
  minDate?: string;
  maxDate?: string;
  /** The caller unmounts the sheet. */
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export function DateSheet({
  title,
  value,
  minDate = '2000-01-01',
  maxDate = '2999-12-31',
  onSelect,
  onDismiss,
}: DateSheetProps): ReactNode {
  const { t } = useLingui();
  const { today, formatMonth, formatWeekday } = useFormatters();
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? today));
  const previousMonthEnd = addDays(monthStart, -1);
  const nextMonthStart = getMonthStart(addDays(monthStart, 31));
  const listWeekDates = (weekIndex: number): string[] =>
    WEEKDAY_INDEXES.map((dayIndex) => addDays(getWeekStart(monthStart), weekIndex * 7 + dayIndex));

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Row isSpread>
        <IconButton
          label={t`Previous month`}
          icon="chevron-left"
          isDisabled={previousMonthEnd < minDate}
          onPress={() => setMonthStart(getMonthStart(previousMonthEnd))}
        />
        <Text variant="rowTitle" aria-live="polite" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          label={t`Next month`}
          icon="chevron-right"
          isDisabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <View style={styles.month}>
        <View aria-hidden style={styles.week}>
          {listWeekDates(0).map((date) => (
            <Text
              key={date}
              variant="caption"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {formatWeekday(date)}
            </Text>
          ))}
        </View>
        {WEEK_INDEXES.map((weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {listWeekDates(weekIndex).map((date) =>
              getMonthStart(date) === monthStart ? (
                <Day
                  key={date}
                  date={date}
                  isSelected={date === value}
                  isDisabled={date < minDate || date > maxDate}
                  onPress={() => onSelect(date)}
                />
              ) : (
                <View key={date} style={styles.day} />
              ),
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

interface DayProps {
  date: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function Day({ date, isSelected, isDisabled, onPress }: DayProps): ReactNode {
  const colors = useColors();
  const { today, formatLongDate } = useFormatters();
  return (
    <Touchable
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.day,
        date === today && { backgroundColor: colors.tones.brand.background },
        isSelected && { backgroundColor: colors.brand },
      ]}
    >
      <Text
        color={isSelected ? colors.onBrand : colors.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {new Date(date).getUTCDate()}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The days extend into the sheet's margin, for the widest touch targets that seven columns allow.
  month: { marginHorizontal: -SPACING.lg },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  day: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
