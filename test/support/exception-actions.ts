// Real commands on headless phones that bring a parcel into an exceptional state.
import { failAttempts } from './delivery-actions';
import {
  arriveManifest,
  createArrivedReceipt,
  createDepartedManifest,
  createReceipt,
  submitStep,
} from './parcel-actions';

export async function createReceiptAwaitingReturn(originPhone, destinationPhone, fields = {}) {
  const receipt = await createArrivedReceipt(originPhone, destinationPhone, fields);
  await submitStep(destinationPhone, 'delivery.start', receipt);
  await failAttempts(destinationPhone, receipt, 3);
  return receipt;
}

export async function createReturnedReceipt(originPhone, destinationPhone, fields = {}) {
  const receipt = await createReceiptAwaitingReturn(originPhone, destinationPhone, fields);
  await submitStep(destinationPhone, 'delivery.return', receipt);
  return receipt;
}

/** Sends a parcel whose manifest arrives with only `arrivedPieces` scanned. */
export async function createIncompleteArrival(
  originPhone,
  destinationPhone,
  arrivedPieces,
  pieces = 3,
) {
  const receipt = await createReceipt(originPhone, { pieces });
  const target = { destinationBranchId: destinationPhone.account.branch.id };
  const { id: manifestId } = await createDepartedManifest(originPhone, target, [receipt]);
  await destinationPhone.sync();
  if (arrivedPieces.length > 0) {
    await submitStep(destinationPhone, 'manifest.scanArrival', receipt, { pieces: arrivedPieces });
  }
  await arriveManifest(destinationPhone, manifestId);
  return receipt;
}

/** Returns the id of the new receipt. */
export async function createReturnReceipt(phone, { id: originalReceiptId }) {
  const receiptId = phone.ports.createId();
  await phone.submit(async ({ takeNumber }) => ({
    name: 'receipt.createReturn',
    input: { receiptId, originalReceiptId, number: await takeNumber('receipt') },
  }));
  return receiptId;
}
