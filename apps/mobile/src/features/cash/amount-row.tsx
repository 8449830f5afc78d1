import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';

interface AmountRowProps extends Omit<ListRowProps, 'badge'> {
  amount: number;
  amountTone?: Tone;
}

export function AmountRow({ amount, amountTone, ...rowProps }: AmountRowProps): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      {...rowProps}
      badge={
        <Text variant="rowTitle" tone={amountTone}>
          {formatMoney(amount)}
        </Text>
      }
    />
  );
}
