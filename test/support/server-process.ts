import { startScript } from './npm-script';

const DEFAULT_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  DATABASE_POOL_SIZE: '3',
};

/** Runs the `start` script on a free loopback port. `environment` sets DATABASE_URL and the photo store. */
export async function startServerProcess(environment, { usesNpm = false } = {}) {
  const script = startScript('start', { ...DEFAULT_ENVIRONMENT, ...environment }, { usesNpm });
  const [url] = await script.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  return { ...script, url };
}

/** Runs the `admin` script and resolves to `{ exitCode, stdout, stderr }`. */
export function runAdmin(databaseUrl, scriptArguments, stdin = '') {
  return startScript('admin', { DATABASE_URL: databaseUrl }, { scriptArguments, stdin }).result;
}
