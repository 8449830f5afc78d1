import { useEffect, useState } from 'react';

/** Most reads finish sooner, and a sign of loading would only flash. */
const SLOW_LOAD_MS = 300;

/** Becomes true once the calling placeholder has been mounted for `SLOW_LOAD_MS`. */
export function useIsSlow(): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, []);

  return isSlow;
}
