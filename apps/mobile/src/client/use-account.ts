import type { Account } from '@courier/client/session/account';
import type { SyncStatus } from '@courier/client/sync/sync-status';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../ui/use-required-context';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account. Every route has one. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'SessionGate');
}

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().syncStatus);
}
