import type { Receipt } from '../receipts/receipt';
import { MAX_ATTEMPTS } from '../status/status-rule';

/** Returns the number of the attempt that is in progress or has just failed, or else null. */
export function getAttemptNumber({
  status,
  attempts,
}: Pick<Receipt, 'status' | 'attempts'>): number | null {
  if (status === 'failed_attempt') return attempts;
  return status === 'out_for_delivery' ? Math.min(attempts + 1, MAX_ATTEMPTS) : null;
}
