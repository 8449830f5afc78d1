import { execFileSync } from 'node:child_process';

/** Compiles the server once per test run, for the tests that start it as a process. */
export default function buildProductionServer() {
  // `npm test` builds first, so that no runner rewrites the files while another reads them.
  if (process.env.IS_SERVER_BUILT) return;
  execFileSync(process.execPath, ['apps/server/build.js'], { stdio: 'pipe' });
}
