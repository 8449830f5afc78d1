import { CASH_ACTIONS } from './cash-actions';
import { DELIVERY_ACTIONS } from './delivery-actions';
import { EXCEPTION_ACTIONS } from './exception-actions';
import { MANIFEST_ACTIONS } from './manifest-actions';
import { PICKUP_ACTIONS } from './pickup-actions';
import { RECEIPT_ACTIONS } from './receipt-actions';
import { SETTINGS_ACTIONS } from './settings-actions';
import { SYNC_LOG_ACTIONS } from './sync-log-actions';
import { UserSession } from './user-session';

/**
 * An action has a `weight` and `perform(session, target)`. It is open to `roles`, or else to
 * everyone. With `listTargets(session)`, it is open only while the phone shows a target.
 */
export const ACTIONS = [
  ...RECEIPT_ACTIONS,
  ...MANIFEST_ACTIONS,
  ...DELIVERY_ACTIONS,
  ...EXCEPTION_ACTIONS,
  ...PICKUP_ACTIONS,
  ...CASH_ACTIONS,
  ...SETTINGS_ACTIONS,
  ...SYNC_LOG_ACTIONS,
];

const UNSENT_TARGET_PROBABILITY = 0.7;

/** Prefers a record with unsent work on any phone, which produces races and long offline chains. */
function drawTarget({ random, history }, targets) {
  const unsentTargets = targets.filter(({ id }) => history.listUnsentCommands(id).length > 0);
  const prefersUnsent = unsentTargets.length > 0 && random.drawBoolean(UNSENT_TARGET_PROBABILITY);
  return random.drawItem(prefersUnsent ? unsentTargets : targets);
}

/** Performs one of the actions that `phone` offers its signed-in user. */
export async function performAction(world, phone) {
  const session = new UserSession(world, phone);
  const actions = world.actions.filter(({ roles }) => roles?.includes(session.actor.role) ?? true);
  for (;;) {
    const action = world.random.drawWeightedItem(actions);
    if (!action.listTargets) return action.perform(session);
    const targets = await action.listTargets(session);
    if (targets.length > 0) return action.perform(session, drawTarget(world, targets));
    actions.splice(actions.indexOf(action), 1);
  }
}
