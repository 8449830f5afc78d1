import { queryManifest, type NamedManifest } from '@courier/client/manifests/manifest-queries';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { MissingRecordScreen } from '../sync/missing-record-screen';

export interface ManifestProps {
  manifest: NamedManifest;
}

/** Renders `Content` with the manifest that the route's `id` names, once it has loaded. */
export function ManifestGate({ Content }: { Content: ComponentType<ManifestProps> }): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const manifest = useLiveQuery(queryManifest(id));
  if (manifest) return <Content key={manifest.id} manifest={manifest} />;
  return <MissingRecordScreen title={t`Manifest`} isLoading={manifest === undefined} />;
}
