// Compiles the server, its command line and the workspace packages that they import into dist.
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

// Node takes 0.4 s to load Kysely's modules and the unused icons, so those packages are bundled too.
const BUNDLED_PACKAGE_PATTERN = /^(@courier\/.+|kysely|@mdi\/js)$/;

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  // Zod compiles only the schemas that are built after this import. An import in an entry point
  // would run after the shared chunk that builds them.
  banner: { js: "import 'zod/compile';" },
  external: Object.keys(dependencies).filter((name) => !BUNDLED_PACKAGE_PATTERN.test(name)),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
