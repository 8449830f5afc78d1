import { migrateDatabase } from './database/migrate';
import type { Api } from './http/api';
import type { ServerContext } from './server-context';
import { checkPortAvailable } from './startup/check-port';
import { checkPhotoStore } from './startup/configure-photo-store';
import { openServerContext } from './startup/open-context';
import { exitOnOperatorError } from './startup/operator-error';
import { parseSettings, settingsSchema } from './startup/settings';
import { startServer } from './startup/start-server';

const DRAIN_TIMEOUT_MS = 5000;
const SHUTDOWN_TIMEOUT_MS = 9000;

/** The listeners stay, because npm forwards a signal that the process group has already received. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function shutDownServer(api: Api, { database }: ServerContext): Promise<void> {
  setTimeout(() => api.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  setTimeout(() => {
    api.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await api.close();
  await database.destroy();
}

async function runServer(): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  await checkPortAvailable(settings.HOST, settings.PORT, 'PORT');
  const context = await openServerContext(settings);
  await checkPhotoStore(context.photoStore, settings);
  const migrations = await migrateDatabase(context.database);
  const shutdownSignal = waitForShutdownSignal();
  const { api } = await startServer(context, settings);
  if (migrations.length > 0) api.log.info({ migrations }, 'Migrations applied');

  api.log.info({ signal: await shutdownSignal }, 'Shutting down');
  await shutDownServer(api, context);
}

await runServer().catch(exitOnOperatorError);
