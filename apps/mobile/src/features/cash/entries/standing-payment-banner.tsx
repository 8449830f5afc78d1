import { queryEntriesOfReceipt } from '@courier/client/cash/unsettled-money';
import { queryRecord } from '@courier/client/records/record-queries';
import { sumAmounts } from '@courier/domain/cash/ledger-entry';
import { getDueAtOrigin } from '@courier/domain/cash/settlement';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../client/use-live-query';
import { useFormatters } from '../../../i18n/formatters-context';
import { Banner } from '../../../ui/banner';

/** Warns that discarding a refused change leaves the money that was recorded with it. */
export function StandingPaymentBanner({ receiptId }: { receiptId: string }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const receipt = useLiveQuery(queryRecord('receipt', receiptId));
  const entries = useLiveQuery(queryEntriesOfReceipt(receiptId));
  if (receipt === undefined || !entries) return null;
  const excess = receipt ? receipt.paidAtOrigin - getDueAtOrigin(receipt) : sumAmounts(entries);
  if (excess === 0) return null;
  const amount = formatMoney(Math.abs(excess));
  return (
    <Banner
      tone="waiting"
      title={excess > 0 ? t`The sender is owed ${amount}` : t`The sender owes ${amount}`}
      message={t`Money that changed hands stays on record, under Payments to check.`}
    />
  );
}
