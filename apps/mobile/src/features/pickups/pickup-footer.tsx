import type { PickupDetail } from '@courier/client/pickups/pickup-queries';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Grid } from '../../ui/layout';
import { usePickupCommands } from './use-pickup-commands';

interface PickupFooterProps {
  detail: PickupDetail;
  onAssign: () => void;
}

/** The next step of an open pickup. It can be completed without having been started. */
export function PickupFooter({ detail, onAssign }: PickupFooterProps): ReactNode {
  const { t } = useLingui();
  const { startPickup, completePickup } = usePickupCommands(detail);
  const { status } = detail.pickup;
  if (status === 'on_the_way') {
    return <Button label={t`Picked up`} icon="check" onPress={completePickup} />;
  }
  return (
    <Grid>
      <Button label={t`Picked up`} variant="outlined" onPress={completePickup} />
      {status === 'requested' ? (
        <Button label={t`Assign courier`} onPress={onAssign} />
      ) : (
        <Button label={t`Start`} icon="moped" onPress={startPickup} />
      )}
    </Grid>
  );
}
