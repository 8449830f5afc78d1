import { findCorrection } from '@courier/client/outbox/corrections';
import { queryFailedEntryOfRecord } from '@courier/client/outbox/sync-log';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { describeCommand } from './command-descriptions';
import { useDescribeOutboxError } from './use-describe-outbox-error';

interface FailedItemBannerProps {
  recordId: string;
  /** Rendered when the record has no failed item. */
  fallback?: ReactNode;
}

/** Shows a record's oldest failed outbox item, and leads to the screen that resolves it. */
export function FailedItemBanner({ recordId, fallback }: FailedItemBannerProps): ReactNode {
  const { t } = useLingui();
  const formatters = useFormatters();
  const describeError = useDescribeOutboxError();
  const entry = useLiveQuery(queryFailedEntryOfRecord(recordId));
  if (entry === undefined) return null;
  if (!entry?.item.lastError) return fallback;

  const { item, subjects } = entry;
  const reason = describeError(entry.item.lastError);
  const otherSubjectName = subjects.find(({ id }) => id !== recordId)?.name;
  const description = t(describeCommand(item.payload, formatters));
  const action =
    findCorrection(item)?.kind === 'review_conflict'
      ? { label: t`Review`, onPress: () => router.navigate(`/sync-log/${item.id}/conflict`) }
      : { label: t`Open sync log`, onPress: () => router.navigate('/sync-log') };
  return (
    <Banner
      tone="problem"
      title={t`Sync problem: ${description}`}
      message={otherSubjectName ? `${otherSubjectName}: ${reason}` : reason}
      action={action}
    />
  );
}
