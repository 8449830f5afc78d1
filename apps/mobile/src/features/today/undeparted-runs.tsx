import { queryUndepartedRuns } from '@courier/client/today/today-queries';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { ListCard } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';

/** The user's delivery runs that are being loaded or wait to depart. */
export function UndepartedRuns(): ReactNode {
  const { t } = useLingui();
  const runs = useLiveQuery(queryUndepartedRuns(useAccount().actor.id));
  if (!runs?.length) return null;
  return (
    <ListCard>
      {runs.map(({ id, status, receiptCount }) => (
        <LinkRow
          key={id}
          icon="moped"
          title={status === 'closed' ? t`Your run is ready to depart` : t`Your run is being loaded`}
          detail={t`${plural(receiptCount, { one: '# parcel', other: '# parcels' })}`}
          href={`/manifests/${id}`}
        />
      ))}
    </ListCard>
  );
}
