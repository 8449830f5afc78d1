import { moveStop, queryStops } from '@courier/client/delivery/delivery-queries';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import { useIsAwaitingRecords } from '../../client/use-is-awaiting-records';
import { useLiveQuery } from '../../client/use-live-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column, Row, WrappingFill } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { StopActions, StopOrderControls } from './stop-controls';
import { StopRow } from './stop-row';

const MIN_HEADING_WIDTH = 100;

function openTakeOutScanner(): void {
  router.navigate('/scan/take-out');
}

function NoStopsState(): ReactNode {
  const { t } = useLingui();
  const isAwaitingRecords = useIsAwaitingRecords('open_work');
  if (isAwaitingRecords) return <LoadingState />;
  return (
    <Card style={styles.emptyCard}>
      <EmptyState
        icon="moped"
        title={t`No stops right now`}
        message={t`Scan the parcels you take with you, and their stops appear here.`}
        action={{ label: t`Take parcels out`, variant: 'tonal', onPress: openTakeOutScanner }}
      />
    </Card>
  );
}

interface StopListHeadingProps {
  stopCount: number;
  isReordering: boolean;
  onToggleReordering: () => void;
}

function StopListHeading({
  stopCount,
  isReordering,
  onToggleReordering,
}: StopListHeadingProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row wraps style={styles.heading}>
      <WrappingFill minWidth={MIN_HEADING_WIDTH} style={styles.title}>
        <Text role="heading" aria-level={2} variant="rowTitle">
          {t`Next stops`}
        </Text>
      </WrappingFill>
      {stopCount > 1 && (
        <Button
          label={isReordering ? t`Done` : t`Reorder`}
          icon={isReordering ? 'check' : 'swap-vertical'}
          variant="text"
          size="compact"
          onPress={onToggleReordering}
        />
      )}
      <IconButton
        label={t`Take parcels out`}
        icon="package-variant-closed-plus"
        tone="brand"
        onPress={openTakeOutScanner}
      />
    </Row>
  );
}

interface StopListProps {
  /** The cards above and below the stops. They scroll with the list. */
  header: ReactNode;
  footer: ReactNode;
}

export function StopList({ header, footer }: StopListProps): ReactNode {
  const account = useAccount();
  const stops = useLiveQuery(queryStops(account.actor));
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const stopCount = stops?.length ?? 0;
  const isReordering = isReorderRequested && stopCount > 1;

  return (
    <PagedList
      items={stops}
      getKey={({ id }) => id}
      renderItem={(stop, index) => (
        <StopRow stop={stop} stopNumber={index + 1}>
          {isReordering ? (
            <StopOrderControls
              name={stop.recipientName}
              index={index}
              lastIndex={stopCount - 1}
              onMove={(targetIndex) => moveStop(account, stop.id, targetIndex)}
            />
          ) : (
            <StopActions stop={stop} isNext={index === 0} />
          )}
        </StopRow>
      )}
      emptyState={account.actor.role === 'courier' && <NoStopsState />}
      header={
        <Column style={styles.header}>
          {header}
          {stopCount > 0 && (
            <StopListHeading
              stopCount={stopCount}
              isReordering={isReordering}
              onToggleReordering={() => setIsReorderRequested(!isReordering)}
            />
          )}
        </Column>
      }
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md },
  // The buttons' touch targets overlap the gaps around the heading.
  heading: { gap: 0, marginVertical: -SPACING.sm },
  title: { paddingVertical: SPACING.sm },
  emptyCard: { padding: 0 },
});
