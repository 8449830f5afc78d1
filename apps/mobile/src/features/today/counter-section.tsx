import { queryCounterCounts } from '@courier/client/today/today-queries';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { Card, ListCard, Section } from '../../ui/card';
import { Icon, type IconName } from '../../ui/icon';
import { Grid } from '../../ui/layout';
import { LinkRow } from '../../ui/link-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface ShortcutProps {
  label: string;
  icon: IconName;
  href: Href;
}

function Shortcut({ label, icon, href }: ShortcutProps): ReactNode {
  return (
    <Card tone="brand" onPress={() => router.navigate(href)} style={styles.shortcut}>
      <Icon name={icon} size={26} tone="brand" />
      <Text variant="label" tone="brand" style={styles.shortcutLabel}>
        {label}
      </Text>
    </Card>
  );
}

function WaitingWork(): ReactNode {
  const { t } = useLingui();
  const counts = useLiveQuery(queryCounterCounts(useAccount().branch.id));
  if (!counts) return null;
  const { unassignedPickupCount, createdCount, pickedUpCount, atOriginCount } = counts;
  if (unassignedPickupCount + createdCount + pickedUpCount + atOriginCount === 0) return null;

  return (
    <ListCard>
      {unassignedPickupCount > 0 && (
        <LinkRow
          icon="account-clock-outline"
          title={t`${plural(unassignedPickupCount, { one: '# pickup needs a courier', other: '# pickups need a courier' })}`}
          href="/pickups?assignment=unassigned"
        />
      )}
      {createdCount > 0 && (
        <LinkRow
          icon="file-outline"
          title={t`${plural(createdCount, { one: '# new parcel to send', other: '# new parcels to send' })}`}
          href="/receipts?status=created&direction=outgoing"
        />
      )}
      {pickedUpCount > 0 && (
        <LinkRow
          icon="moped"
          title={t`${plural(pickedUpCount, { one: '# parcel to receive', other: '# parcels to receive' })}`}
          href="/receipts?status=picked_up&direction=outgoing"
        />
      )}
      {atOriginCount > 0 && (
        <LinkRow
          icon="package-variant-closed"
          title={t`${plural(atOriginCount, { one: '# parcel to load', other: '# parcels to load' })}`}
          href="/receipts?status=at_origin&direction=outgoing"
        />
      )}
    </ListCard>
  );
}

export function CounterSection(): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`At the counter`}>
      <Grid minColumnWidth={80}>
        <Shortcut label={t`New receipt`} icon="plus-box-outline" href="/receipts/new" />
        <Shortcut label={t`Receive`} icon="tray-arrow-down" href="/scan/receive" />
        <Shortcut label={t`Status check`} icon="text-box-search-outline" href="/status-check" />
      </Grid>
      <WaitingWork />
    </Section>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  shortcutLabel: { textAlign: 'center' },
});
