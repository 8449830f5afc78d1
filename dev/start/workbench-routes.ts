import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';

const WORKBENCH_DIRECTORY = join(import.meta.dirname, '../workbench');

/** Serves the workbench on the phones' origin, which lets it call their controls. */
export async function addWorkbenchRoutes(server: FastifyInstance, apiUrl: string): Promise<void> {
  server.get('/track', (_request, reply) => reply.redirect(`${apiUrl}/track`));

  const page = await readFile(join(WORKBENCH_DIRECTORY, 'index.html'));
  server.get('/workbench', (_request, reply) => reply.type('text/html').send(page));

  const { outputFiles } = await build({
    absWorkingDir: WORKBENCH_DIRECTORY,
    entryPoints: ['main.tsx', 'workbench.css'],
    outdir: 'dist',
    bundle: true,
    write: false,
    format: 'esm',
    jsx: 'automatic',
    loader: { '.woff2': 'dataurl', '.woff': 'empty' },
  });
  for (const { path, text } of outputFiles) {
    const contentType = path.endsWith('.css') ? 'text/css' : 'text/javascript';
    server.get(`/workbench/${basename(path)}`, (_request, reply) =>
      reply.type(contentType).send(text),
    );
  }
}
