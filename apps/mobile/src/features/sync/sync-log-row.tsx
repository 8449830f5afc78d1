import type { OutboxState } from '@courier/client/outbox/outbox-item';
import type { SyncLogEntry } from '@courier/client/outbox/sync-log';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { Badge, type BadgeDescriptor } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { describeCommand } from './command-descriptions';
import { useDescribeOutboxError } from './use-describe-outbox-error';

export const STATE_APPEARANCES: Record<OutboxState | 'held', BadgeDescriptor> = {
  pending: { label: msg`Pending`, icon: 'cloud-upload-outline', tone: 'waiting' },
  held: { label: msg`On hold`, icon: 'pause-circle-outline', tone: 'neutral' },
  exhausted: { label: msg`Failed`, icon: 'cloud-alert', tone: 'problem' },
  refused: { label: msg`Not accepted`, icon: 'alert-circle-outline', tone: 'problem' },
  partial: { label: msg`Partly accepted`, icon: 'alert-circle-outline', tone: 'problem' },
};

function Explanation({ entry }: { entry: SyncLogEntry }): ReactNode {
  const { t } = useLingui();
  const describeError = useDescribeOutboxError();
  const { state, lastError } = entry.item;
  if (entry.isHeld) {
    return (
      <Text variant="detail">{t`It needs an item above. Correct that one, and this one follows.`}</Text>
    );
  }
  if (!lastError) return null;
  const reason = describeError(lastError);
  if (state === 'pending')
    return <Text variant="detail">{t`${reason} It will be tried again.`}</Text>;
  return (
    <Text variant="label" tone="problem">
      {reason}
    </Text>
  );
}

/** `children` are the row's buttons. */
export function SyncLogRow({
  entry,
  children,
}: PropsWithChildren<{ entry: SyncLogEntry }>): ReactNode {
  const { t } = useLingui();
  const formatters = useFormatters();
  const describeRefusal = useDescribeRefusal();
  const { item, isHeld, subjects, skippedParcels } = entry;
  const { label, icon, tone } = STATE_APPEARANCES[isHeld ? 'held' : item.state];
  return (
    <ListRow
      title={t(describeCommand(item.payload, formatters))}
      badge={<Badge label={t(label)} icon={icon} tone={tone} />}
      subtitle={subjects.flatMap(({ name }) => name ?? []).join(' · ')}
      detail={formatters.formatDateTime(item.payload.at)}
    >
      <Explanation entry={entry} />
      {skippedParcels.map(({ id, name, refusal }) => (
        <Text
          key={id}
          variant="detail"
        >{`${name ?? t`Receipt`}: ${describeRefusal(refusal)}`}</Text>
      ))}
      {children}
    </ListRow>
  );
}
