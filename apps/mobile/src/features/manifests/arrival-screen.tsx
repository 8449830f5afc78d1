import { queryParcelCounts, type ParcelFilter } from '@courier/client/manifests/manifest-parcels';
import type { RecordedScan } from '@courier/client/scanning/scan';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { navigateBack } from '../../ui/screen';
import { NoScansMessage, RunningCount } from '../scanning/accepted-list';
import { ContinuousScanner } from '../scanning/continuous-scanner';
import { DoneButton } from '../scanning/done-button';
import { ArriveButton } from './arrive-button';
import { ManifestGate, type ManifestProps } from './manifest-gate';
import { ParcelFilterChips } from './parcel-filter-chips';
import { ParcelList } from './parcel-list';

function ArrivalScanner({ manifest }: ManifestProps): ReactNode {
  const { t } = useLingui();
  const { formatWeight } = useFormatters();
  const { id: manifestId, originName, receiptCount } = manifest;
  const [chosenFilter, setChosenFilter] = useState<ParcelFilter>();
  const absentFilter = manifest.status === 'arrived' ? 'missing' : 'unscanned';
  const counts = useLiveQuery(queryParcelCounts(manifestId, [absentFilter, 'short']));
  const missingCount = counts?.[absentFilter] ?? receiptCount;
  const scannedCount = receiptCount - missingCount;
  const filters: ParcelFilter[] = counts?.short
    ? [absentFilter, 'scanned', 'short']
    : [absentFilter, 'scanned'];
  const filter = filters.find((candidate) => candidate === chosenFilter) ?? absentFilter;
  const progressLabel = t`${scannedCount} of ${receiptCount} scanned`;

  function describeAccepted({ item }: RecordedScan): string {
    if (item?.manifestId !== manifestId) return t`Arrived, not on this manifest`;
    return item.exit === 'manifest_arrived' ? t`Found` : t`Arrived`;
  }

  const arriveButton = (
    <ArriveButton
      label={missingCount > 0 ? t`Mark arrived · ${missingCount} missing` : t`Mark arrived`}
      manifestId={manifestId}
      missingCount={missingCount}
      onArrived={navigateBack}
    />
  );

  return (
    <ContinuousScanner
      title={t`Arrival from ${originName}`}
      target={{ kind: 'arrival' }}
      describeAccepted={describeAccepted}
      footer={manifest.status === 'departed' ? arriveButton : <DoneButton />}
    >
      <ParcelList
        manifest={manifest}
        filter={filter}
        header={
          <Column gap="xs">
            <RunningCount label={progressLabel} detail={formatWeight(manifest.chargeableKg)} />
            <ProgressBar
              label={progressLabel}
              value={scannedCount}
              max={receiptCount}
              tone={missingCount === 0 ? 'success' : 'brand'}
            />
            <ParcelFilterChips
              filters={filters}
              counts={{ ...counts, scanned: scannedCount }}
              value={filter}
              onChange={setChosenFilter}
            />
          </Column>
        }
        emptyState={
          missingCount === 0 ? (
            <Banner tone="success" message={t`Every parcel is scanned`} />
          ) : (
            <NoScansMessage />
          )
        }
      />
    </ContinuousScanner>
  );
}

export function ArrivalScreen(): ReactNode {
  return <ManifestGate Content={ArrivalScanner} />;
}
