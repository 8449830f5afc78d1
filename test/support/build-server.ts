import { execFileSync } from 'node:child_process';

/** Compiles the server once per test run, for the tests that start it as a process. */
export default function buildProductionServer() {
  execFileSync(process.execPath, ['apps/server/build.js'], { stdio: 'pipe' });
}
