import { queryReceiptPage } from '@courier/client/receipts/receipt-list';
import type { WithSyncState } from '@courier/client/records/read-records';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { router, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useIsAwaitingRecords } from '../../../client/use-is-awaiting-records';
import { usePagedQuery } from '../../../client/use-paged-query';
import { FloatingButton } from '../../../ui/button';
import { PagedList } from '../../../ui/paged-list';
import { SearchBar } from '../../../ui/search-bar';
import { TabScreen } from '../../../ui/tab-screen';
import { NoRecordsState } from '../../sync/no-records-state';
import { FilterChips } from './filter-chips';
import { ReceiptRow } from './receipt-row';
import { setRouteFilter, useRouteFilter } from './use-route-filter';

export function ReceiptListScreen(): ReactNode {
  const { t } = useLingui();
  const { branch } = useAccount();
  const isAwaitingHistory = useIsAwaitingRecords('history');
  const { status, date, direction } = useRouteFilter();
  const [searchText, setSearchText] = useState('');
  // A search left from earlier would hide some of the receipts that a count on Today links to.
  const isTodayOpen = usePathname() === '/';
  if (isTodayOpen && searchText !== '') setSearchText('');
  const filter = { searchText, status, date, direction };
  const isFiltered = Boolean(searchText || status || date || direction);
  const { items, loadNextPage } = usePagedQuery<WithSyncState<Receipt>>(
    (lastItem, limit) => queryReceiptPage(branch, filter, { afterId: lastItem?.id, limit }),
    filter,
  );
  const hasNoReceipts = items?.length === 0 && !isFiltered && !isAwaitingHistory;

  function clearFilters(): void {
    setSearchText('');
    setRouteFilter({ status: undefined, date: undefined, direction: undefined });
  }

  const createAction = {
    label: t`Create`,
    icon: 'plus' as const,
    onPress: (): void => router.navigate('/receipts/new'),
  };
  const toolbar = (
    <>
      <SearchBar
        label={t`Number, name or phone`}
        value={searchText}
        onChangeText={setSearchText}
        action={{ label: t`Scan`, icon: 'barcode-scan', onPress: () => router.navigate('/scan') }}
      />
      <FilterChips status={status} date={date} direction={direction} />
    </>
  );
  const emptyState = (
    <NoRecordsState
      group="history"
      icon="receipt-text-outline"
      title={t`No receipts yet`}
      message={t`Parcels sent from or to your branch appear here.`}
      action={createAction}
    />
  );
  return (
    <TabScreen
      title={t`Receipts`}
      isScrollable={false}
      toolbar={toolbar}
      floatingButton={!hasNoReceipts && <FloatingButton {...createAction} />}
    >
      <PagedList
        scrollResetKey={JSON.stringify(filter)}
        items={items}
        getKey={(receipt) => receipt.id}
        renderItem={(receipt) => <ReceiptRow receipt={receipt} />}
        onEndReached={loadNextPage}
        emptyState={emptyState}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
      />
    </TabScreen>
  );
}
