import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** With V8's defaults, Babel spends much of its time collecting garbage. */
const V8_OPTIONS = [
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--initial-old-space-size=1500',
];

/** Runs the Expo CLI for production without contacting any outside host, and returns its stdout. */
export async function runExpo(projectDirectory: string, cliArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...V8_OPTIONS, EXPO_CLI_PATH, ...cliArguments],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  return stdout;
}
