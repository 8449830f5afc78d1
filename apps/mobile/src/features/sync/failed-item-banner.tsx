import { findCorrection } from '@courier/client/outbox/corrections';
import { queryFailedItemOfRecord } from '@courier/client/outbox/sync-log';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { describeCommand } from './command-descriptions';
import { useDescribeOutboxError } from './use-describe-outbox-error';

/** Shows a record's oldest failed outbox item, and leads to the screen that resolves it. */
export function FailedItemBanner({ recordId }: { recordId: string }): ReactNode {
  const { t } = useLingui();
  const formatters = useFormatters();
  const describeError = useDescribeOutboxError();
  const item = useLiveQuery(queryFailedItemOfRecord(recordId));
  if (!item?.lastError) return null;

  const description = t(describeCommand(item.payload, formatters));
  const action =
    findCorrection(item)?.kind === 'review_conflict'
      ? { label: t`Review`, onPress: () => router.push(`/sync-log/${item.id}/conflict`) }
      : { label: t`Open sync log`, onPress: () => router.navigate('/sync-log') };
  return (
    <Banner
      tone="problem"
      title={t`Sync problem: ${description}`}
      message={describeError(item.lastError)}
      action={action}
    />
  );
}
