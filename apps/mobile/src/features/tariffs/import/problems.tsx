import type { RowProblem } from '@courier/domain/tariffs/parsed-tariff-file';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../i18n/join-details';
import { Banner } from '../../../ui/banner';
import { ListRow } from '../../../ui/list-row';
import { PROBLEM_MESSAGES } from './import-labels';
import { openReview } from './open-review';

function useCellDescription(): (problem: RowProblem) => string {
  const { t } = useLingui();
  return ({ rowNumber, columnLetter, cellText }) =>
    joinDetails(t`Row ${rowNumber}, column ${columnLetter}`, cellText && `“${cellText}”`);
}

export function ProblemRow({ problem }: { problem: RowProblem }): ReactNode {
  const { t } = useLingui();
  const describeCell = useCellDescription();
  return <ListRow title={describeCell(problem)} detail={t(PROBLEM_MESSAGES[problem.code])} />;
}

/** Shows the count and the first of `problems`. */
export function ProblemBanner({ problems }: { problems: RowProblem[] }): ReactNode {
  const { t } = useLingui();
  const describeCell = useCellDescription();
  const [firstProblem] = problems;
  if (!firstProblem) return null;
  const problemCount = problems.length;
  return (
    <Banner
      tone="problem"
      title={t`${plural(problemCount, { one: '# problem: its price is left out', other: '# problems: their prices are left out' })}`}
      message={`${describeCell(firstProblem)}\n${t(PROBLEM_MESSAGES[firstProblem.code])}`}
      action={
        problemCount > 1
          ? { label: t`Show all problems`, onPress: () => openReview('problems') }
          : undefined
      }
    />
  );
}
