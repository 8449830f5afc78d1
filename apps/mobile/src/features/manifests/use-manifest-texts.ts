import type { NamedManifest } from '@courier/client/manifests/manifest-queries';
import { isSameCityManifest, type Manifest } from '@courier/domain/manifests/manifest';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useAccount } from '../../client/use-account';
import { useDescribeLoad } from '../scanning/use-describe-load';

interface ManifestTexts {
  /** Such as "To Bandung", "From Jakarta" or "Delivery run · Budi". */
  describeRoute: (manifest: NamedManifest) => string;
  describeParcelCount: (manifest: Manifest) => string;
  describeTotals: (manifest: Manifest) => string;
}

export function useManifestTexts(): ManifestTexts {
  const { t } = useLingui();
  const { actor } = useAccount();
  const describeLoad = useDescribeLoad();

  function describeRoute(manifest: NamedManifest): string {
    const { originName } = manifest;
    const targetName = manifest.targetName ?? t`Former courier`;
    if (manifest.type === 'delivery_run') return t`Delivery run · ${targetName}`;
    if (isSameCityManifest(manifest)) return t`Within ${originName}`;
    return manifest.originBranchId === actor.branchId ? t`To ${targetName}` : t`From ${originName}`;
  }

  function describeParcelCount({ receiptCount }: Manifest): string {
    return t`${plural(receiptCount, { one: '# parcel', other: '# parcels' })}`;
  }

  function describeTotals(manifest: Manifest): string {
    if (manifest.receiptCount === 0) return t`Empty`;
    return [
      describeParcelCount(manifest),
      describeLoad(manifest.pieceCount, manifest.chargeableKg),
    ].join(' · ');
  }

  return { describeRoute, describeParcelCount, describeTotals };
}
