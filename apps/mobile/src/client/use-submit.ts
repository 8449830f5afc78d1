import type { CommandBuilder } from '@courier/client/outbox/submit-commands';
import type { Applied } from '@courier/domain/commands/command';
import { useDescribeRefusal } from '../i18n/use-describe-refusal';
import { useSnackbar } from '../ui/snackbar';
import { useFailureHandler } from '../ui/use-failure-handler';
import { useAccount } from './use-account';

/**
 * Returns a function that saves commands on the phone. After a refusal or a storage failure it
 * shows the reason and resolves to null. It never rejects.
 */
export function useSubmit(): (build: CommandBuilder) => Promise<Applied | null> {
  const account = useAccount();
  const describeRefusal = useDescribeRefusal();
  const handleFailure = useFailureHandler();
  const showSnackbar = useSnackbar();

  return async (build) => {
    try {
      const result = await account.submit(build);
      if (result.ok) return result;
      showSnackbar(describeRefusal(result.refusal), { tone: 'problem' });
    } catch (error) {
      handleFailure(error);
    }
    return null;
  };
}
