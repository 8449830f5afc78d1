import type { RequestFailure } from '@courier/client/http/http-client';
import { useDescribeRequestFailure } from '../i18n/use-describe-request-failure';
import { useSnackbar } from '../ui/snackbar';

/** Returns a function that tells the user why an action that needs the server failed. */
export function useRequestFailureHandler(): (failure: RequestFailure) => void {
  const describeFailure = useDescribeRequestFailure();
  const showSnackbar = useSnackbar();
  return (failure) => showSnackbar(describeFailure(failure), { tone: 'problem' });
}
