import type { ReactNode } from 'react';
import { LoadingState } from './empty-state';
import { Screen } from './screen';
import { useIsSlow } from './use-is-slow';

/** Precedes a screen until its first query has a result. Only a slow query gets a header, because mounting one delays the query. */
export function LoadingScreen({ title }: { title: string }): ReactNode {
  const isSlow = useIsSlow();
  if (!isSlow) return <LoadingState />;
  return (
    <Screen title={title}>
      <LoadingState isAlreadySlow />
    </Screen>
  );
}
