import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';

interface AmountRowProps extends Omit<ListRowProps, 'badge'> {
  amount: number;
}

export function AmountRow({ amount, ...rowProps }: AmountRowProps): ReactNode {
  const { formatMoney } = useFormatters();
  return <ListRow {...rowProps} badge={<Text variant="rowTitle">{formatMoney(amount)}</Text>} />;
}
