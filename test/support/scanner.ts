import { queryParcelPage } from '@courier/client/manifests/manifest-parcels';
import { ScanSession } from '@courier/client/scanning/scan-session';
import { RECEIPT_FIELDS } from './receipt-fields';

/** Opens a continuous scanner on a headless phone and records its signals. */
export function openScanner(phone, target) {
  const signals = [];
  const session = new ScanSession(phone.account, target, (signal) => signals.push(signal));
  session.watchWaitingScans();
  return { session, signals, getState: session.state.getState };
}

export function listParcels(phone, manifest, filter = 'all') {
  return phone.account.database.read(queryParcelPage(manifest.id, filter, undefined, 100));
}

/** Creates `parcelCount` receipts and adds them to the manifest. The phone needs that many numbers. */
export function fillManifest(phone, manifestId, parcelCount) {
  return phone.submit(async ({ createId, takeNumber }) => {
    const requests = [];
    for (let index = 0; index < parcelCount; index++) {
      const receiptId = createId();
      const number = await takeNumber('receipt');
      requests.push(
        { name: 'receipt.create', input: { receiptId, number, fields: RECEIPT_FIELDS, quote: {} } },
        { name: 'manifest.addReceipt', input: { manifestId, receiptId, eventId: createId() } },
      );
    }
    return requests;
  });
}
