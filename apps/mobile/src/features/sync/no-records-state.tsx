import type { ReactNode } from 'react';
import { useIsAwaitingRecords, type RecordGroup } from '../../client/use-is-awaiting-records';
import { EmptyState, LoadingState, type EmptyStateProps } from '../../ui/empty-state';

/** The empty state of a list of synced records. It waits until the first sync has loaded `group`. */
export function NoRecordsState({
  group,
  ...emptyStateProps
}: EmptyStateProps & { group: RecordGroup }): ReactNode {
  return useIsAwaitingRecords(group) ? <LoadingState /> : <EmptyState {...emptyStateProps} />;
}
