import type { ReceiptFilter } from '@courier/client/receipts/receipt-list';
import { RECEIPT_STATUSES, type ReceiptStatus } from '@courier/domain/status/status-event';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { STATUS_LABELS } from '../../../i18n/labels';
import { Chip, ChipRow } from '../../../ui/chip';
import type { Choice } from '../../../ui/choice-group';
import { DateSheet } from '../../../ui/date-sheet';
import { PickerSheet } from '../../../ui/picker-sheet';
import { STATUS_APPEARANCES } from '../../../ui/status-badge';
import { setRouteFilter } from './use-route-filter';

function DateChips({ date }: Pick<ReceiptFilter, 'date'>): ReactNode {
  const { t } = useLingui();
  const { today, formatDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const isToday = date === today;

  function selectDate(selectedDate: string | undefined): void {
    setIsPicking(false);
    setRouteFilter({ date: selectedDate });
  }

  return (
    <>
      <Chip
        label={t`Today`}
        isSelected={isToday}
        onPress={() => selectDate(isToday ? undefined : 'today')}
      />
      {date && !isToday ? (
        <Chip label={formatDate(date)} isSelected onPress={() => selectDate(undefined)} />
      ) : (
        <Chip label={t`Date`} kind="dropdown" onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <DateSheet
          title={t`Created on`}
          value={date ?? null}
          maxDate={today}
          onSelect={selectDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function StatusChip({ status }: Pick<ReceiptFilter, 'status'>): ReactNode {
  const { t } = useLingui();
  const [isPicking, setIsPicking] = useState(false);
  const choices: Choice<ReceiptStatus | 'all'>[] = [
    { value: 'all', label: t`All statuses` },
    ...RECEIPT_STATUSES.map((value) => ({
      value,
      label: t(STATUS_LABELS[value]),
      icon: STATUS_APPEARANCES[value].icon,
    })),
  ];

  function selectStatus(value: ReceiptStatus | 'all'): void {
    setIsPicking(false);
    setRouteFilter({ status: value === 'all' ? undefined : value });
  }

  return (
    <>
      <Chip
        label={status ? t(STATUS_LABELS[status]) : t`Status`}
        kind="dropdown"
        isSelected={status !== undefined}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title={t`Status`}
          choices={choices}
          value={status ?? 'all'}
          onSelect={selectStatus}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function FilterChips({ date, status, direction }: ReceiptFilter): ReactNode {
  const { t } = useLingui();
  return (
    <ChipRow>
      <DateChips date={date} />
      <StatusChip status={status} />
      {direction && (
        <Chip
          label={direction === 'outgoing' ? t`From this branch` : t`To this branch`}
          isSelected
          onPress={() => setRouteFilter({ direction: undefined })}
        />
      )}
    </ChipRow>
  );
}
