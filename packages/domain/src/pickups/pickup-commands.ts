import { assignPickup } from './assign-pickup';
import { attachReceipt } from './attach-receipt';
import { cancelPickup } from './cancel-pickup';
import { completePickup } from './complete-pickup';
import { detachReceipt } from './detach-receipt';
import { editPickup } from './edit-pickup';
import { requestPickup } from './request-pickup';
import { startPickup } from './start-pickup';

export const PICKUP_COMMANDS = {
  'pickup.request': requestPickup,
  'pickup.edit': editPickup,
  'pickup.assign': assignPickup,
  'pickup.start': startPickup,
  'pickup.attachReceipt': attachReceipt,
  'pickup.detachReceipt': detachReceipt,
  'pickup.complete': completePickup,
  'pickup.cancel': cancelPickup,
};
