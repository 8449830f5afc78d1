import { migrateDatabase } from '@courier/server/database/migrate';
import { openServerContext } from '@courier/server/startup/open-context';
import type { Settings } from '@courier/server/startup/settings';
import { startServer } from '@courier/server/startup/start-server';
import { exportPreview } from '../preview/host/export-preview';
import { buildPreviewServer } from '../preview/host/preview-server';
import { seedSampleCompany } from '../sample-company/seed-company';
import { addWorkbenchRoutes } from './workbench-routes';

async function startSeededApi(settings: Settings): Promise<string> {
  const context = await openServerContext(settings);
  await migrateDatabase(context.database);
  await seedSampleCompany(context);
  const { url } = await startServer(context, settings);
  return url;
}

/** Starts the API on the sample company, and the server of the preview and the workbench. */
export async function startServers(
  settings: Settings,
  previewAddress: { host: string; port: number },
): Promise<{ previewUrl: string; apiUrl: string }> {
  const [apiUrl, exportDirectory] = await Promise.all([startSeededApi(settings), exportPreview()]);
  const previewServer = buildPreviewServer({ exportDirectory, apiUrl });
  await addWorkbenchRoutes(previewServer, apiUrl);
  return { previewUrl: await previewServer.listen(previewAddress), apiUrl };
}
