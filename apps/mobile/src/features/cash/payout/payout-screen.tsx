import { queryRecord } from '@courier/client/records/record-queries';
import type { Payout } from '@courier/domain/cash/payout';
import { getLocalDate } from '@courier/domain/time/branch-time';
import { layOutPayoutStatement } from '@courier/printing/documents/payout-statement';
import { renderHtml } from '@courier/printing/render/html';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useFormatters } from '../../../i18n/formatters-context';
import { useLanguage } from '../../../i18n/language-provider';
import { useServices } from '../../../services';
import { Button } from '../../../ui/button';
import { Card, ListCard } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ValueRow } from '../../../ui/value-row';
import { usePrint } from '../../printing/print-provider';
import { AgentOnly } from '../agent-only';
import { AmountRow } from '../amount-row';
import { METHOD_LABELS } from '../method-field';
import { MissingRecordScreen } from '../../sync/missing-record-screen';
import { useCashHolders } from '../use-cash-holders';

function LoadedPayoutScreen({ payout }: { payout: Payout }): ReactNode {
  const { t } = useLingui();
  const { branch } = useAccount();
  const { sharing } = useServices();
  const language = useLanguage();
  const { formatMoney, formatDateTime } = useFormatters();
  const { getName } = useCashHolders();
  const print = usePrint();
  const document = layOutPayoutStatement(payout, branch, language);
  const fileName = `cod-${payout.senderPhone}-${getLocalDate(payout.paidAt, branch.timeZone)}`;
  return (
    <Screen
      title={t`COD paid out`}
      subtitle={formatDateTime(payout.paidAt)}
      actions={
        <IconButton
          label={t`Print statement`}
          icon="printer"
          onPress={() => print({ fileName, items: [{ document }] })}
        />
      }
      footer={
        <Button
          label={t`Share statement`}
          icon="share-variant"
          onPress={() => sharing.sharePdf(fileName, renderHtml([document], 'a4'))}
        />
      }
    >
      <Card>
        <ValueRow label={t`Sender`} value={payout.senderName} />
        <ValueRow label={t`Paid by`} value={t(METHOD_LABELS[payout.method])} />
        <ValueRow label={t`Recorded by`} value={getName(payout.paidBy)} />
        {payout.note ? <Text variant="detail">{payout.note}</Text> : null}
        <ValueRow label={t`Total`} value={formatMoney(payout.amount)} isTotal />
      </Card>
      <ListCard>
        {payout.lines.map(({ receiptId, number, recipientName, amount }) => (
          <AmountRow
            key={receiptId}
            title={number}
            amount={amount}
            detail={recipientName}
            onPress={() => router.navigate(`/receipts/${receiptId}?number=${number}`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

export function PayoutScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const payout = useLiveQuery(queryRecord('payout', id));
  return (
    <AgentOnly>
      {payout ? (
        <LoadedPayoutScreen payout={payout} />
      ) : (
        <MissingRecordScreen title={t`COD paid out`} isLoading={payout === undefined} />
      )}
    </AgentOnly>
  );
}
