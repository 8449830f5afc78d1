import {
  queryActivePickups,
  queryPickupHistory,
  type PickupView,
} from '@courier/client/pickups/pickup-queries';
import { HISTORY_DAYS } from '@courier/domain/records/retention';
import { addDays, getDayRange } from '@courier/domain/time/branch-time';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { usePagedQuery } from '../../client/use-paged-query';
import { useFormatters } from '../../i18n/formatters-context';
import { FloatingButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice-group';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { SyncMark } from '../../ui/sync-mark';
import { TabScreen } from '../../ui/tab-screen';
import { Text } from '../../ui/text';
import { PickupStatusBadge } from './pickup-status-badge';
import { PickupTime, useEstimateText } from './pickup-summary';

type PickupTab = 'active' | 'history';

function PickupRow({ pickup }: { pickup: PickupView }): ReactNode {
  const { actor } = useAccount();
  const estimate = useEstimateText(pickup);
  const otherCourierName = pickup.assignedCourierId === actor.id ? null : pickup.courierName;
  return (
    <ListRow
      title={pickup.senderName}
      mark={<SyncMark syncState={pickup.syncState} />}
      badge={<PickupStatusBadge status={pickup.status} />}
      subtitle={pickup.senderAddress}
      onPress={() => router.push(`/pickups/${pickup.id}`)}
    >
      <Text variant="detail">
        <PickupTime pickup={pickup} />
        {otherCourierName ? ` · ${estimate} · ${otherCourierName}` : ` · ${estimate}`}
      </Text>
    </ListRow>
  );
}

function EmptyTab({ tab }: { tab: PickupTab }): ReactNode {
  const { t } = useLingui();
  return tab === 'active' ? (
    <EmptyState
      icon="moped"
      title={t`No active pickups`}
      message={t`Request one when a sender wants parcels collected.`}
    />
  ) : (
    <EmptyState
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
  const isCourier = actor.role === 'courier';
  const [tab, setTab] = useState<PickupTab>('active');
  const [showsOwnOnly, setShowsOwnOnly] = useState(true);
  const courierId = isCourier && showsOwnOnly ? actor.id : null;
  const historyStart = getDayRange(addDays(today, -HISTORY_DAYS), branch.timeZone).start;

  const { items, loadNextPage } = usePagedQuery(
    (lastPickup: PickupView | undefined, limit) =>
      tab === 'active'
        ? queryActivePickups({ courierId, lastPickup, limit })
        : queryPickupHistory({ courierId, lastPickup, limit }, historyStart),
    { tab, courierId },
  );

  const toolbar = (
    <Row isSpread wraps>
      <ChoiceGroup<PickupTab>
        label={t`Pickups`}
        layout="chips"
        choices={[
          { value: 'active', label: t`Active` },
          { value: 'history', label: t`History` },
        ]}
        value={tab}
        onChange={setTab}
      />
      {isCourier && (
        <Chip
          label={t`Only mine`}
          isSelected={showsOwnOnly}
          onPress={() => setShowsOwnOnly(!showsOwnOnly)}
        />
      )}
    </Row>
  );

  return (
    <TabScreen
      title={t`Pickups`}
      toolbar={toolbar}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          label={t`Request pickup`}
          icon="plus"
          onPress={() => router.push('/pickups/new')}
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
