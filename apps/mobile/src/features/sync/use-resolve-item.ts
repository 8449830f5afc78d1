import type { Resolution } from '@courier/client/outbox/resolve-items';
import { useAccount } from '../../client/use-account';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { useSnackbar } from '../../ui/snackbar';
import { useAnnouncePayments } from '../cash/use-announce-payments';

/** Returns a function that resolves a failed outbox item. After a refusal it shows why and yields false. */
export function useResolveItem(itemId: string): (resolution: Resolution) => Promise<boolean> {
  const account = useAccount();
  const describeRefusal = useDescribeRefusal();
  const showSnackbar = useSnackbar();
  const announcePayments = useAnnouncePayments();

  return async (resolution) => {
    const result = await account.resolveItem(itemId, resolution);
    if (result.ok) announcePayments(result);
    else showSnackbar(describeRefusal(result.refusal), { tone: 'problem' });
    return result.ok;
  };
}
