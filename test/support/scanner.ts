import { queryParcelPage } from '@courier/client/manifests/manifest-parcels';
import { ScanSession } from '@courier/client/scanning/scan-session';
import { buildCreateRequest } from './parcel-actions';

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
  return phone.submit(async (scope) => {
    const requests = [];
    for (let index = 0; index < parcelCount; index++) {
      const creation = await buildCreateRequest(scope);
      const input = { manifestId, receiptId: creation.input.receiptId, eventId: scope.createId() };
      requests.push(creation, { name: 'manifest.addReceipt', input });
    }
    return requests;
  });
}
