import { deliverParcel } from './deliver-parcel';
import { failAttempt } from './fail-attempt';
import { returnParcel } from './return-parcel';
import { startDelivery } from './start-delivery';

export const DELIVERY_COMMANDS = {
  'delivery.start': startDelivery,
  'delivery.deliver': deliverParcel,
  'delivery.fail': failAttempt,
  'delivery.return': returnParcel,
};
