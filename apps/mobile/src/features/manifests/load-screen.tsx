import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { NoScansMessage, RunningCount } from '../scanning/accepted-list';
import { ContinuousScanner } from '../scanning/continuous-scanner';
import { DoneButton } from '../scanning/done-button';
import { useDescribeLoad } from '../scanning/use-describe-load';
import { FailedItemBanner } from '../sync/failed-item-banner';
import { ManifestGate, type ManifestProps } from './manifest-gate';
import { ParcelList } from './parcel-list';
import { useManifestTexts } from './use-manifest-texts';

/** Bounds what a scan renders, whatever the size of the manifest. */
const RECENT_PARCEL_COUNT = 4;

function LoadScanner({ manifest }: ManifestProps): ReactNode {
  const { t } = useLingui();
  const { describeRoute, describeParcelCount } = useManifestTexts();
  const describeLoad = useDescribeLoad();
  const earlierCount = manifest.receiptCount - RECENT_PARCEL_COUNT;

  return (
    <ContinuousScanner
      title={t`Add parcels`}
      subtitle={describeRoute(manifest)}
      target={{ kind: 'load', manifestId: manifest.id }}
      describeAccepted={() => t`Added`}
      footer={<DoneButton />}
    >
      <ParcelList
        manifest={manifest}
        filter="all"
        maxCount={RECENT_PARCEL_COUNT}
        header={
          <>
            <RunningCount
              label={describeParcelCount(manifest)}
              detail={describeLoad(manifest.pieceCount, manifest.chargeableKg)}
            />
            <FailedItemBanner recordId={manifest.id} />
          </>
        }
        footer={
          earlierCount > 0 && (
            <Text variant="detail">{t`${earlierCount} more on the manifest`}</Text>
          )
        }
        emptyState={<NoScansMessage />}
      />
    </ContinuousScanner>
  );
}

export function LoadScreen(): ReactNode {
  return <ManifestGate Content={LoadScanner} />;
}
