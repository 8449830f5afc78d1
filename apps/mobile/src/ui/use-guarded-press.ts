import { useRef, useState } from 'react';
import { useFailureHandler } from './use-failure-handler';

/** A handler that returns a promise locks its control until the promise settles. */
export type PressHandler = () => unknown;

// A local write settles faster than the two taps of a double tap, so the lock has a minimum duration.
const MIN_LOCK_DURATION_MS = 350;

interface GuardedPress {
  handlePress: () => void;
  isLocked: boolean;
}

export function useGuardedPress(onPress: PressHandler): GuardedPress {
  const handleFailure = useFailureHandler();
  const [isLocked, setIsLocked] = useState(false);
  // Covers a second press that arrives before React has rendered `isLocked`.
  const isLockedRef = useRef(false);

  function handlePress(): void {
    if (isLockedRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isLockedRef.current = true;
    setIsLocked(true);
    const minimumDelay = new Promise<void>((resolve) => setTimeout(resolve, MIN_LOCK_DURATION_MS));
    void Promise.all([result.catch(handleFailure), minimumDelay]).then(() => {
      isLockedRef.current = false;
      setIsLocked(false);
    });
  }

  return { handlePress, isLocked };
}
