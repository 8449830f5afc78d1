import type { Database, LiveQuery } from '@courier/client/database/database';
import { useIsFocused } from 'expo-router';
import isDeepEqual from 'fast-deep-equal/es6';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from './use-account';
import { useClient } from './use-client';

type QueryState<Result> = { result: Result | undefined } | { error: unknown };

function useDatabaseQuery<Result>(
  database: Database,
  query: LiveQuery<Result> | null,
): Result | undefined {
  const [state, setState] = useState<QueryState<Result>>({ result: undefined });
  const lastResultRef = useRef<Result>(undefined);
  const isFocused = useIsFocused();

  useEffect(() => {
    // Covered screens stay mounted. Their queries would delay those of the visible screen.
    if (!query || !isFocused) return;
    // An equal result causes no render, so a query that is rebuilt on every render cannot loop.
    function handleResult(result: Result): void {
      if (isDeepEqual(lastResultRef.current, result)) return;
      lastResultRef.current = result;
      setState({ result });
    }
    return database.watch(query, handleResult, (error) => setState({ error }));
  }, [database, query, isFocused]);

  if ('error' in state) throw state.error;
  return query ? state.result : undefined;
}

/**
 * Returns the current result of `query` on the account's database. It is undefined until the first
 * result and while `query` is null. A changed query keeps the previous result until its own arrives.
 * A screen without focus keeps its last result, and queries again when it regains focus.
 */
export function useLiveQuery<Result>(query: LiveQuery<Result> | null): Result | undefined {
  return useDatabaseQuery(useAccount().database, query);
}

/** Like `useLiveQuery`, on the database that all the users of the phone share. */
export function useDeviceQuery<Result>(query: LiveQuery<Result> | null): Result | undefined {
  return useDatabaseQuery(useClient().device.database, query);
}
