// The API and the preview server share this process, so a signal that ends it ends both.
import { migrateDatabase } from '@courier/server/database/migrate';
import { checkPortAvailable } from '@courier/server/startup/check-port';
import { openServerContext } from '@courier/server/startup/open-context';
import { exitOnOperatorError } from '@courier/server/startup/operator-error';
import {
  parseSettings,
  portSetting,
  settingsSchema,
  type Settings,
} from '@courier/server/startup/settings';
import { startServer } from '@courier/server/startup/start-server';
import { exportPreview } from '../preview/host/export-preview';
import { buildPreviewServer } from '../preview/host/preview-server';
import {
  BRANCHLESS_EMAIL,
  listSampleEmails,
  SAMPLE_BRANCHES,
  SAMPLE_PASSWORD,
} from '../sample-company/sample-accounts';
import { seedSampleCompany } from '../sample-company/seed-company';
import { createDatabaseIfMissing } from './create-database';
import { addWorkbenchRoutes } from './workbench-routes';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

const developmentSettingsSchema = settingsSchema
  .extend({
    DATABASE_URL: settingsSchema.shape.DATABASE_URL.default(
      'postgres://127.0.0.1:5432/courier_dev',
    ),
    LOG_LEVEL: settingsSchema.shape.LOG_LEVEL.default('warn'),
    PREVIEW_PORT: portSetting.default(8081),
  })
  .refine(({ PORT, PREVIEW_PORT }) => PORT === 0 || PORT !== PREVIEW_PORT, {
    path: ['PREVIEW_PORT'],
    error: 'must differ from PORT',
  });

async function startSeededApi(settings: Settings): Promise<string> {
  const context = await openServerContext(settings);
  await migrateDatabase(context.database);
  await seedSampleCompany(context);
  const { url } = await startServer(context, settings);
  return url;
}

function printAddresses(previewUrl: string, apiUrl: string): void {
  const accountLines = SAMPLE_BRANCHES.map(({ code }) => listSampleEmails(code).join('  '));
  console.log(`
  Open ${previewUrl}/workbench

  One phone alone  ${previewUrl}
  API              ${apiUrl}

  Sample accounts, all with the password ${SAMPLE_PASSWORD}:
    ${[...accountLines, BRANCHLESS_EMAIL].join('\n    ')}

  Press Ctrl-C to stop.`);
}

async function startDevelopment(): Promise<void> {
  const settings = parseSettings(developmentSettingsSchema, process.env);
  // The phones' SQLite needs a secure context, which plain HTTP is only on a loopback address.
  const previewHost = WILDCARD_HOSTS.includes(settings.HOST) ? settings.HOST : '127.0.0.1';
  await checkPortAvailable(settings.HOST, settings.PORT, 'PORT');
  await checkPortAvailable(previewHost, settings.PREVIEW_PORT, 'PREVIEW_PORT');
  await createDatabaseIfMissing(settings.DATABASE_URL);

  console.log('Starting. Bundling the app takes about a minute when its source has changed.');
  const [apiUrl, exportDirectory] = await Promise.all([startSeededApi(settings), exportPreview()]);
  const previewServer = buildPreviewServer({ exportDirectory, apiUrl });
  await addWorkbenchRoutes(previewServer, apiUrl);
  const previewUrl = await previewServer.listen({ host: previewHost, port: settings.PREVIEW_PORT });
  printAddresses(previewUrl, apiUrl);
}

await startDevelopment().catch(exitOnOperatorError);
