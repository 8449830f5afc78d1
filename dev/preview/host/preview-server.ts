import fastifyHttpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

interface PreviewServerOptions {
  exportDirectory: string;
  apiUrl: string;
}

/** Serves the web export, and proxies `/api` to `apiUrl` so that the API needs no CORS headers. */
export function buildPreviewServer({
  exportDirectory,
  apiUrl,
}: PreviewServerOptions): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });
  void server.register(fastifyHttpProxy, { prefix: '/api', upstream: apiUrl, destroyAgent: true });
  void server.register(fastifyStatic, { root: exportDirectory });
  // Every route of the app is the same page.
  server.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send(),
  );
  return server;
}
