import { queryOwedReceipts } from '@courier/client/cash/payout-queries';
import { sendOnlineWrite } from '@courier/client/http/online-write';
import { payoutRequestSchema } from '@courier/domain/cash/pay-out';
import { PAYOUT_METHODS } from '@courier/domain/cash/payout';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount, useSyncStatus } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useRequestFailureHandler } from '../../../client/use-request-failure-handler';
import { useFormatters } from '../../../i18n/formatters-context';
import { Banner } from '../../../ui/banner';
import { Card, ListCard } from '../../../ui/card';
import { Form, SubmitButton } from '../../../ui/form/form';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ValueRow } from '../../../ui/value-row';
import { AmountRow } from '../amount-row';
import { MethodField } from '../method-field';

function OwedReceiptRow({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const collected = formatMoney(receipt.paidAtDoor);
  return (
    <AmountRow
      title={receipt.number}
      amount={receipt.codAmount}
      detail={receipt.recipientName}
      onPress={() => router.navigate(`/receipts/${receipt.id}`)}
    >
      {receipt.paidAtDoor < receipt.codAmount && (
        <Text variant="detail" tone="problem">{t`Only ${collected} was collected`}</Text>
      )}
    </AmountRow>
  );
}

export function NewPayoutScreen(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { formatMoney } = useFormatters();
  const { isOnline } = useSyncStatus();
  const handleFailure = useRequestFailureHandler();
  const { senderPhone = '' } = useLocalSearchParams<{ senderPhone?: string }>();
  const receiptsQuery = queryOwedReceipts(account.branch.id, senderPhone);
  const receipts = useLiveQuery(receiptsQuery) ?? [];
  // A retry after a lost reply sends the same id, and gets the payout that was already made.
  const [payoutId] = useState(account.ports.createId);
  const total = formatMoney(receipts.reduce((sum, { codAmount }) => sum + codAmount, 0));

  const form = useForm({
    schema: payoutRequestSchema.pick({ method: true, note: true }),
    initialValues: { method: null, note: '' },
    onSubmit: async (fields) => {
      const body = { payoutId, receiptIds: receipts.map(({ id }) => id), ...fields };
      const result = await sendOnlineWrite(account, { method: 'POST', path: '/payouts', body });
      if (result.ok) router.replace(`/cash/payouts/${payoutId}`);
      else handleFailure(result.failure);
      return result.ok;
    },
  });

  return (
    <Form form={form}>
      <Screen
        title={receipts[0]?.senderName ?? t`COD payouts`}
        subtitle={senderPhone}
        footer={receipts.length > 0 && <SubmitButton label={t`Pay out ${total}`} />}
      >
        {!isOnline && (
          <Banner
            tone="waiting"
            message={t`A payout needs a connection, so that no parcel is paid out twice.`}
          />
        )}
        <Card>
          <ValueRow label={t`Owed`} value={total} isTotal />
          <MethodField methods={PAYOUT_METHODS} />
          <TextField name="note" label={t`Bank or reference (optional)`} kind="text" />
        </Card>
        {receipts.length > 0 && (
          <ListCard>
            {receipts.map((receipt) => (
              <OwedReceiptRow key={receipt.id} receipt={receipt} />
            ))}
          </ListCard>
        )}
      </Screen>
    </Form>
  );
}
