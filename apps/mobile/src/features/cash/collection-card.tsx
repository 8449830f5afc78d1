import { PAYMENT_METHODS, type PaymentMethod } from '@courier/domain/cash/ledger-entry';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import { useFormatters } from '../../i18n/formatters-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { TextField } from '../../ui/form/text-field';
import { SPACING } from '../../ui/theme';
import { ValueRow } from '../../ui/value-row';
import { MethodField } from './method-field';
import { useCashHolders } from './use-cash-holders';

export interface CollectionValues {
  collectorId: string;
  method: PaymentMethod | null;
  amount: string;
}

interface CollectionCardProps {
  dueAmount: number;
  holderId: string;
}

/** Confirms the money on the outcome form. No method is preselected, so choosing one is the confirmation. */
export function CollectionCard({ dueAmount, holderId }: CollectionCardProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { formatMoney } = useFormatters();
  const { getName } = useCashHolders();
  const [isAmountShown, setIsAmountShown] = useState(false);
  const collectorChoices = [holderId, actor.id].map((value) => ({ value, label: getName(value) }));
  return (
    <>
      <Card tone="waiting">
        <ValueRow label={t`Collect on delivery`} value={formatMoney(dueAmount)} isTotal />
      </Card>
      <Card title={t`Paid by`} icon="cash">
        <MethodField name="collection.method" hidesLabel methods={PAYMENT_METHODS} />
        {holderId !== actor.id && (
          <ChoiceField
            name="collection.collectorId"
            label={t`Who took the money?`}
            layout="chips"
            choices={collectorChoices}
          />
        )}
        {isAmountShown ? (
          <TextField
            name="collection.amount"
            label={t`Amount received`}
            kind="money"
            hint={t`Without the change that you gave back`}
            autoFocus
          />
        ) : (
          <Button
            label={t`Received another amount`}
            icon="pencil-outline"
            variant="text"
            size="compact"
            style={styles.amountButton}
            onPress={() => setIsAmountShown(true)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the card's gap and padding.
  amountButton: { alignSelf: 'flex-start', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
