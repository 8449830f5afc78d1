import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../client/use-account';
import { useFormatters } from '../i18n/formatters-context';
import { joinDetails } from '../i18n/join-details';
import { Badge, type BadgeProps } from './badge';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';

const SYNCED_BACKGROUND = '#ffffff1f';

/** While all is synced it blends into the header, so that colour means that something is unsent. */
function WideBadge({ label, icon, tone }: BadgeProps): ReactNode {
  const colors = useColors();
  const { text, background } =
    tone === 'success'
      ? { text: colors.onHero, background: SYNCED_BACKGROUND }
      : colors.tones[tone];
  return (
    <View style={[styles.wideBadge, { backgroundColor: background }]}>
      <Icon name={icon} size={18} color={text} />
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function getAppearance(isOnline: boolean, pendingCount: number): Omit<BadgeProps, 'label'> {
  if (!isOnline) return { icon: 'cloud-off-outline', tone: 'waiting' };
  if (pendingCount > 0) return { icon: 'cloud-upload-outline', tone: 'waiting' };
  return { icon: 'cloud-check-outline', tone: 'success' };
}

/** Opens the sync log. `compact` leaves out the last sync time, and is absent while all is synced. */
export function SyncBadge({ variant }: { variant: 'compact' | 'full' }): ReactNode {
  const { t } = useLingui();
  const { formatRecentTime } = useFormatters();
  const { isOnline, isSyncing, pendingCount, failedCount, lastSyncedAt, loadingPhase } =
    useSyncStatus();
  const isFull = variant === 'full';
  const syncTime = lastSyncedAt && formatRecentTime(lastSyncedAt);
  const isLoading = isOnline && isSyncing && loadingPhase !== 'complete';
  const summary = joinDetails(
    !isOnline && t`Offline`,
    (isFull || pendingCount > 0) && t`${pendingCount} pending`,
    isLoading && t`loading records…`,
    isFull && !isLoading && syncTime && t`synced ${syncTime}`,
  );
  if (!summary && failedCount === 0) return null;

  const Part = isFull ? WideBadge : Badge;
  return (
    <Touchable
      accessibilityHint={t`Opens the sync log`}
      android_ripple={null}
      onPress={() => router.navigate('/sync-log')}
      style={styles.touchTarget}
    >
      {summary !== '' && <Part label={summary} {...getAppearance(isOnline, pendingCount)} />}
      {failedCount > 0 && (
        <Part label={t`${failedCount} failed`} icon="cloud-alert" tone="problem" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 6,
  },
  wideBadge: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
