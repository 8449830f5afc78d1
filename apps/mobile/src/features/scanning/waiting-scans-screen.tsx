import { applyScan } from '@courier/client/scanning/apply-scan';
import type { ScanTarget } from '@courier/client/scanning/scan-target';
import {
  queryWaitingScanPage,
  removeWaitingScan,
  type WaitingScan,
} from '@courier/client/scanning/waiting-scans';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../client/use-account';
import { usePagedQuery } from '../../client/use-paged-query';
import { useFormatters } from '../../i18n/formatters-context';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Grid } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const TARGET_LABELS: Record<ScanTarget['kind'], MessageDescriptor> = {
  load: msg`Add to manifest`,
  pickup: msg`Attach receipt to pickup`,
  arrival: msg`Record arrival`,
  receive: msg`Receive parcels`,
  takeOut: msg`Take parcels out`,
};

function WaitingScanRow({
  scan,
  onRemove,
}: {
  scan: WaitingScan;
  onRemove: () => unknown;
}): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { formatDateTime } = useFormatters();
  const describeRefusal = useDescribeRefusal();
  const showSnackbar = useSnackbar();
  const { number, target, refusal } = scan;
  const isUnlisted = refusal?.code === 'unlisted_arrival';

  async function retryScan(): Promise<void> {
    const outcome = await applyScan(account, target, { ...scan, acceptUnlisted: isUnlisted });
    if (outcome.kind === 'refused')
      showSnackbar(describeRefusal(outcome.refusal), { tone: 'problem' });
  }

  return (
    <ListRow
      title={number}
      badge={
        refusal ? (
          <Badge label={t`Not recorded`} icon="alert-circle-outline" tone="problem" />
        ) : (
          <Badge label={t`Waiting`} icon="timer-sand" tone="waiting" />
        )
      }
      subtitle={refusal ? describeRefusal(refusal) : undefined}
      detail={[t(TARGET_LABELS[target.kind]), formatDateTime(scan.scannedAt)].join(' · ')}
    >
      <View style={styles.actions}>
        <Grid>
          {refusal && (
            <Button
              label={isUnlisted ? t`Record arrival` : t`Try again`}
              size="compact"
              onPress={retryScan}
            />
          )}
          {target.kind === 'load' && (
            <Button
              label={t`View manifest`}
              variant="tonal"
              size="compact"
              onPress={() => router.navigate(`/manifests/${target.manifestId}`)}
            />
          )}
          <Button
            label={t`Remove`}
            accessibilityLabel={t`Remove the scan of ${number}`}
            variant="outlined"
            size="compact"
            isDestructive
            onPress={onRemove}
          />
        </Grid>
      </View>
    </ListRow>
  );
}

export function WaitingScansScreen(): ReactNode {
  const { t } = useLingui();
  const { database } = useAccount();
  const { items, loadNextPage } = usePagedQuery(queryWaitingScanPage);
  const [scanToRemove, setScanToRemove] = useState<WaitingScan | null>(null);
  const number = scanToRemove?.number ?? '';

  async function removeScan(scan: WaitingScan): Promise<void> {
    await database.write((transaction) => removeWaitingScan(transaction, scan.target, scan.number));
    setScanToRemove(null);
  }

  return (
    <Screen title={t`Waiting scans`} isScrollable={false}>
      <PagedList
        items={items}
        getKey={({ id }) => String(id)}
        onEndReached={loadNextPage}
        header={
          <Text variant="detail">{t`A scan waits here while its receipt is not on this phone. It is recorded, with the time of the scan, as soon as the receipt syncs.`}</Text>
        }
        emptyState={<EmptyState icon="check" tone="success" title={t`No scans are waiting`} />}
        renderItem={(scan) => (
          <WaitingScanRow
            scan={scan}
            onRemove={() => (scan.refusal ? removeScan(scan) : setScanToRemove(scan))}
          />
        )}
      />
      {scanToRemove && (
        <ConfirmDialog
          title={t`Remove this scan?`}
          message={t`Nothing is recorded for ${number} unless you scan it again.`}
          confirmLabel={t`Remove`}
          isDestructive
          onConfirm={() => removeScan(scanToRemove)}
          onDismiss={() => setScanToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.sm },
});
