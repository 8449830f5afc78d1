import type { HeldStop } from '@courier/client/delivery/delivery-queries';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters-context';
import { Badge } from '../../ui/badge';
import { Fill, Row } from '../../ui/layout';
import { SyncMark } from '../../ui/sync-mark';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function StopBadges({ stop }: { stop: HeldStop }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const { amountToCollect, attemptNumber, contact, receipts } = stop;
  const amount = formatMoney(amountToCollect);
  const parcelCount = receipts.length;
  return (
    <Row wraps gap="xs" style={styles.badges}>
      {amountToCollect > 0 && <Badge label={t`Collect ${amount}`} icon="cash" tone="waiting" />}
      {attemptNumber > 1 && (
        <Badge label={t`Attempt ${attemptNumber}`} icon="alert-circle-outline" tone="problem" />
      )}
      {parcelCount > 1 && (
        <Badge label={t`${parcelCount} parcels`} icon="package-variant-closed" tone="neutral" />
      )}
      {contact.isCorrected && (
        <Badge label={t`Details corrected`} icon="pencil-outline" tone="brand" />
      )}
    </Row>
  );
}

interface StopRowProps extends PropsWithChildren {
  stop: HeldStop;
  stopNumber: number;
}

/** A stop that opens its first receipt. `children` are the controls beneath it. */
export function StopRow({ stop, stopNumber, children }: StopRowProps): ReactNode {
  const { tones } = useColors();
  const unsyncedReceipt = stop.receipts.find(({ syncState }) => syncState !== 'synced');
  return (
    <View role="group" aria-label={stop.recipientName}>
      <Touchable onPress={() => router.navigate(`/receipts/${stop.id}`)} style={styles.summary}>
        <View style={[styles.number, { backgroundColor: tones.brand.background }]}>
          <Text variant="label" tone="brand">
            {stopNumber}
          </Text>
        </View>
        <Fill>
          <Row gap="xs">
            <Text variant="rowTitle" style={styles.name}>
              {stop.recipientName}
            </Text>
            {unsyncedReceipt && <SyncMark syncState={unsyncedReceipt.syncState} />}
          </Row>
          <Text variant="detail">{stop.contact.address}</Text>
          <StopBadges stop={stop} />
        </Fill>
      </Touchable>
      <Row wraps style={styles.controls}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingTop: SPACING.md,
    paddingBottom: 6,
  },
  number: { minWidth: 28, alignItems: 'center', padding: SPACING.xs, borderRadius: RADIUS.round },
  name: { flexShrink: 1 },
  badges: { paddingTop: SPACING.xs },
  controls: { gap: 0, paddingStart: 14, paddingEnd: 2, paddingBottom: SPACING.sm },
});
