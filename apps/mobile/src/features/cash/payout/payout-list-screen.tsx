import { queryOwedSenders, queryPayoutPage } from '@courier/client/cash/payout-queries';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { usePagedQuery } from '../../../client/use-paged-query';
import { useFormatters } from '../../../i18n/formatters-context';
import { ChoiceGroup } from '../../../ui/choice-group';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { NoRecordsState } from '../../sync/no-records-state';
import { AgentOnly } from '../agent-only';
import { AmountRow } from '../amount-row';
import { METHOD_LABELS } from '../method-field';

function OwedSenders(): ReactNode {
  const { t } = useLingui();
  const senders = useLiveQuery(queryOwedSenders(useAccount().branch.id));
  return (
    <PagedList
      items={senders}
      getKey={({ senderPhone }) => senderPhone}
      renderItem={({ senderName, senderPhone, receiptCount, amount }) => (
        <AmountRow
          title={senderName}
          amount={amount}
          detail={`${senderPhone} · ${t`${plural(receiptCount, { one: '# receipt', other: '# receipts' })}`}`}
          onPress={() =>
            router.navigate({ pathname: '/cash/payouts/new', params: { senderPhone } })
          }
        />
      )}
      emptyState={
        <NoRecordsState
          group="open_work"
          icon="cash-check"
          title={t`No COD to pay out`}
          message={t`A sender appears here once their COD parcel is delivered.`}
        />
      }
    />
  );
}

function PastPayouts(): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const { items, loadNextPage } = usePagedQuery(queryPayoutPage, null);
  return (
    <PagedList
      items={items}
      onEndReached={loadNextPage}
      getKey={({ id }) => id}
      renderItem={({ id, senderName, amount, method, paidAt }) => (
        <AmountRow
          title={senderName}
          amount={amount}
          detail={`${t(METHOD_LABELS[method])} · ${formatDateTime(paidAt)}`}
          onPress={() => router.navigate(`/cash/payouts/${id}`)}
        />
      )}
      emptyState={<NoRecordsState group="history" icon="cash-refund" title={t`No payouts yet`} />}
    />
  );
}

export function PayoutListScreen(): ReactNode {
  const { t } = useLingui();
  const [tab, setTab] = useState<'owed' | 'paid'>('owed');
  return (
    <AgentOnly>
      <Screen
        title={t`COD payouts`}
        isScrollable={false}
        toolbar={
          <ChoiceGroup
            label={t`COD payouts`}
            layout="chips"
            choices={[
              { value: 'owed', label: t`Owed` },
              { value: 'paid', label: t`Paid out` },
            ]}
            value={tab}
            onChange={setTab}
          />
        }
      >
        {tab === 'owed' ? <OwedSenders /> : <PastPayouts />}
      </Screen>
    </AgentOnly>
  );
}
