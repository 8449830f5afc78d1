import type { Clock } from '@courier/client/ports';
import { getLocalDate, toTimestamp, type TimeZone } from '@courier/domain/time/branch-time';
import { useLingui } from '@lingui/react/macro';
import {
  createContext,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useRequiredContext } from '../ui/use-required-context';
import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './language-provider';

const DATE_POLL_INTERVAL_MS = 10_000;

const FormattersContext = createContext<Formatters | null>(null);

function subscribeToDate(listener: () => void): () => void {
  const timer = setInterval(listener, DATE_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export interface FormattersProviderProps extends PropsWithChildren {
  timeZone: TimeZone;
  /** The clock that stamps records, so that "today" is right on a phone with a wrong date. */
  clock: Pick<Clock, 'getTime'>;
}

export function FormattersProvider({
  timeZone,
  clock,
  children,
}: FormattersProviderProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const today = useSyncExternalStore(subscribeToDate, () =>
    getLocalDate(toTimestamp(clock.getTime()), timeZone),
  );
  const formatters = useMemo(() => {
    const dayNames = { yesterday: t`Yesterday`, today: t`Today`, tomorrow: t`Tomorrow` };
    return createFormatters({ language, timeZone, today, dayNames });
  }, [t, language, timeZone, today]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersProvider');
}
