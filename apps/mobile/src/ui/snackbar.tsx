import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from './use-required-context';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;

export interface SnackbarOptions {
  tone?: 'success' | 'problem';
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  current: (SnackbarOptions & { message: string }) | null;
  /** The mounted outlets in mount order. Only the last one shows the message. */
  outletIds: string[];
}

const SnackbarContext = createContext<StoreApi<SnackbarState> | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(() =>
    createStore<SnackbarState>(() => ({ current: null, outletIds: [] })),
  );
  const snackbar = useStore(store, ({ current }) => current);

  useEffect(() => {
    if (!snackbar) return;
    const needsAttention = snackbar.tone === 'problem' || snackbar.action !== undefined;
    const timer = setTimeout(
      () => store.setState({ current: null }),
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, snackbar]);

  return <SnackbarContext value={store}>{children}</SnackbarContext>;
}

export function useSnackbarStore(): StoreApi<SnackbarState> {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

/** Returns a function that shows a brief message. The message outlives a change of screen. */
export function useSnackbar(): (message: string, options?: SnackbarOptions) => void {
  const store = useSnackbarStore();
  return (message, options) => {
    store.setState({ current: { message, ...options } });
    AccessibilityInfo.announceForAccessibility(message);
  };
}

/** Returns a function that hides the current message if it reports a problem. */
export function useDismissProblem(): () => void {
  const store = useSnackbarStore();
  return () => {
    if (store.getState().current?.tone === 'problem') store.setState({ current: null });
  };
}
