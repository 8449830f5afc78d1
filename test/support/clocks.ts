export const SYSTEM_CLOCK = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** A clock that moves, and fires its timers, only when `advance` is called. */
export function createManualClock(startTimeMs = Date.now()) {
  let timeMs = startTimeMs;
  const timers = new Set();
  return {
    getTime: () => timeMs,
    setTimer(callback, delayMs) {
      const timer = { callback, dueTimeMs: timeMs + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      timeMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueTimeMs <= timeMs && timers.delete(timer)) timer.callback();
      }
    },
  };
}
