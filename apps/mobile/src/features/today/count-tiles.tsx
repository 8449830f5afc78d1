import { queryTodayCounts } from '@courier/client/today/today-queries';
import { getDayRange } from '@courier/domain/time/branch-time';
import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { Card } from '../../ui/card';
import { Grid } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface CountTileProps {
  /** Undefined during the first load. */
  count: number | undefined;
  label: string;
  href: Href;
}

function CountTile({ count, label, href }: CountTileProps): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <Card onPress={() => router.navigate(href)} style={styles.tile}>
      <Text variant="figure">{count === undefined ? '–' : formatNumber(count)}</Text>
      <Text variant="detail">{label}</Text>
    </Card>
  );
}

export function CountTiles(): ReactNode {
  const { t } = useLingui();
  const { actor, branch } = useAccount();
  const { today } = useFormatters();
  const counts = useLiveQuery(queryTodayCounts(actor, getDayRange(today, branch.timeZone)));
  return (
    <Grid minColumnWidth={80}>
      <CountTile
        count={counts?.assignedPickupCount}
        label={t`Pickups assigned`}
        href={actor.role === 'courier' ? '/pickups?scope=own' : '/pickups?assignment=assigned'}
      />
      <CountTile
        count={counts?.parcelToDeliverCount}
        label={t`Parcels to deliver`}
        href="/delivery"
      />
      <CountTile
        count={counts?.createdReceiptCount}
        label={t`Receipts today`}
        href="/receipts?date=today&direction=outgoing"
      />
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingVertical: 10, paddingHorizontal: SPACING.md },
});
