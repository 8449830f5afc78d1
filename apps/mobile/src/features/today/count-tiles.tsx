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
import { useFontScale } from '../../ui/font-scale';
import { Grid } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

/** Above this font scale a tile's label is beside its count where it fits. */
const MAX_COLUMN_FONT_SCALE = 1.5;

interface CountTileProps {
  /** Undefined during the first load. */
  count: number | undefined;
  label: string;
  href: Href;
}

function CountTile({ count, label, href }: CountTileProps): ReactNode {
  const { formatNumber } = useFormatters();
  const isWide = useFontScale() > MAX_COLUMN_FONT_SCALE;
  return (
    <Card onPress={() => router.navigate(href)} style={[styles.tile, isWide && styles.wideTile]}>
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
  tile: { flexGrow: 1, gap: 0, paddingVertical: 10, paddingHorizontal: 10 },
  wideTile: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
});
