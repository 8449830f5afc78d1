import { exportPreview } from '../../dev/preview/host/export-preview';
import buildProductionServer from '../support/build-server';

export default async function setUpRun() {
  buildProductionServer();
  await exportPreview();
}
