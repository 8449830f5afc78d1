import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/tab-screen';

export default function ManifestsScreen(): ReactNode {
  const { t } = useLingui();
  return <TabScreen title={t`Manifests`} />;
}
