import type { PlannedTariff } from '@courier/domain/tariffs/import-plan';
import { getRouteKey } from '@courier/domain/tariffs/tariff';
import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../i18n/join-details';
import { SERVICE_LABELS } from '../../../i18n/labels';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { PagedList } from '../../../ui/paged-list';
import { navigateBack, Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useTariffText } from '../use-tariff-text';
import { CityQuestionList } from './city-question-list';
import { useImport, type DraftProps } from './import-draft';
import { REVIEW_TITLES, type ReviewList } from './import-labels';
import { PriceQuestionList } from './price-question-list';
import { ProblemRow } from './problems';

function PlannedTariffRow({ status, fields, current }: PlannedTariff): ReactNode {
  const { t } = useLingui();
  const { formatRate, formatConditions } = useTariffText();
  const previousTerms = current && joinDetails(formatRate(current), formatConditions(current));
  return (
    <ListRow
      title={fields.destinationCity}
      subtitle={joinDetails(t(SERVICE_LABELS[fields.service]), formatRate(fields))}
      detail={formatConditions(fields)}
    >
      {status === 'changed' && previousTerms !== undefined && (
        <Text variant="detail" tone="waiting">{t`Was ${previousTerms}`}</Text>
      )}
    </ListRow>
  );
}

function ReviewContent({ draft, list }: DraftProps & { list: ReviewList }): ReactNode {
  const { t } = useLingui();
  const emptyState = <EmptyState icon="tray" tone="neutral" title={t`None in this file`} />;
  switch (list) {
    case 'ambiguousCities':
    case 'unknownCities':
      return <CityQuestionList draft={draft} questions={draft.plan[list]} />;
    case 'severalPrices':
      return <PriceQuestionList draft={draft} />;
    case 'problems':
      return (
        <PagedList
          items={draft.file.problems}
          getKey={({ columnLetter, rowNumber }) => `${columnLetter}${rowNumber}`}
          renderItem={(problem) => <ProblemRow problem={problem} />}
          emptyState={emptyState}
        />
      );
    default:
      return (
        <PagedList
          items={draft.plan.tariffs.filter(({ status }) => status === list)}
          getKey={({ fields }) => getRouteKey(fields)}
          renderItem={(tariff) => <PlannedTariffRow {...tariff} />}
          emptyState={emptyState}
        />
      );
  }
}

export function ReviewScreen(): ReactNode {
  const { t } = useLingui();
  const { list } = useLocalSearchParams<{ list: ReviewList }>();
  const { draft } = useImport();
  if (!draft || !(list in REVIEW_TITLES)) return <Redirect href="/tariffs/import" />;
  return (
    <Screen
      title={t(REVIEW_TITLES[list])}
      subtitle={draft.document.name}
      isScrollable={false}
      footer={<Button label={t`Done`} onPress={navigateBack} />}
    >
      <ReviewContent draft={draft} list={list} />
    </Screen>
  );
}
