import type { EntryKind, LedgerEntry } from '@courier/domain/cash/ledger-entry';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { joinDetails } from '../../../i18n/join-details';
import { Text } from '../../../ui/text';
import { AmountRow } from '../amount-row';
import { METHOD_LABELS } from '../method-field';
import { useCashHolders } from '../use-cash-holders';

const KIND_LABELS: Record<EntryKind, MessageDescriptor> = {
  payment: msg`Shipping`,
  refund: msg`Refund`,
  correction: msg`Correction`,
  reversal: msg`Reversed`,
  handover_out: msg`Handed over`,
  handover_in: msg`Handover received`,
  shortage: msg`Shortage`,
  repayment: msg`Repaid shortage`,
  deposit: msg`Bank deposit`,
  payout: msg`COD paid out`,
};

function getKindLabel({ kind, purpose, amount }: LedgerEntry): MessageDescriptor {
  if (kind === 'payment' && purpose === 'cod') return msg`COD`;
  if (kind === 'payout' && amount > 0) return msg`Payout settled`;
  return KIND_LABELS[kind];
}

function getSourcePath({ receiptId, handoverId, payoutId }: LedgerEntry): string | null {
  if (receiptId) return `/cash/receipts/${receiptId}`;
  if (handoverId) return `/cash/handovers/${handoverId}`;
  return payoutId && `/cash/payouts/${payoutId}`;
}

interface EntryRowProps {
  entry: LedgerEntry;
  /** True on the screen of the entry's own receipt, where the row neither names nor opens it. */
  isWithinReceipt?: boolean;
}

export function EntryRow({ entry, isWithinReceipt }: EntryRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const { getName } = useCashHolders();
  const kind = t(getKindLabel(entry));
  const number = isWithinReceipt ? null : entry.receiptNumber;
  const path = isWithinReceipt ? null : getSourcePath(entry);
  const facts = [number && kind, t(METHOD_LABELS[entry.method]), formatDateTime(entry.at)];
  return (
    <AmountRow
      title={number ?? kind}
      amount={entry.amount}
      subtitle={getName(entry.userId)}
      detail={joinDetails(...facts)}
      onPress={path ? (): void => router.navigate(path) : undefined}
    >
      {entry.reason ? <Text variant="detail">{entry.reason}</Text> : null}
    </AmountRow>
  );
}
