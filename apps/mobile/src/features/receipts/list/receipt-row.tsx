import type { SyncState } from '@courier/client/records/read-records';
import { getShortCityName } from '@courier/domain/cities/cities';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { getLocalDate } from '@courier/domain/time/branch-time';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useFormatters } from '../../../i18n/formatters-context';
import { SERVICE_LABELS } from '../../../i18n/labels';
import { ListRow, type ListRowProps } from '../../../ui/list-row';
import { SyncMark } from '../../../ui/sync-mark';
import { ParcelBadge } from '../../exceptions/parcel-badge';

interface ReceiptRowProps extends Pick<ListRowProps, 'onPress' | 'actions' | 'children'> {
  receipt: Receipt & { syncState?: SyncState };
}

/** Opens the receipt's detail unless `onPress` is given. */
export function ReceiptRow({ receipt, ...rowProps }: ReceiptRowProps): ReactNode {
  const { t } = useLingui();
  const { branch } = useAccount();
  const { today, formatMoney, formatWeight, formatTime, formatShortDate } = useFormatters();
  const creationDate = getLocalDate(receipt.createdAt, branch.timeZone);
  const facts = [
    formatWeight(receipt.chargeableKg),
    t(SERVICE_LABELS[receipt.service]),
    formatMoney(receipt.totalCost),
    creationDate === today ? formatTime(receipt.createdAt) : formatShortDate(creationDate),
  ];
  return (
    <ListRow
      title={receipt.number}
      mark={receipt.syncState && <SyncMark syncState={receipt.syncState} />}
      badge={<ParcelBadge receipt={receipt} />}
      subtitle={`${receipt.recipientName} · ${getShortCityName(receipt.destinationCity)}`}
      detail={facts.join(' · ')}
      onPress={() => router.navigate(`/receipts/${receipt.id}`)}
      {...rowProps}
    />
  );
}
