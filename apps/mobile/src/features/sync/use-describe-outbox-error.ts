import type { OutboxError } from '@courier/client/outbox/outbox-item';
import { useLingui } from '@lingui/react/macro';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';

export function useDescribeOutboxError(): (error: OutboxError) => string {
  const { t } = useLingui();
  const describeRefusal = useDescribeRefusal();

  return (error) => {
    switch (error.kind) {
      case 'refused':
        return describeRefusal(error.refusal);
      case 'unreachable':
        return t`The server could not be reached.`;
      case 'server_error':
      case 'try_again':
        return t`The server had a temporary problem.`;
      case 'waiting':
        return t`The server was restored, and another phone must send its earlier work first.`;
      case 'skipped':
        return t`It was saved, but some parcels were left out.`;
    }
  };
}
