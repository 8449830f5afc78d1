const MAX_DELAY_MS = 600_000;
const RETRY_DELAYS_MS = [30_000, 120_000, MAX_DELAY_MS, MAX_DELAY_MS];

/** How often an item asks whether the work that it waits for has come back. It spends no attempts. */
export const RECOVERY_RETRY_DELAY_MS = 120_000;

/** Returns the delay after `failureCount` failures, or undefined when retries have stopped. */
export function getRetryDelayMs(failureCount: number): number | undefined {
  return RETRY_DELAYS_MS[failureCount - 1];
}

/** A delay longer than the policy allows means that the clock was set back, and counts as elapsed. */
export function getRemainingDelayMs(
  { nextAttemptAt }: { nextAttemptAt: number },
  deviceTimeMs: number,
): number {
  const delayMs = nextAttemptAt - deviceTimeMs;
  return delayMs > MAX_DELAY_MS ? 0 : Math.max(0, delayMs);
}
