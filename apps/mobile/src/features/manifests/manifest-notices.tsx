import type { ParcelCounts } from '@courier/client/manifests/manifest-parcels';
import { queryRecord } from '@courier/client/records/record-queries';
import { hasDeparted } from '@courier/domain/manifests/manifest';
import { isActiveMember } from '@courier/domain/users/branch-member';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { Banner } from '../../ui/banner';
import { WaitingScansBanner } from '../scanning/waiting-scans-banner';
import type { ManifestProps } from './manifest-gate';

export function ShortCountBanner({ shortCount = 0 }: { shortCount?: number }): ReactNode {
  const { t } = useLingui();
  if (shortCount === 0) return null;
  return (
    <Banner
      tone="waiting"
      message={t`${plural(shortCount, { one: '# parcel is short of pieces', other: '# parcels are short of pieces' })}`}
    />
  );
}

interface InactiveCourierBannerProps {
  courierId: string;
  isRunOpen: boolean;
}

/** Shows while a run's courier is deactivated or has left the branch. */
export function InactiveCourierBanner({
  courierId,
  isRunOpen,
}: InactiveCourierBannerProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const courier = useLiveQuery(queryRecord('user', courierId));
  if (courier === undefined || isActiveMember(courier, actor.branchId)) return null;
  return (
    <Banner
      tone="problem"
      title={t`This courier is no longer active here`}
      message={
        isRunOpen
          ? t`Remove the parcels and add them to another courier's run.`
          : t`Choose Reopen in the menu, then move the parcels to another courier's run.`
      }
    />
  );
}

/** What needs attention on a manifest. */
export function ManifestNotices({
  manifest,
  counts,
}: ManifestProps & { counts: ParcelCounts }): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { missing: missingCount = 0, undelivered: undeliveredCount = 0 } = counts;

  return (
    <>
      {manifest.courierId && !hasDeparted(manifest) && (
        <InactiveCourierBanner
          courierId={manifest.courierId}
          isRunOpen={manifest.status === 'open'}
        />
      )}
      <WaitingScansBanner target={{ kind: 'load', manifestId: manifest.id }} />
      {missingCount > 0 && (
        <Banner
          tone="problem"
          title={t`${plural(missingCount, { one: '# parcel is missing', other: '# parcels are missing' })}`}
          message={
            manifest.destinationBranchId === actor.branchId
              ? t`Scan a parcel when it turns up.`
              : t`A parcel that was left behind can join the next manifest.`
          }
        />
      )}
      <ShortCountBanner shortCount={counts.short} />
      {manifest.status === 'arrived' && undeliveredCount > 0 && (
        <Banner
          tone="brand"
          icon="backup-restore"
          title={t`${plural(undeliveredCount, { one: '# parcel came back', other: '# parcels came back' })}`}
          message={t`A parcel that was not attempted loses no attempt.`}
        />
      )}
    </>
  );
}
