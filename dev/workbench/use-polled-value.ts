import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 150;

function subscribeToInterval(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/**
 * Renders again when the result of `getValue` changes. While nothing changes, `getValue` must
 * return an identical value, such as a primitive.
 */
export function usePolledValue<Value>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToInterval, getValue);
}
