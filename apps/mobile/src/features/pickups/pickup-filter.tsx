import { ASSIGNMENTS } from '@courier/client/pickups/pickup-queries';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useAccount } from '../../client/use-account';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice-group';
import { Row } from '../../ui/layout';

const filterParamsSchema = z.object({
  tab: z.enum(['active', 'history']).catch('active'),
  /** Applies to couriers. An agent's list is always the branch's. */
  scope: z.enum(['own', 'branch']).catch('own'),
  assignment: z.enum(ASSIGNMENTS).optional().catch(undefined),
});
export type PickupFilter = z.output<typeof filterParamsSchema>;

function setPickupFilter(params: Partial<PickupFilter>): void {
  router.setParams(params);
}

/** The filters are route params, so that each count on Today links to exactly its pickups. */
export function usePickupFilter(): PickupFilter {
  return filterParamsSchema.parse(useLocalSearchParams());
}

export function PickupFilterChips({ tab, scope, assignment }: PickupFilter): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  return (
    <Row isSpread wraps>
      <ChoiceGroup<PickupFilter['tab']>
        label={t`Pickups`}
        layout="chips"
        choices={[
          { value: 'active', label: t`Active` },
          { value: 'history', label: t`History` },
        ]}
        value={tab}
        onChange={(selectedTab) => setPickupFilter({ tab: selectedTab, assignment: undefined })}
      />
      {actor.role === 'courier' && (
        <Chip
          label={t`Only mine`}
          isSelected={scope === 'own'}
          onPress={() => setPickupFilter({ scope: scope === 'own' ? 'branch' : 'own' })}
        />
      )}
      {assignment && (
        <Chip
          label={assignment === 'assigned' ? t`Has a courier` : t`No courier yet`}
          isSelected
          onPress={() => setPickupFilter({ assignment: undefined })}
        />
      )}
    </Row>
  );
}
