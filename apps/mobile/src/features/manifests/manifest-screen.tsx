import { queryParcelCounts, type ParcelFilter } from '@courier/client/manifests/manifest-parcels';
import { hasDeparted, type Manifest } from '@courier/domain/manifests/manifest';
import { listManifestActions } from '@courier/domain/manifests/manifest-actions';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useSubmit } from '../../client/use-submit';
import { ConfirmDialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack, Screen } from '../../ui/screen';
import { HandoverSheetButton } from '../printing/print-buttons';
import { FailedItemBanner } from '../sync/failed-item-banner';
import { ManifestFooter } from './manifest-footer';
import { ManifestGate, type ManifestProps } from './manifest-gate';
import { ManifestNotices } from './manifest-notices';
import { ManifestSummary } from './manifest-summary';
import { ParcelFilterChips } from './parcel-filter-chips';
import { ParcelList } from './parcel-list';

/** Lists the filters that apply to `manifest`. The first one that has parcels is the default. */
function listParcelFilters(manifest: Manifest): ParcelFilter[] {
  if (!hasDeparted(manifest)) return ['all', 'short'];
  const isArrived = manifest.status === 'arrived';
  if (manifest.type === 'delivery_run')
    return isArrived ? ['undelivered', 'all', 'short'] : ['all', 'undelivered', 'short'];
  return isArrived ? ['missing', 'all', 'short'] : ['all', 'unscanned', 'short'];
}

function ManifestDetail({ manifest }: ManifestProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const submit = useSubmit();
  const [chosenFilter, setChosenFilter] = useState<ParcelFilter>();
  const [isDeleting, setIsDeleting] = useState(false);
  const manifestId = manifest.id;
  const actions = listManifestActions(actor, manifest);
  const countsQuery = queryParcelCounts(manifestId, listParcelFilters(manifest));
  const counts = useLiveQuery(countsQuery) ?? {};
  const filters = listParcelFilters(manifest).filter((candidate) => counts[candidate]);
  const filter = filters.find((candidate) => candidate === chosenFilter) ?? filters[0] ?? 'all';

  async function deleteManifest(): Promise<void> {
    setIsDeleting(false);
    if (await submit(() => ({ name: 'manifest.delete', input: { manifestId } }))) navigateBack();
  }

  return (
    <Screen
      title={manifest.code}
      isScrollable={false}
      actions={<HandoverSheetButton manifest={manifest} />}
      menuItems={[
        actions.includes('reopen') && {
          label: t`Reopen`,
          icon: 'lock-open-variant-outline',
          onPress: () => submit(() => ({ name: 'manifest.reopen', input: { manifestId } })),
        },
        actions.includes('delete') && {
          label: t`Delete manifest`,
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => setIsDeleting(true),
        },
      ]}
      footer={
        actions.length > 0 && (
          <ManifestFooter manifest={manifest} counts={counts} actions={actions} />
        )
      }
    >
      <ParcelList
        manifest={manifest}
        filter={filter}
        header={
          <>
            <FailedItemBanner recordId={manifestId} />
            <ManifestSummary manifest={manifest} />
            <ManifestNotices manifest={manifest} counts={counts} />
            <ParcelFilterChips
              filters={filters}
              counts={counts}
              value={filter}
              onChange={setChosenFilter}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="barcode-scan"
            title={t`No parcels yet`}
            message={t`A manifest needs at least one parcel before it can close.`}
          />
        }
      />
      {isDeleting && (
        <ConfirmDialog
          title={t`Delete this manifest?`}
          confirmLabel={t`Delete manifest`}
          isDestructive
          onConfirm={deleteManifest}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function ManifestScreen(): ReactNode {
  return <ManifestGate Content={ManifestDetail} />;
}
