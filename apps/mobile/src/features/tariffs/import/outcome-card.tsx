import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { ListCard, Section } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import type { DraftProps } from './import-draft';
import { REVIEW_TITLES } from './import-labels';
import { openReview } from './open-review';

const OUTCOMES = [
  { status: 'new', icon: 'plus-circle-outline', tone: 'success' },
  { status: 'changed', icon: 'pencil-circle-outline', tone: 'brand' },
  { status: 'unchanged', icon: 'check-circle-outline', tone: 'neutral' },
] as const;

export function OutcomeCard({ draft: { plan } }: DraftProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  return (
    <Section title={t`What will change`}>
      <ListCard>
        {OUTCOMES.map(({ status, icon, tone }) => (
          <ListRow
            key={status}
            leading={<Icon name={icon} size={24} tone={tone} />}
            title={t(REVIEW_TITLES[status])}
            trailing={
              <Text variant="rowTitle">
                {formatNumber(plan.tariffs.filter((tariff) => tariff.status === status).length)}
              </Text>
            }
            hasChevron
            onPress={() => openReview(status)}
          />
        ))}
      </ListCard>
      <Text variant="detail">{t`Tariffs that are not in the file stay as they are.`}</Text>
    </Section>
  );
}
