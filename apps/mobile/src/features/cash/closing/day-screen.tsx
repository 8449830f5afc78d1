import type { CashDay } from '@courier/client/cash/cash-day';
import { HISTORY_DAYS } from '@courier/domain/records/retention';
import { addDays } from '@courier/domain/time/branch-time';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../../client/use-account';
import { useSubmit } from '../../../client/use-submit';
import { useFormatters } from '../../../i18n/formatters-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ConfirmDialog } from '../../../ui/dialog';
import { LoadingState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useCashHolders } from '../use-cash-holders';
import { DaySections, openDayDetail } from './day-sections';
import { useCashDay } from './use-cash-day';
import { useHolderMenu } from './use-holder-menu';

function DateStepper({ date }: { date: string }): ReactNode {
  const { t } = useLingui();
  const { today, formatLongDate } = useFormatters();
  const moveDate = (dayCount: number): void => router.setParams({ date: addDays(date, dayCount) });
  // The phone holds only a part of the oldest day.
  const hasPrevious = date > addDays(today, 1 - HISTORY_DAYS);
  return (
    <Row isSpread>
      <IconButton
        label={t`Previous day`}
        icon="chevron-left"
        isDisabled={!hasPrevious}
        onPress={() => moveDate(-1)}
      />
      <Text variant="rowTitle" style={styles.date}>
        {formatLongDate(date)}
      </Text>
      <IconButton
        label={t`Next day`}
        icon="chevron-right"
        isDisabled={date >= today}
        onPress={() => moveDate(1)}
      />
    </Row>
  );
}

function ClosingBanners({ day }: { day: CashDay }): ReactNode {
  const { t } = useLingui();
  const { formatDateTime, formatMoney } = useFormatters();
  const { getName } = useCashHolders();
  if (!day.closing) return null;
  const name = getName(day.closing.closedBy);
  const time = formatDateTime(day.closing.closedAt);
  const lateCount = day.lateEntries.length;
  const amount = formatMoney(day.lateOpeningAmount);
  return (
    <>
      <Banner tone="success" message={t`Closed by ${name} · ${time}`} />
      {lateCount > 0 && (
        <Banner
          tone="waiting"
          title={t`${plural(lateCount, { one: '# late entry', other: '# late entries' })}`}
          message={t`Late entries leave this closing as it is. Their cash is brought forward to the next day.`}
          action={{ label: t`Show late entries`, onPress: () => openDayDetail(day, 'lateEntries') }}
        />
      )}
      {day.lateOpeningAmount !== 0 && (
        <Banner
          tone="waiting"
          message={t`${amount} from earlier days synced after this closing, and is brought forward to the next day.`}
        />
      )}
    </>
  );
}

export function DayScreen(): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const { userId, date, day, ownerName } = useCashDay();
  const menu = useHolderMenu(userId);
  // A closing is final, so it must not be made from the part of the ledger that a new phone has.
  const isLedgerLoaded = useSyncStatus().loadingPhase === 'complete';
  const [isClosing, setIsClosing] = useState(false);

  async function closeDay({ contents }: CashDay): Promise<void> {
    await submit(() => ({ name: 'cash.closeDay', input: contents }));
    setIsClosing(false);
  }

  return (
    <Screen
      title={t`Closing`}
      subtitle={ownerName}
      menuItems={menu.items}
      footer={
        day &&
        isLedgerLoaded &&
        !day.closing && (
          <Button
            label={t`Close the day`}
            icon="book-check-outline"
            onPress={() => setIsClosing(true)}
          />
        )
      }
    >
      <DateStepper date={date} />
      {!isLedgerLoaded && (
        <Banner
          tone="waiting"
          message={t`This phone is still loading the ledger, so these figures are incomplete.`}
        />
      )}
      {day && isLedgerLoaded && <ClosingBanners day={day} />}
      {day ? <DaySections day={day} /> : <LoadingState />}
      {menu.dialog}
      {day && isClosing && (
        <ConfirmDialog
          title={t`Close the day?`}
          message={t`These figures become final. Anything that follows is shown as a late entry.`}
          confirmLabel={t`Close the day`}
          onConfirm={() => closeDay(day)}
          onDismiss={() => setIsClosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ date: { flex: 1, textAlign: 'center' } });
