import type { LedgerEntry } from '@courier/domain/cash/ledger-entry';
import type { Applied } from '@courier/domain/commands/command';
import { useLingui } from '@lingui/react/macro';
import { useFormatters } from '../../i18n/formatters-context';
import { useSnackbar } from '../../ui/snackbar';
import { METHOD_LABELS } from './method-field';

/** Returns a function that tells the user what to take from or give back to the sender after an edit. */
export function useAnnouncePayments(): (result: Applied) => void {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const showSnackbar = useSnackbar();

  function describeEntry(entry: LedgerEntry): string {
    const amount = formatMoney(Math.abs(entry.amount));
    const method = t(METHOD_LABELS[entry.method]);
    return entry.amount > 0
      ? t`Take ${amount} from the sender (${method}).`
      : t`Give ${amount} back to the sender (${method}).`;
  }

  return ({ changes }) => {
    if (changes.ledgerEntry?.length) showSnackbar(changes.ledgerEntry.map(describeEntry).join(' '));
  };
}
