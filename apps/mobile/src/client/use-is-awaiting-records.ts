import { useStore } from 'zustand';
import { useAccount } from './use-account';

/** The first sync loads open work before history. */
export type RecordGroup = 'open_work' | 'history';

/** True while the first sync is running and has not loaded all of `group`. */
export function useIsAwaitingRecords(group: RecordGroup): boolean {
  return useStore(
    useAccount().syncStatus,
    ({ isSyncing, loadingPhase }) =>
      isSyncing && (loadingPhase === 'open_work' || loadingPhase === group),
  );
}
