import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LiveQuery } from '../database/database';
import type { AccessProblem } from '../http/signed-in-api';
import type { Unsubscribe } from '../ports';
import type { AccountContext } from '../session/account-context';
import type { SyncLoop } from './sync-loop';
import { SYNC_POSITION, type SyncPosition } from './sync-position';
import { UNSENT_COUNTS, type UnsentCounts } from './unsent-counts';

/** What the first sync is loading. The app is usable from `open_work` on. */
export type LoadingPhase = 'reference' | 'open_work' | 'history' | 'complete';

interface SyncProgress {
  lastSyncedAt: string | null;
  loadingPhase: LoadingPhase;
}

export interface SyncStatus extends SyncProgress, UnsentCounts {
  isOnline: boolean;
  isSyncing: boolean;
  accessProblem: AccessProblem | null;
}

function getLoadingPhase(position: SyncPosition | undefined): LoadingPhase {
  if (!position) return 'reference';
  if (!position.isOpenWorkComplete) return 'open_work';
  return position.backfillCursor ? 'history' : 'complete';
}

const SYNC_PROGRESS: LiveQuery<SyncProgress> = {
  tables: SYNC_POSITION.tables,
  async run(reader) {
    const position = await SYNC_POSITION.run(reader);
    return {
      lastSyncedAt: position?.lastSyncedAt ?? null,
      loadingPhase: getLoadingPhase(position),
    };
  },
};

export async function watchSyncStatus(
  { database, api, ports }: AccountContext,
  loop: SyncLoop,
): Promise<{ status: StoreApi<SyncStatus>; subscriptions: Unsubscribe[] }> {
  const counts = await database.read(UNSENT_COUNTS);
  const progress = await database.read(SYNC_PROGRESS);
  const status = createStore<SyncStatus>(() => ({
    ...counts,
    ...progress,
    isOnline: ports.isConnected.get(),
    isSyncing: false,
    accessProblem: null,
  }));
  const subscriptions = [
    database.watch(UNSENT_COUNTS, (result) => status.setState(result), ports.reportError),
    database.watch(SYNC_PROGRESS, (result) => status.setState(result), ports.reportError),
    loop.state.subscribe(({ isSyncing }) => status.setState({ isSyncing })),
    // The latest evidence wins, whether it comes from the platform or from a request.
    ports.isConnected.subscribe((isOnline) => status.setState({ isOnline })),
    api.state.subscribe(({ isReachable, accessProblem }) =>
      status.setState({ isOnline: isReachable, accessProblem }),
    ),
  ];
  return { status, subscriptions };
}
