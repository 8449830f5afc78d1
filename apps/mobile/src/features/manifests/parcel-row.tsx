import type { ManifestParcel } from '@courier/client/manifests/manifest-parcels';
import type { ItemState } from '@courier/domain/manifests/item-state';
import { isShortCount } from '@courier/domain/manifests/piece-count';
import { findClosingMark } from '@courier/domain/status/closing-mark';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { STATUS_LABELS } from '../../i18n/labels';
import { Badge, type BadgeDescriptor } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { STATUS_APPEARANCES } from '../../ui/status-badge';
import { ParcelBadge } from '../exceptions/parcel-badge';
import { useDescribeLoad } from '../scanning/use-describe-load';

const STATE_BADGES: Partial<Record<ItemState, BadgeDescriptor>> = {
  arrived: { label: msg`Arrived`, icon: 'check-circle', tone: 'success' },
  missing: { label: msg`Missing`, icon: 'alert-circle-outline', tone: 'problem' },
  found: { label: msg`Found later`, icon: 'check-circle-outline', tone: 'success' },
  delivered: { label: STATUS_LABELS.delivered, ...STATUS_APPEARANCES.delivered },
  taken_over: { label: msg`Taken over`, icon: 'account-switch', tone: 'brand' },
  failed: { label: STATUS_LABELS.failed_attempt, ...STATUS_APPEARANCES.failed_attempt },
  brought_back: { label: msg`Not attempted`, icon: 'backup-restore', tone: 'waiting' },
};

function ParcelStateBadge({ parcel }: { parcel: ManifestParcel }): ReactNode {
  const { t } = useLingui();
  if (findClosingMark(parcel.receipt)) return <ParcelBadge receipt={parcel.receipt} />;
  const stateBadge = STATE_BADGES[parcel.state];
  return stateBadge && <Badge {...stateBadge} label={t(stateBadge.label)} />;
}

interface ParcelRowProps {
  parcel: ManifestParcel;
  onRemove?: (parcel: ManifestParcel) => unknown;
  /** Offered for a parcel of several pieces. */
  onCountPieces?: (parcel: ManifestParcel) => void;
}

export function ParcelRow({ parcel, onRemove, onCountPieces }: ParcelRowProps): ReactNode {
  const { t } = useLingui();
  const describeLoad = useDescribeLoad();
  const { id, number, recipientName, pieces, chargeableKg } = parcel.receipt;
  const { stage, countedCount, expectedCount } = parcel.pieceCount;
  const isShort = isShortCount(parcel.pieceCount);
  const countLabel =
    stage === 'loading'
      ? t`${countedCount} of ${expectedCount} pieces loaded`
      : t`${countedCount} of ${expectedCount} pieces arrived`;

  return (
    <ListRow
      title={number}
      badge={<ParcelStateBadge parcel={parcel} />}
      detail={[recipientName, describeLoad(pieces, chargeableKg)].join(' · ')}
      onPress={() => router.navigate(`/receipts/${id}`)}
      actions={
        <>
          {expectedCount > 1 && onCountPieces && (
            <IconButton
              label={t`Count the pieces of ${number}`}
              icon="checkbox-multiple-marked-outline"
              tone="brand"
              onPress={() => onCountPieces(parcel)}
            />
          )}
          {onRemove && (
            <IconButton
              label={t`Remove ${number}`}
              icon="minus-circle-outline"
              tone="neutral"
              onPress={() => onRemove(parcel)}
            />
          )}
        </>
      }
    >
      {isShort && <Badge label={countLabel} icon="alert-outline" tone="waiting" />}
    </ListRow>
  );
}
