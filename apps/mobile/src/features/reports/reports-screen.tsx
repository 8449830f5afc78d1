import {
  queryBranchReport,
  type BranchReport,
  type CourierResult,
} from '@courier/client/reports/branch-report';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { Button } from '../../ui/button';
import { ListCard, Section } from '../../ui/card';
import { ChoiceGroup } from '../../ui/choice-group';
import { LoadingState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useCashHolders } from '../cash/use-cash-holders';
import { SupervisorOnly } from '../users/supervisor-only';
import { DayChart } from './day-chart';

function CourierResultRow({
  result: { userId, deliveredCount, attemptCount },
}: {
  result: CourierResult;
}): ReactNode {
  const { t } = useLingui();
  const name = useCashHolders().getName(userId);
  return (
    <ListRow
      title={name}
      badge={
        <Text variant="rowTitle">{`${Math.round((deliveredCount / attemptCount) * 100)}%`}</Text>
      }
      detail={t`${deliveredCount} of ${attemptCount} attempts delivered`}
    >
      <ProgressBar label={name} value={deliveredCount} max={attemptCount} tone="success" />
    </ListRow>
  );
}

function Report({ report: { days, couriers } }: { report: BranchReport }): ReactNode {
  const { t } = useLingui();
  const { formatMoney, formatNumber } = useFormatters();
  return (
    <>
      <DayChart
        title={t`Parcels sent`}
        days={days.map(({ date, parcelCount }) => ({ date, value: parcelCount }))}
        formatValue={formatNumber}
      />
      <DayChart
        title={t`Shipping takings`}
        days={days.map(({ date, takings }) => ({ date, value: takings }))}
        formatValue={formatMoney}
      />
      <Section title={t`Delivery success`}>
        {couriers.length > 0 ? (
          <ListCard>
            {couriers.map((result) => (
              <CourierResultRow key={result.userId} result={result} />
            ))}
          </ListCard>
        ) : (
          <Text variant="detail">{t`No delivery attempts in these days.`}</Text>
        )}
      </Section>
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useLingui();
  const { branch } = useAccount();
  const { today } = useFormatters();
  const [dayCount, setDayCount] = useState<'7' | '30'>('7');
  const report = useLiveQuery(queryBranchReport(branch, today, Number(dayCount)));
  return (
    <SupervisorOnly>
      <Screen
        title={t`Reports`}
        toolbar={
          <ChoiceGroup
            label={t`Period`}
            layout="chips"
            choices={[
              { value: '7', label: t`Last 7 days` },
              { value: '30', label: t`Last 30 days` },
            ]}
            value={dayCount}
            onChange={setDayCount}
          />
        }
        footer={
          <Button
            label={t`Export to Excel`}
            icon="file-excel-outline"
            onPress={() => router.navigate('/reports/export')}
          />
        }
      >
        {report ? <Report report={report} /> : <LoadingState />}
      </Screen>
    </SupervisorOnly>
  );
}
