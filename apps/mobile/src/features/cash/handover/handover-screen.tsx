import { queryRecord } from '@courier/client/records/record-queries';
import type { Handover } from '@courier/domain/cash/handover';
import { layOutCashSlip } from '@courier/printing/documents/cash-slip';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useSubmit } from '../../../client/use-submit';
import { useFormatters } from '../../../i18n/formatters-context';
import { useLanguage } from '../../../i18n/language-provider';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card, Divider } from '../../../ui/card';
import { Figure } from '../../../ui/figure';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import type { PressHandler } from '../../../ui/use-guarded-press';
import { ValueRow } from '../../../ui/value-row';
import { usePrint } from '../../printing/print-provider';
import { MissingRecordScreen } from '../../sync/missing-record-screen';
import { useManagesBranch } from '../../users/supervisor-only';
import { useCashHolders, useCountsCash } from '../use-cash-holders';
import { AmountDialog } from './amount-dialog';
import { DisputeBanner, SettlementDialog } from './handover-dispute';
import { HandoverBadge } from './handover-row';

function HandoverCard({ handover }: { handover: Handover }): ReactNode {
  const { t } = useLingui();
  const { formatMoney, formatDateTime } = useFormatters();
  const { declaredAmount, countedAmount, countedByName, status } = handover;
  return (
    <Card>
      <Row isSpread wraps>
        <HandoverBadge handover={handover} />
        <Text variant="detail">{formatDateTime(handover.closedAt ?? handover.declaredAt)}</Text>
      </Row>
      <Figure label={t`Declared amount`} value={formatMoney(declaredAmount)} />
      <Divider />
      <ValueRow label={t`Handed over by`} value={handover.fromUserName} />
      {countedAmount !== null && status !== 'disputed' && (
        <>
          <ValueRow label={t`Counted by`} value={countedByName ?? ''} />
          <ValueRow label={t`Counted amount`} value={formatMoney(countedAmount)} />
          <Divider />
          <ValueRow
            label={t`Difference`}
            value={formatMoney(countedAmount - declaredAmount)}
            tone={countedAmount === declaredAmount ? undefined : 'problem'}
            isTotal
          />
        </>
      )}
    </Card>
  );
}

/** Warns of a declaration whose cash has since been booked another way, such as by Receive cash. */
function UncoveredBanner({
  handover,
  onWithdraw,
}: {
  handover: Handover;
  onWithdraw: PressHandler;
}): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const { isLoaded, getHolder } = useCashHolders();
  const { fromUserId, fromUserName: name, declaredAmount } = handover;
  const { cashInHand } = getHolder(fromUserId);
  if (!isLoaded || cashInHand >= declaredAmount) return null;
  const amount = formatMoney(cashInHand);
  return (
    <Banner
      tone="waiting"
      title={t`${name} holds only ${amount}`}
      message={t`If this cash has already been received, withdraw the handover instead of counting it again.`}
      action={{ label: t`Withdraw`, onPress: onWithdraw }}
    />
  );
}

function LoadedHandoverScreen({ handover }: { handover: Handover }): ReactNode {
  const { t } = useLingui();
  const { actor, branch } = useAccount();
  const language = useLanguage();
  const submit = useSubmit();
  const print = usePrint();
  const [isCounting, setIsCounting] = useState(false);
  const [isSettling, setIsSettling] = useState(false);
  const { id: handoverId, fromUserId, status } = handover;
  const canCount = useCountsCash() && status === 'declared' && fromUserId !== actor.id;
  const canSettle = useManagesBranch() && status === 'disputed';

  async function countHandover(countedAmount: number): Promise<boolean> {
    return (
      (await submit(() => ({
        name: 'cash.countHandover',
        input: { handoverId, fromUserId, countedAmount },
      }))) !== null
    );
  }

  async function withdrawHandover(): Promise<void> {
    await submit(() => ({ name: 'cash.withdrawHandover', input: { handoverId } }));
  }

  function printSlip(): void {
    print({
      fileName: t`Cash handover`,
      items: [{ document: layOutCashSlip(handover, branch, language) }],
    });
  }

  function renderNextStep(): ReactNode {
    if (canCount)
      return (
        <Button label={t`Count the cash`} icon="cash-check" onPress={() => setIsCounting(true)} />
      );
    if (canSettle)
      return <Button label={t`Settle`} icon="cash-check" onPress={() => setIsSettling(true)} />;
    const hasSlip = status === 'declared' || status === 'counted';
    return hasSlip && <Button label={t`Print slip`} icon="printer" onPress={printSlip} />;
  }

  return (
    <Screen
      title={t`Cash handover`}
      menuItems={[
        status === 'declared' && {
          label: t`Withdraw`,
          icon: 'undo-variant',
          onPress: withdrawHandover,
        },
      ]}
      footer={renderNextStep()}
    >
      {status === 'disputed' && <DisputeBanner handoverId={handoverId} />}
      {status === 'declared' && (
        <UncoveredBanner handover={handover} onWithdraw={withdrawHandover} />
      )}
      <HandoverCard handover={handover} />
      {isCounting && !handover.countedBy && (
        <AmountDialog
          title={t`Count the cash`}
          message={t`Any difference stays on record with both names.`}
          fieldLabel={t`Counted amount`}
          expectedAmount={handover.declaredAmount}
          onConfirm={countHandover}
          onDismiss={() => setIsCounting(false)}
        />
      )}
      {isSettling && canSettle && (
        <SettlementDialog handoverId={handoverId} onClose={() => setIsSettling(false)} />
      )}
    </Screen>
  );
}

export function HandoverScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const handover = useLiveQuery(queryRecord('handover', id));
  return handover ? (
    <LoadedHandoverScreen handover={handover} />
  ) : (
    <MissingRecordScreen title={t`Cash handover`} isLoading={handover === undefined} />
  );
}
