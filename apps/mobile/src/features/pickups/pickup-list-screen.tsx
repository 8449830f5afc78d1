import {
  queryActivePickups,
  queryPickupHistory,
  type PickupView,
} from '@courier/client/pickups/pickup-queries';
import { HISTORY_DAYS } from '@courier/domain/records/retention';
import { addDays, getDayRange } from '@courier/domain/time/branch-time';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { usePagedQuery } from '../../client/use-paged-query';
import { useFormatters } from '../../i18n/formatters-context';
import { FloatingButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { SyncMark } from '../../ui/sync-mark';
import { TabScreen } from '../../ui/tab-screen';
import { Text } from '../../ui/text';
import { NoRecordsState } from '../sync/no-records-state';
import { useDescribeLoad } from '../scanning/use-describe-load';
import { PickupFilterChips, usePickupFilter, type PickupFilter } from './pickup-filter';
import { PickupStatusBadge } from './pickup-status-badge';
import { PickupTime } from './pickup-time';

function PickupRow({ pickup }: { pickup: PickupView }): ReactNode {
  const { actor } = useAccount();
  const describeLoad = useDescribeLoad();
  const estimate = describeLoad(pickup.estPieces, pickup.estWeightKg);
  const otherCourierName = pickup.assignedCourierId === actor.id ? null : pickup.courierName;
  return (
    <ListRow
      title={pickup.senderName}
      mark={<SyncMark syncState={pickup.syncState} />}
      badge={<PickupStatusBadge status={pickup.status} />}
      subtitle={pickup.senderAddress}
      onPress={() => router.navigate(`/pickups/${pickup.id}`)}
    >
      <Text variant="detail">
        <PickupTime pickup={pickup} />
        {otherCourierName ? ` · ${estimate} · ${otherCourierName}` : ` · ${estimate}`}
      </Text>
    </ListRow>
  );
}

function EmptyTab({ tab }: Pick<PickupFilter, 'tab'>): ReactNode {
  const { t } = useLingui();
  return tab === 'active' ? (
    <NoRecordsState
      group="open_work"
      icon="moped"
      title={t`No active pickups`}
      message={t`Request one when a sender wants parcels collected.`}
    />
  ) : (
    <NoRecordsState
      group="history"
      icon="history"
      title={t`No pickup history yet`}
      message={t`Completed and cancelled pickups stay here for 90 days.`}
    />
  );
}

export function PickupListScreen(): ReactNode {
  const { t } = useLingui();
  const { actor, branch } = useAccount();
  const { today } = useFormatters();
  const filter = usePickupFilter();
  const { tab, scope, assignment } = filter;
  const courierId = actor.role === 'courier' && scope === 'own' ? actor.id : null;
  const historyStart = getDayRange(addDays(today, -HISTORY_DAYS), branch.timeZone).start;

  const { items, loadNextPage } = usePagedQuery(
    (lastPickup: PickupView | undefined, limit) =>
      tab === 'active'
        ? queryActivePickups({ courierId, assignment, lastPickup, limit })
        : queryPickupHistory({ courierId, lastPickup, limit }, historyStart),
    { tab, courierId, assignment },
  );

  return (
    <TabScreen
      title={t`Pickups`}
      toolbar={<PickupFilterChips {...filter} />}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          label={t`Request pickup`}
          icon="plus"
          onPress={() => router.navigate('/pickups/new')}
        />
      }
    >
      <PagedList
        items={items}
        getKey={({ id }) => id}
        renderItem={(pickup) => <PickupRow pickup={pickup} />}
        onEndReached={loadNextPage}
        emptyState={<EmptyTab tab={tab} />}
      />
    </TabScreen>
  );
}
