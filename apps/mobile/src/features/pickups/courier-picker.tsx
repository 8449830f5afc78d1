import { ACTIVE_COURIERS } from '@courier/client/manifests/manifest-queries';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { PickerSheet, type PickerSheetProps } from '../../ui/picker-sheet';

type CourierPickerProps = Pick<
  PickerSheetProps<string>,
  'title' | 'value' | 'onSelect' | 'onDismiss'
>;

export function CourierPicker(props: CourierPickerProps): ReactNode {
  const { t } = useLingui();
  const couriers = useLiveQuery(ACTIVE_COURIERS);
  if (!couriers) return null;
  return (
    <PickerSheet
      choices={couriers.map(({ id, name }) => ({ value: id, label: name }))}
      emptyMessage={t`This branch has no active courier. A supervisor can add one under Users.`}
      {...props}
    />
  );
}
