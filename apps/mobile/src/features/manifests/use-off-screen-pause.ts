import type { LiveQuery } from '@courier/client/database/database';
import { useIsFocused } from 'expo-router';

/**
 * Returns a function that stops a query from refreshing while its screen is covered. The screens
 * beneath a scanner stay mounted, and would otherwise render their lists again on every scan.
 */
export function useOffScreenPause(): <Result>(query: LiveQuery<Result>) => LiveQuery<Result> {
  const isFocused = useIsFocused();
  return (query) => (isFocused ? query : { ...query, tables: [] });
}
