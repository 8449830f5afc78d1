import type { Refusal } from '@courier/domain/refusals/refusal';
import { RECEIPT_STATUSES } from '@courier/domain/status/status-event';
import { useLingui } from '@lingui/react/macro';
import { STATUS_LABELS } from './labels';
import { REFUSAL_MESSAGES } from './refusal-messages';

/** Returns a function that gives the text of a refusal in the user's language. */
export function useDescribeRefusal(): (refusal: Pick<Refusal, 'code' | 'details'>) => string {
  const { t } = useLingui();

  return ({ code, details = {} }) => {
    // A newer server can send a code that this version of the app does not have.
    if (!(code in REFUSAL_MESSAGES)) return t`The server refused this. Update the app to see why.`;
    const message = REFUSAL_MESSAGES[code];
    if (typeof message !== 'function') return t(message);
    const status = RECEIPT_STATUSES.find((candidate) => candidate === details.status);
    return t(message(status ? { ...details, status: t(STATUS_LABELS[status]) } : details));
  };
}
