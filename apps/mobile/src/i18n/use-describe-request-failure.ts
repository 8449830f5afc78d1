import type { RequestFailure } from '@courier/client/http/http-client';
import { useLingui } from '@lingui/react/macro';
import { useDescribeRefusal } from './use-describe-refusal';

/** Returns a function that gives the text for a failed action that needs the server. */
export function useDescribeRequestFailure(): (failure: RequestFailure) => string {
  const { t } = useLingui();
  const describeRefusal = useDescribeRefusal();

  return (failure) => {
    switch (failure.kind) {
      case 'refused':
        return describeRefusal(failure.refusal);
      case 'unreachable':
        return t`This needs a connection. Check your signal and try again.`;
      case 'server_error':
        return t`The server has a problem. Try again in a moment.`;
    }
  };
}
