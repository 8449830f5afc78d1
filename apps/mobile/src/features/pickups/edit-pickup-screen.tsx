import type { Pickup } from '@courier/domain/pickups/pickup';
import { pickupFieldsSchema, type PickupFields } from '@courier/domain/pickups/pickup-fields';
import { useLingui } from '@lingui/react/macro';
import isDeepEqual from 'fast-deep-equal/es6';
import { useState, type ReactNode } from 'react';
import { useSubmit } from '../../client/use-submit';
import { Banner } from '../../ui/banner';
import { navigateBack } from '../../ui/screen';
import { PickupForm } from './pickup-form';
import { PickupLoader } from './pickup-loader';

function EditPickupForm({ pickup }: { pickup: Pickup }): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const currentFields = pickupFieldsSchema.parse(pickup);
  // The base stays fixed while a sync updates `pickup`, so that a concurrent edit is detected.
  const [baseFields, setBaseFields] = useState(currentFields);
  const [isSaved, setIsSaved] = useState(false);
  const isBaseStale = !isDeepEqual(baseFields, currentFields) && !isSaved;
  const initialValues = {
    ...baseFields,
    estPieces: String(baseFields.estPieces),
    estWeightKg: String(baseFields.estWeightKg),
  };

  async function saveFields(fields: PickupFields): Promise<boolean> {
    const input = { pickupId: pickup.id, baseFields, fields };
    const result = await submit(() => ({ name: 'pickup.edit', input }));
    if (!result) return false;
    setIsSaved(true);
    navigateBack();
    return true;
  }

  return (
    <PickupForm
      key={JSON.stringify(baseFields)}
      title={t`Edit pickup`}
      initialValues={initialValues}
      onSave={saveFields}
    >
      {isBaseStale && (
        <Banner
          tone="waiting"
          message={t`Someone else has just changed this pickup.`}
          action={{
            label: t`Start from their version`,
            onPress: () => setBaseFields(currentFields),
          }}
        />
      )}
    </PickupForm>
  );
}

export function EditPickupScreen(): ReactNode {
  return <PickupLoader renderPickup={({ pickup }) => <EditPickupForm pickup={pickup} />} />;
}
