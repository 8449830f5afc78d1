import { queryOwedReceipts } from '@courier/client/cash/payout-queries';
import { sendOnlineWrite } from '@courier/client/http/online-write';
import { queryRecord } from '@courier/client/records/record-queries';
import { payoutRequestSchema } from '@courier/domain/cash/pay-out';
import { PAYOUT_METHODS } from '@courier/domain/cash/payout';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { withCode } from '@courier/domain/validation/field-errors';
import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount, useSyncStatus } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useRequestFailureHandler } from '../../../client/use-request-failure-handler';
import { useFormatters } from '../../../i18n/formatters-context';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Form, SubmitButton } from '../../../ui/form/form';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { Column } from '../../../ui/layout';
import { LoadingScreen } from '../../../ui/loading-screen';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { ValueRow } from '../../../ui/value-row';
import { AgentOnly } from '../agent-only';
import { MethodField } from '../method-field';
import { useCashHolders } from '../use-cash-holders';
import { isCodCollected, OwedReceiptRow } from './owed-receipt-row';

interface PayoutFormProps {
  /** What the sender is owed now. The form keeps the list that it was mounted with. */
  owedReceipts: Receipt[];
  onRefresh: () => void;
}

function sumCod(receipts: Receipt[]): number {
  return receipts.reduce((sum, { codAmount }) => sum + codAmount, 0);
}

function selectReceipts(receipts: Receipt[], receiptIds: string[]): Receipt[] {
  const selectedIds = new Set(receiptIds);
  return receipts.filter(({ id }) => selectedIds.has(id));
}

function PayoutForm({ owedReceipts, onRefresh }: PayoutFormProps): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { formatMoney } = useFormatters();
  const { isOnline } = useSyncStatus();
  const handleFailure = useRequestFailureHandler();
  const { cashInHand } = useCashHolders().getHolder(account.actor.id);
  const [receipts] = useState(owedReceipts);
  const [isAccepted, setIsAccepted] = useState(false);
  // After a lost reply, a retry sends the same id, or a sync brings the payout that was made.
  const [payoutId] = useState(account.ports.createId);
  const payout = useLiveQuery(queryRecord('payout', payoutId));

  const form = useForm({
    schema: payoutRequestSchema.refine(
      ({ method, receiptIds }) =>
        method !== 'cash' || sumCod(selectReceipts(receipts, receiptIds)) <= cashInHand,
      { path: ['method'], ...withCode('exceeds_cash_in_hand') },
    ),
    initialValues: {
      payoutId,
      receiptIds: receipts.filter(isCodCollected).map(({ id }) => id),
      method: null,
      note: '',
    },
    onSubmit: async (fields) => {
      const body = { ...fields, amount: sumCod(selectReceipts(receipts, fields.receiptIds)) };
      const result = await sendOnlineWrite(account, { method: 'POST', path: '/payouts', body });
      if (!result.ok) handleFailure(result.failure);
      setIsAccepted(result.ok);
      return result.ok;
    },
  });
  if (isAccepted || payout) return <Redirect href={`/cash/payouts/${payoutId}`} />;

  const { receiptIds } = form.values;
  const selectedAmount = sumCod(selectReceipts(receipts, receiptIds));
  const total = formatMoney(selectedAmount);
  const isOutdated = sumCod(selectReceipts(owedReceipts, receiptIds)) !== selectedAmount;
  const footer = isOutdated ? (
    <Banner
      tone="waiting"
      message={t`A selected parcel was paid out, or its delivery or COD has changed.`}
      action={{ label: t`Show what is owed now`, onPress: onRefresh }}
    />
  ) : (
    <Column>
      <MethodField methods={PAYOUT_METHODS} />
      <SubmitButton label={t`Pay out ${total}`} isDisabled={receiptIds.length === 0} />
    </Column>
  );
  const header = (
    <>
      {!isOnline && (
        <Banner
          tone="waiting"
          message={t`A payout needs a connection, so that no parcel is paid out twice.`}
        />
      )}
      <Card>
        <ValueRow label={t`Owed`} value={formatMoney(sumCod(receipts))} isTotal />
        <TextField name="note" label={t`Bank or reference (optional)`} kind="text" />
      </Card>
    </>
  );
  const [firstReceipt] = receipts;
  return (
    <Form form={form}>
      <Screen
        title={firstReceipt?.senderName ?? t`COD payouts`}
        subtitle={firstReceipt?.senderPhone}
        isScrollable={false}
        footer={firstReceipt && footer}
      >
        <PagedList
          header={firstReceipt && header}
          items={receipts}
          getKey={({ id }) => id}
          renderItem={(receipt) => <OwedReceiptRow receipt={receipt} />}
          emptyState={<EmptyState icon="cash-check" title={t`No COD to pay out`} />}
        />
      </Screen>
    </Form>
  );
}

function SenderPayout({ senderPhone }: { senderPhone: string }): ReactNode {
  const { t } = useLingui();
  const owedReceipts = useLiveQuery(queryOwedReceipts(useAccount().branch.id, senderPhone));
  const [refreshCount, setRefreshCount] = useState(0);
  if (!owedReceipts) return <LoadingScreen title={t`COD payouts`} />;
  return (
    <PayoutForm
      key={refreshCount}
      owedReceipts={owedReceipts}
      onRefresh={() => setRefreshCount(refreshCount + 1)}
    />
  );
}

export function NewPayoutScreen(): ReactNode {
  const { senderPhone = '' } = useLocalSearchParams<{ senderPhone?: string }>();
  return (
    <AgentOnly>
      <SenderPayout key={senderPhone} senderPhone={senderPhone} />
    </AgentOnly>
  );
}
