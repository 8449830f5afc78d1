import type { PriceQuestion } from '@courier/domain/tariffs/import-questions';
import type { ListedPrice } from '@courier/domain/tariffs/parsed-tariff-file';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { joinDetails } from '../../../i18n/join-details';
import { SERVICE_LABELS } from '../../../i18n/labels';
import { Badge } from '../../../ui/badge';
import type { Choice } from '../../../ui/choice-group';
import { ListRow } from '../../../ui/list-row';
import { PagedList } from '../../../ui/paged-list';
import { PickerSheet } from '../../../ui/picker-sheet';
import { useTariffText } from '../use-tariff-text';
import { useImport, type DraftProps } from './import-draft';

const SKIP = 'skip';

function AnswerBadge({ answer }: Pick<PriceQuestion, 'answer'>): ReactNode {
  const { t } = useLingui();
  const { formatRate } = useTariffText();
  if (answer) return <Badge label={formatRate(answer)} icon="check" tone="success" />;
  if (answer === null) return <Badge label={t`Skipped`} icon="close" tone="neutral" />;
  return <Badge label={t`Choose`} icon="help-circle-outline" tone="waiting" />;
}

interface PriceSheetProps extends PriceQuestion {
  onAnswer: (rowNumber: number | null) => void;
  onDismiss: () => void;
}

function PriceSheet({ route, answer, onAnswer, onDismiss }: PriceSheetProps): ReactNode {
  const { t } = useLingui();
  const { formatRate, formatConditions } = useTariffText();

  function createChoice(price: ListedPrice): Choice {
    const { firstRowNumber: rowNumber, rowCount } = price;
    const source = rowCount > 1 ? t`${rowCount} rows from row ${rowNumber}` : t`Row ${rowNumber}`;
    return {
      value: String(rowNumber),
      label: formatRate(price),
      detail: joinDetails(formatConditions(price), source),
    };
  }

  return (
    <PickerSheet
      title={joinDetails(route.destinationCity, t(SERVICE_LABELS[route.service]))}
      choices={[...route.prices.map(createChoice), { value: SKIP, label: t`Skip` }]}
      value={answer === null ? SKIP : answer?.firstRowNumber.toString()}
      onSelect={(value) => onAnswer(value === SKIP ? null : Number(value))}
      onDismiss={onDismiss}
    />
  );
}

export function PriceQuestionList({ draft: { plan, answers } }: DraftProps): ReactNode {
  const { t } = useLingui();
  const { updateAnswers } = useImport();
  const [openQuestion, setOpenQuestion] = useState<PriceQuestion | null>(null);

  function answerQuestion({ route }: PriceQuestion, rowNumber: number | null): void {
    updateAnswers({ prices: { ...answers.prices, [route.key]: rowNumber } });
    setOpenQuestion(null);
  }

  function renderQuestion(question: PriceQuestion): ReactNode {
    const { destinationCity, service, prices } = question.route;
    const priceCount = prices.length;
    return (
      <ListRow
        title={destinationCity}
        badge={<AnswerBadge answer={question.answer} />}
        detail={joinDetails(t(SERVICE_LABELS[service]), t`${priceCount} prices`)}
        onPress={() => setOpenQuestion(question)}
      />
    );
  }

  return (
    <>
      <PagedList
        items={plan.severalPrices}
        getKey={({ route }) => route.key}
        renderItem={renderQuestion}
        emptyState={null}
      />
      {openQuestion && (
        <PriceSheet
          {...openQuestion}
          onAnswer={(rowNumber) => answerQuestion(openQuestion, rowNumber)}
          onDismiss={() => setOpenQuestion(null)}
        />
      )}
    </>
  );
}
