import type { CashDay } from '@courier/client/cash/cash-day';
import type { ReceiptLine } from '@courier/domain/cash/closing';
import type { LedgerEntry } from '@courier/domain/cash/ledger-entry';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { EmptyState } from '../../../ui/empty-state';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { AmountRow } from '../amount-row';
import { EntryRow } from '../entries/entry-row';
import { DETAIL_LABELS, type DetailName } from './figure-labels';
import { useCashDay } from './use-cash-day';

function listLines(
  day: CashDay,
  detail: DetailName,
  originBranchId: string | undefined,
): (LedgerEntry | ReceiptLine)[] {
  switch (detail) {
    case 'cancellations':
    case 'overrides':
      return day.contents[detail];
    case 'lateEntries':
      return day.lateEntries;
    case 'codByOrigin':
      return (
        day.codByOrigin.find((figure) => figure.originBranchId === originBranchId)?.entries ?? []
      );
    default:
      return day.figures[detail].entries;
  }
}

function renderLine(line: LedgerEntry | ReceiptLine): ReactElement {
  if ('kind' in line) return <EntryRow entry={line} />;
  return (
    <AmountRow
      title={line.number}
      amount={line.amount}
      onPress={() => router.navigate(`/receipts/${line.receiptId}?number=${line.number}`)}
    />
  );
}

/** Lists the entries or receipts behind one figure of a day. */
export function DayDetailScreen(): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatters();
  const { day, date, ownerName } = useCashDay();
  const params = useLocalSearchParams<{ detail?: DetailName; originBranchId?: string }>();
  const detail =
    params.detail && Object.hasOwn(DETAIL_LABELS, params.detail) ? params.detail : 'shippingCash';
  return (
    <Screen
      title={t(DETAIL_LABELS[detail])}
      subtitle={`${ownerName} · ${formatDate(date)}`}
      isScrollable={false}
    >
      <PagedList
        items={day && listLines(day, detail, params.originBranchId)}
        getKey={(line) => ('kind' in line ? line.id : line.receiptId)}
        renderItem={renderLine}
        emptyState={<EmptyState icon="cash-remove" title={t`Nothing on this day`} />}
      />
    </Screen>
  );
}
