import { selectOrigins } from '@courier/domain/tariffs/import-plan';
import {
  AMBIGUOUS_CITY_RULES,
  SEVERAL_PRICES_RULES,
  UNKNOWN_CITY_RULES,
} from '@courier/domain/tariffs/import-questions';
import { SERVICES } from '@courier/domain/tariffs/tariff';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { SERVICE_LABELS } from '../../../i18n/labels';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChoiceGroup } from '../../../ui/choice-group';
import { Text } from '../../../ui/text';
import { useImport, type DraftProps } from './import-draft';
import { REVIEW_TITLES, RULE_LABELS, type Rule } from './import-labels';
import { openReview } from './open-review';

const EXAMPLE_COUNT = 3;

/** More origins than this mean that the wrong column was taken. */
const MAX_ORIGIN_CHOICE_COUNT = 100;

function formatExamples(names: string[]): string {
  const distinctNames = [...new Set(names)];
  const ellipsis = distinctNames.length > EXAMPLE_COUNT ? ', …' : '';
  return distinctNames.slice(0, EXAMPLE_COUNT).join(', ') + ellipsis;
}

function OriginCard({ draft: { file, answers, plan } }: DraftProps): ReactNode {
  const { t } = useLingui();
  const { updateAnswers } = useImport();
  const branchName = useAccount().branch.name;
  if (file.origins.every(({ isOwnBranch }) => isOwnBranch)) return null;
  const origins = file.origins.slice(0, MAX_ORIGIN_CHOICE_COUNT);
  return (
    <Card title={t`Origin`}>
      {plan.isOriginOpen && (
        <Banner
          tone="waiting"
          message={t`No price in this file is from ${branchName}. Choose the origin to use instead.`}
        />
      )}
      <ChoiceGroup
        label={t`Origin`}
        layout="chips"
        choices={origins.map(({ text }) => ({ value: text, label: text }))}
        value={selectOrigins(file, answers)[0] ?? null}
        onChange={(origin) => updateAnswers({ origin })}
      />
    </Card>
  );
}

function ServiceCard({ draft: { file, answers } }: DraftProps): ReactNode {
  const { t } = useLingui();
  const { updateAnswers } = useImport();
  const prices = file.destinations.flatMap((destination) => destination.prices);
  if (prices.every(({ service }) => service !== null)) return null;
  return (
    <Card title={t`Which service are these prices for?`}>
      <ChoiceGroup
        label={t`Service`}
        choices={SERVICES.map((value) => ({ value, label: t(SERVICE_LABELS[value]) }))}
        value={answers.service ?? file.defaultService}
        onChange={(service) => updateAnswers({ service })}
      />
    </Card>
  );
}

interface RuleCardProps<Value extends Rule> extends DraftProps {
  list: 'ambiguousCities' | 'unknownCities' | 'severalPrices';
  explanation: string;
  rules: readonly Value[];
  rule: Value | undefined;
  onChange: (rule: Value) => void;
}

function RuleCard<Value extends Rule>({
  draft,
  list,
  explanation,
  rules,
  rule,
  onChange,
}: RuleCardProps<Value>): ReactNode {
  const { t } = useLingui();
  const questions = draft.plan[list];
  if (questions.length === 0) return null;
  const title = t(REVIEW_TITLES[list]);
  const openCount = questions.filter(({ answer }) => answer === undefined).length;
  const names = questions.map((question) =>
    'route' in question ? question.route.destinationCity : question.destination.text,
  );
  const badge =
    openCount > 0 ? (
      <Badge label={t`${openCount} open`} icon="help-circle-outline" tone="waiting" />
    ) : (
      <Badge label={t`Answered`} icon="check" tone="success" />
    );
  return (
    <Card title={title} trailing={badge}>
      <Text>{formatExamples(names)}</Text>
      <Text variant="detail">{explanation}</Text>
      <ChoiceGroup
        label={title}
        layout="chips"
        choices={rules.map((value) => ({ value, label: t(RULE_LABELS[value]) }))}
        value={rule ?? null}
        onChange={onChange}
      />
      <Button
        label={t`Answer one by one`}
        variant="tonal"
        size="compact"
        onPress={() => openReview(list)}
      />
    </Card>
  );
}

export function QuestionCards({ draft }: DraftProps): ReactNode {
  const { t } = useLingui();
  const { updateAnswers } = useImport();
  const { answers, plan } = draft;
  const unknownCount = plan.unknownCities.length;
  const suggestedCount = plan.unknownCities.filter(
    ({ destination }) => destination.suggestions.length === 1,
  ).length;
  return (
    <>
      <OriginCard draft={draft} />
      <ServiceCard draft={draft} />
      <RuleCard
        draft={draft}
        list="ambiguousCities"
        explanation={t`Each of these names belongs to more than one city.`}
        rules={AMBIGUOUS_CITY_RULES}
        rule={answers.ambiguousCityRule}
        onChange={(ambiguousCityRule) => updateAnswers({ ambiguousCityRule })}
      />
      <RuleCard
        draft={draft}
        list="unknownCities"
        explanation={t`These may be towns or typos. There is one suggestion for ${suggestedCount} of ${unknownCount}; using suggestions skips the rest.`}
        rules={UNKNOWN_CITY_RULES}
        rule={answers.unknownCityRule}
        onChange={(unknownCityRule) => updateAnswers({ unknownCityRule })}
      />
      <RuleCard
        draft={draft}
        list="severalPrices"
        explanation={t`A city has one price for each service. Which one should it be?`}
        rules={SEVERAL_PRICES_RULES}
        rule={answers.severalPricesRule}
        onChange={(severalPricesRule) => updateAnswers({ severalPricesRule })}
      />
    </>
  );
}
