import type { PickupFields } from '@courier/domain/pickups/pickup-fields';
import { getNextWindow } from '@courier/domain/pickups/pickup-window';
import { toTimestamp } from '@courier/domain/time/branch-time';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useSubmit } from '../../client/use-submit';
import { PickupForm } from './pickup-form';

export function NewPickupScreen(): ReactNode {
  const { t } = useLingui();
  const { branch, serverClock, ports } = useAccount();
  const submit = useSubmit();
  const [initialValues] = useState(() => ({
    senderName: '',
    senderPhone: '',
    senderAddress: '',
    estPieces: '1',
    estWeightKg: '',
    notes: '',
    ...getNextWindow(toTimestamp(serverClock.getTime()), branch.timeZone),
  }));

  async function requestPickup(fields: PickupFields): Promise<boolean> {
    const pickupId = ports.createId();
    const result = await submit(() => ({ name: 'pickup.request', input: { pickupId, fields } }));
    if (result) router.replace(`/pickups/${pickupId}`);
    return result !== null;
  }

  return (
    <PickupForm title={t`Request pickup`} initialValues={initialValues} onSave={requestPickup} />
  );
}
