import { queryHandoverPage } from '@courier/client/cash/cash-overview';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../../client/use-paged-query';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { NoRecordsState } from '../../sync/no-records-state';
import { HandoverRow } from './handover-row';

export function HandoverListScreen(): ReactNode {
  const { t } = useLingui();
  const { items, loadNextPage } = usePagedQuery(queryHandoverPage, null);
  return (
    <Screen title={t`Handovers`} isScrollable={false}>
      <PagedList
        items={items}
        onEndReached={loadNextPage}
        getKey={({ id }) => id}
        renderItem={(handover) => <HandoverRow handover={handover} />}
        emptyState={
          <NoRecordsState
            group="history"
            icon="hand-coin-outline"
            title={t`No handovers yet`}
            message={t`Press Hand over on Today when you give your cash to an agent.`}
          />
        }
      />
    </Screen>
  );
}
