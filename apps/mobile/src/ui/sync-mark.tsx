import type { SyncState } from '@courier/client/records/read-records';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';

const MARKS = {
  pending: { icon: 'cloud-upload-outline', tone: 'waiting', label: msg`Not synced yet` },
  conflict: { icon: 'cloud-alert', tone: 'problem', label: msg`Needs review` },
  failed: { icon: 'cloud-alert', tone: 'problem', label: msg`Sync failed` },
} as const;

/** The small mark on a record whose latest change has not reached the server. */
export function SyncMark({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useLingui();
  if (syncState === 'synced') return null;
  const { icon, tone, label } = MARKS[syncState];
  return (
    <View accessible role="img" aria-label={t(label)}>
      <Icon name={icon} tone={tone} size={17} />
    </View>
  );
}
