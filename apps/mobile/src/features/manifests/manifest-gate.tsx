import { queryManifest, type NamedManifest } from '@courier/client/manifests/manifest-queries';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { EmptyState } from '../../ui/empty-state';
import { LoadingScreen } from '../../ui/loading-screen';
import { Screen } from '../../ui/screen';
import { FailedItemBanner } from '../sync/failed-item-banner';

export interface ManifestProps {
  manifest: NamedManifest;
}

/** Renders `Content` with the manifest that the route's `id` names, once it has loaded. */
export function ManifestGate({ Content }: { Content: ComponentType<ManifestProps> }): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const manifest = useLiveQuery(queryManifest(id));
  if (manifest) return <Content key={manifest.id} manifest={manifest} />;
  if (manifest === undefined) return <LoadingScreen title={t`Manifest`} />;
  return (
    <Screen title={t`Manifest`}>
      <FailedItemBanner
        recordId={id}
        fallback={
          <EmptyState
            icon="truck-remove-outline"
            tone="neutral"
            title={t`Manifest not found`}
            message={t`It was deleted, or it has not synced to this phone.`}
          />
        }
      />
    </Screen>
  );
}
