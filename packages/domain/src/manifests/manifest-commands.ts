import { addReceipt } from './add-receipt';
import { arriveManifest } from './arrive-manifest';
import { closeManifest } from './close-manifest';
import { createManifest } from './create-manifest';
import { deleteManifest } from './delete-manifest';
import { departManifest } from './depart-manifest';
import { removeReceipt } from './remove-receipt';
import { reopenManifest } from './reopen-manifest';
import { scanArrival } from './scan-arrival';

export const MANIFEST_COMMANDS = {
  'manifest.create': createManifest,
  'manifest.addReceipt': addReceipt,
  'manifest.removeReceipt': removeReceipt,
  'manifest.close': closeManifest,
  'manifest.reopen': reopenManifest,
  'manifest.delete': deleteManifest,
  'manifest.depart': departManifest,
  'manifest.scanArrival': scanArrival,
  'manifest.arrive': arriveManifest,
};
