import {
  queryManifestPage,
  type ListedManifest,
  type ManifestView,
} from '@courier/client/manifests/manifest-queries';
import { isPermitted } from '@courier/domain/permissions/permissions';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { usePagedQuery } from '../../client/use-paged-query';
import { Badge } from '../../ui/badge';
import { FloatingButton } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { TabScreen } from '../../ui/tab-screen';
import { NoRecordsState } from '../sync/no-records-state';
import { ManifestRow } from './manifest-row';

function ProblemBadges({
  manifest: { missingCount = 0, shortCount = 0 },
}: {
  manifest: ListedManifest;
}): ReactNode {
  const { t } = useLingui();
  if (missingCount + shortCount === 0) return null;
  return (
    <Row wraps>
      {missingCount > 0 && (
        <Badge label={t`${missingCount} missing`} icon="alert-circle-outline" tone="problem" />
      )}
      {shortCount > 0 && (
        <Badge label={t`${shortCount} short of pieces`} icon="alert-outline" tone="waiting" />
      )}
    </Row>
  );
}

export function ManifestListScreen(): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const [view, setView] = useState<ManifestView>('active');
  const { items, loadNextPage } = usePagedQuery(
    (lastManifest: ListedManifest | undefined, limit) =>
      queryManifestPage(view, lastManifest, limit),
    view,
  );
  const canCreate = isPermitted(actor, 'buildManifest', { originBranchId: actor.branchId });

  const emptyState =
    view === 'active' ? (
      <NoRecordsState
        group="open_work"
        icon="truck-outline"
        title={t`No active manifests`}
        message={t`A manifest lists the parcels that go to a branch or out with a courier.`}
      />
    ) : (
      <NoRecordsState
        group="history"
        icon="history"
        title={t`No arrived manifests`}
        message={t`Manifests stay here for 90 days after they arrive.`}
      />
    );

  return (
    <TabScreen
      title={t`Manifests`}
      isScrollable={false}
      toolbar={
        <ChoiceGroup
          label={t`Manifests`}
          layout="chips"
          choices={[
            { value: 'active', label: t`Active` },
            { value: 'history', label: t`History` },
          ]}
          value={view}
          onChange={setView}
        />
      }
      floatingButton={
        canCreate && (
          <FloatingButton
            label={t`Create`}
            icon="plus"
            onPress={() => router.navigate('/manifests/new')}
          />
        )
      }
    >
      <PagedList
        items={items}
        getKey={({ id }) => id}
        onEndReached={loadNextPage}
        emptyState={emptyState}
        renderItem={(manifest) => (
          <ManifestRow
            manifest={manifest}
            onPress={() => router.navigate(`/manifests/${manifest.id}`)}
          >
            <ProblemBadges manifest={manifest} />
          </ManifestRow>
        )}
      />
    </TabScreen>
  );
}
