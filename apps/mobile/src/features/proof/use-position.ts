import type { Position } from '@courier/domain/status/status-event';
import { useEffect, useState } from 'react';
import { useServices } from '../../services';

/** A fix is dropped after this long without another, because the phone may have moved meanwhile. */
const POSITION_TIMEOUT_MS = 5 * 60_000;

/** Returns the phone's latest position while the component is mounted, or null without a fix. */
export function usePosition(): Position | null {
  const { watchPosition, reportError } = useServices();
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    const starting = watchPosition(setPosition).catch(reportError);
    return () => void starting.then((stopWatching) => stopWatching?.());
  }, [watchPosition, reportError]);

  useEffect(() => {
    const timer = setTimeout(() => setPosition(null), POSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [position]);

  return position;
}
