import {
  queryParcelPage,
  type ManifestParcel,
  type ParcelFilter,
} from '@courier/client/manifests/manifest-parcels';
import type { HandCount } from '@courier/client/scanning/scan';
import { hasDeparted } from '@courier/domain/manifests/manifest';
import { listManifestActions } from '@courier/domain/manifests/manifest-actions';
import { isPermitted } from '@courier/domain/permissions/permissions';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { usePagedQuery } from '../../client/use-paged-query';
import { useSubmit } from '../../client/use-submit';
import { PagedList } from '../../ui/paged-list';
import { useSnackbar } from '../../ui/snackbar';
import { PieceCountSheet } from '../scanning/piece-count-sheet';
import type { ManifestProps } from './manifest-gate';
import { ParcelRow } from './parcel-row';

interface ParcelListProps extends ManifestProps {
  filter: ParcelFilter;
  /** Shows only this many of the latest parcels. It must be less than one page. */
  maxCount?: number;
  header: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
}

export function ParcelList({
  manifest,
  filter,
  maxCount,
  ...listProps
}: ParcelListProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const submit = useSubmit();
  const showSnackbar = useSnackbar();
  const [parcelToCount, setParcelToCount] = useState<ManifestParcel | null>(null);
  const manifestId = manifest.id;
  const { items, loadNextPage } = usePagedQuery(
    (lastParcel: ManifestParcel | undefined, limit) =>
      queryParcelPage(manifestId, filter, lastParcel, maxCount ?? limit),
    filter,
  );
  const actions = listManifestActions(actor, manifest);
  const canCountAt = {
    loading: !hasDeparted(manifest) && isPermitted(actor, 'buildManifest', manifest),
    arrival: actions.includes('scanArrival'),
  };

  async function removeParcel({ receipt }: ManifestParcel): Promise<void> {
    const { number } = receipt;
    const result = await submit(({ createStep }) => ({
      name: 'manifest.removeReceipt',
      input: { manifestId, ...createStep(receipt) },
    }));
    if (result) showSnackbar(t`${number} removed`);
  }

  async function countPieces(
    { receipt, pieceCount }: ManifestParcel,
    handCount: HandCount,
  ): Promise<void> {
    await submit(({ createStep }) =>
      pieceCount.stage === 'loading'
        ? {
            name: 'manifest.addReceipt',
            input: { ...createStep(receipt), manifestId, ...handCount },
          }
        : { name: 'manifest.scanArrival', input: { ...createStep(receipt), ...handCount } },
    );
    setParcelToCount(null);
  }

  return (
    <>
      <PagedList
        {...listProps}
        items={items}
        getKey={({ item }) => item.id}
        onEndReached={loadNextPage}
        renderItem={(parcel) => (
          <ParcelRow
            parcel={parcel}
            onRemove={
              actions.includes('load') && parcel.state === 'loaded' ? removeParcel : undefined
            }
            onCountPieces={canCountAt[parcel.pieceCount.stage] ? setParcelToCount : undefined}
          />
        )}
      />
      {parcelToCount && (
        <PieceCountSheet
          receipt={parcelToCount.receipt}
          identifiedPieces={parcelToCount.pieceCount.identifiedPieces}
          onConfirm={(handCount) => countPieces(parcelToCount, handCount)}
          onDismiss={() => setParcelToCount(null)}
        />
      )}
    </>
  );
}
