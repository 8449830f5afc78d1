import type { Pickup } from '@courier/domain/pickups/pickup';
import { pickupFieldsSchema, type PickupFields } from '@courier/domain/pickups/pickup-fields';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useSubmit } from '../../client/use-submit';
import { navigateBack } from '../../ui/screen';
import { PickupForm } from './pickup-form';
import { PickupLoader } from './pickup-loader';

function EditPickupForm({ pickup }: { pickup: Pickup }): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  // The base stays fixed while a sync updates `pickup`, so that a concurrent edit is detected.
  const [baseFields] = useState(() => pickupFieldsSchema.parse(pickup));
  const initialValues = {
    ...baseFields,
    estPieces: String(baseFields.estPieces),
    estWeightKg: String(baseFields.estWeightKg),
  };

  async function saveFields(fields: PickupFields): Promise<boolean> {
    const input = { pickupId: pickup.id, baseFields, fields };
    const result = await submit(() => ({ name: 'pickup.edit', input }));
    if (result) navigateBack();
    return result !== null;
  }

  return <PickupForm title={t`Edit pickup`} initialValues={initialValues} onSave={saveFields} />;
}

export function EditPickupScreen(): ReactNode {
  return <PickupLoader renderPickup={({ pickup }) => <EditPickupForm pickup={pickup} />} />;
}
