import { exportPreview } from '../../dev/preview/host/export-preview';

export default async function setUpRun() {
  await exportPreview();
}
