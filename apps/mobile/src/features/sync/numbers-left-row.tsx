import { queryNumbersLeft, reserveNumberBlock } from '@courier/client/numbers/number-blocks';
import { NUMBER_REFILL_THRESHOLD } from '@courier/domain/numbers/document-number';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useRequestFailureHandler } from '../../client/use-request-failure-handler';
import { useFormatters } from '../../i18n/formatters-context';
import { ListRow } from '../../ui/list-row';
import { useSnackbar } from '../../ui/snackbar';

export function NumbersLeftRow(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { formatNumber } = useFormatters();
  const handleRequestFailure = useRequestFailureHandler();
  const showSnackbar = useSnackbar();
  const numberCount = useLiveQuery(queryNumbersLeft(account.branch.id));
  if (numberCount === undefined) return null;
  const formattedCount = formatNumber(numberCount);

  async function reserveMoreNumbers(): Promise<void> {
    const result = await reserveNumberBlock(account);
    if (result.ok)
      showSnackbar(t`More numbers are ready for use without signal`, { tone: 'success' });
    else handleRequestFailure(result.failure);
  }

  return (
    <ListRow
      icon="numeric"
      tone={numberCount < NUMBER_REFILL_THRESHOLD ? 'problem' : undefined}
      title={t`Reserve more`}
      detail={t`Receipt numbers left: ${formattedCount}`}
      onPress={reserveMoreNumbers}
    />
  );
}
