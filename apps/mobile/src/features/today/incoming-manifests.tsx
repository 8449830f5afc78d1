import { queryRecord } from '@courier/client/records/record-queries';
import { queryIncomingManifests } from '@courier/client/today/today-queries';
import type { Manifest } from '@courier/domain/manifests/manifest';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useIsAwaitingRecords } from '../../client/use-is-awaiting-records';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { Card, ListCard, Section } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { Text } from '../../ui/text';

function IncomingManifestRow({ manifest }: { manifest: Manifest }): ReactNode {
  const { t } = useLingui();
  const { formatRecentTime } = useFormatters();
  const originBranch = useLiveQuery(queryRecord('branch', manifest.originBranchId));
  const branchName = originBranch?.name ?? '';
  const { receiptCount } = manifest;
  const time = formatRecentTime(manifest.departedAt ?? manifest.createdAt);
  return (
    <LinkRow
      icon="truck"
      title={t`From ${branchName}`}
      detail={t`${plural(receiptCount, { one: '# parcel', other: '# parcels' })} · left ${time}`}
      href={`/manifests/${manifest.id}`}
    />
  );
}

export function IncomingManifests(): ReactNode {
  const { t } = useLingui();
  const manifests = useLiveQuery(queryIncomingManifests(useAccount().branch.id));
  const isAwaitingRecords = useIsAwaitingRecords('open_work');
  if (!manifests || (manifests.length === 0 && isAwaitingRecords)) return null;
  return (
    <Section title={t`Incoming manifests`}>
      {manifests.length === 0 ? (
        <Card>
          <Text variant="detail">{t`Nothing is on its way to this branch.`}</Text>
        </Card>
      ) : (
        <ListCard>
          {manifests.map((manifest) => (
            <IncomingManifestRow key={manifest.id} manifest={manifest} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
