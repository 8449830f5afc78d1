import { cancelReceipt } from './cancel-receipt';
import { createReceipt } from './create-receipt';
import { createReturnReceipt } from './create-return-receipt';
import { editReceipt } from './edit-receipt';
import { pickUpParcel } from './pick-up-parcel';
import { receiveParcel } from './receive-parcel';

export const RECEIPT_COMMANDS = {
  'receipt.create': createReceipt,
  'receipt.createReturn': createReturnReceipt,
  'receipt.edit': editReceipt,
  'receipt.cancel': cancelReceipt,
  'receipt.pickUp': pickUpParcel,
  'receipt.receive': receiveParcel,
};
