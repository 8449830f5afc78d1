import { OPEN_HANDOVERS } from '@courier/client/cash/cash-overview';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useSubmit } from '../../client/use-submit';
import { useFormatters } from '../../i18n/formatters-context';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Fill } from '../../ui/layout';
import { ListItem } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { AmountDialog } from './handover/amount-dialog';
import { HandoverRow } from './handover/handover-row';
import { ShortageLine } from './holder-rows';
import { useCashHolders } from './use-cash-holders';

/** The user's own cash, with the handovers that concern them. */
export function CashInHandCard(): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { formatMoney } = useFormatters();
  const submit = useSubmit();
  const { cashInHand, shortage } = useCashHolders().getHolder(actor.id);
  const handovers = useLiveQuery(OPEN_HANDOVERS) ?? [];
  const [isDeclaring, setIsDeclaring] = useState(false);
  const ownHandovers = handovers.filter(
    ({ fromUserId, status }) => fromUserId === actor.id && status === 'declared',
  );
  const undeclaredAmount = ownHandovers.reduce(
    (amount, { declaredAmount }) => amount - declaredAmount,
    cashInHand,
  );

  async function declareHandover(declaredAmount: number): Promise<boolean> {
    const result = await submit(({ createId }) => ({
      name: 'cash.declareHandover',
      input: { handoverId: createId(), declaredAmount },
    }));
    return result !== null;
  }

  return (
    <>
      <ListCard>
        <ListItem
          onPress={() => router.navigate('/cash')}
          actions={
            undeclaredAmount > 0 && (
              <Button
                label={t`Hand over`}
                variant="tonal"
                size="compact"
                style={styles.button}
                onPress={() => setIsDeclaring(true)}
              />
            )
          }
        >
          <Fill>
            <Text variant="detail">{t`Cash in hand`}</Text>
            <Text variant="amount">{formatMoney(cashInHand)}</Text>
            {cashInHand < 0 && (
              <Text
                variant="detail"
                tone="problem"
              >{t`You gave more cash than you took. A handover to you or a supervisor's correction evens it out.`}</Text>
            )}
            <ShortageLine shortage={shortage} />
          </Fill>
        </ListItem>
        {handovers.map((handover) => (
          <HandoverRow key={handover.id} handover={handover} />
        ))}
      </ListCard>
      {isDeclaring && (
        <AmountDialog
          title={t`Hand over cash`}
          message={t`The cash stays in your name until an agent has counted it.`}
          fieldLabel={t`Amount`}
          initialAmount={undeclaredAmount}
          maxAmount={undeclaredAmount}
          onConfirm={declareHandover}
          onDismiss={() => setIsDeclaring(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 72, marginVertical: SPACING.sm, marginEnd: SPACING.sm },
});
