import type { NamedManifest } from '@courier/client/manifests/manifest-queries';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { ListRow } from '../../ui/list-row';
import { SyncMark } from '../../ui/sync-mark';
import { Text } from '../../ui/text';
import type { PressHandler } from '../../ui/use-guarded-press';
import { ManifestStatusBadge } from './manifest-status-badge';
import { useManifestTexts } from './use-manifest-texts';

interface ManifestRowProps extends PropsWithChildren {
  manifest: NamedManifest;
  onPress: PressHandler;
}

export function ManifestRow({ manifest, onPress, children }: ManifestRowProps): ReactNode {
  const { formatDateTime } = useFormatters();
  const { describeRoute, describeTotals } = useManifestTexts();
  const latestTime = formatDateTime(
    manifest.arrivedAt ?? manifest.departedAt ?? manifest.createdAt,
  );
  return (
    <ListRow
      title={describeRoute(manifest)}
      mark={<SyncMark syncState={manifest.syncState} />}
      badge={<ManifestStatusBadge status={manifest.status} />}
      subtitle={describeTotals(manifest)}
      detail={[manifest.code, latestTime].join(' · ')}
      onPress={onPress}
    >
      {manifest.vehicleNote ? (
        <Text variant="detail" numberOfLines={1}>
          {manifest.vehicleNote}
        </Text>
      ) : null}
      {children}
    </ListRow>
  );
}
