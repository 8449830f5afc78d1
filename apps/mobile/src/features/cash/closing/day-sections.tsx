import type { CashDay } from '@courier/client/cash/cash-day';
import { queryRecords } from '@courier/client/records/record-queries';
import type { FigureName } from '@courier/domain/cash/day-figures';
import { sumAmounts } from '@courier/domain/cash/ledger-entry';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../client/use-live-query';
import { useFormatters } from '../../../i18n/formatters-context';
import { Card, ListCard, Section } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { DeferredContent } from '../../../ui/deferred-content';
import { ValueRow } from '../../../ui/value-row';
import { AmountRow } from '../amount-row';
import { DETAIL_LABELS, type DetailName } from './figure-labels';

const CASH_FIGURES: FigureName[] = [
  'shippingCash',
  'codCash',
  'received',
  'handedOver',
  'shortages',
  'repaidCash',
  'deposited',
  'paidOutCash',
  'correctedCash',
];
const CASHLESS_FIGURES: FigureName[] = [
  'shippingTransfer',
  'shippingQris',
  'codTransfer',
  'codQris',
  'repaidCashless',
  'paidOutCashless',
  'correctedCashless',
  'waived',
];

export function openDayDetail(
  { contents: { date, userId } }: CashDay,
  detail: DetailName,
  originBranchId = '',
): void {
  router.navigate({
    pathname: '/cash/day-detail',
    params: { date, userId: userId ?? '', detail, originBranchId },
  });
}

interface DetailRow {
  detail: DetailName;
  amount: number;
  lineCount: number;
  title?: string;
  originBranchId?: string;
}

/** Shows the rows that have something behind them, each of which opens its lines. */
function DetailSection({
  title,
  day,
  rows,
}: {
  title: string;
  day: CashDay;
  rows: DetailRow[];
}): ReactNode {
  const { t } = useLingui();
  const filledRows = rows.filter(({ lineCount }) => lineCount > 0);
  if (filledRows.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {filledRows.map((row) => (
          <AmountRow
            key={row.originBranchId ?? row.detail}
            title={row.title ?? t(DETAIL_LABELS[row.detail])}
            amount={row.amount}
            hasChevron
            onPress={() => openDayDetail(day, row.detail, row.originBranchId)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function DaySections({ day }: { day: CashDay }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const branches = useLiveQuery(queryRecords('branch'));

  const toFigureRow = (detail: FigureName): DetailRow => ({
    detail,
    amount: day.figures[detail].amount,
    lineCount: day.figures[detail].entries.length,
  });
  const codRows = day.codByOrigin.map(({ originBranchId, amount, entries }): DetailRow => ({
    detail: 'codByOrigin',
    title: branches?.find(({ id }) => id === originBranchId)?.name,
    originBranchId,
    amount,
    lineCount: entries.length,
  }));
  const receiptRows = (['cancellations', 'overrides'] as const).map((detail): DetailRow => {
    const lines = day.contents[detail];
    return {
      detail,
      title: `${t(DETAIL_LABELS[detail])} (${lines.length})`,
      amount: sumAmounts(lines),
      lineCount: lines.length,
    };
  });

  const cashRows = CASH_FIGURES.map(toFigureRow);
  const cashlessRows = CASHLESS_FIGURES.map(toFigureRow);
  const isEmpty =
    day.lateEntries.length === 0 &&
    [...cashRows, ...cashlessRows, ...codRows, ...receiptRows].every(
      ({ lineCount }) => lineCount === 0,
    );

  return (
    <>
      <Card>
        <ValueRow label={t`Brought forward`} value={formatMoney(day.openingBalance)} />
        <ValueRow label={t`Still held`} value={formatMoney(day.closingBalance)} isTotal />
      </Card>
      <DetailSection title={t`Cash in and out`} day={day} rows={cashRows} />
      <DetailSection title={t`Without cash`} day={day} rows={cashlessRows} />
      <DeferredContent>
        <DetailSection title={t`COD collected, by origin branch`} day={day} rows={codRows} />
        <DetailSection title={t`Receipts`} day={day} rows={receiptRows} />
      </DeferredContent>
      {isEmpty && <EmptyState icon="cash-remove" title={t`Nothing on this day`} />}
    </>
  );
}
