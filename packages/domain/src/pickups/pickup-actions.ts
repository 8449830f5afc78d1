import { isPermitted } from '../permissions/permissions';
import type { Actor } from '../users/user';
import type { Pickup } from './pickup';
import { checkActive } from './pickup-lookup';

export type PickupAction = 'assign' | 'start' | 'edit' | 'attach' | 'complete' | 'cancel';

/** Lists what `actor` may do with `pickup` now. `attach` also covers detaching. */
export function listPickupActions(actor: Actor, pickup: Pickup): PickupAction[] {
  if (checkActive(pickup) || !isPermitted(actor, 'workPickup', pickup)) return [];
  const actions: PickupAction[] = ['edit', 'attach', 'complete', 'cancel'];
  if (pickup.status === 'assigned') actions.push('start');
  if (isPermitted(actor, 'assignPickup', pickup)) actions.push('assign');
  return actions;
}
