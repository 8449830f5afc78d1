import type { ParcelCounts } from '@courier/client/manifests/manifest-parcels';
import {
  buildDepartRequest,
  buildSameCityRequests,
} from '@courier/client/manifests/manifest-requests';
import type { CommandBuilder } from '@courier/client/outbox/submit-commands';
import { queryWaitingScanCounts } from '@courier/client/scanning/waiting-scans';
import type { ManifestAction } from '@courier/domain/manifests/manifest-actions';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { useSubmit } from '../../client/use-submit';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmDialog, type ConfirmDialogProps } from '../../ui/dialog';
import type { IconName } from '../../ui/icon';
import { Grid } from '../../ui/layout';
import { ArriveButton } from './arrive-button';
import type { ManifestProps } from './manifest-gate';
import { InactiveCourierBanner, ShortCountBanner } from './manifest-notices';
import { useManifestTexts } from './use-manifest-texts';

interface StepProps extends ManifestProps {
  counts: ParcelCounts;
}

interface ConfirmedButtonProps extends Pick<ConfirmDialogProps, 'title' | 'message' | 'children'> {
  label: string;
  icon: IconName;
  buildCommands: CommandBuilder;
}

function ConfirmedButton({
  label,
  icon,
  buildCommands,
  ...dialogProps
}: ConfirmedButtonProps): ReactNode {
  const submit = useSubmit();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={label} icon={icon} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          {...dialogProps}
          confirmLabel={label}
          onConfirm={() => submit(buildCommands).then(() => setIsConfirming(false))}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function DepartButton({ manifest, counts }: StepProps): ReactNode {
  const { t } = useLingui();
  const { describeParcelCount } = useManifestTexts();
  const scanCounts = useLiveQuery(
    queryWaitingScanCounts({ kind: 'load', manifestId: manifest.id }),
  );
  const hasUnrecordedScans =
    scanCounts !== undefined && scanCounts.waitingCount + scanCounts.refusedCount > 0;
  const parcelCount = describeParcelCount(manifest);
  return (
    <ConfirmedButton
      label={t`Depart`}
      icon={manifest.type === 'outbound' ? 'truck-fast' : 'moped'}
      title={t`Depart with ${parcelCount}?`}
      message={t`A manifest cannot be reopened after it departs.`}
      buildCommands={(scope) => buildDepartRequest(scope, manifest.id)}
    >
      {manifest.courierId && (
        <InactiveCourierBanner courierId={manifest.courierId} isRunOpen={false} />
      )}
      <ShortCountBanner shortCount={counts.short} />
      {hasUnrecordedScans && (
        <Banner
          tone="waiting"
          message={t`Waiting scans are not on this manifest and will not depart with it.`}
        />
      )}
    </ConfirmedButton>
  );
}

function FinishRunButton({ manifest, counts }: StepProps): ReactNode {
  const { t } = useLingui();
  const undeliveredCount = counts.undelivered ?? 0;
  return (
    <ConfirmedButton
      label={t`Courier is back`}
      icon="home-import-outline"
      title={t`Finish this delivery run?`}
      message={t`${plural(undeliveredCount, {
        0: 'The courier has no parcels left.',
        one: 'Take back # undelivered parcel from the courier.',
        other: 'Take back # undelivered parcels from the courier.',
      })}`}
      buildCommands={() => ({ name: 'manifest.arrive', input: { manifestId: manifest.id } })}
    />
  );
}

/** The manifest's next step, with at most one alternative beside it. */
export function ManifestFooter({
  manifest,
  counts,
  actions,
}: StepProps & { actions: ManifestAction[] }): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const { id: manifestId, type, status, receiptCount } = manifest;
  const isArrived = status === 'arrived';

  return (
    <Grid>
      {actions.includes('load') && (
        <Button
          label={t`Add parcels`}
          icon={receiptCount === 0 ? 'barcode-scan' : undefined}
          variant={receiptCount === 0 ? 'filled' : 'outlined'}
          onPress={() => router.navigate(`/manifests/${manifestId}/load`)}
        />
      )}
      {actions.includes('close') && (
        <Button
          label={t`Close manifest`}
          onPress={() => submit(() => ({ name: 'manifest.close', input: { manifestId } }))}
        />
      )}
      {actions.includes('completeSameCity') && (
        <Button
          label={t`Ready to deliver`}
          onPress={() => submit((scope) => buildSameCityRequests(scope, manifestId))}
        />
      )}
      {actions.includes('depart') && <DepartButton manifest={manifest} counts={counts} />}
      {actions.includes('arrive') && type === 'delivery_run' && (
        <FinishRunButton manifest={manifest} counts={counts} />
      )}
      {actions.includes('arrive') && type === 'outbound' && (
        <ArriveButton
          label={t`Mark arrived`}
          variant="outlined"
          manifestId={manifestId}
          missingCount={counts.unscanned ?? receiptCount}
        />
      )}
      {actions.includes('scanArrival') && (
        <Button
          label={isArrived ? t`Scan a late parcel` : t`Scan arrivals`}
          icon={isArrived ? 'barcode-scan' : undefined}
          variant={isArrived && !counts.missing ? 'outlined' : 'filled'}
          onPress={() => router.navigate(`/manifests/${manifestId}/arrival`)}
        />
      )}
    </Grid>
  );
}
