import type { Clock } from '@courier/client/ports';

export const SYSTEM_CLOCK: Clock = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
