import { queryParcelPage } from '@courier/client/manifests/manifest-parcels';
import { ScanSession } from '@courier/client/scanning/scan-session';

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
