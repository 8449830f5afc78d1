// The API and the preview server share this process, so a signal that ends it ends both.
import { checkPortAvailable } from '@courier/server/startup/check-port';
import { exitOnOperatorError } from '@courier/server/startup/operator-error';
import { parseSettings, portSetting, settingsSchema } from '@courier/server/startup/settings';
import {
  BRANCHLESS_EMAIL,
  listSampleEmails,
  SAMPLE_BRANCHES,
  SAMPLE_PASSWORD,
} from '../sample-company/sample-accounts';
import { createDatabaseIfMissing } from './create-database';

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
  // The servers' modules take seconds to load, which a failed check above should not wait for.
  const { startServers } = await import('./start-servers');
  const { previewUrl, apiUrl } = await startServers(settings, {
    host: previewHost,
    port: settings.PREVIEW_PORT,
  });
  printAddresses(previewUrl, apiUrl);
}

await startDevelopment().catch(exitOnOperatorError);
