import { createContext, use, useRef, useState } from 'react';
import { useDismissProblem } from './snackbar';
import { useFailureHandler } from './use-failure-handler';

/** A handler that returns a promise locks its control until the promise settles. */
export type PressHandler = () => unknown;

// A local write settles faster than the two taps of a double tap, so the lock has a minimum duration.
export const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Called on each press of a control beneath the provider. */
export const PressListenerContext = createContext<(() => void) | null>(null);

interface GuardedPress {
  handlePress: () => void;
  isLocked: boolean;
}

export function useGuardedPress(onPress: PressHandler): GuardedPress {
  const handleFailure = useFailureHandler();
  const dismissProblem = useDismissProblem();
  const notifyPress = use(PressListenerContext);
  const [isLocked, setIsLocked] = useState(false);
  // Covers a second press that arrives before React has rendered `isLocked`.
  const isLockedRef = useRef(false);

  function handlePress(): void {
    if (isLockedRef.current) return;
    notifyPress?.();
    // An earlier "Not saved" would be read as the result of this press.
    dismissProblem();
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isLockedRef.current = true;
    setIsLocked(true);
    const minimumDelay = new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
    void Promise.all([result.catch(handleFailure), minimumDelay]).then(() => {
      isLockedRef.current = false;
      setIsLocked(false);
    });
  }

  return { handlePress, isLocked };
}
